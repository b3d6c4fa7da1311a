import { limits } from '@expense-approval/core/limits';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, sizes, space, textGrowth, typography } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...input }: Props): ReactNode {
  const { t } = useI18n();
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={limits.title}
        maxFontSizeMultiplier={textGrowth.limited}
        style={[styles.input, input.value !== '' && styles.clearable]}
        {...input}
      />
      <View style={styles.leading}>
        <Icon name="magnify" color={colors.secondary} />
      </View>
      {input.value !== '' && (
        <View style={styles.trailing}>
          <IconButton
            icon="close-circle"
            size={18}
            color={colors.secondary}
            label={t('common.clearSearch')}
            onPress={() => input.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: {
    ...typography.input,
    lineHeight: undefined,
    color: colors.text,
    outlineColor: colors.brand,
    minHeight: sizes.target,
    paddingLeft: 40,
    paddingRight: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  clearable: { paddingRight: sizes.target },
  leading: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  trailing: { position: 'absolute', right: 0 },
});
