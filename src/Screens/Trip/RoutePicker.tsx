import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Loaded, Screen} from '../../Components';
import {
  useAction,
  useAppNavigation,
  useAppSelector,
  useLoader,
  useServices,
} from '../../hooks';
import {useBehindPin} from '../../hooks/useBehindPin';
import type {ScreenProps} from '../../Navigations/types';
import {selectDevice} from '../../redux/ledgerSlice';
import {TripForm} from './TripForm';

export const RoutePicker = ({
  navigation,
}: ScreenProps<'RoutePicker'>): ReactNode => {
  const {t} = useTranslation();
  const {catalog} = useServices();
  const stamp = useAppSelector(state => state.catalog.routeIndexStamp);
  const routes = useLoader(() => catalog.routes(), [stamp]);
  return routes.data?.length ? (
    <TripForm routes={routes.data} onBack={navigation.goBack} />
  ) : (
    <Screen title={t('routePicker.title')}>
      <Loaded loader={routes}>{() => <NoRoutes />}</Loaded>
    </Screen>
  );
};

const NoRoutes = (): ReactNode => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {sync} = useServices();
  const linked = useAppSelector(selectDevice).mode === 'linked';
  const checkAgain = useAction(() => sync.now());
  const openRouteEditor = useBehindPin(t('routePicker.pinReason'), () =>
    navigation.navigate('RouteEditor', {}),
  );
  return (
    <EmptyState
      icon="routes"
      title={t('routePicker.none')}
      message={t(
        linked ? 'routePicker.noneLinked' : 'routePicker.noneStandalone',
      )}
      action={
        linked
          ? {
              label: t('routePicker.checkAgain'),
              icon: 'refresh',
              busy: checkAgain.busy,
              onPress: checkAgain.run,
            }
          : {
              label: t('routePicker.makeRoute'),
              icon: 'plus',
              onPress: openRouteEditor,
            }
      }
    />
  );
};
