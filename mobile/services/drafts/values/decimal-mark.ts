import type { DecimalMark } from '@expense-approval/core/typed-numbers';
import { getLocales } from 'expo-localization';

/** The mark on this device's keypad. Every number in a form's values is typed with it. */
export const decimalMark: DecimalMark = getLocales()[0].decimalSeparator === ',' ? ',' : '.';
