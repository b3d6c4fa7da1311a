/** A draft as text in the device's storage. Devices hold unsent work, so every released format still opens. */
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import {
  type DecimalMark,
  type Parsed,
  parseAmount,
  parseRate,
  swapMarks,
} from '@expense-approval/core/typed-numbers';
import { decimalMark } from './values/decimal-mark';
import type { Draft } from './draft';
import { asTyped, emptyFieldsOf } from './values/values';

const format = 2;

interface StoredDraft extends Draft {
  format: number;
  decimalMark: DecimalMark;
}

function isOfType<Type extends RequestType>(draft: Draft, type: Type): draft is Draft<Type> {
  return draft.type === type;
}

function fromFormat1(draft: StoredDraft): StoredDraft {
  const values = isOfType(draft, 'expense')
    ? {
        ...draft.values,
        lines: draft.values.lines.map((line) => ({ ...line, untouched: emptyFieldsOf(line) })),
      }
    : draft.values;
  return { ...draft, format: 2, decimalMark: '.', values, serverFiles: [] };
}

/** The same numbers, written for this device's keypad. What is ambiguous stays so. */
function retyped(draft: Draft, typedWith: DecimalMark): Draft {
  let { revision, values } = draft;

  function retype(text: string, parse: (text: string, mark: DecimalMark) => Parsed): string {
    const { value } = parse(text, typedWith);
    const swapped = swapMarks(text);
    if (value !== undefined) return parse(swapped, decimalMark).value === value ? swapped : asTyped(value);
    // "12,5" could not be sent where the mark was a point, and now can.
    if (!parse(swapped, decimalMark).fault) revision = draft.revision + 1;
    return swapped;
  }

  if (isOfType(draft, 'trip')) {
    values = {
      ...draft.values,
      hotelRate: retype(draft.values.hotelRate, parseAmount),
      estimatedTotal: retype(draft.values.estimatedTotal, parseAmount),
      stops: draft.values.stops?.map((stop) => ({ ...stop, hotelRate: retype(stop.hotelRate, parseAmount) })),
    };
  } else if (isOfType(draft, 'expense')) {
    const lines = draft.values.lines.map((line) => ({
      ...line,
      amount: retype(line.amount, parseAmount),
      fxRate: retype(line.fxRate, parseRate),
      ...(line.chargedAmount ? { chargedAmount: retype(line.chargedAmount, parseAmount) } : {}),
    }));
    values = { ...draft.values, lines };
  }
  return { ...draft, values, revision };
}

export function encodeDraft(draft: Draft): string {
  return JSON.stringify({ ...draft, format, decimalMark } satisfies StoredDraft);
}

/** Null for a damaged record or a later release's, which is left where it is. */
export function decodeDraft(text: string | null): Draft | null {
  try {
    const stored = JSON.parse(text ?? '') as StoredDraft;
    const {
      format: found,
      decimalMark: typedWith,
      ...draft
    } = stored.format === 1 ? fromFormat1(stored) : stored;
    if (found !== format) return null;
    return typedWith === decimalMark ? draft : retyped(draft, typedWith);
  } catch {
    return null;
  }
}
