import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CashUpReport} from '@farestub/core/reports';
import {shiftDay} from '@farestub/core/time';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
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
import {CashCountSheet} from './CashCount';
import {CashUpFigures} from './CashUpFigures';
import {PeriodStepper} from './parts/PeriodStepper';
import {PrintButton} from './parts/PrintButton';
import {useReport} from './parts/useReport';

export const CashUp = ({route}: ScreenProps<'CashUp'>): ReactNode => {
  const {t} = useTranslation();
  const {reports} = useServices();
  const format = useFormat();
  const {today} = useLocalTime();
  const staff = useAppSelector(selectStaff);
  const trip = useAppSelector(selectTrip);
  // Fixed on opening, so that midnight can't change the day in the middle of a count.
  const [day, setDay] = useState(route.params?.day ?? trip?.day ?? today);
  const [chosenId, setChosenId] = useState('');
  const [counting, setCounting] = useState(false);
  const loader = useReport(() => reports.cashUps(day), [day]);

  const cashUps = loader.data ?? [];
  const report =
    cashUps.find(({id}) => id === chosenId) ??
    cashUps.find(({figures}) => figures.staffId === staff?.id) ??
    cashUps[0];
  // A change of currency, operator or device gives one staffName several reports.
  const getChipLabel = (cashUp: CashUpReport): string => {
    const {staffName} = cashUp.figures;
    const isNameRepeated = cashUps.some(
      other => other !== cashUp && other.figures.staffName === staffName,
    );
    return isNameRepeated
      ? `${staffName} · ${format.time(cashUp.trips[0].trip.startedAt)}`
      : staffName;
  };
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
      {cashUps.length > 1 && (
        <ChipRow label={t('sheet.staff')}>
          {cashUps.map(cashUp => (
            <Chip
              key={cashUp.id}
              label={getChipLabel(cashUp)}
              selected={cashUp === report}
              onPress={() => setChosenId(cashUp.id)}
            />
          ))}
        </ChipRow>
      )}
      <Loaded loader={loader} skeleton={<Skeleton card={160} rows={3} />}>
        {() =>
          report ? (
            <CashUpFigures report={report} />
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
