import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';
import { colors, sizes, space } from '@/constants/theme';
import { useKeysSetting } from '@/hooks/device/useKeys';
import { useI18n } from '@/hooks/wording/useI18n';
import { KeyHint } from './KeyHint';

/** The foot of the queue: the keys that move through it, and the switch for all keys. */
export function QueueKeys(): ReactNode {
  const { t } = useI18n();
  const setting = useKeysSetting();
  if (!setting) return null;
  return (
    <View style={styles.foot}>
      {setting.isOn && (
        <>
          <KeyHint name="J" label={t('desk.keys.next')} />
          <KeyHint name="K" label={t('desk.keys.previous')} />
        </>
      )}
      <Tappable style={styles.toggle} onPress={setting.toggle}>
        <Text variant="meta" color="brandText">
          {t(setting.isOn ? 'desk.keys.turnOff' : 'desk.keys.turnOn')}
        </Text>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  toggle: { minHeight: sizes.target, justifyContent: 'center', marginLeft: 'auto' },
});
