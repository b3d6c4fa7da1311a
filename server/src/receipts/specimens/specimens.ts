import { type Day, consecutiveDays, shiftDay } from '@expense-approval/core/calendar';
import { Decimal, roundMoney } from '@expense-approval/core/money';
import { drawSheet } from './sheet';

export interface Sale {
  seller: string;
  /** What was bought. On a Chinese invoice it starts with its tax class, as in `*餐饮服务*餐费`. */
  item: string;
  date: Day;
  total: number;
  /** Twenty digits on a Chinese invoice or ticket. */
  number: string;
}

const vatRate = 0.06;
const money = (amount: number): string => amount.toFixed(2);
const inChinese = (day: Day): string => day.replace(/-(\d\d)-(\d\d)/, '年$1月$2日');

function split(total: number): { net: string; tax: string } {
  const net = roundMoney(new Decimal(total).div(1 + vatRate));
  return { net: money(net), tax: money(total - net) };
}

function vatCode(kind: string, { number, total, date }: Sale): string {
  return `01,${kind},,${number},${money(total)},${date.replaceAll('-', '')},,0000`;
}

/** In yuan it is in Chinese, and in any other currency in English. */
export function tillSlip({ seller, item, date, total, number }: Sale, currency = 'CNY'): Promise<Buffer> {
  const amount = money(total);
  const lines =
    currency === 'CNY'
      ? [
          [`订单号: ${number}`],
          [`交易时间: ${date} 12:41`],
          '-',
          [item, amount],
          '-',
          ['合计', `¥${amount}`],
          ['微信支付', `¥${amount}`],
          '谢谢惠顾',
        ]
      : [
          [`Receipt No: ${number}`],
          [`Date: ${date} 12:41`],
          '-',
          [item, amount],
          '-',
          ['Total', `${currency} ${amount}`],
          ['Visa', amount],
          'Thank you',
        ];
  return drawSheet({ width: 226, title: seller, lines });
}

/** China's fully digital invoice. `nights` makes it a hotel's. */
export function digitalInvoice(sale: Sale, nights?: number): Promise<Buffer> {
  const { net, tax } = split(sale.total);
  return drawSheet({
    width: 595,
    title: '电子发票（普通发票）',
    ink: '#7F1D1D',
    qrCode: vatCode('32', sale),
    lines: [
      [`发票号码：${sale.number}`, `开票日期：${inChinese(sale.date)}`],
      '-',
      ['购买方名称：示例有限公司', `销售方名称：${sale.seller}`],
      '-',
      ['项目名称', '单位', '数量', '金额', '税额'],
      [sale.item, nights ? '晚' : '次', String(nights ?? 1), net, tax],
      ['合计', '', '', `¥${net}`, `¥${tax}`],
      '-',
      ['价税合计', `（小写）¥${money(sale.total)}`],
    ],
  });
}

/** The same invoice as the tax authority's XML. */
export function digitalInvoiceXml({ seller, item, date, total, number }: Sale): Buffer {
  const escaped = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>
<EInvoice>
  <EInvoiceData>
    <SellerInformation><SellerName>${escaped(seller)}</SellerName></SellerInformation>
    <BasicInformation>
      <TotalTaxAm>${split(total).tax}</TotalTaxAm>
      <TotalTax-includedAmount>${money(total)}</TotalTax-includedAmount>
    </BasicInformation>
    <IssuItemInformation><ItemName>${escaped(item)}</ItemName></IssuItemInformation>
  </EInvoiceData>
  <TaxSupervisionInfo><InvoiceNumber>${number}</InvoiceNumber><IssueTime>${date}</IssueTime></TaxSupervisionInfo>
</EInvoice>`);
}

/** `item` is the two stations, with a space between. */
export function railwayTicket(sale: Sale, travelDate: Day): Promise<Buffer> {
  const [from = '', to = ''] = sale.item.split(' ');
  return drawSheet({
    width: 480,
    title: '电子发票（铁路电子客票）',
    ink: '#1E3A8A',
    qrCode: vatCode('51', sale),
    lines: [
      [`发票号码：${sale.number}`, `开票日期：${inChinese(sale.date)}`],
      '-',
      [from, 'G102', to],
      [`${inChinese(travelDate)} 08:15开`, '05车12A号', '二等座'],
      [`票价：¥${money(sale.total)}`],
    ],
  });
}

/** A hotel's bill in English, for the nights up to the sale's date. */
export function hotelFolio(
  { seller, item, date, total, number }: Sale,
  nights: number,
  currency: string,
): Promise<Buffer> {
  const arrival = shiftDay(date, -nights);
  return drawSheet({
    width: 420,
    title: seller,
    lines: [
      [`Arrival: ${arrival}`, `Invoice No: ${number}`],
      [`Departure: ${date}`, 'Room No: 1208'],
      '-',
      ...consecutiveDays(arrival, nights).map((night) => [night, item, money(total / nights)]),
      '-',
      ['Total', `${currency} ${money(total)}`],
      ['Mastercard', money(total)],
      ['Balance', '0.00'],
    ],
  });
}
