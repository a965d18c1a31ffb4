import {useCallback, useMemo} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteSummary} from '@farestub/core/model';
import {Button, EmptyState, Loaded, Screen} from '../../Components';
import {useAppSelector} from '../../hooks';
import type {ScreenProps} from '../../Navigations/types';
import {selectSettings} from '../../redux/catalogSlice';
import {RouteRow} from '../Trip/RouteRow';
import {SearchList, codeAndName, idOf} from './SearchList';
import {useSortedRoutes} from './useSortedRoutes';

export const Routes = ({navigation}: ScreenProps<'Routes'>): ReactNode => {
  const {t} = useTranslation();
  const loader = useSortedRoutes();
  const {groups} = useAppSelector(selectSettings);
  const groupNames = useMemo(
    () =>
      new Map<string | null, string>(groups.map(({id, name}) => [id, name])),
    [groups],
  );
  const textOf = useCallback(
    (route: RouteSummary) =>
      `${codeAndName(route)} ${groupNames.get(route.groupId) ?? ''}`,
    [groupNames],
  );

  return (
    <Screen
      title={t('routes.title')}
      scroll={false}
      footer={
        <Button
          label={t('routes.add')}
          icon="plus"
          onPress={() => navigation.navigate('RouteEditor', {})}
        />
      }>
      <Loaded loader={loader}>
        {routes =>
          routes.length === 0 ? (
            <EmptyState
              icon="routes"
              title={t('routes.none')}
              message={t('routes.noneAdvice')}
            />
          ) : (
            <SearchList
              items={routes}
              searchLabel={t('routePicker.search')}
              textOf={textOf}
              keyOf={idOf}>
              {route => (
                <RouteRow
                  route={route}
                  subtitle={[
                    t('routePicker.stageCount', {total: route.stageCount}),
                    groupNames.get(route.groupId),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  onPress={() =>
                    navigation.navigate('RouteEditor', {routeId: route.id})
                  }
                />
              )}
            </SearchList>
          )
        }
      </Loaded>
    </Screen>
  );
};
