import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Ticket} from '@farestub/core/model';
import {routeLabel, serialSpan} from '@farestub/core/reports';
import {
  Chip,
  ChipRow,
  Divider,
  EmptyState,
  Loaded,
  Screen,
  SearchField,
} from '../../Components';
import {useAppSelector, useFormat, useLoader, useServices} from '../../hooks';
import {useListFromTop} from '../../hooks/useListFromTop';
import type {ScreenProps} from '../../Navigations/types';
import {createStopLabels} from '../Ticketing/stopLabels';
import {TicketRow} from './TicketRow';
import {TicketSheet} from './TicketSheet';
import {FILTERS, MARKS, findTickets} from './ticketSearch';
import type {TicketQuery} from './ticketSearch';

const NEWEST: TicketQuery = {typed: '', filter: 'all', limit: 50};

export const Tickets = ({route}: ScreenProps<'Tickets'>): ReactNode => {
  const {t} = useTranslation();
  const format = useFormat();
  const {ledger} = useServices();
  const {tripId} = route.params;
  const seq = useAppSelector(state => state.ledger.seq);
  const [query, setQuery] = useState(NEWEST);
  const [opened, setOpened] = useState<Ticket | null>(null);
  const list = useListFromTop<Ticket>(`${query.filter} ${query.typed}`);
  const loader = useLoader(async () => {
    const detail = await ledger.trip(tripId);
    return {...detail, tickets: await findTickets(ledger, detail.book, query)};
  }, [tripId, query, seq]);
  const {data} = loader;
  const figures = data?.book.figures;
  const shortStages = useMemo(
    () =>
      createStopLabels(data?.stages.map(({name}) => name) ?? []).map(name => ({
        name,
      })),
    [data?.stages],
  );
  const ask = (changes: Partial<TicketQuery>): void =>
    setQuery({...query, ...changes, limit: NEWEST.limit});

  return (
    <Screen
      title={t('tickets.title')}
      subtitle={data && routeLabel(data.trip)}
      scroll={false}
      header={
        figures?.serials && (
          <>
            <SearchField
              label={t('tickets.search')}
              inputMode="numeric"
              value={query.typed}
              onChangeText={typed => ask({typed})}
            />
            <ChipRow label={t('tickets.filter')}>
              {(['all', ...MARKS] as const).map(filter => (
                <Chip
                  key={filter}
                  label={`${t(`tickets.filters.${filter}`)} ${format.number(FILTERS[filter].count(figures.totals))}`}
                  selected={filter === query.filter}
                  onPress={() => ask({filter})}
                />
              ))}
            </ChipRow>
          </>
        )
      }>
      <Loaded loader={loader}>
        {({trip, tickets}) =>
          figures?.serials ? (
            <FlashList
              {...list}
              data={tickets}
              keyExtractor={ticket => ticket.id}
              ItemSeparatorComponent={Divider}
              onEndReachedThreshold={2}
              onEndReached={() =>
                tickets.length === query.limit &&
                setQuery({...query, limit: query.limit * 2})
              }
              ListEmptyComponent={
                <EmptyState
                  icon="text-box-search-outline"
                  title={t('tickets.noMatch')}
                  message={t('tickets.range', {
                    serials: serialSpan(
                      figures.serials.first,
                      figures.serials.last,
                    ),
                  })}
                  action={{
                    label: t('tickets.showAll'),
                    onPress: () => setQuery(NEWEST),
                  }}
                />
              }
              renderItem={({item}) => (
                <TicketRow
                  ticket={item}
                  trip={trip}
                  stages={shortStages}
                  onPress={() => setOpened(item)}
                />
              )}
            />
          ) : (
            <EmptyState
              icon="ticket-outline"
              title={t('tickets.none')}
              message={t('tickets.noneAdvice')}
            />
          )
        }
      </Loaded>
      {data && opened && (
        <TicketSheet
          ticket={data.tickets.find(({id}) => id === opened.id) ?? opened}
          trip={data.trip}
          stages={data.stages}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
};
