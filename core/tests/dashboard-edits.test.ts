import { expect, test } from 'vitest';
import { type DashboardEdit, applyEdit, arrangeCards } from '../src/indicators/edits';

const cards = arrangeCards(['a', 'b', 'c'].map((indicatorId) => ({ indicatorId })));
const dashboard = { id: 'id', name: 'Sales', cards, version: 1 };

test.each<[DashboardEdit, string]>([
  [{ kind: 'addCard', indicatorId: 'd' }, 'a b c d'],
  [{ kind: 'removeCard', indicatorId: 'a' }, 'b c'],
  [{ kind: 'moveCard', indicatorId: 'c', to: 0 }, 'c a b'],
  [{ kind: 'moveCard', indicatorId: 'a', to: 1 }, 'b a c'],
  [{ kind: 'moveCard', indicatorId: 'a', to: 9 }, 'b c a'],
  [{ kind: 'moveCard', indicatorId: 'removed', to: 0 }, 'a b c'],
  [{ kind: 'renameCard', indicatorId: 'b', title: 'Mine' }, 'a Mine c'],
])('%o gives %s, however often it is applied', (edit, expected) => {
  const edited = applyEdit(dashboard, edit);
  expect(edited.cards.map((card) => card.title ?? card.indicatorId).join(' ')).toBe(expected);
  expect(edited.cards.map((card) => card.order)).toEqual([...edited.cards.keys()]);
  expect(applyEdit(edited, edit)).toEqual(edited);
});

test("an empty title gives a card its indicator's name back", () => {
  const named = applyEdit(dashboard, { kind: 'renameCard', indicatorId: 'a', title: 'Mine' });
  expect(applyEdit(named, { kind: 'renameCard', indicatorId: 'a', title: '' })).toEqual(dashboard);
});
