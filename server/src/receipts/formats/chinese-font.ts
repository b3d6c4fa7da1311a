import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export type Weight = 'Regular' | 'Bold';

const fonts: Partial<Record<Weight, Buffer>> = {};

/** Noto Sans, which has Latin letters too. A server need have no fonts of its own. */
export function chineseFont(weight: Weight = 'Regular'): Buffer {
  const entry = createRequire(import.meta.url).resolve('@embedpdf/fonts-sc');
  return (fonts[weight] ??= readFileSync(join(entry, `../../fonts/NotoSansHans-${weight}.otf`)));
}
