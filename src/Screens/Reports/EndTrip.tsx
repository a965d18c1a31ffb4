import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {loadOf, routeLabel} from '@farestub/core/reports';
import {
  Badge,
  Banner,
  Button,
  Loaded,
  Screen,
  Skeleton,
  SwipeToConfirm,
  Text,
} from '../../Components';
import {
  useAction,
  useAppNavigation,
  useAppSelector,
  useFormat,
  useHaptics,
  useServices,
} from '../../hooks';
import {selectPairedPrinter} from '../../redux/printerSlice';
import {EndTripWarnings} from './EndTripWarnings';
import {NoTrip} from './NoTrip';
import {TripEnded} from './TripEnded';
import {BelowFold} from './parts/BelowFold';
import {Hero} from './parts/Hero';
import {SalesBreakdown, SalesSummary} from './parts/Sales';
import {useReport} from './parts/useReport';

export const EndTrip = (): ReactNode => {
  const {t} = useTranslation();
  const {ledger} = useServices();
  // Held, because this screen outlives the trip.
  const [tripId] = useState(ledger.head().openTripId);
  return tripId ? (
    <Ending tripId={tripId} />
  ) : (
    <Screen title={t('endTrip.title')}>
      <NoTrip />
    </Screen>
  );
};

const Ending = ({tripId}: {tripId: string}): ReactNode => {
  const {t} = useTranslation();
  const {reports, trips} = useServices();
  const {navigate} = useAppNavigation();
  const format = useFormat();
  const haptics = useHaptics();
  const printer = useAppSelector(selectPairedPrinter);
  const onBoard = useAppSelector(({ledger: {open}}) =>
    open ? loadOf(open.trip, open.book.figures).onBoard : 0,
  );
  const loader = useReport(() => reports.trip(tripId), [tripId]);
  const [printFault, setPrintFault] = useState<string | null>(null);

  const print = useAction(
    async () => {
      setPrintFault(null);
      await reports.print(await reports.trip(tripId));
    },
    message => setPrintFault(message),
  );
  const end = useAction(async () => {
    await trips.end();
    haptics.play('success');
    if (printer) {
      await print.run();
    }
  });

  const {data} = loader;
  if (data && data.trip.status !== 'open') {
    return (
      <TripEnded report={data}>
        {printer && (
          <PrintOutcome
            busy={print.busy}
            fault={printFault}
            onPrint={print.run}
          />
        )}
      </TripEnded>
    );
  }
  return (
    <Screen
      title={t('endTrip.title')}
      subtitle={data && routeLabel(data.trip)}
      footer={
        data && (
          <>
            <SwipeToConfirm
              label={t('endTrip.swipe')}
              busy={end.busy}
              onConfirm={end.run}
            />
            <Text variant="small" color="muted" align="center">
              {t('endTrip.final')}
            </Text>
          </>
        )
      }>
      <Loaded loader={loader} skeleton={<Skeleton card={100} rows={3} />}>
        {report => (
          <>
            <EndTripWarnings unprinted={report.totals.unprinted} />
            <Hero
              label={t('sheet.sales')}
              value={format.money(
                report.totals.sales.amount,
                report.trip.currency,
              )}
              badge={
                onBoard > 0 && (
                  <Badge
                    tone="warning"
                    icon="account-multiple-outline"
                    label={t('endTrip.onBoard', {
                      shown: format.number(onBoard),
                    })}
                  />
                )
              }
            />
            <SalesSummary report={report} />
            <Button
              compact
              variant="outline"
              icon="receipt-text-outline"
              label={t('endTrip.checkExpenses')}
              onPress={() => navigate('TripExpenses')}
            />
            <BelowFold>
              <SalesBreakdown report={report} />
            </BelowFold>
          </>
        )}
      </Loaded>
    </Screen>
  );
};

interface OutcomeProps {
  busy: boolean;
  fault: string | null;
  onPrint(): void;
}

const PrintOutcome = ({busy, fault, onPrint}: OutcomeProps): ReactNode => {
  const {t} = useTranslation();
  if (busy) {
    return <Banner icon="printer-outline" title={t('endTrip.printing')} />;
  }
  return fault ? (
    <Banner
      tone="warning"
      icon="printer-alert"
      title={t('endTrip.notPrinted')}
      message={fault}
      action={{label: t('common.retry'), onPress: onPrint}}
    />
  ) : (
    <Banner
      tone="success"
      icon="printer-check"
      title={t('endTrip.printed')}
      action={{label: t('endTrip.printAgain'), onPress: onPrint}}
    />
  );
};
