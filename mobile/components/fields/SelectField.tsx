import { createContext, useId, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type CellRendererProps, type ViewStyle } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { OptionPills, type ChoiceProps, type Option } from '@/components/kit/Chips';
import { colors, radius, shadows } from '@/constants/theme';
import { useProvided } from '@/contexts/required';
import { ChoiceBox, optionListRole, OptionRow } from './choice-parts';
import { Field, type FieldProps } from './Field';

const OpenListContext = createContext<{ value: unknown; choose(value: unknown): void } | null>(null);

/** Takes the place of the dropdown's own rows, which have no role or selected state. */
function OptionCell({ item, onLayout }: CellRendererProps<Option<unknown>>): ReactNode {
  const { value, choose } = useProvided(OpenListContext);
  return (
    <OptionRow
      label={item.label}
      selected={item.value === value}
      onLayout={onLayout}
      onPress={() => choose(item.value)}
    />
  );
}

interface SelectProps<Value> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
  disabled?: boolean;
}

/** A short list that drops from the field. For a long one, use `SearchSelectField`. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder,
  disabled,
  ...field
}: SelectProps<Value>): ReactNode {
  const dropdown = useRef<IDropdownRef>(null);
  const listId = useId();
  const [open, setOpen] = useState(false);
  // The dropdown writes to the objects that it is given.
  const data = useMemo(() => options.map((option) => ({ ...option })), [options]);

  function choose(chosen: Value): void {
    dropdown.current?.close();
    onChange(chosen);
  }

  return (
    <Field {...field}>
      <View>
        <OpenListContext value={{ value, choose }}>
          <Dropdown
            ref={dropdown}
            data={data}
            labelField="label"
            valueField="value"
            placeholder=""
            autoScroll={false}
            inverted={false}
            maxHeight={300}
            style={styles.anchor}
            containerStyle={styles.list}
            flatListProps={{
              id: listId,
              role: optionListRole,
              'aria-label': field.label,
              initialNumToRender: 30,
              CellRendererComponent: OptionCell,
            }}
            onChange={(option: Option<Value>) => choose(option.value)}
            onFocus={() => setOpen(true)}
            onBlur={() => setOpen(false)}
          />
        </OpenListContext>
        <ChoiceBox
          label={field.label}
          shown={options.find((option) => option.value === value)?.label}
          invalid={Boolean(field.error)}
          onPress={() => dropdown.current?.open()}
          {...{ placeholder, open, disabled, listId }}
        />
      </View>
    </Field>
  );
}

/** A choice among a few, as pills under a label. */
export function PillsField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <OptionPills label={field.label} {...{ options, value, onChange }} />
    </Field>
  );
}

const styles = StyleSheet.create({
  // The dropdown's own face only places the list: the box above it is what is seen, focused and read out.
  anchor: {
    ...StyleSheet.absoluteFillObject,
    opacity: 0,
    ...(Platform.select({ web: { visibility: 'hidden' } }) as ViewStyle),
  },
  list: {
    overflow: 'hidden',
    borderRadius: radius.field,
    borderColor: colors.border,
    boxShadow: shadows.raised,
  },
});
