import type { ComponentProps, ReactNode } from 'react';
import { Text } from './Text';

/** A headline amount. One that is too wide breaks after its currency, and not among its digits. */
export function Figure({ children, ...text }: ComponentProps<typeof Text> & { children: string }): ReactNode {
  return (
    <Text variant="heading" {...text}>
      {children.replace('\u00a0', ' ')}
    </Text>
  );
}
