import { expect, test } from 'vitest';
import { matchesSearch, searchChoices } from '../src/search';

const texts = ["Xi'an 西安", 'Noé Müller', 'Follow-up with Ørsted', '客户拜访 ＡＢＣ', null];

test.each([
  ...['', ' ', 'TR-100', 'tr1001', '100', '#1001', 'TR-', 'ＴＲ－１００１'],
  ...['Noe', 'NOÉ', 'Noe\u0301', 'muller noe', 'xian', 'Xi’an', 'xi an', 'ｘｉａｎ', 'abc', 'orsted'],
  ...['followup', 'follow-up', '西安，拜访', 'noe TR-1001 西安'],
])('%j finds TR-1001', (query) => expect(matchesSearch(query, texts, 'TR-1001')).toBe(true));

test.each(['EX-1001', 'TR-10011', '001', 'noe beijing', '西安noe', '%', 'null'])('%j does not', (query) =>
  expect(matchesSearch(query, texts, 'TR-1001')).toBe(false),
);

test('a choice is found however its name is spaced, and a whole name comes first', () => {
  const found = (query) => searchChoices(query, ['Xiangyang', "Xi'an", 'Hong Kong'], (name) => [name]);
  expect(found('xian')).toEqual(["Xi'an", 'Xiangyang']);
  expect(found('hongk')).toEqual(['Hong Kong']);
  expect(found('kong hong')).toEqual(['Hong Kong']);
  expect(found('')).toHaveLength(3);
});

test.each([
  ['北京市', 'Beijing'],
  ['Beijing, China', 'Beijing'],
  ['ＢＥＩＪＩＮＧ（朝阳）', 'Beijing'],
  ['中国上海浦东', 'Shanghai'],
  ['上海南京路', 'Shanghai'],
  ['Shanghai浦东', 'Shanghai'],
  ['xi an, Shaanxi', "Xi'an"],
  ['New York, NY', 'New York'],
  ['洛阳老城', 'Luoyang'],
  ['Xiangyang', undefined],
  ['Yorkshire', undefined],
])('a destination typed as %s offers %s first', (typed, first) => {
  const cities = [
    ['Nanjing', '南京'],
    ['York'],
    ['Beijing', '北京'],
    ['Shanghai', '上海'],
    ["Xi'an", '西安'],
    ['New York'],
    ['Luoyang', '洛阳市'],
  ];
  expect(searchChoices(typed, cities, (names) => names)[0]?.[0]).toBe(first);
});
