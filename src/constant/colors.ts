export const BRAND = {navy: '#152D5E', sky: '#60A5FA', white: '#FFFFFF'};

/** For what must look the same in both themes: a QR code, a viewfinder. */
export const FIXED = {black: '#000000', white: '#FFFFFF'};

export const lightColors = {
  primary: BRAND.navy,
  primaryTint: '#E4EBF8',
  chartBar: '#7C94C4',
  onPrimary: '#FFFFFF',
  page: '#FFFFFF',
  groupedPage: '#F2F2F7',
  card: '#FFFFFF',
  text: '#111827',
  muted: '#5F6675',
  border: '#E5E7EB',
  fieldBorder: '#858C99',
  quiet: '#F3F4F6',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  toast: '#111827',
  scrim: '#0B132099',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  primary: BRAND.sky,
  primaryTint: '#1B3358',
  chartBar: '#566F99',
  onPrimary: '#0B1320',
  page: '#0B1320',
  groupedPage: '#0B1320',
  card: '#1A2438',
  text: '#FFFFFF',
  muted: '#A6B3C5',
  border: '#2E3B52',
  fieldBorder: '#64748B',
  quiet: '#374151',
  success: '#34D399',
  successTint: '#064E3B',
  warning: '#FBBF24',
  warningTint: '#78350F',
  danger: '#FCA5A5',
  dangerTint: '#7F1D1D',
  toast: '#374151',
  scrim: '#000000B3',
};

/** A meaning, as the colour of its ink and of the tint behind that ink. */
export const TONES = {
  primary: {ink: 'primary', tint: 'primaryTint'},
  neutral: {ink: 'muted', tint: 'quiet'},
  success: {ink: 'success', tint: 'successTint'},
  warning: {ink: 'warning', tint: 'warningTint'},
  danger: {ink: 'danger', tint: 'dangerTint'},
} as const satisfies Record<string, {ink: ColorName; tint: ColorName}>;

export type Tone = keyof typeof TONES;
