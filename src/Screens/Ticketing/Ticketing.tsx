import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState, Screen} from '../../Components';
import {TapShield} from '../../Components/overlay/TapShield';
import {SPACE} from '../../constant';
import {useAppSelector, useInView} from '../../hooks';
import type {ScreenProps} from '../../Navigations/types';
import {PrinterBanner} from '../Printing/PrinterBanner';
import {NoticeRow} from './NoticeRow';
import {SaleEntry} from './SaleEntry';
import {StageBar} from './StageBar';
import {StatusRow} from './StatusRow';
import {selectJourney} from './journey';

/** It redraws only when the trip moves. Each part watches its own share of a sale. */
export const Ticketing = ({
  navigation,
}: ScreenProps<'Ticketing'>): ReactNode => {
  const {t} = useTranslation();
  const journey = useAppSelector(selectJourney);
  if (!journey) {
    return <TripEnded navigation={navigation} />;
  }
  return (
    <Screen scroll={false} padded={false}>
      <View style={styles.page}>
        <StageBar journey={journey} />
        <StatusRow journey={journey} />
        <NoticeRow journey={journey} />
        {journey.stopsAfter(journey.trip.lockedBelowOrder).length > 0 ? (
          <SaleEntry journey={journey} />
        ) : (
          <>
            <EmptyState
              icon="flag-checkered"
              tone="success"
              title={t('ticketing.lastStage')}
              message={t('ticketing.lastStageAdvice')}
              action={{
                label: t('ticketing.menu.endTrip'),
                onPress: () => navigation.navigate('EndTrip'),
              }}
            />
            <PrinterBanner />
          </>
        )}
      </View>
      <ReturnShield />
    </Screen>
  );
};

const ReturnShield = (): ReactNode => <TapShield covered={!useInView()} />;

const TripEnded = ({
  navigation,
}: Pick<ScreenProps<'Ticketing'>, 'navigation'>): ReactNode => {
  const inView = useInView();
  useEffect(() => {
    if (inView) {
      navigation.popTo('Tabs');
    }
  }, [inView, navigation]);
  return <Screen />;
};

const styles = StyleSheet.create({
  page: {flex: 1, paddingHorizontal: SPACE.gap},
});
