/** The receipts that the demo offers to try. Drawing them loads a font of megabytes, so it is a worker's task. */
import { type Day, shiftDay } from '@expense-approval/core/calendar';
import { photoOf } from './photos';
import { type Sale, digitalInvoice, digitalInvoiceXml, railwayTicket, tillSlip } from './specimens';

interface SampleOrder {
  /** The first day of a trip to Hangzhou, of two nights. */
  start: Day;
  /** A slip that one of the demo's claims has. */
  claimed: Sale;
}

/** By file name. */
export async function drawSamples({ start, claimed }: SampleOrder): Promise<Record<string, Uint8Array>> {
  const end = shiftDay(start, 2);
  const hotel = {
    seller: '杭州运河景酒店有限公司',
    item: '*住宿服务*住宿费',
    date: end,
    total: 780,
    number: '27332000000041820736',
  };
  const ticket = (item: string, date: Day, number: string): Promise<Buffer> =>
    railwayTicket({ seller: '中国铁路', item, date, total: 117, number }, date);
  const lunch = { seller: '西湖小馆', item: '午餐', date: shiftDay(start, 1), total: 86, number: '58120447' };
  return {
    'train-out.pdf': await ticket('苏州站 杭州东站', start, '27329000000017720451'),
    'train-back.pdf': await ticket('杭州东站 苏州站', end, '27339000000017731908'),
    'hotel.pdf': await digitalInvoice(hotel, 2),
    'hotel-same-invoice.xml': digitalInvoiceXml(hotel),
    'lunch.jpg': await photoOf(await tillSlip(lunch)),
    'already-claimed.jpg': await photoOf(await tillSlip(claimed), -3),
  };
}
