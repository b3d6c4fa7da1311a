/** Noto Sans, so that a server needs no fonts of its own. The Chinese one has western European letters too. */
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export type Script = 'chinese' | 'latin';
export type Weight = 'Regular' | 'Bold';

const sources = {
  chinese: { name: '@embedpdf/fonts-sc', family: 'NotoSansHans', extension: 'otf' },
  latin: { name: '@embedpdf/fonts-latin', family: 'NotoSans', extension: 'ttf' },
};

const files: Record<Script, Partial<Record<Weight, Buffer>>> = { chinese: {}, latin: {} };

export function fontFile(script: Script, weight: Weight = 'Regular'): Buffer {
  const { name, family, extension } = sources[script];
  return (files[script][weight] ??= readFileSync(
    join(createRequire(import.meta.url).resolve(name), `../../fonts/${family}-${weight}.${extension}`),
  ));
}
