import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { Overlay } from '@/components/kit/overlays/Overlay';
import { colors, radius, shadows, space } from '@/constants/theme';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { useI18n } from '@/hooks/wording/useI18n';
import { HeaderBar } from './Header';
import { Screen } from './Screen';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A screen over the current one, for making one choice. At a desk it is a panel in the middle. */
export function FullScreenModal({ title, onClose, children }: Props): ReactNode {
  const { t } = useI18n();
  const isDesk = useIsDesk();
  const close = <IconButton icon="close" label={t('common.close')} onPress={onClose} />;
  return (
    <Overlay transparent={isDesk} label={title} onClose={onClose}>
      <View style={[styles.fill, isDesk && styles.scrim]}>
        <View style={[styles.fill, isDesk && styles.panel]}>
          <SafeAreaProvider>
            <Screen header={<HeaderBar title={title} leading={close} />}>{children}</Screen>
          </SafeAreaProvider>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { alignItems: 'center', justifyContent: 'center', padding: space.xl, backgroundColor: colors.scrim },
  panel: {
    width: 440,
    maxHeight: 540,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    boxShadow: shadows.raised,
  },
});
