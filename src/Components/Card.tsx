import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {RADIUS, SPACE} from '../constant';
import type {Tone} from '../constant';
import {themedStyles} from '../hooks/useTheme';
import {IconDisc} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {Surface} from './Touchable';

interface CardProps {
  /** A muted line at the top, which also names the card to screen readers. */
  label?: string;
  /** The large figure under the label. */
  amount?: string;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const Card = ({
  label,
  amount,
  onPress,
  style,
  children,
}: CardProps): ReactNode => (
  <Surface
    aria-label={onPress ? undefined : label}
    onPress={onPress}
    style={[useStyles().card, style]}>
    {label !== undefined && (
      <View>
        <Text variant="label" color="muted">
          {label}
        </Text>
        {amount !== undefined && (
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </Text>
        )}
      </View>
    )}
    {children}
  </Surface>
);

interface StatTileProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  /** Puts the disc above the words, for three tiles across. */
  stacked?: boolean;
  onPress?(): void;
}

export const StatTile = ({
  icon,
  tone,
  label,
  value,
  stacked,
  onPress,
}: StatTileProps): ReactNode => {
  const styles = useStyles();
  return (
    <Surface
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.card, styles.tile, !stacked && styles.beside]}>
      <IconDisc name={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="small" color="muted" numberOfLines={2}>
          {label}
        </Text>
        <Text weight="extraBold">{value}</Text>
      </View>
    </Surface>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    padding: SPACE.gutter,
    gap: SPACE.small,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tile: {flexGrow: 1, padding: SPACE.gap},
  beside: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.small,
  },
  words: {flexShrink: 1},
}));
