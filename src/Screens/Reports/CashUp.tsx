import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CashUpReport} from '@farestub/core/reports';
import {shiftDay} from '@farestub/core/time';
import {
  Badge,
  Banner,
  Button,
  Chip,
  ChipRow,
  Divider,
  EmptyState,
  KeyValue,
  Loaded,
  Row,
  Screen,
  Skeleton,
} from '../../Components';
import {SPACE} from '../../constant';
import {useAppSelector, useFormat, useServices} from '../../hooks';
import type {ScreenProps} from '../../Navigations/types';
import {selectStaff, selectTrip} from '../../redux/ledgerSlice';
import {useLocalTime} from '../Home/useLocalTime';
import {CashCountSheet, CashVerdict} from './CashCount';
import {Figures, findSection} from './parts/Figures';
import {Hero} from './parts/Hero';
import {PeriodStepper} from './parts/PeriodStepper';
import {PrintButton} from './parts/PrintButton';
import {useReport} from './parts/useReport';

const SECTIONS = ['count', 'facts', 'exceptions', 'voids', 'expenses'];

export const CashUp = ({
  route,
  navigation,
}: ScreenProps<'CashUp'>): ReactNode => {
  const {t} = useTranslation();
  const {reports} = useServices();
  const {today} = useLocalTime();
  const staff = useAppSelector(selectStaff);
  const trip = useAppSelector(selectTrip);
  // Fixed on opening, so that midnight can't change the day in the middle of a count.
  const [day, setDay] = useState(route.params?.day ?? trip?.day ?? today);
  const [chosenId, setChosenId] = useState('');
  const [counting, setCounting] = useState(false);
  const loader = useReport(() => reports.cashUps(day), [day]);

  const all = loader.data ?? [];
  const report =
    all.find(({id}) => id === chosenId) ??
    all.find(({figures}) => figures.staffId === staff?.id) ??
    all[0];
  const mixed = all.some(
    ({currency}) => currency.code !== report?.currency.code,
  );
  const settled = Boolean(report?.count && !report.outdated);

  return (
    <Screen
      title={t('cashUp.title')}
      header={
        <PeriodStepper
          kind="day"
          day={day}
          today={today}
          onChange={next => setDay(next ?? today)}
        />
      }
      footer={
        report && (
          <Row equal gap={SPACE.small}>
            <PrintButton
              compact
              variant={settled ? 'primary' : 'secondary'}
              kind="cashUp"
              report={() => report}
            />
            <Button
              compact
              variant={settled ? 'secondary' : 'primary'}
              icon="cash-multiple"
              label={t(report.count ? 'cashUp.countAgain' : 'cashUp.count')}
              onPress={() => setCounting(true)}
            />
          </Row>
        )
      }>
      {all.length > 1 && (
        <ChipRow label={t('sheet.staff')}>
          {all.map(({id, figures: {staffName, currency}}) => (
            <Chip
              key={id}
              label={mixed ? `${staffName} · ${currency.code}` : staffName}
              selected={id === report?.id}
              onPress={() => setChosenId(id)}
            />
          ))}
        </ChipRow>
      )}
      <Loaded loader={loader} skeleton={<Skeleton card={160} rows={3} />}>
        {() =>
          report ? (
            <>
              <CashDue report={report} />
              {SECTIONS.map(id => (
                <Figures key={id} section={findSection(report.sheet, id)} />
              ))}
              <Figures
                section={findSection(report.sheet, 'trips')}
                onOpen={tripId => navigation.navigate('TripReport', {tripId})}
              />
            </>
          ) : (
            <EmptyState
              icon="cash-multiple"
              title={t('reports.empty.day')}
              message={t('reports.emptyAdvice')}
              action={{
                label: t('reports.previous.day'),
                onPress: () => setDay(shiftDay(day, -1)),
              }}
            />
          )
        }
      </Loaded>
      {report && counting && (
        <CashCountSheet report={report} onClose={() => setCounting(false)} />
      )}
    </Screen>
  );
};

const CashDue = ({report}: {report: CashUpReport}): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const {figures, count, outdated} = report;
  const money = (amount: number): string =>
    format.money(amount, report.currency);
  return (
    <>
      <Hero
        label={t('sheet.toHandIn')}
        value={money(report.toHandIn)}
        badge={
          <Badge
            tone="primary"
            icon="account-outline"
            label={figures.staffName}
          />
        }>
        <Divider />
        <KeyValue
          label={t('sheet.cashSales')}
          value={money(figures.cashSales)}
        />
        <KeyValue label={t('sheet.expenses')} value={money(figures.expenses)} />
      </Hero>
      {outdated && <Banner tone="warning" title={t('sheet.countAgain')} />}
      {count && !outdated && <CashVerdict count={count} />}
      {report.tripOpen && <Banner title={t('cashUp.tripOpen')} />}
    </>
  );
};
