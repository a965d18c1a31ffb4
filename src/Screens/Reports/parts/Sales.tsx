import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SalesReport, ReportSheet, Tally} from '@farestub/core/reports';
import {Divided, Row, StatTile} from '../../../Components';
import {useFormat} from '../../../hooks';
import {FigureRow} from './FigureRow';
import {Figures, RowCard, findSection} from './Figures';

interface Props {
  report: Pick<SalesReport, 'totals' | 'byStage'> & {sheet: ReportSheet};
}

/** What follows the sales figure: how many it came from, and what is left of it. */
export const SalesSummary = ({report: {totals, sheet}}: Props): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      <Row equal>
        <StatTile
          icon="ticket-outline"
          label={t('sheet.tickets')}
          value={format.number(totals.sales.tickets)}
        />
        <StatTile
          icon="account-multiple-outline"
          tone="success"
          label={t('sheet.passengers')}
          value={format.number(totals.passengers)}
        />
      </Row>
      <RowCard>
        <Divided>
          {findSection(sheet, 'summary')
            ?.rows.filter(({id}) => id === 'expenses' || id === 'net')
            .map(row => (
              <FigureRow key={row.id} row={row} />
            ))}
        </Divided>
      </RowCard>
    </>
  );
};

interface BreakdownProps extends Props {
  /** Sorts stages by descending sales, for reports with no single travel order. */
  sortStagesBySales?: boolean;
}

export const SalesBreakdown = ({
  report: {totals, byStage, sheet},
  sortStagesBySales,
}: BreakdownProps): ReactNode => {
  const ofSales = (id: string, tallies: Record<string, Tally>): ReactNode => {
    const section = findSection(sheet, id);
    const shares = section?.rows.map(
      row => (tallies[row.id]?.amount ?? 0) / (totals.sales.amount || 1),
    );
    return <Figures section={section} shares={shares} />;
  };
  const maxStageAmount = byStage.reduce(
    (max, {amount}) => Math.max(max, amount),
    1,
  );
  const stages = findSection(sheet, 'stages');
  const stageEntries = (stages?.rows ?? []).map((row, index) => ({
    row,
    share: (byStage[index]?.amount ?? 0) / maxStageAmount,
  }));
  if (sortStagesBySales) {
    stageEntries.sort((a, b) => b.share - a.share);
  }
  return (
    <>
      {ofSales('payments', totals.byPayment)}
      {ofSales('types', totals.byType)}
      <Figures
        section={stages && {...stages, rows: stageEntries.map(({row}) => row)}}
        shares={stageEntries.map(({share}) => share)}
      />
      {['expenses', 'exceptions', 'voids'].map(id => (
        <Figures key={id} section={findSection(sheet, id)} />
      ))}
    </>
  );
};
