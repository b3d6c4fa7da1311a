import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

interface Props {
  label: string;
  transparent?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A native modal, which holds keyboard focus and answers Escape and Android's back button. */
export function Overlay({ label, onClose, ...rest }: Props): ReactNode {
  // The browser's modal notes its opener too late when a field inside takes the focus at once.
  const [opener] = useState(() => (Platform.OS === 'web' ? (document.activeElement as HTMLElement) : null));
  useEffect(() => () => queueMicrotask(() => opener?.focus()), [opener]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
      {...rest}
    />
  );
}
