/**
 * Cuts Noto Sans SC down to what the app ships. Other characters fall back to the device's own fonts.
 * Usage: npx tsx scripts/make-text-fonts.ts FOLDER, where FOLDER is the unpacked npm package
 * `@expo-google-fonts/noto-sans-sc`.
 */
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import subsetFont from 'subset-font';

const [source] = process.argv.slice(2);
if (!source) throw new Error('Name the folder of the @expo-google-fonts/noto-sans-sc package');
const mobile = fileURLToPath(new URL('../mobile', import.meta.url));

function range(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** Rows of GB 2312: its punctuation, its full-width forms, and its 3,755 commonest characters. */
function commonChinese(): string {
  const rows = [0xa1, 0xa3, ...range(0xb0, 0xd7)];
  const bytes = rows.flatMap((row) => range(0xa1, 0xfe).flatMap((cell) => [row, cell]));
  return new TextDecoder('gbk').decode(Uint8Array.from(bytes));
}

async function textIn(folder: string): Promise<string> {
  const names = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.ts'));
  return (await Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')))).join('');
}

const ownWording =
  (await textIn(join(mobile, 'i18n'))) +
  (await textIn(join(mobile, '../core/src/wording'))) +
  (await textIn(join(mobile, '../core/src/indicators')));
// Noto draws curly quotes a whole Chinese character wide, which would open a gap inside "isn’t".
const withoutQuotes = (text: string): string => text.replace(/[‘’“”·]/g, '');
const latin = withoutQuotes(String.fromCodePoint(...range(0x20, 0x7e), ...range(0xa0, 0xff)) + '–−€');
const chinese = withoutQuotes(commonChinese() + ownWording).replace(/[\0-\u2fff]/g, '');

for (const [weight, name] of [
  [400, 'Regular'],
  [700, 'Bold'],
] as const) {
  const whole = await readFile(join(source, `${weight}${name}`, `NotoSansSC_${weight}${name}.ttf`));
  const cuts = [
    [`assets/fonts/NotoSansSC-${name}.ttf`, latin + chinese, 'sfnt'],
    [`public/fonts/latin-${weight}.woff2`, latin, 'woff2'],
    [`public/fonts/chinese-${weight}.woff2`, chinese, 'woff2'],
  ] as const;
  for (const [path, text, targetFormat] of cuts) {
    await writeFile(
      join(mobile, path),
      await subsetFont(whole, text, { targetFormat, keepFeatures: ['kern'] }),
    );
  }
}

for (const folder of ['assets/fonts', 'public/fonts']) {
  await copyFile(join(source, 'LICENSE_FONT'), join(mobile, folder, 'NotoSansSC-LICENSE.txt'));
}
