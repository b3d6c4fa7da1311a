import { DefaultTheme, type Theme } from '@react-navigation/native';
import { Platform, type TextStyle } from 'react-native';
// By the name `MD3LightTheme`, it would bring all of Paper: its Babel plugin does not know that one.
import { configureFonts, DefaultTheme as paperDefaults, type MD3Theme } from 'react-native-paper';
import { colors, type tones } from './colors';
import { fonts } from './fonts';

export { brandGradient, chartColors, colors, shadows, tones } from './colors';
export { fonts };

export type ColorName = keyof typeof colors;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;
export const radius = { field: 10, card: 12, chip: 16, sheet: 24, round: 999 } as const;
export const sizes = {
  target: 44,
  control: 48,
  tallControl: 52,
  textArea: 80,
  column: 680,
  fullWidth: 1280,
  /** The narrowest window that gets the desk layout. */
  desk: 1000,
  /** From here the side navigation has its labels beside the icons. */
  roomyDesk: 1360,
  dialog: 400,
  chart: 160,
} as const;
export const opacity = { pressed: 0.65, disabled: 0.45 } as const;

export const typography = {
  listTitle: { ...fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { ...fonts.bold, fontSize: 22, lineHeight: 30 },
  barTitle: { ...fonts.bold, fontSize: 17, lineHeight: 24 },
  cardTitle: { ...fonts.bold, fontSize: 16, lineHeight: 22 },
  section: { ...fonts.bold, fontSize: 15, lineHeight: 22 },
  input: { ...fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { ...fonts.regular, fontSize: 15, lineHeight: 22 },
  small: { ...fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { ...fonts.bold, fontSize: 14, lineHeight: 20 },
  meta: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { ...fonts.bold, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

/** How far text follows the phone's text size. What is large already, or stays on the screen, grows less. */
export const textGrowth = { body: 2, limited: 1.4 } as const;

/** Keeps content in a readable column on a wide screen. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const;

/** CSS that a phone has no use for. */
export function inBrowser(style: Record<string, string | number>): object | undefined {
  return Platform.select({ web: style });
}

const paperFonts = configureFonts({ config: { ...fonts.regular, letterSpacing: 0 } });

export const paperTheme: MD3Theme = {
  ...paperDefaults,
  roundness: radius.field,
  fonts: {
    ...paperFonts,
    headlineSmall: { ...paperFonts.headlineSmall, ...typography.barTitle },
    labelLarge: { ...paperFonts.labelLarge, ...typography.cardTitle },
  },
  colors: {
    ...paperDefaults.colors,
    primary: colors.brand,
    onPrimary: colors.onBrand,
    primaryContainer: colors.tint,
    onPrimaryContainer: colors.brandText,
    secondaryContainer: colors.tint,
    onSecondaryContainer: colors.brandText,
    background: colors.canvas,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.chip,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.border,
    onSurfaceDisabled: colors.secondary,
    inverseSurface: colors.text,
    inverseOnSurface: colors.card,
    inversePrimary: colors.tint,
    outline: colors.fieldBorder,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.transparent,
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

/** For a Paper component whose animations have nothing to move in this app's look. */
export const unanimated = { animation: { scale: 0 } };

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.brand,
    background: colors.canvas,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
  fonts: { regular: fonts.regular, medium: fonts.bold, bold: fonts.bold, heavy: fonts.bold },
};
