import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { colors, sizes, space, textGrowth, typography, unanimated } from '@/constants/theme';

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'selectionColor' | 'cursorColor'> {
  invalid?: boolean;
  /** Inside the box, on the left and on the right. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** It grows past this with large text or more lines. */
  minHeight?: number;
  outlineColor?: string;
  contentStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

/** Paper's outlined input, with no floating label: a field's label stands above it. */
export function TextBox({
  invalid = false,
  leading,
  trailing,
  minHeight = sizes.control,
  contentStyle,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <PaperTextInput
      dense
      mode="outlined"
      theme={unanimated}
      error={invalid}
      aria-invalid={invalid}
      maxFontSizeMultiplier={textGrowth.body}
      style={{ height: minHeight, backgroundColor: colors.card }}
      // Paper thickens the outline for an error too, which would hide where the focus is.
      outlineStyle={{ borderWidth: focused ? 2 : 1 }}
      contentStyle={[
        styles.input,
        input.multiline && styles.multiline,
        Boolean(leading) && styles.afterLeading,
        Boolean(trailing) && styles.beforeTrailing,
        contentStyle,
      ]}
      // Paper's own adornments are an icon, or a text that is hidden while the box is empty.
      render={(native) => (
        <View style={styles.row}>
          {leading}
          <TextInput {...native} placeholderTextColor={colors.secondary} />
          {trailing}
        </View>
      )}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    height: 'auto',
    minWidth: 0,
    paddingTop: space.xs,
    paddingBottom: space.xs,
    paddingHorizontal: 0,
    paddingLeft: space.md,
    paddingRight: space.md,
  },
  multiline: { lineHeight: typography.input.lineHeight, paddingTop: space.md, paddingBottom: space.md },
  afterLeading: { paddingLeft: space.sm },
  beforeTrailing: { paddingRight: 0 },
});
