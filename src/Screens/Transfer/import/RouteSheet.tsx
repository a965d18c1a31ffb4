import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {fillByStages} from '@farestub/core/fareGrid';
import {unpackRoute} from '@farestub/core/model';
import type {PackedRoute} from '@farestub/core/model';
import {Divider, ListRow, Sheet} from '../../../Components';
import {useAppSelector, useFormat} from '../../../hooks';
import {selectSettings} from '../../../redux/catalogSlice';

interface Props {
  route: PackedRoute;
  visible: boolean;
  onClose(): void;
}

/** Lists a planned route's stages, with the fare from the first stage to each. */
export const RouteSheet = ({route, ...sheetProps}: Props): ReactNode => {
  const {t} = useTranslation();
  const {money, plainNumber} = useFormat();
  const {currency} = useAppSelector(selectSettings);
  const {stages, fares} = useMemo(() => {
    const unpacked = unpackRoute(route);
    return route.fareMode === 'perStage'
      ? {...unpacked, fares: fillByStages(unpacked.fares, route, 'all')}
      : unpacked;
  }, [route]);

  return (
    <Sheet
      {...sheetProps}
      tall
      title={route.name}
      subtitle={t('importRoutes.faresFrom', {name: stages[0]?.name})}>
      <FlashList
        data={stages}
        keyExtractor={({id}) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({item: {order, name, lat, lng}}) => {
          const fare = order > 1 ? fares.fare(1, order) : null;
          return (
            <ListRow
              title={`${order}. ${name}`}
              subtitle={
                lat === null || lng === null
                  ? t('importRoutes.noCoordinates')
                  : `${plainNumber(lat)} · ${plainNumber(lng)}`
              }
              value={fare === null ? '–' : money(fare, currency)}
            />
          );
        }}
      />
    </Sheet>
  );
};
