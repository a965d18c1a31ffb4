import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {RADIUS, SIZE, SPACE} from '../constant';
import {themedStyles} from '../hooks/useTheme';
import type {Offer} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps extends Omit<Offer, 'busy'> {
  /** Makes it one of a set of choices. Without it, the chip is a button. */
  selected?: boolean;
}

export const Chip = ({
  label,
  icon,
  selected,
  ...props
}: ChipProps): ReactNode => {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...props}
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text
          variant="label"
          color={ink}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

interface ChipRowProps {
  label: string;
  /** Wraps onto more lines, where by default it scrolls from edge to edge. */
  wrap?: boolean;
  children: ReactNode;
}

export const ChipRow = ({label, wrap, children}: ChipRowProps): ReactNode => {
  const styles = useStyles();
  const chips = (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, wrap ? styles.wrap : styles.gutters]}>
      {children}
    </View>
  );
  return wrap ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      {chips}
    </ScrollView>
  );
};

const useStyles = themedStyles(colors => ({
  target: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: 260,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  label: {flexShrink: 1},
  row: {flexDirection: 'row', columnGap: SPACE.small},
  wrap: {flexWrap: 'wrap'},
  gutters: {paddingHorizontal: SPACE.gutter},
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter},
}));
