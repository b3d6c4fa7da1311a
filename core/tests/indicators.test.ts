import { describe, expect, test } from 'vitest';
import { indicatorCategories, indicatorsSchema, industries } from '../src/contracts/dashboards';
import { indicatorLibrary, indicatorsByCode } from '../src/indicators/library';
import { enclosingPeriod, isMonth, isPeriod, shiftPeriod } from '../src/indicators/periods';
import { periodRange } from '../src/indicators/period-range';
import { readIndicator } from '../src/indicators/readings';
import { searchIndicators } from '../src/indicators/search';

type Values = Record<string, number>;

function figuresOf(code: string, values: Values, base: Values = {}) {
  const { rollUp, weightedBy } = indicatorsByCode.get(code)!;
  return {
    rollUp,
    supplied: new Map(Object.entries(values)),
    base: weightedBy ? figuresOf(weightedBy, base) : undefined,
  };
}

function read(code: string, values: Values, period: string, base?: Values) {
  return readIndicator(code, figuresOf(code, values, base), period);
}

/** Each argument is one card's periods. */
const supplied = (...cards: string[][]) =>
  cards.flatMap((periods, card) => periods.map((period) => ({ indicator: `card${card}`, period })));

describe('the library', () => {
  test('has at least 60 indicators, each with a code and names of its own', () => {
    expect(indicatorLibrary.length).toBeGreaterThanOrEqual(60);
    for (const names of [
      indicatorLibrary.map(({ code }) => code),
      indicatorLibrary.map(({ name }) => name.en),
      indicatorLibrary.map(({ name }) => name.zh),
    ]) {
      expect(new Set(names).size).toBe(indicatorLibrary.length);
    }
    const items = indicatorLibrary.map((indicator) => ({ ...indicator, restricted: false }));
    expect(indicatorsSchema.parse({ items })).toEqual({ items });
  });

  test('names and defines every indicator in both languages', () => {
    for (const { name, definition } of indicatorLibrary) {
      for (const text of [name, definition]) {
        expect(text.en).toMatch(/^\P{Script=Han}{4,}$/u);
        expect(text.zh).toMatch(/\p{Script=Han}/u);
      }
    }
  });

  test.each(industries)(
    'offers %s every category, and indicators that not every industry has',
    (industry) => {
      const offered = searchIndicators(indicatorLibrary, { industry });
      expect(new Set(offered.map(({ category }) => category))).toEqual(new Set(indicatorCategories));
      expect(
        offered.filter(({ industryTags }) => industryTags.length < industries.length).length,
      ).toBeGreaterThan(3);
      expect(offered.length).toBeLessThan(indicatorLibrary.length);
    },
  );

  test('draws only percentages as gauges, and never adds percentages up', () => {
    expect(
      indicatorLibrary.filter(({ chartType, unit }) => chartType === 'gauge' && unit !== 'percent'),
    ).toEqual([]);
    expect(indicatorLibrary.filter(({ rollUp, unit }) => rollUp === 'sum' && unit === 'percent')).toEqual([]);
  });

  test.each([
    ['NET profit', 'netProfit'],
    ['净利润', 'netProfit'],
    ['ＥＢＩＴＤＡ', 'ebitda'],
    ['oee', 'equipmentEffectiveness'],
    ['headcount', 'headcount'],
    ['profit', 'grossProfit'],
  ])('a search for %s finds %s first', (q, code) => {
    expect(searchIndicators(indicatorLibrary, { q })[0]?.code).toBe(code);
  });

  test('a search is text, not a pattern', () => {
    expect(searchIndicators(indicatorLibrary, { q: '.*' })).toEqual([]);
  });
});

describe('periods', () => {
  test('are written 2027-01, 2027-Q1 and 2027, and no other way', () => {
    expect(['2027-01', '2027-Q1', '2027'].every(isPeriod)).toBe(true);
    expect(
      ['2027-1', '2027-00', '2027-13', '2027-Q5', '2027-01-01', '27', '0001', ''].filter(isPeriod),
    ).toEqual([]);
    expect(['2027-01', '2027-Q1', '2027'].filter(isMonth)).toEqual(['2027-01']);
  });

  test.each([
    ['2027-01', -1, '2026-12'],
    ['2026-12', 14, '2028-02'],
    ['2027-Q1', -1, '2026-Q4'],
    ['2027', -1, '2026'],
  ])('%s moved by %i is %s', (period, steps, expected) => {
    expect(shiftPeriod(period, steps)).toBe(expected);
  });

  test('March is in the first quarter and April in the second', () => {
    expect(['2027-03', '2027-04'].map((month) => enclosingPeriod(month, 'quarter'))).toEqual([
      '2027-Q1',
      '2027-Q2',
    ]);
  });
});

describe('rolling up', () => {
  const quarter = { '2026-10': 0.1, '2026-11': 0.2, '2026-12': 0.6 };

  test.each([
    ['revenue', 'the sum', 0.9],
    ['grossMargin', 'the average', 0.3],
    ['headcount', 'the last', 0.6],
  ])("a quarter's %s is exactly %s of its months", (code, _, value) => {
    expect(read(code, quarter, '2026-Q4').current).toMatchObject({
      period: '2026-Q4',
      value,
      partial: false,
    });
  });

  test.each([
    ['revenue', 30],
    ['grossMargin', 15],
    ['headcount', 20],
  ])('%s with a month missing is partial, and the month does not count as 0', (code, value) => {
    const { current } = read(code, { '2026-10': 10, '2026-11': 20 }, '2026-Q4');
    expect(current).toMatchObject({ value, partial: true });
  });

  test('a supplied quarter or year wins over its months, even when it is 0', () => {
    const values = { ...quarter, '2026-Q4': 0, '2026': 7 };
    expect(read('revenue', values, '2026-Q4').current).toMatchObject({ value: 0, partial: false });
    expect(read('revenue', values, '2026').current).toMatchObject({ value: 7, partial: false });
  });

  test('a supplied quarter stands for its three months in the year', () => {
    const values = { '2026-Q1': 10, '2026-01': 999, '2026-04': 50 };
    expect(read('revenue', values, '2026').current).toMatchObject({ value: 60, partial: true });
    expect(read('grossMargin', values, '2026').current.value).toBe(20);
    const quarters = { '2026-Q1': 1, '2026-Q2': 2, '2026-Q3': 3, '2026-Q4': 4 };
    expect(read('revenue', quarters, '2026').current).toMatchObject({ value: 10, partial: false });
  });

  test('a quarter is never spread over its months', () => {
    expect(read('revenue', { '2026-Q4': 90 }, '2026-12').current).toMatchObject({
      value: null,
      partial: false,
    });
  });

  test('a series keeps its gaps', () => {
    const { series } = read('revenue', { '2026-10': 1, '2026-12': 0 }, '2027-01');
    expect(series).toHaveLength(12);
    expect(series.slice(-4).map(({ value }) => value)).toEqual([1, null, 0, null]);
  });
});

describe('a ratio', () => {
  const margins = { '2026-10': 50, '2026-11': 10 };

  test.each([
    ['lacks a month', { '2026-10': 100 }],
    ['is all 0', { '2026-10': 0, '2026-11': 0 }],
    ['is below 0 in a month', { '2026-10': 100, '2026-11': -90 }],
    ['is supplied only for the quarter', { '2026-Q4': 1000 }],
  ])('is a plain average, and says so, where its base %s', (_, revenue) => {
    expect(read('grossMargin', margins, '2026-Q4', revenue).current).toMatchObject({
      value: 30,
      averaged: true,
    });
  });

  test("supplied for a quarter is weighted by that quarter's base", () => {
    const revenue = { '2026-01': 100, '2026-02': 100, '2026-03': 100, '2026-04': 100 };
    expect(read('grossMargin', { '2026-Q1': 10, '2026-04': 50 }, '2026', revenue).current.value).toBe(20);
    const headcount = { '2026-Q1': 100, '2026-04': 300 };
    expect(read('staffTurnover', { '2026-Q1': 1, '2026-04': 3 }, '2026', headcount).current.value).toBe(2);
  });

  test('is weighted only by a sum or a level of the library', () => {
    for (const { weightedBy, rollUp } of indicatorLibrary.filter((indicator) => indicator.weightedBy)) {
      expect([rollUp, indicatorsByCode.get(weightedBy!)?.rollUp]).toEqual([
        'average',
        expect.stringMatching(/sum|last/),
      ]);
    }
  });
});

describe('change', () => {
  test('of a partial year is against the same quarters and months', () => {
    const values = {
      '2026-01': 10,
      '2026-02': 10,
      '2026-03': 10,
      '2026-Q2': 999,
      '2026-04': 10,
      '2027-Q1': 45,
      '2027-04': 15,
    };
    expect(read('revenue', values, '2027')).toMatchObject({
      previous: { value: 40 },
      sameMonths: true,
      changePercent: 50,
    });
  });

  test.each([
    ['other months', { '2026-11': 100, '2027-01': 100 }],
    ['a whole that was supplied without its months', { '2026-Q4': 300, '2027-01': 100 }],
    ['a partial period, from a whole one', { '2026-12': 100, '2027-Q1': 300 }],
  ])('of a sum is not given against %s', (_, values) => {
    expect(read('revenue', values, '2027-Q1')).toMatchObject({ sameMonths: false, changePercent: null });
    expect(read('headcount', values, '2027-Q1').changePercent).not.toBeNull();
  });

  test.each([
    [-120_000, 60_000, 150],
    [-100, -150, -50],
    [200, 0, -100],
    [0.1, 0.3, 200],
    [200_000, 202_010, 1.01],
    [5, 5, 0],
    [0, 60_000, null],
  ])('from %d to %d is %s per cent', (before, now, percent) => {
    expect(read('netProfit', { '2026-12': before, '2027-01': now }, '2027-01').changePercent).toBe(percent);
  });

  test('is against the period just before, never an earlier one', () => {
    expect(read('revenue', { '2026-11': 5, '2027-01': 6 }, '2027-01').changePercent).toBeNull();
  });
});

describe('the opening period', () => {
  test('is the latest with data, and today can still be stepped to', () => {
    expect(periodRange(supplied(['2026-12', '2026-10']), '2027-02')).toEqual({
      period: '2026-12',
      firstPeriod: '2026-10',
      lastPeriod: '2027-02',
    });
  });

  test.each([
    ['one of three is ahead', [['2026-12', '2027-01'], ['2026-12'], ['2026-12']], '2026-12'],
    ['one of two is ahead', [['2026-12', '2027-01'], ['2026-12']], '2026-12'],
    ['one of three is behind', [['2026-12', '2027-01'], ['2026-12', '2027-01'], ['2026-12']], '2027-01'],
    ['no two share a period', [['2026-10'], ['2026-11'], ['2026-12']], '2026-12'],
  ])('where %s is %j: %s', (_, cards, period) => {
    expect(periodRange(supplied(...cards), '2027-02').period).toBe(period);
  });

  test('is never a future one', () => {
    expect(periodRange(supplied(['2026-12', '2027-08']), '2027-Q1')).toMatchObject({
      period: '2026-Q4',
      lastPeriod: '2027-Q3',
    });
  });

  test("is today's when nothing as fine as the chosen granularity was supplied", () => {
    expect(periodRange(supplied(['2026', '2026-Q4']), '2027-01').period).toBe('2027-01');
  });
});
