import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Screen} from '../../Components';
import {useAppSelector, useLoader, useServices} from '../../hooks';
import {ClockWarning} from './ClockWarning';
import {Greeting} from './Greeting';
import {NextSteps} from './NextSteps';
import {RecentTrips} from './RecentTrips';
import {StatusTiles} from './StatusTiles';
import {Takings} from './Takings';
import {TripPanel} from './TripPanel';
import {useLocalTime} from './useLocalTime';

const RECENT_TRIPS = 5;

export const HomeTab = (): ReactNode => {
  const {t} = useTranslation();
  const {reports} = useServices();
  const {now, today, hour} = useLocalTime();
  const {seq, device, open, clockBehind} = useAppSelector(
    state => state.ledger,
  );
  const hasRoutes = useAppSelector(state => state.catalog.routeCount > 0);
  const trips = useLoader(async () => {
    const {items} = await reports.recentTrips(RECENT_TRIPS + 1);
    return items
      .filter(({trip}) => trip.status !== 'open')
      .slice(0, RECENT_TRIPS);
  }, [seq]);
  const linked = device.mode === 'linked';
  const unused = !open && trips.data?.length === 0;
  const settingUp = !linked && (!hasRoutes || (unused && !device.printer));
  const hasFigures = !settingUp || Boolean(trips.data?.length);

  return (
    <Screen header={<Greeting hour={hour} />} footer={<TripPanel />}>
      {clockBehind && <ClockWarning now={now} />}
      {linked && !hasRoutes && (
        <Banner title={t('home.noRoutes')} message={t('home.noRoutesAdvice')} />
      )}
      {settingUp && <NextSteps />}
      {hasFigures && <Takings day={today} />}
      <StatusTiles />
      {hasFigures && <RecentTrips trips={trips} today={today} />}
    </Screen>
  );
};
