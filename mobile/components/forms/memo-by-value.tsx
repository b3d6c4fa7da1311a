import { type ComponentType, type ReactNode, memo, useLayoutEffect, useRef } from 'react';

type Props = Record<string, unknown>;
type Handler = (...args: unknown[]) => unknown;

/**
 * Draws a component again only when its props differ in value, since the rules and the field bindings
 * answer with fresh objects at every keystroke. Its handlers always reach the latest ones. For
 * components whose props are plain data and event handlers, and so no elements.
 */
export function memoByValue<Component extends (props: never) => ReactNode>(component: Component): Component {
  const Inner = component as unknown as ComponentType<Props>;

  const Drawn = memo(
    function Drawn({
      props,
      relay,
    }: {
      text: string;
      props: Props;
      relay(name: string): Handler;
    }): ReactNode {
      const relayed = Object.entries(props).map(([name, value]) => [
        name,
        typeof value === 'function' ? relay(name) : value,
      ]);
      return <Inner {...(Object.fromEntries(relayed) as Props)} />;
    },
    (before, after) => before.text === after.text,
  );

  return function ByValue(props: Props): ReactNode {
    const latest = useRef(props);
    useLayoutEffect(() => {
      latest.current = props;
    });
    const relay =
      (name: string): Handler =>
      (...args) =>
        (latest.current[name] as Handler)(...args);
    return <Drawn text={JSON.stringify(props)} props={props} relay={relay} />;
  } as unknown as Component;
}
