import { randomUUID } from 'node:crypto';
import { editLine, fillLine } from '@/services/drafts/values/claim-edits';
import { blankLine } from '@/services/drafts/values/starting-values';
import storedDraft from './fixtures/draft-format-1.json';
import storedWithComma from './fixtures/draft-format-2.json';
import { device } from './support/device/state';

test('filling a line in leaves alone what the applicant has touched, even where they emptied it', () => {
  const line = blankLine('2027-03-01', 'CNY');
  const blank = { title: '', tripId: null, cityId: null, lines: [line] };
  const typed = editLine(editLine(blank, line.id, { amount: '45' }), line.id, { description: '' });
  const filled = fillLine(typed, line.id, { date: '2027-02-27', amount: '54', description: 'Noodle bar' });
  expect(filled.lines).toMatchObject([{ date: '2027-02-27', amount: '45', description: '' }]);
  expect(fillLine(filled, randomUUID(), { amount: '1' })).toBe(filled);
});

/** Opens a stored draft as a device with that decimal mark would. */
function openWith(mark, text) {
  device.decimalSeparator = mark;
  jest.resetModules();
  const { decodeDraft, encodeDraft } = jest.requireActual('@/services/drafts/stored-format');
  const { parseValues } = jest.requireActual('@/services/drafts/values/parse-values');
  const draft = decodeDraft(text);
  return { draft, ...parseValues(draft.type, draft.values), stored: encodeDraft(draft) };
}

function format1(changes) {
  const { values } = storedDraft;
  return JSON.stringify({
    ...storedDraft,
    values: { ...values, lines: [{ ...values.lines[0], ...changes }] },
  });
}

test('a stored draft’s numbers keep their meaning when the device’s decimal mark changes, and back', () => {
  const withComma = openWith(',', format1({ amount: '1,280', fxRate: '7.125' }));
  const withPoint = openWith('.', withComma.stored);
  expect(withComma.draft.values.lines).toMatchObject([{ amount: '1.280', fxRate: '7,125' }]);
  for (const { fields, faults } of [withComma, withPoint]) {
    expect(fields.lines).toMatchObject([{ amount: 1280, fxRate: 7.125 }]);
    expect(faults).toEqual([]);
  }
});

test.each(['.', ','])('what was stored in doubt stays in doubt where the mark is "%s"', (mark) => {
  const { faults } = openWith(mark, format1({ amount: '12.345', fxRate: '7,125' }));
  expect(faults.map(({ path }) => path)).toEqual(['lines.0.amount', 'lines.0.fxRate']);
});

// Devices hold unsent work in this format. Add a fixture for a new format; never change this one.
test('a draft stored in format 2 opens as typed', () => {
  const { draft, fields } = openWith(',', JSON.stringify(storedWithComma));
  expect(draft.values).toEqual(storedWithComma.values);
  expect(fields).toMatchObject({ costCentre: 'CC-210', lines: [{ amount: 12.5, fxRate: 7.125 }] });
});
