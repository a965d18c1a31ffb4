import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createSearch} from '@farestub/core/text';
import {Divider, EmptyState, ListRow, SearchField} from '../../Components';
import type {ListRowProps} from '../../Components';
import {useListFromTop} from '../../hooks/useListFromTop';
import {StageNumber} from './StageNumber';
import type {JourneyStop} from './journey';

/** A list this short is in view whole, and a keyboard would only cover it. */
const SHORT_LIST = 8;

interface Props {
  stops: JourneyStop[];
  chosenOrder: number | null;
  /** Opens with the keyboard up. Otherwise it opens at the chosen stop. */
  typeFirst?: boolean;
  detailsOf(stop: JourneyStop): Partial<ListRowProps>;
  onChoose(order: number): void;
}

export const StopSearch = ({
  stops,
  chosenOrder,
  typeFirst,
  detailsOf,
  onChoose,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const search = useMemo(
    () => createSearch(stops, ({order, name}) => `${order} ${name}`),
    [stops],
  );
  const found = useMemo(() => search(query), [search, query]);
  const list = useListFromTop<JourneyStop>(query);
  const long = stops.length > SHORT_LIST;
  const chosenIndex = stops.findIndex(stop => stop.order === chosenOrder);

  return (
    <>
      <SearchField
        label={t('ticketing.stops.search')}
        autoFocus={typeFirst && long}
        value={query}
        onChangeText={setQuery}
      />
      {found.length === 0 ? (
        <EmptyState
          icon="map-marker-question-outline"
          title={t('ticketing.stops.noMatch')}
          message={t('ticketing.stops.noMatchAdvice')}
        />
      ) : (
        <FlashList
          {...list}
          data={found}
          initialScrollIndex={
            long && !typeFirst && !query && chosenIndex > 2
              ? chosenIndex - 2
              : undefined
          }
          keyExtractor={stop => String(stop.order)}
          ItemSeparatorComponent={Divider}
          renderItem={({item}) => (
            <ListRow
              leading={
                <StageNumber
                  order={item.order}
                  marked={item.order === chosenOrder}
                />
              }
              title={item.label}
              subtitle={item.label === item.name ? undefined : item.name}
              chevron={false}
              onPress={() => onChoose(item.order)}
              {...detailsOf(item)}
            />
          )}
        />
      )}
    </>
  );
};
