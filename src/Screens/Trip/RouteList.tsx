import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {routeGroupSchema} from '@farestub/core/model';
import type {RouteGroup, RouteSummary} from '@farestub/core/model';
import {
  Chip,
  ChipRow,
  Divider,
  EmptyState,
  ListRow,
  Screen,
  SearchField,
} from '../../Components';
import {useAppSelector, useBackButton} from '../../hooks';
import {useListFromTop} from '../../hooks/useListFromTop';
import {selectSettings} from '../../redux/catalogSlice';
import {GROUP_ICONS} from '../Settings/groupIcons';
import {RouteRow} from './RouteRow';
import {indexRoutes} from './routeIndex';
import type {FilledGroup} from './routeIndex';

type Kind = RouteGroup['kind'];
type Entry = FilledGroup | RouteSummary;

interface Props {
  routes: RouteSummary[];
  /** The group to open at. */
  groupId: string | null;
  onChoose(routeId: string, groupId: string | null): void;
  onBack(): void;
}

export const RouteList = ({
  routes,
  groupId,
  onChoose,
  onBack,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const {groups} = useAppSelector(selectSettings);
  const index = useMemo(() => indexRoutes(routes, groups), [routes, groups]);
  const [openId, setOpenId] = useState(groupId);
  const group = index.groups.find(({id}) => id === openId);
  const [kind, setKind] = useState<Kind | null>(group?.kind ?? null);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());

  const entries = useMemo((): Entry[] => {
    if (query !== '') {
      return index.search(query);
    }
    if (group) {
      return group.routes;
    }
    return kind
      ? index.groups.filter(each => each.kind === kind)
      : index.routes;
  }, [index, query, group, kind]);
  const list = useListFromTop<Entry>(entries);
  const kinds = routeGroupSchema.shape.kind.options.filter(option =>
    index.groups.some(each => each.kind === option),
  );

  const browse = (next: Kind | null): void => {
    setKind(next);
    setOpenId(null);
  };
  const shownGroup = query === '' ? group : undefined;
  const back = shownGroup ? () => browse(kind) : onBack;
  useBackButton(back);

  return (
    <Screen
      title={t('routePicker.choose')}
      subtitle={shownGroup?.name}
      onBack={back}
      scroll={false}
      header={
        <>
          <SearchField
            label={t('routePicker.search')}
            value={typed}
            onChangeText={setTyped}
          />
          {kinds.length > 0 && query === '' && (
            <ChipRow label={t('routePicker.browse')}>
              {[null, ...kinds].map(option => (
                <Chip
                  key={option}
                  label={t(
                    option ? `routePicker.kinds.${option}` : 'routePicker.all',
                  )}
                  selected={option === kind}
                  onPress={() => browse(option)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }>
      <FlashList
        {...list}
        data={entries}
        keyExtractor={entry => entry.id}
        getItemType={entry => ('routes' in entry ? 'group' : 'route')}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title={t('routePicker.noMatch')}
            message={t('routePicker.noMatchAdvice')}
          />
        }
        renderItem={({item}) =>
          'routes' in item ? (
            <ListRow
              icon={GROUP_ICONS[item.kind]}
              title={item.name}
              subtitle={t('routePicker.routeCount', {
                count: item.routes.length,
              })}
              onPress={() => setOpenId(item.id)}
            />
          ) : (
            <RouteRow
              route={item}
              onPress={() => onChoose(item.id, shownGroup?.id ?? null)}
            />
          )
        }
      />
    </Screen>
  );
};
