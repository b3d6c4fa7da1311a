import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type Role } from 'react-native';
import { Icon } from '@/components/kit/text/Icon';
import { Tappable, type TappableProps } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';

/** Browsers want options inside a listbox, a role that the phones do not have. */
export const optionListRole = Platform.select({ web: 'listbox', default: 'list' }) as Role;

interface BoxProps {
  label: string;
  /** The chosen option's wording. */
  shown: string | undefined;
  placeholder?: string;
  invalid: boolean;
  open: boolean;
  listId: string;
  onPress(): void;
}

/** The closed face of a field that opens a list. */
export function ChoiceBox({
  label,
  shown,
  placeholder,
  invalid,
  open,
  listId,
  onPress,
}: BoxProps): ReactNode {
  const { t } = useI18n();
  return (
    <Tappable
      role="combobox"
      aria-label={label}
      aria-expanded={open}
      aria-controls={open ? listId : undefined}
      aria-invalid={invalid}
      // A browser reads a combobox's content as its value; a phone must be told.
      accessibilityValue={Platform.select({ native: { text: shown } })}
      style={[styles.box, open && styles.open, invalid && styles.invalid]}
      onPress={onPress}
    >
      <Text variant="input" color={shown ? 'text' : 'secondary'} numberOfLines={2} style={styles.grow}>
        {shown ?? placeholder ?? t('common.choose')}
      </Text>
      <Icon name="chevron-down" color={colors.secondary} />
    </Tappable>
  );
}

interface OptionRowProps extends Pick<TappableProps, 'onPress' | 'onLayout'> {
  label: string;
  detail?: string;
  selected: boolean;
}

export function OptionRow({ label, detail, selected, ...rest }: OptionRowProps): ReactNode {
  return (
    <Tappable
      role="option"
      aria-selected={selected}
      style={[styles.option, selected && styles.selected]}
      {...rest}
    >
      <View style={styles.grow}>
        <Text variant="input" color={selected ? 'brandText' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="meta" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {selected && <Icon name="check" color={colors.brandText} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  open: { borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger },
  grow: { flex: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.tint },
});
