import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {countMissing, pairCount} from '@farestub/core/fareGrid';
import {Banner, Button, Card} from '../../../Components';
import {useFormat} from '../../../hooks';
import {FareGrid} from '../grid/FareGrid';
import {faresOf, planOf, stopsOf} from './stagePlan';
import type {RouteDraft} from './useRouteDraft';

export const MatrixSummary = ({draft}: {draft: RouteDraft}): ReactNode => {
  const {t} = useTranslation();
  const {number} = useFormat();
  const [open, setOpen] = useState(false);
  const {plan} = draft;
  const {stops, fares, missing} = useMemo(() => {
    const matrix = faresOf(plan);
    return {stops: stopsOf(plan), fares: matrix, missing: countMissing(matrix)};
  }, [plan]);
  const total = pairCount(stops.length);

  if (stops.length < 2) {
    return (
      <Banner
        title={t('routeEditor.tooFewStages')}
        action={{
          label: t('common.add'),
          onPress: () => draft.showPart('stages'),
        }}
      />
    );
  }
  return (
    <Card
      label={t('fareGrid.set')}
      amount={t('fareGrid.progress', {
        set: number(total - missing),
        total: number(total),
      })}>
      {missing > 0 && (
        <Banner tone="warning" title={t('fareGrid.unsellable')} />
      )}
      <Button
        label={t('fareGrid.open')}
        icon="table-edit"
        variant="secondary"
        compact
        onPress={() => setOpen(true)}
      />
      {open && (
        <FareGrid
          stops={stops}
          fares={fares}
          onEdit={draft.touch}
          onClose={edited => {
            setOpen(false);
            if (edited) {
              draft.setPlan(planOf(stops, edited));
            }
          }}
        />
      )}
    </Card>
  );
};
