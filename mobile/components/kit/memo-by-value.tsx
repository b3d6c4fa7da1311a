import { type ComponentType, type ReactNode, memo, useLayoutEffect, useState } from 'react';
import { isSameData } from '@/services/plain-data';

type Props = Record<string, unknown>;
type Handler = (...args: unknown[]) => unknown;

/** Stands in for each handler with one that stays the same, and calls the latest. */
class Relay {
  private readonly standIns: Record<string, Handler> = {};

  constructor(private latest: Props) {}

  follow(props: Props): void {
    this.latest = props;
  }

  apply(props: Props): Props {
    const relayed = { ...props };
    for (const name in props) {
      if (typeof props[name] === 'function')
        relayed[name] = this.standIns[name] ??= (...args) => (this.latest[name] as Handler)(...args);
    }
    return relayed;
  }
}

/**
 * Draws a component again only when its props differ in value, since rules, field bindings and lists
 * answer with fresh objects at every render. For components whose props are plain data and event
 * handlers, and so no elements. A function nested inside a prop is not kept up to date.
 */
export function memoByValue<Component extends (props: never) => ReactNode>(component: Component): Component {
  const Drawn = memo(component as unknown as ComponentType<Props>, isSameData);

  return function ByValue(props: Props): ReactNode {
    const [relay] = useState(() => new Relay(props));
    useLayoutEffect(() => relay.follow(props));
    return <Drawn {...relay.apply(props)} />;
  } as unknown as Component;
}
