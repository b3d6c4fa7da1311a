import type { Card, Dashboard, SaveDashboard } from '../contracts/dashboards';

/**
 * One change to a dashboard. It names what the user meant, so it can be applied to a newer copy than the one
 * they saw, and applying it twice is the same as once.
 */
export type DashboardEdit =
  | { kind: 'rename'; name: string }
  | { kind: 'addCard'; indicatorId: string }
  | { kind: 'removeCard'; indicatorId: string }
  | { kind: 'renameCard'; indicatorId: string; title: string }
  | { kind: 'moveCard'; indicatorId: string; to: number };

/** In their order, numbered from 0, with no empty titles. */
export function arrangeCards(cards: SaveDashboard['cards']): Card[] {
  return cards
    .map((card, place) => ({ ...card, order: card.order ?? place }))
    .sort((one, other) => one.order - other.order)
    .map(({ indicatorId, title }, order) => ({ indicatorId, title: title || null, order }));
}

type UnorderedCard = Omit<Card, 'order'>;

function editCards(
  cards: UnorderedCard[],
  edit: Exclude<DashboardEdit, { kind: 'rename' }>,
): UnorderedCard[] {
  const { indicatorId } = edit;
  const card = cards.find((each) => each.indicatorId === indicatorId);
  const others = cards.filter((each) => each !== card);
  switch (edit.kind) {
    case 'addCard':
      return card ? cards : [...cards, { indicatorId, title: null }];
    case 'removeCard':
      return others;
    case 'renameCard':
      return cards.map((each) => (each === card ? { indicatorId, title: edit.title } : each));
    case 'moveCard':
      return card ? [...others.slice(0, edit.to), card, ...others.slice(edit.to)] : cards;
  }
}

export function applyEdit(dashboard: Dashboard, edit: DashboardEdit): Dashboard {
  if (edit.kind === 'rename') return { ...dashboard, name: edit.name };
  const cards = dashboard.cards.map(({ order, ...card }) => card);
  return { ...dashboard, cards: arrangeCards(editCards(cards, edit)) };
}
