import { createContext, useId, useMemo, useRef, useState, type ReactNode } from 'react';
import { Dimensions, StyleSheet, View, type CellRendererProps } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import type { ChoiceProps, Option } from '@/components/kit/inputs/Chips';
import { colors, inBrowser, radius, shadows, sizes } from '@/constants/theme';
import { useProvided } from '@/contexts/required';
import { useVoiceOver } from '@/hooks/device/useVoiceOver';
import { ChoiceBox, optionListRole, OptionRow } from './choice-parts';
import { Field, type FieldProps } from './Field';
import { SearchSelectField } from './SearchSelectField';

/** Ends halfway through an option, which shows that there are more. */
const tallestList = 5.5 * sizes.control;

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
}

/** A short list that drops from the field. For a long one, use `SearchSelectField`. */
export function SelectField<Value>(props: SelectProps<Value>): ReactNode {
  // The dropdown wraps its open list in a touchable, which VoiceOver takes for one item with nothing inside.
  return useVoiceOver() ? <SearchSelectField {...props} /> : <DropdownField {...props} />;
}

function DropdownField<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectProps<Value>): ReactNode {
  const dropdown = useRef<IDropdownRef>(null);
  const box = useRef<View>(null);
  const [side, setSide] = useState<'top' | 'bottom'>('bottom');
  const listId = useId();
  const [open, setOpen] = useState(false);
  // The dropdown writes to the objects that it is given.
  const data = useMemo(() => options.map((option) => ({ ...option })), [options]);

  /** Left to itself, the list drops into a gap that holds two options. */
  function openList(): void {
    box.current?.measureInWindow((_x, above, _width, height) => {
      const below = Dimensions.get('window').height - above - height;
      const needed = Math.min(tallestList, options.length * sizes.control);
      setSide(below < needed && above > below ? 'top' : 'bottom');
    });
    dropdown.current?.open();
  }

  function choose(chosen: Value): void {
    dropdown.current?.close();
    onChange(chosen);
  }

  return (
    <Field {...field}>
      <View ref={box} collapsable={false}>
        <OpenListContext value={{ value, choose }}>
          <Dropdown
            ref={dropdown}
            data={data}
            labelField="label"
            valueField="value"
            placeholder=""
            autoScroll={false}
            inverted={false}
            maxHeight={tallestList}
            dropdownPosition={side}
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
          onPress={openList}
          {...{ placeholder, open, listId }}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The dropdown's own face only places the list: the box above it is what is seen, focused and read out.
  anchor: { ...StyleSheet.absoluteFill, opacity: 0, ...inBrowser({ visibility: 'hidden' }) },
  list: {
    overflow: 'hidden',
    borderRadius: radius.field,
    borderColor: colors.border,
    boxShadow: shadows.raised,
  },
});
