import { type ReactNode, createContext, use } from 'react';

interface Parts {
  header?: ReactNode;
  renderRow?(index: number): ReactNode;
  footer?: ReactNode;
  actions?: ReactNode;
}

/** What a form shows. It goes past the screen and the list, which would otherwise be drawn again at each keystroke. */
export const PartsContext = createContext<Parts>({});

export function Part({ name }: { name: 'header' | 'footer' | 'actions' }): ReactNode {
  return use(PartsContext)[name];
}

export function RowPart({ index }: { index: number }): ReactNode {
  return use(PartsContext).renderRow?.(index);
}
