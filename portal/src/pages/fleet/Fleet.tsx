import type {ResponseOf} from '@farestub/core/api/endpoint';
import {SILENT_AFTER_S, getFleet} from '@farestub/core/api/reports';
import {
  IconAntennaBarsOff,
  IconBus,
  IconCoins,
  IconUsers,
} from '@tabler/icons-react';
import type {ReactNode} from 'react';
import {useRead} from '../../api';
import {
  EmptyState,
  Loaded,
  NoMatch,
  Page,
  Paged,
  Panel,
  SearchInput,
  Segments,
  StatTiles,
} from '../../components';
import {choiceOf, useFormat, useListQuery, useUrlParams} from '../../hooks';
import {BusRow} from './BusRow';
import classes from './Fleet.module.css';

const REFRESH_S = 10;

const FleetStats = ({
  fleet,
}: {
  fleet: ResponseOf<typeof getFleet>;
}): ReactNode => {
  const {money, number} = useFormat();
  const [takings = money(0), ...inOtherCurrencies] = fleet.takings.map(
    ({amount, currency}) => money(amount, currency),
  );
  return (
    <StatTiles
      stats={[
        {
          label: 'Buses',
          value: number(fleet.total),
          note: 'on a trip now',
          icon: IconBus,
        },
        {
          label: 'On board',
          value: number(fleet.onBoard),
          note: 'by the tickets sold',
          icon: IconUsers,
        },
        {
          label: 'Takings',
          value: takings,
          note: [
            ...inOtherCurrencies.map(sum => `and ${sum}`),
            'on these trips',
          ].join(' '),
          icon: IconCoins,
          tone: 'green',
        },
        {
          label: 'Silent',
          value: number(fleet.silent),
          note: `for over ${SILENT_AFTER_S / 60} minutes`,
          icon: IconAntennaBarsOff,
          tone: fleet.silent > 0 ? 'yellow' : 'gray',
        },
      ]}
    />
  );
};

export const Fleet = (): ReactNode => {
  const [params] = useUrlParams();
  const query = {
    ...useListQuery(),
    only: choiceOf(['heard', 'silent'], params.only),
  };
  const reading = useRead(getFleet, {query}, {everyMs: REFRESH_S * 1000});
  const empty =
    query.search || query.only ? (
      <NoMatch />
    ) : (
      <EmptyState
        icon={IconBus}
        title="No bus is on a trip"
        hint="A bus shows here once its conductor starts a trip and the phone has a connection."
      />
    );

  return (
    <Page
      title="Live fleet"
      description={`Where each bus was when it was last heard. Refreshes every ${REFRESH_S} seconds.`}>
      <Loaded reading={reading}>
        {fleet => (
          <>
            <FleetStats fleet={fleet} />
            <Panel
              flush
              actions={
                <>
                  <SearchInput label="Search vehicle, route or conductor" />
                  <Segments
                    label="Show"
                    param="only"
                    options={{all: 'All', heard: 'In touch', silent: 'Silent'}}
                  />
                </>
              }>
              <Paged total={fleet.total}>
                {fleet.total === 0 ? (
                  empty
                ) : (
                  <ul className={classes.buses} aria-label="Buses">
                    {fleet.items.map(bus => (
                      <BusRow key={bus.id} bus={bus} />
                    ))}
                  </ul>
                )}
              </Paged>
            </Panel>
          </>
        )}
      </Loaded>
    </Page>
  );
};
