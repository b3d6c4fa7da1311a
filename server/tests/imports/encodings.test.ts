import { expect, test } from 'vitest';
import { readText } from '../../src/spreadsheets/read/text';

const fileWith = (name: Buffer) => Buffer.concat([Buffer.from('code,name\n1,'), name, Buffer.from('\n')]);
const nameIn = (name: Buffer, encoding?: string) => readText(fileWith(name), encoding).text.slice(12, -1);
const western = (name: string) => Buffer.from(name.replace('’', '\x92'), 'latin1');

test.each(['Müller', 'Renée', 'Hämäläinen', 'Conceição', 'O’Brien'])(
  '%s is the same in UTF-8 and in windows-1252, once that is named',
  (name) => {
    expect([nameIn(western(name), 'windows-1252'), nameIn(Buffer.from(name))]).toEqual([name, name]);
  },
);

test('bytes that do not decode are refused, with the way out', () => {
  expect(() => nameIn(western('Noé Müller'))).toThrow('--encoding');
});

test.each([
  ['陈露', 'b3c2c2b6'],
  ['王玥', 'cdf5ab68'],
  ['黃強', 'fc538f8a'],
  ['是', 'cac7'],
  ['Lu陈露', '4c75b3c2c2b6'],
  ['2027年1月', '32303237c4ea31d4c2'],
  ['￥650', 'a3a4363530'],
])('%s is the same in GBK and in UTF-8', (name, gbk) => {
  expect([nameIn(Buffer.from(gbk, 'hex')), nameIn(Buffer.from(name))]).toEqual([name, name]);
});

test.each(['Иван', 'Dvořák', 'Νίκος', 'Jää', 'IT部', '¥650'])('%s stays as it is in UTF-8', (name) => {
  expect(nameIn(Buffer.from(name))).toBe(name);
});

test('GBK is found after any amount of plain ASCII', () => {
  const late = Buffer.concat([Buffer.from('Lee\n1,'.repeat(20_000)), Buffer.from('b3c2c2b6', 'hex')]);
  expect(nameIn(late).slice(-2)).toBe('陈露');
});
