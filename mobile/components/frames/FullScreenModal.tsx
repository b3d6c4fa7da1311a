import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { Overlay } from '@/components/kit/overlays/Overlay';
import { useI18n } from '@/hooks/wording/useI18n';
import { HeaderBar } from './Header';
import { Screen } from './Screen';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A screen over the current one, for making one choice. */
export function FullScreenModal({ title, onClose, children }: Props): ReactNode {
  const { t } = useI18n();
  const close = <IconButton icon="close" label={t('common.close')} onPress={onClose} />;
  return (
    <Overlay label={title} onClose={onClose}>
      <SafeAreaProvider>
        <Screen header={<HeaderBar title={title} leading={close} />}>{children}</Screen>
      </SafeAreaProvider>
    </Overlay>
  );
}
