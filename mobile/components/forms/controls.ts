/** The kit's controls, made so that a keystroke in one field draws no other again. */
import { DateField as PlainDateField } from '@/components/fields/DateField';
import { SearchSelectField as PlainSearchSelectField } from '@/components/fields/SearchSelectField';
import { SelectField as PlainSelectField } from '@/components/fields/SelectField';
import { TextField as PlainTextField } from '@/components/fields/TextField';
import { Button as PlainButton } from '@/components/kit/Button';
import { IconButton as PlainIconButton } from '@/components/kit/IconButton';
import { memoByValue } from '@/components/kit/memo-by-value';

export const DateField = memoByValue(PlainDateField);
export const SearchSelectField = memoByValue(PlainSearchSelectField);
export const SelectField = memoByValue(PlainSelectField);
export const TextField = memoByValue(PlainTextField);
export const Button = memoByValue(PlainButton);
export const IconButton = memoByValue(PlainIconButton);
