import PdfDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { writePdf } from '../../src/pdf/write-pdf';
import { countPages, drawPage } from '../../src/receipts/pages';
import { readReceipt } from '../../src/receipts/read-receipt';
import { documentTypes } from '../../src/receipts/receipt-file';
import {
  digitalInvoice,
  digitalInvoiceXml,
  hotelFolio,
  railwayTicket,
} from '../../src/receipts/specimens/specimens';
import { dinner, ofdOf, screenshotOf, textPdfOf, zipOf } from './fixtures';

const { pdf, ofd, xml } = documentTypes;
const read = (mime: string, bytes: Uint8Array | string) =>
  readReceipt({ mime, bytes: Buffer.from(bytes), today: '2027-01-10' });
const dinnerFacts = {
  total: 980,
  date: dinner.date,
  invoiceNumber: dinner.number,
  seller: dinner.seller,
  currency: 'CNY',
  category: 'meal',
};

const crossIndustry = `<rsm:CrossIndustryInvoice xmlns:rsm="r" xmlns:ram="a" xmlns:udt="u">
  <rsm:ExchangedDocument><ram:ID>R-0042</ram:ID><ram:IssueDateTime><udt:DateTimeString>20260305</udt:DateTimeString></ram:IssueDateTime></rsm:ExchangedDocument>
  <rsm:SupplyChainTradeTransaction><ram:SellerTradeParty><ram:Name>Müller &amp; Söhne</ram:Name></ram:SellerTradeParty>
  <ram:InvoiceCurrencyCode>EUR</ram:InvoiceCurrencyCode><ram:TaxTotalAmount>19</ram:TaxTotalAmount><ram:GrandTotalAmount>119</ram:GrandTotalAmount>
  </rsm:SupplyChainTradeTransaction></rsm:CrossIndustryInvoice>`;
const ubl = `<Invoice xmlns:cbc="b" xmlns:cac="a"><cbc:ID>R-0042</cbc:ID><cbc:IssueDate>2026-03-05</cbc:IssueDate><cbc:DocumentCurrencyCode>EUR</cbc:DocumentCurrencyCode>
  <cac:AccountingSupplierParty><cac:Party><cac:PartyName><cbc:Name>Müller &amp; Söhne</cbc:Name></cac:PartyName></cac:Party></cac:AccountingSupplierParty>
  <cac:TaxTotal><cbc:TaxAmount>19.00</cbc:TaxAmount></cac:TaxTotal>
  <cac:LegalMonetaryTotal><cbc:TaxInclusiveAmount>119.00</cbc:TaxInclusiveAmount><cbc:PayableAmount>19.00</cbc:PayableAmount></cac:LegalMonetaryTotal></Invoice>`;
const europeanFacts = {
  total: 119,
  tax: 19,
  date: '2026-03-05',
  invoiceNumber: 'R-0042',
  seller: 'Müller & Söhne',
  currency: 'EUR',
  certain: ['date', 'total', 'currency', 'tax', 'seller', 'invoiceNumber'],
};

describe('reading a document', () => {
  test('one Chinese invoice reads the same as a PDF, as XML and as an OFD with or without tags', async () => {
    const forms = [
      await read(pdf, await digitalInvoice(dinner)),
      await read(xml, digitalInvoiceXml(dinner)),
      await read(ofd, await ofdOf(dinner)),
      await read(ofd, await ofdOf(dinner, { tagged: false })),
    ];
    for (const facts of forms)
      expect(facts).toMatchObject({ ...dinnerFacts, invoiceKeys: forms[0].invoiceKeys });
    expect(forms.map(({ certain }) => certain.includes('total'))).toEqual([true, true, true, false]);
  });

  test.each([
    ['a Cross Industry Invoice', Buffer.from(crossIndustry)],
    ['UBL', Buffer.from(ubl)],
    ['UBL after a byte order mark', Buffer.from(`\uFEFF${ubl}`)],
    ['UBL in Latin-1', Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${ubl}`, 'latin1')],
  ])('%s', async (_, bytes) => expect(await read(xml, bytes)).toMatchObject(europeanFacts));

  test.each([
    ['UBL', ubl.replaceAll(/(?<=<\/?)Invoice\b/g, 'CreditNote')],
    ['CII', crossIndustry.replace('</ram:ID>', '</ram:ID><ram:TypeCode>381</ram:TypeCode>')],
  ])('a credit note in %s is money owed back', async (_, text) => {
    expect(await read(xml, text)).toMatchObject({ total: -119, tax: -19 });
  });

  test("a PDF's attached XML wins over its print", async () => {
    const bytes = await writePdf((page) => {
      page.addPage().text('Total 999.00');
      page.file(Buffer.from('not XML'), { name: 'terms.txt' });
      page.file(Buffer.from(crossIndustry), { name: 'factur-x.xml' });
    });
    expect(await read(pdf, bytes)).toMatchObject(europeanFacts);
  });

  test('a railway e-ticket gives the day of travel beside the day of issue', async () => {
    const expected = { total: 553, date: '2026-03-20', serviceDate: '2026-03-09', category: 'transport' };
    const ticket = { ...dinner, item: '北京南站 上海虹桥站', total: 553, date: '2026-03-20' };
    const data = `<xbrl xmlns:rai="r"><rai:ElectronicInvoiceRailwayETicketNumber>${dinner.number}</rai:ElectronicInvoiceRailwayETicketNumber>
      <rai:DateOfIssue>2026-03-20</rai:DateOfIssue><rai:TravelDate>2026-03-09</rai:TravelDate><rai:Fare>553.00</rai:Fare></xbrl>`;
    expect(await read(pdf, await railwayTicket(ticket, '2026-03-09'))).toMatchObject(expected);
    expect(await read(xml, data)).toMatchObject(expected);
  });

  test('an air itinerary gives its total, not its fare', async () => {
    const data = `<xbrl xmlns:atr="a"><atr:ElectronicInvoiceAirTransportReceiptNumber>${dinner.number}</atr:ElectronicInvoiceAirTransportReceiptNumber>
      <atr:IssueDate>2026-03-20</atr:IssueDate><atr:Fare>980.00</atr:Fare><atr:TotalAmount>1110.00</atr:TotalAmount></xbrl>`;
    expect(await read(xml, data)).toMatchObject({ total: 1110, category: 'transport' });
  });

  test("a hotel's bill and invoice give the nights", async () => {
    const stay = {
      ...dinner,
      seller: 'Harbour View Hotel',
      item: 'Room charge',
      total: 900,
      number: 'F-20931',
    };
    expect(await read(pdf, await hotelFolio(stay, 3, 'SGD'))).toMatchObject({
      total: 900,
      currency: 'SGD',
      nights: 3,
      serviceDate: '2026-03-06',
      invoiceNumber: 'F-20931',
    });
    expect(await read(pdf, await digitalInvoice({ ...dinner, item: '*住宿服务*住宿费' }, 2))).toMatchObject({
      category: 'hotel',
      nights: 2,
    });
  });
});

describe('a merged PDF', () => {
  const numbered = (last: number) => ({ ...dinner, number: `2633200000001234000${last}`, total: 10 + last });
  const chinese = ({ number, total }) =>
    `电子发票（普通发票） 发票号码：${number}\n开票日期：2026年03月09日\n价税合计（小写）¥${total}.00\n`;
  const older = (last) =>
    `发票代码：03300190011${last}\n发票号码：1234567${last}\n开票日期：2020年03月09日\n价税合计（小写）¥1${last}.00\n`;
  const english = (last) =>
    `Harbour Cafe\nReceipt No: 7041223${last}\nDate: 2026-03-0${last}\nTotal USD 1${last}.00\nVisa 1${last}.00`;
  const isKnownIn = (merged, alone) =>
    alone.invoiceKeys.some((key) => merged.furtherInvoiceKeys?.includes(key));

  test.each([
    ['fully digital invoices, two to a page', [1, 2, 3].map(numbered).map(chinese), 2],
    ['invoices with a code, two to a page', [1, 2, 3].map(older), 2],
    ['receipts in English', [1, 2, 3].map(english), 1],
  ])('of %s has each one known again, and no certain total', async (_, [first, second, third], perPage) => {
    const terms = Array(11).fill('Terms and conditions');
    const pages = perPage === 2 ? [first + second] : [first, second];
    const merged = await read(pdf, await textPdfOf(...pages, ...terms, third, 'Blank'));
    for (const text of [second, third])
      expect(isKnownIn(merged, await read(pdf, await textPdfOf(text)))).toBe(true);
    expect(merged.certain).not.toContain('total');
  });

  test('has a scanned page known again by its QR code', async () => {
    const scanned = await screenshotOf(await digitalInvoice(numbered(2)));
    const bytes = await writePdf((pages) => {
      pages.addPage().text(chinese(numbered(1)));
      pages.addPage().image(scanned, 0, 0, { width: 595 });
    });
    expect(isKnownIn(await read(pdf, bytes), await read(xml, digitalInvoiceXml(numbered(2))))).toBe(true);
  });

  test('is not what one bill of several pages is', async () => {
    const facts = await read(
      pdf,
      await textPdfOf(english(1), 'Booking No: 99887766\nDate: 2026-03-01', english(1)),
    );
    expect([facts.furtherInvoiceKeys, facts.certain.includes('total')]).toEqual([undefined, true]);
  });
});

describe('pages', () => {
  const darkest = async (mime: string, bytes: Uint8Array) => {
    const picture = sharp((await drawPage({ mime, bytes, page: 1, longerSide: 400 }))!);
    const { width, height } = await picture.metadata();
    expect(Math.max(width, height)).toBe(400);
    return (await picture.greyscale().stats()).channels[0].min;
  };

  test('each kind of document is drawn, up to its last page', async () => {
    const documents = {
      [pdf]: await digitalInvoice(dinner),
      [ofd]: await ofdOf(dinner),
      [xml]: digitalInvoiceXml(dinner),
    };
    for (const [mime, bytes] of Object.entries(documents)) {
      expect(await countPages({ mime, bytes })).toBe(1);
      expect(await darkest(mime, bytes)).toBeLessThan(128);
      expect(await drawPage({ mime, bytes, page: 2, longerSide: 400 })).toBeNull();
    }
  });

  test('Chinese in a font that the PDF does not embed is drawn', async () => {
    const bytes = Buffer.from(`%PDF-1.4
      1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj 2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
      3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 100 100]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>endobj
      4 0 obj<</Length 36>>stream\nBT /F 40 Tf 5 40 Td <53D17968> Tj ET\nendstream endobj
      5 0 obj<</Type/Font/Subtype/Type0/BaseFont/STSong-Light/Encoding/UniGB-UCS2-H/DescendantFonts[<</Type/Font/Subtype/CIDFontType0
      /BaseFont/STSong-Light/CIDSystemInfo<</Registry(Adobe)/Ordering(GB1)/Supplement 2>>/FontDescriptor<</Type/FontDescriptor/FontName/STSong-Light/Flags 6>>>>]>>endobj
      trailer<</Root 1 0 R>>\n%%EOF`);
    expect(await darkest(pdf, bytes)).toBeLessThan(128);
  });

  test('a document that would not show is refused with the cause', async () => {
    const locked = new PdfDocument({ userPassword: 'secret' });
    locked.end();
    const whole = await digitalInvoice(dinner);
    const cases = [
      [pdf, await buffer(locked), 'locked'],
      [pdf, whole.subarray(0, whole.length - 400), 'damaged'],
      [pdf, Buffer.from('%PDF-1.7\n%%EOF'), 'damaged'],
      [ofd, (await ofdOf(dinner)).subarray(0, 500), 'damaged'],
      [ofd, await zipOf({ 'word/document.xml': Buffer.alloc(9) }), 'notAnInvoice'],
      [ofd, await zipOf({ 'OFD.xml': Buffer.alloc(31 * 2 ** 20) }), 'tooLargeUnpacked'],
      [ofd, await ofdOf(dinner, { pages: 101 }), 'tooManyPages'],
      [xml, Buffer.from('<svg><script>1</script></svg>'), 'notAnInvoice'],
      [xml, digitalInvoiceXml(dinner).subarray(0, 300), 'damaged'],
    ] as const;
    for (const [mime, bytes, why] of cases)
      await expect(countPages({ mime, bytes })).rejects.toMatchObject({ why });
  });

  test('an OFD whose paths start with a slash opens', async () => {
    const ofdXml = '<OFD><DocBody><DocRoot>/D.xml</DocRoot></DocBody></OFD>';
    const document = '<Document><Pages><Page BaseLoc="D.xml"/></Pages></Document>';
    const zip = await zipOf({ '@OFD.xml': Buffer.from(ofdXml), '@D.xml': Buffer.from(document) });
    const bytes = Buffer.from(zip.toString('latin1').replace(/@(?=(OF)?D\.xml)/g, '/'), 'latin1');
    expect(await countPages({ mime: ofd, bytes })).toBe(1);
  });

  test('a PDF that only forbids editing opens', async () => {
    const restricted = new PdfDocument({ ownerPassword: 'secret' });
    restricted.end();
    expect(await countPages({ mime: pdf, bytes: await buffer(restricted) })).toBe(1);
  });
});
