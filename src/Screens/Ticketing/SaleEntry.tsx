import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {offeredTypes} from '@farestub/core/fares';
import type {PaidType} from '@farestub/core/fares';
import {IconButton, Row} from '../../Components';
import {SPACE} from '../../constant';
import {themedStyles} from '../../hooks';
import {PrinterBanner} from '../Printing/PrinterBanner';
import {Destinations} from './Destinations';
import {PayRow} from './PayRow';
import {QuantitiesSheet} from './QuantitiesSheet';
import {RideRow} from './RideRow';
import {Steppers, hasSpareCell} from './Steppers';
import type {Journey} from './journey';

export const SaleEntry = ({journey}: {journey: Journey}): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const [typing, setTyping] = useState<PaidType | null>(null);
  const types = useMemo(() => offeredTypes(journey.tariff), [journey.tariff]);
  return (
    <>
      <Row gap={0}>
        <RideRow journey={journey} />
        {!hasSpareCell(types) && (
          <IconButton
            icon="dialpad"
            size={20}
            color="primary"
            label={t('ticketing.quantities.open')}
            onPress={() => setTyping('adult')}
            style={styles.keypad}
          />
        )}
      </Row>
      <Destinations journey={journey} />
      {/* Below the list, so that showing it moves no tile or button. */}
      <PrinterBanner />
      <View style={styles.dock}>
        <Steppers types={types} onType={setTyping} />
        <PayRow journey={journey} />
      </View>
      {typing && (
        <QuantitiesSheet
          types={types}
          focused={typing}
          onClose={() => setTyping(null)}
        />
      )}
    </>
  );
};

const useStyles = themedStyles(colors => ({
  keypad: {marginRight: -SPACE.gap},
  dock: {
    marginHorizontal: -SPACE.gap,
    paddingHorizontal: SPACE.gap,
    paddingTop: 6,
    paddingBottom: SPACE.small,
    gap: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
