/** Cuts Material Design Icons down to those named in `mobile/assets/fonts/icons.json`, and fills in their code points. */
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const vendor = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const folder = new URL('../mobile/assets/fonts/', import.meta.url);
const listFile = new URL('icons.json', folder);

const allGlyphs = require(`${vendor}/glyphmaps/MaterialCommunityIcons.json`) as Record<string, number>;
const names = Object.keys(JSON.parse(await readFile(listFile, 'utf8')) as object).sort();

const glyphs = names.map((name) => {
  const codePoint = allGlyphs[name];
  if (codePoint === undefined) throw new Error(`Material Design Icons has no "${name}"`);
  return [name, codePoint] as const;
});

const wholeFont = await readFile(require.resolve(`${vendor}/Fonts/MaterialCommunityIcons.ttf`));
const text = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
await writeFile(new URL('icons.ttf', folder), await subsetFont(wholeFont, text, { targetFormat: 'sfnt' }));
await writeFile(listFile, `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
