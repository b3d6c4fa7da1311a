import { unique } from '../collections';
import type { Assessment } from '../contracts/assessment';
import { type Fields, type Line, type TaggedFields, tagFields } from '../contracts/fields';
import type { Change, FieldValue, TimelineEntry } from '../contracts/requests';
import { type RequestType, decisions } from '../contracts/vocabulary';

type Flat = Record<string, FieldValue | undefined>;

function under(prefix: string, fields: Flat): Flat {
  return Object.fromEntries(Object.entries(fields).map(([name, value]) => [`${prefix}.${name}`, value]));
}

/** Every field but a claim's lines, by its path. */
function flatten(request: TaggedFields): Flat {
  switch (request.type) {
    case 'expense':
      return { ...request.fields, lines: null };
    case 'leave':
      return request.fields;
    case 'trip': {
      const { reasons, stops = [], ...rest } = request.fields;
      const parts = [...stops.map((stop, index) => under(`stops.${index}`, stop)), under('reasons', reasons)];
      return parts.reduce((flat, part) => ({ ...flat, ...part }), rest);
    }
  }
}

function differences(earlier: Flat, later: Flat): { field: string; before: FieldValue; after: FieldValue }[] {
  return unique([...Object.keys(earlier), ...Object.keys(later)])
    .map((field) => ({ field, before: earlier[field] || null, after: later[field] || null }))
    .filter(({ before, after }) => JSON.stringify(before) !== JSON.stringify(after));
}

function lineChanges(earlier: readonly Line[], later: readonly Line[]): Change[] {
  const removed = earlier.filter((line) => !later.some(({ id }) => id === line.id));
  return [
    ...later.flatMap((line): Change[] => {
      const was = earlier.find(({ id }) => id === line.id);
      if (!was) return [{ kind: 'lineAdded', line }];
      return differences(was, line)
        .filter(({ field }) => field !== 'companyRateFrom')
        .map((change) => ({ kind: 'lineField', line, ...change }));
    }),
    ...removed.map((line): Change => ({ kind: 'lineRemoved', line })),
  ];
}

/** What differs between two rounds of one request, field by field and line by line. */
export function changesBetween(earlier: TaggedFields, later: TaggedFields): Change[] {
  return [
    ...differences(flatten(earlier), flatten(later)).map((change): Change => ({ kind: 'field', ...change })),
    ...(earlier.type === 'expense' && later.type === 'expense'
      ? lineChanges(earlier.fields.lines, later.fields.lines)
      : []),
  ];
}

type Entry = Pick<TimelineEntry, 'action' | 'round' | 'actorId'>;

/** The reader's last decision in a round before this one. */
export function earlierDecision<Found extends Entry>(
  timeline: readonly Found[],
  round: number,
  readerId: string,
): Found | undefined {
  return timeline
    .filter((entry) => entry.round < round && entry.actorId === readerId)
    .filter(({ action }) => decisions.some((decision) => decision === action))
    .at(-1);
}

/** The round that a reader is shown the changes from, so that nothing passes them unseen. */
export function roundToCompare(timeline: readonly Entry[], round: number, readerId: string): number | null {
  return round < 2 ? null : (earlierDecision(timeline, round, readerId)?.round ?? round - 1);
}

interface Round {
  fields: Fields;
  assessment: Pick<Assessment, 'total' | 'spending'>;
}

/** A linked claim is on one trip: the one that it names, or the one that has replaced that. */
function tripNumber({ assessment }: Round, id: FieldValue): string | null {
  return id ? (assessment.spending[0]?.number ?? null) : null;
}

/** The changes of fields, after that of the total, and with the numbers of linked trips. */
export function changesBetweenRounds(type: RequestType, earlier: Round, later: Round): Change[] {
  const changes = changesBetween(tagFields(type, earlier.fields), tagFields(type, later.fields)).map(
    (change) =>
      change.kind === 'field' && change.field === 'tripId'
        ? {
            ...change,
            numbers: { before: tripNumber(earlier, change.before), after: tripNumber(later, change.after) },
          }
        : change,
  );
  const [before, after] = [earlier.assessment.total, later.assessment.total];
  // A trip's total is its estimate, which is one of its fields.
  return type === 'trip' || before === after
    ? changes
    : [{ kind: 'field', field: 'total', before, after }, ...changes];
}
