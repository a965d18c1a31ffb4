import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
} from '@mantine/core';
import type {CSSVariablesResolver} from '@mantine/core';
import {DARK, LIGHT} from './palette';
import type {Palette} from './palette';

const FONT = "'Plus Jakarta Sans Variable', system-ui, sans-serif";

export const theme = createTheme({
  fontFamily: FONT,
  headings: {
    fontFamily: FONT,
    sizes: {
      h1: {fontSize: '1.75rem', lineHeight: '1.25', fontWeight: '800'},
      h2: {fontSize: '1.0625rem', lineHeight: '1.4', fontWeight: '700'},
      h3: {fontSize: '0.9375rem', lineHeight: '1.4', fontWeight: '700'},
    },
  },
  colors: {brand: colorsTuple(LIGHT.tones.brand.ink)},
  primaryColor: 'brand',
  radius: {sm: '0.5rem', md: '0.75rem', lg: '1rem'},
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  variantColorResolver: input => ({
    ...defaultVariantColorsResolver(input),
    ...(input.variant === 'filled' && {color: 'var(--fs-on-ink)'}),
  }),
  components: {
    ActionIcon: {defaultProps: {variant: 'subtle', color: 'gray', size: 40}},
    Alert: {defaultProps: {radius: 'sm'}},
    Anchor: {defaultProps: {fw: 600}},
    Badge: {defaultProps: {variant: 'light'}},
    Checkbox: {defaultProps: {radius: 6, iconColor: 'var(--fs-on-ink)'}},
    InputWrapper: {
      defaultProps: {
        inputWrapperOrder: ['label', 'input', 'error', 'description'],
      },
    },
    Modal: {
      defaultProps: {
        centered: true,
        overlayProps: {color: DARK.page, backgroundOpacity: 0.55},
        radius: 'lg',
        padding: 'lg',
        closeButtonProps: {'aria-label': 'Close', size: 'lg'},
      },
    },
    // It is a <header>, which would count as a second page banner.
    ModalHeader: {defaultProps: {role: 'none'}},
    SegmentedControl: {
      defaultProps: {color: 'brand', radius: 10, withItemsBorders: false},
    },
    Tooltip: {
      defaultProps: {
        radius: 'sm',
        events: {hover: true, focus: true, touch: false},
      },
    },
  },
});

const variablesOf = (palette: Palette): Record<string, string> => ({
  '--fs-page': palette.page,
  '--fs-card': palette.card,
  '--fs-rail': palette.rail,
  '--fs-border': palette.border,
  '--fs-quiet': palette.quiet,
  '--fs-on-ink': palette.onInk,
  '--fs-series': palette.series,
  '--mantine-color-body': palette.card,
  '--mantine-color-text': palette.text,
  '--mantine-color-dimmed': palette.muted,
  '--mantine-color-placeholder': palette.muted,
  '--mantine-color-error': palette.tones.red.ink,
  '--mantine-color-anchor': palette.tones.brand.ink,
  '--mantine-color-default': palette.card,
  '--mantine-color-default-hover': palette.quiet,
  '--mantine-color-default-color': palette.text,
  '--mantine-color-default-border': palette.fieldBorder,
  '--mantine-color-disabled': palette.quiet,
  '--mantine-primary-color-contrast': palette.onInk,
  ...Object.fromEntries(
    Object.entries(palette.tones).flatMap(([name, {ink, wash}]) =>
      Object.entries({
        text: ink,
        filled: ink,
        'filled-hover': `color-mix(in srgb, ${ink} 88%, white)`,
        light: wash,
        'light-hover': `color-mix(in srgb, ${wash} 96%, ${ink})`,
        'light-color': ink,
        outline: ink,
        'outline-hover': wash,
      }).map(([use, value]) => [`--mantine-color-${name}-${use}`, value]),
    ),
  ),
});

// Mantine's own dark styles draw on this scale, from text (0) to page (9).
const DARK_SCALE = [
  DARK.text,
  DARK.tones.gray.ink,
  DARK.muted,
  DARK.muted,
  DARK.fieldBorder,
  DARK.border,
  DARK.quiet,
  DARK.card,
  DARK.rail,
  DARK.page,
];

export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: variablesOf(LIGHT),
  dark: {
    ...variablesOf(DARK),
    ...Object.fromEntries(
      DARK_SCALE.map((value, step) => [`--mantine-color-dark-${step}`, value]),
    ),
  },
});
