/** Which of a receipt's dates is the day of purchase, and which are those of a stay or a journey. */
import { type Day, nightsBetween, shiftDay } from '@expense-approval/core/calendar';
import { limits } from '@expense-approval/core/limits';
import { type DateOrder, type WrittenDate, datesIn, timeIn } from './dates';
import { type Row, cellAt, cellsAbove } from './rows';
import { anyOf, fold } from './words';

export interface Days {
  date?: Day;
  otherDate?: Day;
  /** It is printed twice, and can be read in one way only. */
  confirmed: boolean;
  time?: string;
  serviceDate?: Day;
  nights?: number;
}

type Role = 'unrelated' | 'arrival' | 'departure' | 'travel' | 'issue' | 'dated';

const labels: [Role, RegExp][] = [
  [
    'unrelated',
    anyOf(`due expir ^exp valid until thru through before since birth period return effective fällig gültig zahlbar ^bis bis$ échéance vervaldatum liefer leistung bestell zeitraum version
    有效 到期 期限 截止 出生 起在`),
  ],
  ['arrival', anyOf('arriv checkin anreise ankunft arrval llegada aankomst 入住 抵店 到店 抵达 来店')],
  ['departure', anyOf('departure checkout abreise départ salida vertrek 离店 离开 退房 離店')],
  ['travel', anyOf('traveldate dateoftravel flightdate 乘车日期 上车时间 行程起止 行程时间')],
  [
    'issue',
    anyOf(`invoicedate dateofinvoice issue issdate billdate receiptdate rechnungsdatum rechnung*vom nr*vom$ ^vom$ belegdatum datedefacture facture*du factuurdatum fechadefactura
    开票日期 填开日期 开票时间 交易时间 交易日期 结账时间 支付时间`),
  ],
  ['dated', anyOf('date datum fecha data$ tarikh 日期 时间 時間')],
];

const weights: Record<Role, number> = {
  issue: 5,
  dated: 2,
  departure: 0.5,
  travel: 0,
  arrival: -1,
  unrelated: -5,
};

interface Mention {
  written: WrittenDate;
  role: Role | undefined;
  /** Its label is over it, and may head a column of dates. */
  inColumn: boolean;
  row: number;
  time: string | undefined;
}

function roleOf(label: string): Role | undefined {
  const folded = fold(label);
  return labels.find(([, words]) => words.test(folded))?.[0];
}

function mentionsIn(rows: Row[]): Mention[] {
  return rows.flatMap((row, index) =>
    datesIn(row.text).map((written, position, all) => {
      const before = row.text.slice(all[position - 1]?.end ?? 0, written.start);
      const after = row.text.slice(written.end);
      const label = before.split('  ').findLast((cell) => /\p{L}/u.test(cell)) ?? '';
      const above = cellsAbove(rows, index, cellAt(row, written.start)).find(({ text }) => !/\d/.test(text));
      // A Chinese railway ticket has no label, but ends the time of departure with 开.
      const departs = /^日? *\d\d?:\d\d *开/.test(after) ? 'travel' : undefined;
      const beside = departs ?? roleOf(label.slice(-32));
      return {
        written,
        role: beside ?? roleOf(above?.text ?? ''),
        inColumn: !beside,
        row: index,
        time: timeIn(after) ?? timeIn(before),
      };
    }),
  );
}

/** The country's order, unless the receipt's own dates rule it out. Points between the figures mean day first. */
function ordersFor(mentions: Mention[], usual: DateOrder[]): DateOrder[] {
  const inFigures = mentions.map(({ written }) => written).filter(({ separator }) => separator);
  const plainDays = mentions.flatMap(({ written }) =>
    written.separator ? [] : Object.values(written.readings),
  );
  const dotted = inFigures.every(({ separator }) => separator === '.');
  const support = (order: DateOrder): number =>
    inFigures.filter(({ readings }) => readings[order]).length +
    inFigures.filter(({ readings }) => readings[order] && plainDays.includes(readings[order])).length -
    (dotted && order === 'monthFirst' ? 0.5 : 0);
  return usual.toSorted((a, b) => support(b) - support(a));
}

/** A purchase cannot be after `today`, though a booked journey can. */
function withoutFuture(mention: Mention, today: Day): Mention {
  const isBooking = mention.role === 'travel' || mention.role === 'arrival' || mention.role === 'departure';
  const latest = shiftDay(today, isBooking ? limits.spanDays : 1);
  const readings = Object.fromEntries(
    Object.entries(mention.written.readings).filter(([, day]) => day && day <= latest),
  );
  return { ...mention, written: { ...mention.written, readings } };
}

function nightsIn(rows: Row[]): number | undefined {
  const counted =
    /(?<![\d.,/-])(\d\d?) ?(?:x )?(?:nights?\b|nächte|nachte|nuits?\b|noches?\b|晚|间夜)|(?:nights?(?:\(s\))?|nächte|天数|晚数|间夜数?) ?:? +(\d\d?)(?![\d.,/:-])|住宿.* [天晚] +(\d\d?) /i;
  const found = rows.map(({ text }) => counted.exec(text)).find(Boolean);
  return found ? Number(found.slice(1).find(Boolean)) : undefined;
}

export function daysOn(rows: Row[], usualOrders: DateOrder[], today: Day): Days {
  const mentions = mentionsIn(rows)
    .map((mention) => withoutFuture(mention, today))
    .filter(({ written }) => Object.keys(written.readings).length > 0);
  const orders = ordersFor(mentions, usualOrders);
  const readingsOf = ({ written }: Mention): Day[] => [
    ...new Set(orders.flatMap((order) => written.readings[order] ?? [])),
  ];
  const plainDays = mentions
    .filter(({ written }) => written.isPlain)
    .map((mention) => readingsOf(mention)[0]);
  const dayOf = (mention: Mention | undefined): Day | undefined =>
    mention &&
    (readingsOf(mention).find((day) => !mention.written.isPlain && plainDays.includes(day)) ??
      readingsOf(mention)[0]);
  const alike = (mention: Mention): Mention[] =>
    mentions.filter((other) => other.role !== 'unrelated' && dayOf(other) === dayOf(mention));
  const isFolio = mentions.some(({ role }) => role === 'arrival');
  const score = (mention: Mention): number =>
    (mention.role ? weights[mention.role] : 0) +
    (mention.time ? 2 : 0) +
    (mention.written.isPlain ? 1 : mention.written.separator ? 0.5 : -1) +
    (isFolio ? 0 : 0.5 * Math.min(alike(mention).length, 3)) -
    mention.row / rows.length;
  const [best] = mentions.toSorted((a, b) => score(b) - score(a));

  const dayAs = (role: Role): Day | undefined => dayOf(mentions.find((mention) => mention.role === role));
  const [arrival, departure] = [dayAs('arrival'), dayAs('departure')];
  const stay = arrival && departure ? nightsBetween(arrival, departure) : 0;
  const isStay = stay > 0 && stay <= limits.spanDays;
  const journey = {
    serviceDate: dayAs('travel') ?? (isStay ? arrival : undefined),
    nights: isStay ? stay : nightsIn(rows),
  };
  if (!best) return { ...journey, confirmed: false };

  // A folio's other dates are those of its nights, and it is made out on the last day.
  const isLabelled = best.role === 'issue' || (best.role === 'dated' && !best.inColumn);
  const date = isStay && !isLabelled && departure && departure <= today ? departure : dayOf(best);
  const swapped = [best.written.readings.dayFirst, best.written.readings.monthFirst];
  const isSettled =
    date !== dayOf(best) ||
    alike(best).some(({ written }) => !written.separator) ||
    mentions.some(
      ({ written: { readings, separator } }) => separator && !readings.dayFirst !== !readings.monthFirst,
    );
  const otherDate = isSettled ? undefined : swapped.find((day) => day && day !== date);
  const rivals = mentions.filter((other) => dayOf(other) !== date && score(other) > score(best) - 2);
  const isClear = alike(best).some(({ written }) => written.isPlain);
  return {
    ...journey,
    date,
    otherDate,
    time:
      alike(best)
        .map(({ time }) => time)
        .find(Boolean) ?? rows.map(({ text }) => timeIn(text)).find(Boolean),
    confirmed: date === dayOf(best) && !otherDate && isClear && alike(best).length > 1 && rivals.length === 0,
  };
}
