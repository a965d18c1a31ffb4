import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {RADIUS, SIZE, SPACE} from '../constant';
import type {ColorName} from '../constant';
import {themedStyles, useTheme} from '../hooks/useTheme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import type {TouchableProps} from './Touchable';

const INKS = {
  primary: 'onPrimary',
  secondary: 'primary',
  outline: 'text',
  ghost: 'primary',
  danger: 'onPrimary',
  dangerQuiet: 'danger',
} satisfies Record<string, ColorName>;

/** Something to do, as a banner, a header or an empty state offers it. */
export interface Offer {
  label: string;
  icon?: IconName;
  onPress(): void;
  busy?: boolean;
  disabled?: boolean;
}

export interface ButtonProps
  extends Offer, Omit<TouchableProps, keyof Offer | 'children'> {
  variant?: keyof typeof INKS;
  compact?: boolean;
}

export const Button = ({
  label,
  icon,
  variant = 'primary',
  compact,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode => {
  const styles = useStyles();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        compact && variant === 'ghost' && styles.compactGhost,
        busy && styles.busy,
        style,
      ]}>
      <Glyph icon={icon} busy={busy} color={ink} size={20} />
      <Text
        variant={compact ? 'label' : 'subheading'}
        weight={compact ? 'bold' : 'extraBold'}
        color={ink}
        align="center"
        numberOfLines={2}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

interface IconButtonProps extends Omit<ButtonProps, 'compact'> {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export const IconButton = ({
  label,
  icon,
  variant,
  color,
  size = 24,
  busy,
  disabled,
  style,
  ...props
}: IconButtonProps): ReactNode => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[
        styles.iconButton,
        variant && styles[variant],
        busy && styles.busy,
        style,
      ]}>
      <Glyph
        icon={icon}
        busy={busy}
        color={color ?? (variant ? INKS[variant] : 'text')}
        size={size}
      />
    </Touchable>
  );
};

interface GlyphProps extends Pick<Offer, 'icon' | 'busy'> {
  color: ColorName;
  size: number;
}

const Glyph = ({icon, busy, color, size}: GlyphProps): ReactNode => {
  const {colors} = useTheme();
  return busy ? (
    <ActivityIndicator aria-hidden color={colors[color]} />
  ) : (
    icon && <Icon name={icon} size={size} color={color} />
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: SIZE.button,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
  },
  compact: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    borderRadius: RADIUS.field,
    paddingHorizontal: 10,
    gap: 6,
  },
  // Headers align a ghost button's label to the gutter with this padding.
  compactGhost: {paddingHorizontal: SPACE.gap},
  iconButton: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.track,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {flexShrink: 1},
  busy: {opacity: 0.85},
  primary: {backgroundColor: colors.primary},
  secondary: {backgroundColor: colors.primaryTint},
  outline: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  ghost: {},
  danger: {backgroundColor: colors.danger},
  dangerQuiet: {backgroundColor: colors.dangerTint},
}));
