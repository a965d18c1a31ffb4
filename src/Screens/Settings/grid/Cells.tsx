import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Ride} from '@farestub/core/stages';
import {Icon, IconDisc, Text, Touchable} from '../../../Components';
import {SIZE, SPACE} from '../../../constant';
import {themedStyles} from '../../../hooks';

export const CELL = {width: 76, height: SIZE.target};
export const NAMES = {width: 108, height: 56};

/** The cells have a fixed size, so their text can follow the phone's only so far. */
const FONT_SCALE = 1.15;

interface CellProps extends Ride {
  from: string;
  to: string;
  fare: string | null;
  /** The fare is that of the other direction. */
  mirrored: boolean;
  selected: boolean;
  onSelect(ride: Ride): void;
}

export const Cell = memo(
  ({
    fromOrder,
    toOrder,
    from,
    to,
    fare,
    mirrored,
    selected,
    onSelect,
  }: CellProps) => {
    const styles = useStyles();
    const {t} = useTranslation();
    const place = {
      left: (toOrder - 1) * CELL.width,
      top: (fromOrder - 1) * CELL.height,
    };
    if (fromOrder === toOrder) {
      return <View style={[styles.box, styles.cell, styles.diagonal, place]} />;
    }
    const known = mirrored ? 'mirrored' : 'own';
    return (
      <Touchable
        aria-label={t(`fareGrid.cell.${fare === null ? 'missing' : known}`, {
          from,
          to,
          fare,
        })}
        onPress={() => onSelect({fromOrder, toOrder})}
        style={[styles.box, styles.cell, selected && styles.selected, place]}>
        {fare === null ? (
          <IconDisc name="help" tone="warning" size={26} />
        ) : (
          <>
            {mirrored && (
              <View style={styles.mirrorIcon}>
                <Icon name="swap-horizontal" size={12} color="muted" />
              </View>
            )}
            <Text
              variant={mirrored || fare.length > 7 ? 'caption' : 'label'}
              weight={mirrored ? 'regular' : 'bold'}
              color={mirrored ? 'muted' : 'text'}
              tabular
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={FONT_SCALE}
              style={styles.shrink}>
              {fare}
            </Text>
          </>
        )}
      </Touchable>
    );
  },
);

interface NameProps {
  of: 'row' | 'column';
  order: number;
  name: string;
  selected: boolean;
}

export const StageName = memo(({of, order, name, selected}: NameProps) => {
  const styles = useStyles();
  const place =
    of === 'row'
      ? {top: (order - 1) * CELL.height}
      : {left: (order - 1) * CELL.width};
  return (
    <View style={[styles.box, styles[of], selected && styles.marked, place]}>
      <Text
        variant="small"
        weight="extraBold"
        color={selected ? 'primary' : 'muted'}
        maxFontSizeMultiplier={FONT_SCALE}
        tabular>
        {order}
      </Text>
      <Text
        variant="small"
        align={of === 'column' ? 'center' : undefined}
        numberOfLines={2}
        maxFontSizeMultiplier={FONT_SCALE}
        style={styles.shrink}>
        {name}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  box: {
    position: 'absolute',
    alignItems: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  cell: {
    ...CELL,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  mirrorIcon: {position: 'absolute', top: 2, right: SPACE.tight},
  diagonal: {backgroundColor: colors.quiet},
  selected: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
    borderWidth: 2,
    borderRightWidth: 2,
    borderBottomWidth: 2,
  },
  row: {
    width: NAMES.width,
    height: CELL.height,
    flexDirection: 'row',
    gap: 6,
    paddingLeft: SPACE.small,
    paddingRight: SPACE.tight,
    backgroundColor: colors.card,
  },
  column: {
    width: CELL.width,
    height: NAMES.height,
    paddingTop: SPACE.tight,
    paddingHorizontal: 2,
    backgroundColor: colors.card,
  },
  marked: {backgroundColor: colors.primaryTint},
  shrink: {flexShrink: 1},
}));
