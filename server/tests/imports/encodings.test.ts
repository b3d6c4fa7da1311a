import { expect, test } from 'vitest';
import { readText } from '../../src/cli/import-files/text';

const fileWith = (name: Buffer) => Buffer.concat([Buffer.from('code,name\n1,'), name, Buffer.from('\n')]);
const nameIn = (name: Buffer, encoding?: string) => readText(fileWith(name), encoding).text.slice(12, -1);
const western = (name: string) => Buffer.from(name.replace('’', '\x92'), 'latin1');

test.each([
  'Müller',
  'Noé Müller',
  'Renée',
  'Émile',
  'Hämäläinen',
  'Conceição',
  'Größe',
  'O’Brien',
  'JOSÉ GONÇALVES',
])('%s is the same in windows-1252 and in UTF-8', (name) => {
  expect([nameIn(western(name)), nameIn(Buffer.from(name))]).toEqual([name, name]);
});

test.each([
  ['陈露', 'b3c2c2b6'],
  ['谢伟', 'd0bbceb0'],
  ['毛量', 'c3abc1bf'],
  ['王玥', 'cdf5ab68'],
  ['黃強', 'fc538f8a'],
  ['是', 'cac7'],
  ['IT部', '4954b2bf'],
  ['A区', '41c7f8'],
  ['Lu陈露', '4c75b3c2c2b6'],
])('%s is the same in GBK and in UTF-8', (name, gbk) => {
  expect([nameIn(Buffer.from(gbk, 'hex')), nameIn(Buffer.from(name))]).toEqual([name, name]);
});

test.each(['Иван', 'Dvořák', 'Νίκος', 'Jää'])('%s stays as it is in UTF-8', (name) => {
  expect(nameIn(Buffer.from(name))).toBe(name);
});

test('a file that reads well in two encodings is refused until one is named', () => {
  expect(() => nameIn(western('Öz'))).toThrow(/謟 \(GB18030\) or Öz \(windows-1252\).*--encoding/);
  expect(nameIn(western('Öz'), 'windows-1252')).toBe('Öz');
});

test('UTF-8 with a damaged byte is refused, although it is valid GBK', () => {
  const damaged = Buffer.concat([Buffer.from('陈露 周敏 林青 许兰 何平 唐雨 M'), western('üller')]);
  expect(() => nameIn(damaged)).toThrow('not valid');
});
