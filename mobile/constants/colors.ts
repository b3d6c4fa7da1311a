/** The palette. It imports nothing, so that the app's configuration and its asset scripts can read it too. */
export const colors = {
  brand: '#5469D4',
  /** For small text on the canvas or the tint, where `brand` is too light. */
  brandText: '#4338CA',
  tint: '#EEF2FF',
  /** On a card, under text that is too light for `tint`. */
  faintTint: '#F6F8FF',
  onBrand: '#FFFFFF',
  /** Over `brand` when it is pressed or pointed at. A light one would leave `onBrand` too faint. */
  brandRipple: 'rgba(17, 24, 39, 0.2)',
  canvas: '#F1F5F9',
  card: '#FFFFFF',
  chip: '#F3F4F6',
  text: '#1F2937',
  /** On white only. */
  secondary: '#6B7280',
  muted: '#4B5563',
  border: '#E5E7EB',
  fieldBorder: '#CBD5E1',
  danger: '#B91C1C',
  dangerBorder: '#FECACA',
  success: '#047857',
  warning: '#92400E',
  scrim: 'rgba(17, 24, 39, 0.5)',
  /** Behind a full-screen picture. */
  backdrop: '#111827',
  /** Behind a receipt that stands beside its request. */
  pane: '#E2E8F0',
  transparent: 'transparent',
} as const;

export const tones = {
  neutral: { fill: '#E5E7EB', text: '#4B5563' },
  info: { fill: '#DBEAFE', text: '#1D4ED8' },
  warning: { fill: '#FEF3C7', text: '#92400E' },
  success: { fill: '#D1FAE5', text: '#047857' },
  error: { fill: '#FEE2E2', text: '#991B1B' },
} as const;

export const chartColors = { primary: colors.brand, caution: '#D97706' } as const;

export const brandGradient = [colors.brand, '#6B73E0', '#8B5CF6'] as const;

export const shadows = {
  card: '0 2px 4px rgba(0, 0, 0, 0.06)',
  raised: '0 10px 20px rgba(0, 0, 0, 0.18)',
} as const;
