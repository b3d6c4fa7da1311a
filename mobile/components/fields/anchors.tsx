import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** The views that the form frame can scroll to, by name. */
export const AnchorsContext = createContext<Map<string, View> | null>(null);

/** Every field with a `name` is one. Wrap anything else that an error can point at. */
export function FieldAnchor({ name, ...rest }: ViewProps & { name?: string }): ReactNode {
  const anchors = use(AnchorsContext);
  const ref = useRef<View>(null);

  useEffect(() => {
    const view = ref.current;
    if (!name || !anchors || !view) return;
    anchors.set(name, view);
    return () => {
      if (anchors.get(name) === view) anchors.delete(name);
    };
  }, [anchors, name]);

  return <View ref={ref} collapsable={false} {...rest} />;
}
