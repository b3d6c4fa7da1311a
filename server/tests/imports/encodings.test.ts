import { describe, expect, test } from 'vitest';
import { decoderFor } from '../../src/spreadsheets/read/text';

const fileOf = (names: Buffer[]) =>
  Buffer.concat(
    names.flatMap((name, row) => [Buffer.from(`${row},staff${row}@example.com,`), name, Buffer.from('\n')]),
  );

function namesIn(files: Buffer[], encoding?: string) {
  const decode = decoderFor(files, encoding);
  return files.flatMap((file) => decode(file).text.match(/[^,\n]+(?=\n)/g));
}

describe.each([
  [
    'gbk',
    '陈志明 林淑芬 黄俊杰 张雅婷 李建宏 王怡君 吴宗翰 刘佳颖',
    'b3c2d6bec3f7 c1d6cae7b7d2 bbc6bfa1bddc d5c5d1c5e6c3 c0eebda8baea cdf5e2f9befd cee2d7dabab2 c1f5bcd1d3b1',
  ],
  [
    'big5',
    '陳志明 林淑芬 黃俊傑 張雅婷 李建宏 王怡君 吳宗翰 劉佳穎',
    'b3afa7d3a9fa aa4cb251aae2 b6c0ab54b3c7 b169b6aeb440 a7f5abd8a7bb a4fda9c9a767 a764a976bfab bc42a8cebf6f',
  ],
  [
    'windows-1252',
    'Müller Renée Hämäläinen Conceição O’Brien Noé Sørensen Núñez',
    '4dfc6c6c6572 52656ee965 48e46de46ce4696e656e 436f6e636569e7e36f 4f92427269656e 4e6fe9 53f872656e73656e 4efaf1657a',
  ],
])('%s', (encoding, text, hex) => {
  const names = text.split(' ');
  const bytes = hex.split(' ').map((name) => Buffer.from(name, 'hex'));

  test('is recognised in a list of names', () => expect(namesIn([fileOf(bytes)])).toEqual(names));

  test('is recognised in short files that come together', () => {
    expect(namesIn(bytes.map((name) => fileOf([name])))).toEqual(names);
  });

  test('is recognised after any amount of plain ASCII', () => {
    const late = fileOf([...Array(20_000).fill(Buffer.from('Lee')), ...bytes]);
    expect(namesIn([late]).slice(20_000)).toEqual(names);
  });

  test('must be named for one name, however often it is repeated', () => {
    const short = fileOf(Array(50).fill(bytes[0]));
    expect(() => namesIn([short])).toThrow(/too little text.*--encoding/);
    expect(namesIn([short], encoding)[0]).toBe(names[0]);
  });

  test('leaves UTF-8 files beside it alone, even when it is named', () => {
    expect(namesIn([fileOf([Buffer.from('拉萨')]), fileOf(bytes)], encoding)).toEqual(['拉萨', ...names]);
  });
});

test.each(['Иван', 'Dvořák', 'Νίκος', 'Jää', 'IT部', '¥650'])('%s stays as it is in UTF-8', (name) => {
  expect(namesIn([fileOf([Buffer.from(name)])])).toEqual([name]);
});

test('GBK that passes for UTF-8 is read rightly once it is named', () => {
  expect(namesIn([fileOf([Buffer.from('d0bbceb0', 'hex')])], 'gbk')).toEqual(['谢伟']);
});

test('bytes that the named encoding lacks are refused, with the way out', () => {
  expect(() => namesIn([fileOf([Buffer.from('81', 'hex')])], 'gbk')).toThrow(/not valid gbk.*--encoding/);
});
