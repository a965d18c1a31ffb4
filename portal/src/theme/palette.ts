interface Tone {
  /** Text, icons and solid fills. */
  ink: string;
  /** The pale ground that the ink is read on. */
  wash: string;
}

export interface Palette {
  page: string;
  card: string;
  rail: string;
  text: string;
  muted: string;
  border: string;
  fieldBorder: string;
  quiet: string;
  onInk: string;
  /** By Mantine colour name, so that every component picks them up. */
  tones: Record<'brand' | 'green' | 'yellow' | 'red' | 'gray', Tone>;
  /** A chart's second series, beside the brand ink. */
  series: string;
}

export type ToneName = keyof Palette['tones'];

export const LIGHT: Palette = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  rail: '#F9FAFB',
  text: '#111827',
  muted: '#5F6775',
  border: '#E5E7EB',
  fieldBorder: '#C3C9D2',
  quiet: '#F3F4F6',
  onInk: '#FFFFFF',
  tones: {
    brand: {ink: '#152D5E', wash: '#E4ECFA'},
    green: {ink: '#166534', wash: '#DCFCE7'},
    yellow: {ink: '#92400E', wash: '#FEF3C7'},
    red: {ink: '#B91C1C', wash: '#FEE2E2'},
    gray: {ink: '#4B5563', wash: '#F3F4F6'},
  },
  series: '#4B93EE',
};

export const DARK: Palette = {
  page: '#0B1320',
  card: '#1A2438',
  rail: '#101A2B',
  text: '#FFFFFF',
  muted: '#A3B1C5',
  border: '#2E3B52',
  fieldBorder: '#465672',
  quiet: '#243049',
  onInk: '#0B1320',
  tones: {
    brand: {ink: '#60A5FA', wash: '#172F58'},
    green: {ink: '#34D399', wash: '#064E3B'},
    yellow: {ink: '#FBBF24', wash: '#78350F'},
    red: {ink: '#FCA5A5', wash: '#7F1D1D'},
    gray: {ink: '#CBD5E1', wash: '#374151'},
  },
  series: '#D6E6FD',
};
