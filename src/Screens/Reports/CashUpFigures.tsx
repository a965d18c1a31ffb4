import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CashUpReport} from '@farestub/core/reports';
import {Badge, Banner, Divider, KeyValue} from '../../Components';
import {useFormat} from '../../hooks';
import {CashVerdict} from './CashCount';
import {Figures, findSection} from './parts/Figures';
import {Hero} from './parts/Hero';
import {TripRows} from './parts/TripRows';

/** Rows of the `facts` section that the header and the Hero already display. */
const HEADER_ROW_IDS = ['staff', 'date', 'serials'];

export const CashUpFigures = ({report}: {report: CashUpReport}): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const {figures, count, outdated, currency, sheet} = report;
  const formatMoney = (amount: number): string =>
    format.money(amount, currency);
  const facts = findSection(sheet, 'facts');
  const serials = facts?.rows.find(({id}) => id === 'serials');
  const details = facts && {
    ...facts,
    rows: facts.rows.filter(({id}) => !HEADER_ROW_IDS.includes(id)),
  };
  return (
    <>
      <Hero
        label={t('sheet.toHandIn')}
        value={formatMoney(report.toHandIn)}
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
          value={formatMoney(figures.cashSales)}
        />
        <KeyValue
          label={t('sheet.expenses')}
          value={formatMoney(figures.expenses)}
        />
        {serials && <KeyValue label={serials.label} value={serials.value} />}
      </Hero>
      {outdated && <Banner tone="warning" title={t('cashUp.outdated')} />}
      {count && !outdated && <CashVerdict count={count} />}
      {report.tripOpen && <Banner title={t('cashUp.tripOpen')} />}
      {count && <Figures section={findSection(sheet, 'count')} />}
      <Figures section={findSection(sheet, 'exceptions')} />
      <Figures section={findSection(sheet, 'voids')} />
      <TripRows report={report} />
      <Figures section={findSection(sheet, 'expenses')} />
      <Figures section={details} />
    </>
  );
};
