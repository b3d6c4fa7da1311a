import { limits } from '@expense-approval/core/limits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { Icon } from '@/components/kit/text/Icon';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { TextBox } from './TextBox';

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
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={limits.title}
      maxFontSizeMultiplier={textGrowth.limited}
      minHeight={sizes.target}
      outlineColor={colors.border}
      leading={
        <View style={styles.leading}>
          <Icon name="magnify" color={colors.secondary} />
        </View>
      }
      trailing={
        input.value !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color={colors.secondary}
            label={t('common.clearSearch')}
            onPress={() => input.onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
}

const styles = StyleSheet.create({ leading: { paddingLeft: space.md } });
