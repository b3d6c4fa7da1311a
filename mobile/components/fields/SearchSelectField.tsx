import { searchChoices, spellsName } from '@expense-approval/core/search';
import { useId, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { FullScreenModal } from '@/components/frames/FullScreenModal';
import type { Option } from '@/components/kit/inputs/Chips';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { SearchField } from '@/components/kit/inputs/SearchField';
import { column, radius, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { ChoiceBox, optionListRole, OptionRow } from './choice-parts';
import { Field, type FieldProps } from './Field';

interface SearchOption<Value> extends Option<Value> {
  /** A second line. It is searched too. */
  detail?: string;
  /** More words that find it, such as its name in the other language. */
  keywords?: string;
}

interface ListProps<Value> {
  options: readonly SearchOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Offers the typed text itself when no option has that name. */
  onFreeText?(text: string): void;
  /** For a list too long to hold, whose options are fetched for what is typed. */
  onSearch?(text: string): void;
}

interface Props<Value> extends FieldProps, ListProps<Value> {
  /** The free choice, shown while no option is chosen. */
  freeText?: string | null;
  placeholder?: string;
}

function SearchList<Value>({
  title,
  listId,
  options,
  value,
  onChange,
  onFreeText,
  onSearch,
  onClose,
}: ListProps<Value> & { title: string; listId: string; onClose(): void }): ReactNode {
  const { t } = useI18n();
  const [typed, setTyped] = useState('');
  const namesOf = ({ label, detail, keywords }: SearchOption<Value>): (string | undefined)[] => [
    label,
    detail,
    keywords,
  ];

  const found = searchChoices(typed, options, namesOf);
  const rows = found.map(({ label, detail, value: own }) => ({
    key: String(own),
    label,
    detail,
    selected: own === value,
    choose: () => onChange(own),
  }));
  if (onFreeText && typed.trim() && !found.flatMap(namesOf).some((name) => spellsName(typed, name))) {
    const text = typed.trim();
    rows.push({
      key: ' typed',
      label: t('common.useTyped', { text }),
      detail: undefined,
      selected: false,
      choose: () => onFreeText(text),
    });
  }

  function choose(row: (typeof rows)[number] | undefined): void {
    row?.choose();
    if (row) onClose();
  }

  return (
    <FullScreenModal title={title} onClose={onClose}>
      <View style={styles.body}>
        <SearchField
          autoFocus
          label={t('common.search')}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            onSearch?.(text);
          }}
          onSubmitEditing={() => typed.trim() && choose(rows[0])}
        />
        {rows.length === 0 ? (
          <EmptyState icon="magnify" title={t('common.noMatches')} />
        ) : (
          <FlatList
            id={listId}
            role={optionListRole}
            aria-label={title}
            data={rows}
            initialNumToRender={20}
            keyboardShouldPersistTaps="handled"
            style={styles.list}
            renderItem={({ item }) => (
              <OptionRow
                label={item.label}
                detail={item.detail}
                selected={item.selected}
                onPress={() => choose(item)}
              />
            )}
          />
        )}
      </View>
    </FullScreenModal>
  );
}

/** A long list, searched on a screen of its own. */
export function SearchSelectField<Value>({
  options,
  value,
  onChange,
  onFreeText,
  onSearch,
  freeText,
  placeholder,
  ...field
}: Props<Value>): ReactNode {
  const listId = useId();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <Field {...field}>
      <ChoiceBox
        label={field.label}
        shown={(value === null && freeText) || chosen?.label}
        invalid={Boolean(field.error)}
        onPress={() => setOpen(true)}
        {...{ placeholder, open, listId }}
      />
      {open && (
        <SearchList
          title={field.label}
          onClose={() => {
            setOpen(false);
            onSearch?.('');
          }}
          {...{ listId, options, value, onChange, onFreeText, onSearch }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  body: { ...column, flex: 1, gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  list: { flexGrow: 0, borderRadius: radius.card },
});
