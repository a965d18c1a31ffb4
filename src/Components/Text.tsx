import {memo} from 'react';
import type {ReactNode} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import type {TextProps as NativeTextProps, TextStyle} from 'react-native';
import {FONTS, MAX_FONT_SCALE} from '../constant';
import type {ColorName, Weight} from '../constant';
import {themedStyles} from '../hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  weight?: Weight;
  align?: 'center' | 'right';
  /** Digits of one width, so that figures line up and hold still. */
  tabular?: boolean;
  'aria-live'?: 'polite' | 'assertive';
}

export const Text = memo(
  ({
    variant = 'body',
    color = 'text',
    weight,
    align,
    tabular,
    style,
    ...props
  }: TextProps): ReactNode => (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, the native Text ignores `aria-live`.
      accessibilityLiveRegion={props['aria-live']}
      {...props}
      style={[
        variants[variant],
        useInks()[color],
        weight && weights[weight],
        align && styles[align],
        tabular && styles.tabular,
        style,
        props.adjustsFontSizeToFit && styles.autoSized,
      ]}
    />
  ),
);

const face = (
  fontSize: number,
  lineHeight: number,
  weight: Weight,
): TextStyle => ({
  fontSize,
  lineHeight,
  fontFamily: FONTS[weight],
});

const variants = StyleSheet.create({
  display: {...face(32, 40, 'extraBold'), letterSpacing: -0.5},
  title: face(22, 28, 'extraBold'),
  heading: face(18, 24, 'bold'),
  subheading: face(16, 22, 'bold'),
  body: face(15, 21, 'medium'),
  label: face(14, 19, 'semiBold'),
  caption: face(13, 18, 'medium'),
  small: face(12, 16, 'semiBold'),
  overline: {
    ...face(12, 16, 'bold'),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

const weights = StyleSheet.create(
  Object.fromEntries(
    Object.entries(FONTS).map(([weight, fontFamily]) => [weight, {fontFamily}]),
  ),
);

const styles = StyleSheet.create({
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  tabular: {fontVariant: ['tabular-nums']},
  // A fixed `lineHeight` does not shrink with the font. In a frame one pixel
  // shorter than it no size fits, and the text is drawn at the 4 dp minimum.
  autoSized: {lineHeight: undefined, includeFontPadding: false},
});

const useInks = themedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);
