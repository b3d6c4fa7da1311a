import { expect, test } from 'vitest';
import { readText } from '../../src/cli/import-files/text';

const fileWith = (name: Buffer) => Buffer.concat([Buffer.from('code,name\n1,'), name, Buffer.from('\n')]);
const nameIn = (name: Buffer, encoding?: string) => readText(fileWith(name), encoding).text.slice(12, -1);
const western = (name: string) => Buffer.from(name.replace('’', '\x92'), 'latin1');

test.each(['Müller', 'Noé Müller', 'Renée', 'Émile', 'Hämäläinen', 'Conceição', 'Größe', 'O’Brien', 'Öz'])(
  '%s in windows-1252 is refused until its encoding is named, and never garbled',
  (name) => {
    expect(() => nameIn(western(name))).toThrow('--encoding');
    expect([nameIn(western(name), 'windows-1252'), nameIn(Buffer.from(name))]).toEqual([name, name]);
  },
);

test.each([
  ['陈露', 'b3c2c2b6'],
  ['王玥', 'cdf5ab68'],
  ['黃強', 'fc538f8a'],
  ['是', 'cac7'],
  ['Lu陈露', '4c75b3c2c2b6'],
])('%s is the same in GBK and in UTF-8', (name, gbk) => {
  expect([nameIn(Buffer.from(gbk, 'hex')), nameIn(Buffer.from(name))]).toEqual([name, name]);
});

test.each([
  ['谢伟', 'd0bbceb0'],
  ['毛量', 'c3abc1bf'],
])('%s alone in GBK passes for UTF-8, and is refused until its encoding is named', (name, gbk) => {
  expect(() => nameIn(Buffer.from(gbk, 'hex'))).toThrow('--encoding');
  expect(nameIn(Buffer.from(gbk, 'hex'), 'gbk')).toBe(name);
});

test.each(['Иван', 'Dvořák', 'Νίκος', 'Jää', 'IT部', '¥650'])('%s stays as it is in UTF-8', (name) => {
  expect(nameIn(Buffer.from(name))).toBe(name);
});

test('UTF-8 with a damaged byte is refused, although it is valid GBK', () => {
  const damaged = Buffer.concat([Buffer.from('陈露 周敏 林青 许兰 何平 唐雨 M'), western('üller')]);
  expect(() => nameIn(damaged)).toThrow('--encoding');
});
