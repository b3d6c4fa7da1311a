import { expect } from 'vitest';
import { test } from './fixtures';

const causesOf = ({ problems }) => problems.map(({ message }) => message).join('\n');

test('rates and city standards are read under their Chinese names', async ({ org }) => {
  const report = await org.import({
    汇率: '币种,生效日期,汇率\n美元,2027年3月1日,7.125\njpy,2027/3/1,0.0481\nCNY,2027-03-01,1',
    城市标准: '城市,职级,费用类别,限额\n北京,g3,住宿,650',
  });
  expect(report.problems).toEqual([]);
  const rates = await org.rows('exchange_rates');
  expect(rates.map(({ currency, rate }) => `${currency} ${rate}`).sort()).toEqual([
    'JPY 0.0481',
    'USD 7.125',
  ]);
  expect(await org.rows('city_standards')).toMatchObject([
    { grade: 'G3', category: 'hotel', limit_amount: '650' },
  ]);
});

test.for([
  ['currency,from,rate\nUSD,2027-03-01,7，125', /has a comma/],
  ['currency,from,rate\nUSD,2027-03-01,0', /more than 0/],
  ['currency,from,rate\nCNY,2027-03-01,0.14', /is the base currency/],
  ['currency,from,rate (per 100)\nUSD,2027-03-01,712.5', /for 100 units/],
  ['单位：人民币/100外币\n币种,日期,汇率\nUSD,2027-03-01,712.5', /for 100 units/],
  ['currency,from,rate,unit\nJPY,2027-03-01,4.81,100', /not known/],
  ['currency,from,rate (USD)\nEUR,2027-03-01,1.08', /not in the base currency/],
  ['currency,from,rate\nUSD,2027-03-01,7.1\nUSD,2027-03-01,7.2', /same currency, from/],
])('a rate that may be misread is refused: %s', async ([text, cause], { org }) => {
  expect(causesOf(await org.import({ 'exchange-rates': text }))).toMatch(cause);
  expect(await org.rows('exchange_rates')).toEqual([]);
});

test('a rate that jumps, as an inverted one does, is warned of', async ({ org }) => {
  await org.import({ 'exchange-rates': 'currency,from,rate\nUSD,2027-02-01,7.1' });
  const { warnings } = await org.import({ 'exchange-rates': 'currency,from,rate\nUSD,2027-03-01,0.14' });
  expect(warnings.join()).toContain('USD from 7.1 to 0.14 on 2027-03-01');
});

test.for([
  [{ 'city-standards': 'city,grade,category,limitAmount\nAtlantis,G3,hotel,900' }, /no city "Atlantis"/],
  [
    { 'city-standards': 'city,grade,category,limitAmount\nBeijing,G33,hotel,900' },
    /G33 has no hotel standard/,
  ],
  [
    { standards: 'grade,cityTier,category,limitAmount,unit\nG3,1,entertainment,300,perDay' },
    /Must be perPerson/,
  ],
  [
    { standards: 'grade,cityTier,category,limitAmount,unit\nG9,1,meal,300,perPerson' },
    /Must be perDay or perTrip/,
  ],
])('a standard that could not apply is refused: %o', async ([sheets, cause], { org }) => {
  expect(causesOf(await org.import(sheets))).toMatch(cause);
});
