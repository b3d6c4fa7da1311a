/** Receipts that the tests draw themselves. */
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { ZipFile } from 'yazl';
import { writePdf } from '../../src/pdf/write-pdf';
import { photoOf, screenshotOf } from '../../src/receipts/specimens/photos';
import type { Sale } from '../../src/receipts/specimens/specimens';

export { photoOf, screenshotOf };

export const dinner: Sale = {
  seller: '杭州湖畔餐饮有限公司',
  item: '*餐饮服务*餐费',
  date: '2026-03-09',
  total: 980,
  number: '26332000000012345678',
};

/** A scan, with the scanner's guess at its text hidden under the picture. */
export async function scanOf(pdf: Uint8Array, hiddenText: string) {
  const picture = await screenshotOf(pdf, 700);
  const { width, height } = await sharp(picture).metadata();
  return writePdf((scan) => {
    scan.addPage({ size: [width / 3, height / 3], margin: 0 });
    scan
      .fontSize(8)
      .text(hiddenText, 5, 5)
      .image(picture, 0, 0, { width: width / 3 });
  });
}

export function zipOf(files: Record<string, Buffer>) {
  const zip = new ZipFile();
  for (const [path, content] of Object.entries(files)) zip.addBuffer(content, path);
  zip.end();
  return buffer(zip.outputStream);
}

/** Pages of text in one PDF. */
export function textPdfOf(...pages: string[]) {
  return writePdf((pdf) => pages.forEach((text) => pdf.addPage().text(text)));
}

/** An OFD as the tax authority issues it: no attachment, and tags that point at the page's text. */
export function ofdOf({ seller, item, date, total, number }: Sale, { tagged = true, pages = 1 } = {}) {
  const file = (root: string, content: string) =>
    Buffer.from(
      `<?xml version="1.0" encoding="UTF-8"?><ofd:${root} xmlns:ofd="http://www.ofdspec.org/2016">${content.replace(/<(\/?)(?=[A-Za-z])/g, '<$1ofd:')}</ofd:${root}>`,
    );
  const fields = [
    ['InvoiceNo', '发票号码：', number],
    ['IssueDate', '开票日期：', date.replace(/-(\d\d)-(\d\d)/, '年$1月$2日')],
    ['SellerName', '销售方名称：', seller],
    ['Item', '项目名称：', item],
    ['TaxInclusiveTotalAmount', '价税合计：', `¥${total.toFixed(2)}`],
  ];
  const text = (id: number, x: number, row: number, content: string) =>
    `<TextObject ID="${id}" Boundary="${x} ${20 + 12 * row} 100 8" Size="5"><TextCode X="0" Y="5">${content}</TextCode></TextObject>`;
  const page = fields.map(
    ([, label, value], row) => text(100 + row, 10, row, label) + text(row, 45, row, value),
  );
  const pageList = Array.from(
    { length: pages },
    (_, id) => `<Page ID="${200 + id}" BaseLoc="Pages/Content.xml"/>`,
  );
  return zipOf({
    'OFD.xml': file('OFD', '<DocBody><DocRoot>Doc_0/Document.xml</DocRoot></DocBody>'),
    'Doc_0/Document.xml': file(
      'Document',
      `<CommonData><PageArea><PhysicalBox>0 0 210 140</PhysicalBox></PageArea></CommonData><Pages>${pageList.join('')}</Pages>${tagged ? '<CustomTags>Tags/CustomTags.xml</CustomTags>' : ''}`,
    ),
    'Doc_0/Pages/Content.xml': file('Page', `<Content><Layer>${page.join('')}</Layer></Content>`),
    'Doc_0/Tags/CustomTags.xml': file('CustomTags', '<CustomTag><FileLoc>Tag.xml</FileLoc></CustomTag>'),
    'Doc_0/Tags/Tag.xml': file(
      'root',
      fields.map(([tag], id) => `<${tag}><ObjectRef>${id}</ObjectRef></${tag}>`).join(''),
    ),
  });
}
