import {darkColors, lightColors} from './colors';
import type {Colors} from './colors';

export interface Theme {
  name: 'light' | 'dark';
  colors: Colors;
}

export const THEMES: Record<Theme['name'], Theme> = {
  light: {name: 'light', colors: lightColors},
  dark: {name: 'dark', colors: darkColors},
};

export const SPACE = {
  tight: 4,
  small: 8,
  gap: 12,
  gutter: 16,
  section: 24,
} as const;

export const RADIUS = {
  banner: 8,
  field: 12,
  track: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const SIZE = {target: 48, field: 53, button: 56} as const;
