import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {RouteChange} from '@farestub/core/import';
import {Card, Divider, ListRow, Sheet, Text} from '../../../Components';
import {SPACE} from '../../../constant';
import type {ImportTarget} from '../../../service/transfer/routeImport';
import {SearchList, codeAndName, idOf} from '../../Settings/SearchList';
import {useSortedRoutes} from '../../Settings/useSortedRoutes';
import {RouteRow} from '../../Trip/RouteRow';

interface Props {
  contentKind: 'stops' | 'fares';
  /** The user's explicit selection. If unset, `change` identifies the matched route. */
  target?: ImportTarget;
  change?: RouteChange;
  onSelect(target: ImportTarget): void;
}

/** Selects the destination of a source that names no route. Hidden if the catalog is empty. */
export const TargetPicker = ({
  contentKind,
  target,
  change,
  onSelect,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const {data: routes = []} = useSortedRoutes();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const routeId =
    typeof target === 'object' ? target.routeId : change?.route.id;
  const selectedRoute = routes.find(({id}) => id === routeId);
  const title = t(`importRoutes.targetTitles.${contentKind}`);
  const selectTarget = (newTarget: ImportTarget): void => {
    setIsSheetOpen(false);
    onSelect(newTarget);
  };

  return (
    routes.length > 0 && (
      <Card label={title} style={styles.card}>
        <ListRow
          icon={selectedRoute ? 'routes' : 'plus'}
          title={
            selectedRoute
              ? [...new Set([selectedRoute.code, selectedRoute.name])].join(
                  ' · ',
                )
              : t('importRoutes.newRoute')
          }
          trailing={
            <Text variant="label" weight="bold" color="primary">
              {t('importRoutes.changeTarget')}
            </Text>
          }
          chevron={false}
          onPress={() => setIsSheetOpen(true)}
        />
        <Sheet
          tall
          visible={isSheetOpen}
          title={title}
          onClose={() => setIsSheetOpen(false)}>
          <ListRow
            icon="plus"
            title={t('importRoutes.newRoute')}
            onPress={() => selectTarget('newRoute')}
          />
          <Divider />
          <SearchList
            items={routes}
            searchLabel={t('routePicker.search')}
            textOf={codeAndName}
            keyOf={idOf}>
            {route => (
              <RouteRow
                route={route}
                onPress={() => selectTarget({routeId: route.id})}
              />
            )}
          </SearchList>
        </Sheet>
      </Card>
    )
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: SPACE.gap, paddingBottom: SPACE.tight},
});
