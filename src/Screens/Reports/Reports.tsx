import {useEffect, useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Loaded, Row, Screen, SegmentedTabs, Skeleton} from '../../Components';
import {SPACE} from '../../constant';
import {useAppNavigation, useServices} from '../../hooks';
import {ReportBody} from './ReportBody';
import {PeriodStepper} from './parts/PeriodStepper';
import {PrintButton} from './parts/PrintButton';
import {VIEWS, useReportChoice} from './useReportChoice';
import {useSelectedReport} from './useSelectedReport';

export const Reports = (): ReactNode => {
  const {t} = useTranslation();
  const {reports} = useServices();
  const {navigate} = useAppNavigation();
  const {view, day, today, setView, setDay, openDay} = useReportChoice();
  const [currencyCode, setCurrencyCode] = useState('');
  const scroller = useRef<ScrollView>(null);
  const loader = useSelectedReport({view, day, today});

  const {live = null, periods = []} = loader.data ?? {};
  const period =
    periods.find(({currency}) => currency.code === currencyCode) ?? periods[0];
  useEffect(() => {
    scroller.current?.scrollTo({y: 0, animated: false});
  }, [period?.period.kind, period?.period.from]);

  return (
    <Screen
      title={t('tabs.Reports')}
      action={{
        label: t('cashUp.open'),
        onPress: () => navigate('CashUp', view === 'day' ? {day} : undefined),
      }}
      scroll={false}
      padded={false}
      header={
        <SegmentedTabs
          label={t('reports.views.label')}
          options={VIEWS.map(value => ({
            value,
            label: t(`reports.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      }
      footer={
        live ? (
          <Row equal gap={SPACE.small}>
            <PrintButton
              compact
              variant="secondary"
              kind="check"
              shortLabel={t('sheet.titles.check')}
              report={reports.check}
            />
            <PrintButton
              compact
              kind="trip"
              shortLabel={t('sheet.titles.trip')}
              report={() => live}
            />
          </Row>
        ) : (
          period?.tripIds[0] && (
            <PrintButton kind={period.period.kind} report={() => period} />
          )
        )
      }>
      <ScrollView ref={scroller} contentContainerStyle={styles.page}>
        {view !== 'trip' && (
          <PeriodStepper
            kind={view}
            day={day}
            today={today}
            onChange={setDay}
          />
        )}
        {period && periods.length > 1 && (
          <SegmentedTabs
            kind="choice"
            label={t('reports.currency')}
            options={periods.map(({currency: {code}}) => ({
              value: code,
              label: code,
            }))}
            value={period.currency.code}
            onChange={setCurrencyCode}
          />
        )}
        <Loaded loader={loader} skeleton={<Skeleton card={240} rows={1} />}>
          {() => <ReportBody report={period ?? live} onOpenDay={openDay} />}
        </Loaded>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.section,
  },
});
