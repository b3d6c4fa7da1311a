import type { Decision } from '@expense-approval/core/contracts/vocabulary';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from '@/components/kit/text/Text';
import { colors, radius, space } from '@/constants/theme';
import { useKeys, useKeysSetting } from '@/hooks/device/useKeys';
import { useI18n } from '@/hooks/wording/useI18n';
import { KeyHint } from './KeyHint';

/** In the order of the buttons. */
const keys = [
  ['x', 'reject'],
  ['r', 'return'],
  ['a', 'approve'],
] as const;

interface Props {
  number: string;
  isPossible(decision: Decision): boolean;
  onChoose(decision: Decision): void;
  onConfirm(decision: Decision): void;
}

/** A letter chooses a decision, and only Enter makes it. Moving away takes the choice back. */
export function DecisionKeys({ number, isPossible, onChoose, onConfirm }: Props): ReactNode {
  const { t } = useI18n();
  const isOn = useKeysSetting()?.isOn;
  const [chosen, setChosen] = useState<Decision | null>(null);
  if (chosen && !(isOn && isPossible(chosen))) setChosen(null);

  function choose(decision: Decision): void {
    setChosen(decision);
    onChoose(decision);
  }

  function cancel(): false {
    setChosen(null);
    return false;
  }

  useKeys({
    ...Object.fromEntries(
      keys
        .filter(([, decision]) => isPossible(decision))
        .map(([key, decision]) => [key, () => choose(decision)]),
    ),
    Enter: chosen ? () => onConfirm(chosen) : undefined,
    Tab: cancel,
    Escape() {
      // Out of a field, the letters are keys again.
      Keyboard.dismiss();
      return cancel();
    },
  });

  useEffect(() => {
    if (!chosen) return;
    const listening = new AbortController();
    window.addEventListener('pointerdown', () => setChosen(null), {
      capture: true,
      signal: listening.signal,
    });
    return () => listening.abort();
  }, [chosen]);

  if (!isOn) return null;
  return (
    <View aria-live="polite" style={[styles.row, chosen && styles.asking]}>
      {chosen ? (
        <>
          <Text variant="label" color={chosen === 'reject' ? 'danger' : 'brandText'}>
            {t(`desk.keys.confirm.${chosen}`, { number })}
          </Text>
          <KeyHint name="Enter" label={t('desk.keys.enter')} />
          <KeyHint name="Esc" label={t('common.cancel')} />
        </>
      ) : (
        keys.map(([key, decision]) => (
          <KeyHint key={key} name={key.toUpperCase()} label={t(`vocabulary.action.${decision}`)} />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.lg,
    minHeight: 32,
    marginBottom: -space.xs,
    borderRadius: radius.field,
  },
  asking: { backgroundColor: colors.tint },
});
