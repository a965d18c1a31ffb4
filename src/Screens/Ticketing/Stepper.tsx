import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LIMITS} from '@farestub/core/model';
import {IconButton, Text, Touchable} from '../../Components';
import {RADIUS, SIZE} from '../../constant';
import {themedStyles, useHaptics} from '../../hooks';

interface Props {
  kind: string;
  count: number;
  onStep(by: 1 | -1): void;
  /** The label was tapped: one of these, and nothing else. */
  onOnly(): void;
  onLongPress?(): void;
}

export const Stepper = ({
  kind,
  count,
  onStep,
  onOnly,
  onLongPress,
}: Props): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const haptics = useHaptics();
  const felt = (press: () => void) => (): void => {
    haptics.play('tap');
    press();
  };
  const inSale = count > 0;

  return (
    <View style={[styles.stepper, inSale && styles.inSale]}>
      <IconButton
        icon="minus"
        size={20}
        color={inSale ? 'primary' : 'muted'}
        label={t('ticketing.stepper.fewer', {kind})}
        disabled={!inSale}
        onPress={felt(() => onStep(-1))}
      />
      <Touchable
        aria-label={`${kind}: ${count}`}
        accessibilityHint={t('ticketing.stepper.only')}
        onPress={felt(onOnly)}
        onLongPress={onLongPress}
        style={styles.middle}>
        <View style={styles.words}>
          {inSale && (
            <Text
              variant="heading"
              weight="extraBold"
              color="primary"
              align="center"
              style={styles.count}>
              {count}
            </Text>
          )}
          <Text
            variant={inSale ? 'small' : 'caption'}
            weight="bold"
            color={inSale ? 'primary' : 'text'}
            align="center"
            numberOfLines={inSale ? 1 : 2}
            adjustsFontSizeToFit>
            {kind}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="plus"
        size={20}
        color={inSale ? 'primary' : 'text'}
        label={t('ticketing.stepper.more', {kind})}
        disabled={count >= LIMITS.quantity}
        onPress={felt(() => onStep(1))}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  stepper: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.groupedPage,
  },
  inSale: {
    backgroundColor: colors.primaryTint,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -1,
  },
  middle: {flex: 1, minHeight: SIZE.target, justifyContent: 'center'},
  // A long label may run over the buttons' margins, without taking their taps.
  words: {marginHorizontal: -12, pointerEvents: 'none'},
  count: {lineHeight: 21},
}));
