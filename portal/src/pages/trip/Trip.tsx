import {listFlags} from '@farestub/core/api/flags';
import {getTrip} from '@farestub/core/api/reports';
import type {TripDetail} from '@farestub/core/api/reports';
import {SimpleGrid} from '@mantine/core';
import type {ReactNode} from 'react';
import {useParams} from 'react-router';
import {useRead} from '../../api';
import {Facts, Loaded, Page, Panel, TextLink} from '../../components';
import {PAGE_SIZE, useFormat} from '../../hooks';
import {FlagList} from '../attention/FlagList';
import {DIRECTION_LABELS, deviceLink, routeOf, vehicleOf} from '../labels';
import {Breakdowns, TotalTiles} from '../sales/Totals';
import {TripPath} from './TripPath';
import {TripStatus} from './TripStatus';
import {TripExpenses, TripInspections, TripStages} from './TripTables';
import {TripTickets} from './TripTickets';

// An ended trip is refreshed too: its last records, or a void, can arrive later.
const REFRESH_MS = 15_000;

const TripFlags = ({tripId}: {tripId: string}): ReactNode => {
  const {data} = useRead(listFlags, {
    query: {tripId, status: 'open', page: 1, pageSize: PAGE_SIZE},
  });
  return (
    data &&
    data.total > 0 && (
      <Panel flush title="Needs attention">
        <FlagList flags={data.items} />
      </Panel>
    )
  );
};

const TripReport = ({trip}: {trip: TripDetail}): ReactNode => {
  const {dateTime, number} = useFormat();
  const {totals, currency, serials} = trip;
  return (
    <>
      <TotalTiles
        totals={totals}
        currency={currency}
        passengersNote={
          trip.status === 'open'
            ? `${number(trip.onBoard)} on board now`
            : 'over the whole trip'
        }
      />
      <TripFlags tripId={trip.id} />
      <SimpleGrid cols={{base: 1, lg: 2}} spacing="lg">
        <TripPath trip={trip} />
        <TripStages trip={trip} />
      </SimpleGrid>
      <Panel title="Details">
        <Facts
          cols={{base: 2, sm: 3, lg: 4}}
          facts={{
            Started: dateTime(trip.startedAt),
            Ended: trip.endedAt ? dateTime(trip.endedAt) : 'Not yet',
            Phone: (
              <TextLink to={deviceLink(trip.deviceId)}>
                {trip.deviceId}
              </TextLink>
            ),
            Configuration: `Version ${trip.configVersion}`,
            Serials: serials ? `${serials.first} to ${serials.last}` : 'None',
            'Not printed': number(totals.unprinted),
            'Duplicates printed': number(totals.duplicates),
            'Marked as mistakes': number(totals.mistakes),
            Notes: trip.notes,
          }}
        />
      </Panel>
      <Breakdowns totals={totals} currency={currency} />
      <SimpleGrid cols={{base: 1, lg: 2}} spacing="lg">
        <TripExpenses trip={trip} />
        <TripInspections trip={trip} />
      </SimpleGrid>
      <TripTickets trip={trip} everyMs={REFRESH_MS} />
    </>
  );
};

export const Trip = (): ReactNode => {
  const {id = ''} = useParams();
  const {day} = useFormat();
  const reading = useRead(getTrip, {params: {id}}, {everyMs: REFRESH_MS});
  const trip = reading.data;
  return (
    <Page
      title={trip ? routeOf(trip) : 'Trip'}
      badge={trip && <TripStatus status={trip.status} />}
      description={
        trip &&
        [
          vehicleOf(trip),
          trip.staffName,
          DIRECTION_LABELS[trip.direction],
          day(trip.day),
        ].join(' · ')
      }
      back={{to: '/trips', label: 'All trips'}}>
      <Loaded reading={reading}>
        {loaded => <TripReport trip={loaded} />}
      </Loaded>
    </Page>
  );
};
