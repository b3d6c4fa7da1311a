import { describe, expect, test } from 'vitest';
import { amountsIn, centsInWords } from '../../src/receipts/fields/amounts';
import { factsFrom } from '../../src/receipts/fields/facts';
import { rowsOf } from '../../src/receipts/fields/rows';
import { invoiceInVatCode } from '../../src/receipts/fields/vat-code';

/** Rows are separated by `|` and their cells by two spaces. Each cell takes a column of its own. */
function read(print: string, data = {}) {
  const fragments = print
    .split('|')
    .flatMap((line, row) =>
      line
        .split('  ')
        .flatMap((text, column) =>
          text.trim()
            ? { text, left: 100 * column, right: 100 * column + 80, middle: 20 * row, height: 10 }
            : [],
        ),
    );
  return factsFrom({ data, rows: rowsOf(fragments), today: '2027-01-10' });
}

describe('amounts', () => {
  test.each([
    ['1,280.50', 128050],
    ['1.280,50 €', 128050],
    ['1 219,00 SEK', 121900],
    ["CHF 1'280.50", 128050],
    ['129. 00 RMB', 12900],
    ['21.0C', 2100],
    ['$10 83', 1083],
    ['¥1,200', 120000],
    ['金额:20:00', 2000],
    ['12,-', 1200],
    ['₹1,23,456.00', 12345600],
    ['09/03/2026 12:41 6% ****2825 7.50', 750],
  ])('%s is %i cents', (text, cents) => {
    expect(amountsIn(text).map((amount) => amount.cents)).toEqual([cents]);
  });

  test.each([
    ['肆仟肆佰肆拾玖圆整', 444900],
    ['壹万零陆佰圆整', 1060000],
    ['拾贰圆零伍分', 1205],
    ['壹万肆仟陆佰叁拾贰圆捌角壹分', 1463281],
  ])('%s is %i cents', (words, cents) => expect(centsInWords(words)).toBe(cents));
});

describe('the total', () => {
  test.each([
    ['the card payment agrees', 'Soup  8.00|Total  8.00|Visa  8.00', 8],
    ['cash less the change agrees', 'Total  26.60|Cash  100.00|Change  73.40', 26.6],
    ['it is the subtotal with its tax', 'Subtotal  17.75|Sales tax  1.60|TOTAL  19.35', 19.35],
    ['a tip was added after it', 'Total  32.42|Mastercard  32.42|Tip  3.24|Total  35.66', 35.66],
    ['it was rounded', 'Total  12.37|Rounding  -0.02|Total  12.35|Cash  50.00|Change  37.65', 12.35],
    ['a discount was taken off', '合计  328.00|优惠  28.00|实付  300.00|微信  300.00', 300],
    ['a Chinese till prints no decimals', '拿铁  2  68|合计  68|现金  100|找零  32', 68],
    ['two cards paid it', 'Total  87,00|Karte  82,00|Karte  5,00', 87],
    ['a tax table has a total too', 'Total  106.00|Cash  106.00|GST summary|Total  100.00  6.00', 106],
    [
      'tips are suggested',
      'Total  40.00|Visa  40.00|18% tip  7.20  Total 47.20|20% tip  8.00  Total 48.00',
      40,
    ],
    ['it is also in words', '合计  ¥566.04  ¥33.96|价税合计(大写)  陆佰圆整  (小写)¥600.00', 600],
    ['OCR misread its label', 'T0TA1  9.98|Debit  9.98', 9.98],
  ])('is certain where %s', (_, print, total) => {
    expect(read(print)).toMatchObject({ total, certain: expect.arrayContaining(['total']) });
  });

  test.each([
    ['nothing confirms it', 'Bread  3.00|Milk  2.00|Total  5.00', 5],
    ['it has no label', 'Ticket  EUR 10,30', 10.3],
    ['its label is over it', '票价  燃油附加费  合计|CNY 980.00  CNY 70.00  CNY 1050.00', 1050],
    ['a larger deposit was paid before', 'Deposit  1,222.32|Mastercard  200.00|Total  200.00', 200],
    ['it is a refund', 'REFUND|Total  45.00|Visa  45.00', 45],
    ['it is below zero', 'Total  -45.00|Visa  -45.00', 45],
    ['the invoice cancels another', '价税合计(大写)  (负数)陆佰圆整  (小写)¥-600.00', 600],
    ['a tip may be written in', 'Subtotal  37.00|Tax  3.00|Total  40.00|Tip  ____|Total  ____', 40],
  ])('is uncertain where %s', (_, print, total) => {
    const facts = read(print);
    expect(facts.total).toBe(total);
    expect(facts.certain).not.toContain('total');
  });

  test('is uncertain in a currency with three decimals', () => {
    expect(read('Total  KWD 12.500|Visa  KWD 12.500').certain).not.toContain('total');
  });

  test('is uncertain in a file of two invoices, though the first has a QR code', () => {
    const invoice = (number: string) => `发票号码:${number}|价税合计(大写)  陆佰圆整  (小写)¥600.00`;
    const [first, second] = ['26332000000012345678', '26332000000012345679'];
    const code = invoiceInVatCode(`01,32,,${first},600.00,20260309,,0000`);
    expect(read(`${invoice(first)}|${invoice(first)}`, code).certain).toContain('total');
    expect(read(`${invoice(first)}|${invoice(second)}`, code).certain).not.toContain('total');
  });

  test('is read beside a remark of a million characters', () => {
    expect(read('', { total: 1, descriptions: ['发'.repeat(1_000_000)] }).total).toBe(1);
  });

  test('text with no amount, date or number says nothing', () => {
    expect(read('Lovely view|from the hotel')).toMatchObject({ total: null, seller: null, category: null });
  });
});

describe('the date', () => {
  test.each([
    ['2026年3月9日', '2026-03-09'],
    ['18/01/202610:27:03', '2026-01-18'],
    ['Mon27 Aug2604:54PM', '2026-08-27'],
    ["5 Apr'25 6:51 PM", '2025-04-05'],
    ['August 3, 2026', '2026-08-03'],
    ['9. März 2026', '2026-03-09'],
    ['Due date 30.04.2026|Invoice date 31.03.2026', '2026-03-31'],
    ['Returns thru 06/26/2026|04/17/2026 9:04 PM', '2026-04-17'],
    ['找零 2.00|26.10.07 21:23:48', '2026-10-07'],
    ['Order  Invoice date  Due date|A17  28-9-2026  22-10-2026', '2026-09-28'],
  ])('%s is %s', (print, date) => expect(read(print)).toMatchObject({ date, otherDate: null }));

  test('04/09 follows the country, and keeps the other reading', () => {
    expect(read('Las Vegas, NV 89109|04/09/2026')).toMatchObject({
      date: '2026-04-09',
      otherDate: '2026-09-04',
    });
    expect(read('London E14 5FW|04/09/2026')).toMatchObject({ date: '2026-09-04', otherDate: '2026-04-09' });
  });

  test('a reading after the upload is dropped', () => {
    expect(read('London E14 5FW|01/05/2027')).toMatchObject({ date: '2027-01-05', otherDate: null });
  });

  test('a folio gives its stay, and is dated by its last day', () => {
    const folio =
      'Harbour Hotel|Arrival: 02-10-26|Departure: 15-10-26|Date  Description|02-10-26  Room charge  130.00';
    expect(read(folio)).toMatchObject({
      date: '2026-10-15',
      serviceDate: '2026-10-02',
      nights: 13,
      category: 'hotel',
    });
  });
});

describe('the currency', () => {
  test.each([
    ['Chicago, IL 60654|Total  $12.15', 'USD', true],
    ['Wan Chai, Hong Kong|Total  $91.00', 'HKD', true],
    ['604-488-0045|Total  $13.13|USD  $11.82', 'CAD', false],
    ['合计金额  ¥58.00', 'CNY', true],
    ['領収書|ありがとう|合計  ¥1,200', 'JPY', true],
    ['Total  CHF 18.50', 'CHF', true],
    ['Total  $12.15', 'USD', false],
    ['Total  ¥58.00', 'CNY', false],
    ['TOP 12.00|Total  12.00', null, false],
  ])('%s is %s', (print, currency, certain) => {
    const facts = read(print);
    expect([facts.currency, facts.certain.includes('currency')]).toEqual([currency, certain]);
  });
});

test.each([
  ['老街面馆|牛肉面  28.00|合计  28.00', 'meal'],
  ['City Cabs|Fare  14.50|Total  14.50', 'transport'],
  ['Harbour Hotel|Room charge  130.00|Total  130.00', 'hotel'],
  ['Paper Shop|Stapler  4.00|Total  4.00', 'other'],
])('%s is likely %s', (print, category) => expect(read(print).category).toBe(category));

describe('a Chinese invoice', () => {
  const print =
    '发票代码:012001800311|发票号码:03207675|开票日期:2026年05月08日|名称:示例有限公司|*住宿服务*住宿费  晚  2  1000.00  6%  60.00|' +
    '价税合计(小写)¥1060.00|名称:天津海河酒店有限公司';

  test('gives its number, its seller and not its buyer, and its nights', () => {
    expect(read(print)).toMatchObject({
      invoiceNumber: '03207675',
      seller: '天津海河酒店有限公司',
      nights: 2,
      total: 1060,
    });
  });

  test("has the tax added to an old QR code's amount", () => {
    const facts = read(print, invoiceInVatCode('01,10,012001800311,03207675,1000.00,20260508,1475482,E400,'));
    expect(facts).toMatchObject({
      total: 1060,
      tax: 60,
      certain: ['date', 'total', 'currency', 'tax', 'invoiceNumber'],
    });
  });

  test("is worth its QR code's amount when the print was altered", () => {
    const code = invoiceInVatCode('01,32,,26332000000012345678,980.00,20260309,,0000');
    expect(read('价税合计(小写)¥1980.00', code).total).toBe(980);
  });
});

describe('the same invoice', () => {
  const same = (a: string, b: string) => read(a).invoiceKeys.some((key) => read(b).invoiceKeys.includes(key));
  const fare = (number: string) => `City Cabs Ltd|Receipt No: ${number}|19/03/2026 08:15|Total  20.00`;

  test('is known by its seller and number, however OCR spaced them', () => {
    expect(same(fare('A10023'), 'CityCabs LTD|Receipt No:A1OO23|Total  20.00')).toBe(true);
    expect(same(fare('A10023'), fare('A10024'))).toBe(false);
  });

  test('is known by its number, date and total when the seller was misread', () => {
    expect(same(fare('A10023'), fare('A10023').replace('City', 'Gity'))).toBe(true);
  });

  test("is not another day's sale with a till's short number", () => {
    expect(same(fare('1023'), fare('1023').replace('19/03', '20/04'))).toBe(false);
  });

  test.each(['12345 Main Street', '10115 Berlin', '555-123-4567', 'Keep receipt 1-800-555-0199'])(
    'is not every sale of a shop that prints “%s” under its heading',
    (line) => {
      const slip = (day: string) => `Cafe Roma|Receipt|${line}|${day}/03/2026 08:15|Total  ${day}.00`;
      expect(same(slip('19'), slip('20'))).toBe(false);
    },
  );

  test('is known by a number under its heading', () => {
    expect(read('Invoice No  Date|48213  19/03/2026|Total  20.00').invoiceNumber).toBe('48213');
  });

  test('with no number is known by seller, date, time and total', () => {
    const slip = (time: string) => `Corner Cafe|Table 12|19/03/2026 ${time}|Total  20.00`;
    expect([same(slip('08:15'), slip('08:15')), same(slip('08:15'), slip('17:40'))]).toEqual([true, false]);
  });
});
