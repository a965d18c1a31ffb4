import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportPlan, RouteChange} from '@farestub/core/import';
import {summarizeRoute} from '@farestub/core/model';
import type {PackedRoute} from '@farestub/core/model';
import {Badge, Divider, Row, StatTile} from '../../../Components';
import {SPACE} from '../../../constant';
import {useFormat} from '../../../hooks';
import {RouteRow} from '../../Trip/RouteRow';
import {ProblemRow} from './ProblemRow';
import {RouteSheet} from './RouteSheet';

const ACTION_STYLES = {
  add: {icon: 'plus', tone: 'success'},
  update: {icon: 'pencil-outline', tone: 'primary'},
  unchanged: {icon: 'equal', tone: 'neutral'},
} as const;

export const PlanCounts = ({changes}: {changes: RouteChange[]}): ReactNode => {
  const {t} = useTranslation();
  const {number} = useFormat();
  return (
    <Row equal gap={SPACE.small}>
      {(Object.keys(ACTION_STYLES) as RouteChange['action'][]).map(action => (
        <StatTile
          key={action}
          {...ACTION_STYLES[action]}
          stacked
          label={t(`importRoutes.actions.${action}`)}
          value={number(
            changes.filter(change => change.action === action).length,
          )}
        />
      ))}
    </Row>
  );
};

interface Props {
  plan: ImportPlan;
  header: ReactElement;
}

/** Lists the plan's problems, followed by its routes. */
export const PlanList = ({plan, header}: Props): ReactNode => {
  const {t} = useTranslation();
  const items = useMemo(() => [...plan.problems, ...plan.changes], [plan]);
  const [sheetState, setSheetState] = useState<{
    route: PackedRoute;
    visible: boolean;
  }>();

  const renderRouteRow = ({action, route}: RouteChange): ReactElement => (
    <RouteRow
      route={summarizeRoute(route)}
      subtitle={[
        t('routePicker.stageCount', {total: route.stages.length}),
        ...(route.fareMode === 'matrix' && route.fares === ''
          ? [t('importRoutes.noFares')]
          : []),
      ].join(' · ')}
      trailing={
        <Badge
          label={t(`importRoutes.actions.${action}`)}
          tone={ACTION_STYLES[action].tone}
        />
      }
      onPress={() => setSheetState({route, visible: true})}
    />
  );

  return (
    <>
      <FlashList
        data={items}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        getItemType={item => ('action' in item ? 'route' : 'problem')}
        renderItem={({item}) =>
          'action' in item ? renderRouteRow(item) : <ProblemRow {...item} />
        }
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
      />
      {sheetState && (
        <RouteSheet
          {...sheetState}
          onClose={() => setSheetState({...sheetState, visible: false})}
        />
      )}
    </>
  );
};
