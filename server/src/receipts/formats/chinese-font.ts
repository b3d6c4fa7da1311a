import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

let font: Buffer | undefined;

/** Noto Sans, which has Latin letters too. A server need have no fonts of its own. */
export function chineseFont(): Buffer {
  const entry = createRequire(import.meta.url).resolve('@embedpdf/fonts-sc');
  return (font ??= readFileSync(join(entry, '../../fonts/NotoSansHans-Regular.otf')));
}
