import type {TripFilter} from '@farestub/core/api/reports';
import {Group} from '@mantine/core';
import type {ReactNode} from 'react';
import {Lookup, PeriodPicker} from '../../components';
import {usePeriod, useUrlParams} from '../../hooks';
import {VehiclePicker} from './VehiclePicker';

/** The trips that the address asks for. */
export const useTripFilter = (): TripFilter => {
  const [{routeId, vehicleNo, staffId}] = useUrlParams();
  return {...usePeriod(), routeId, vehicleNo, staffId};
};

// A name travels beside its id, since a report can name a route that has since been deleted.
const LOOKUPS = [
  {
    of: 'route',
    id: 'routeId',
    name: 'route',
    label: 'Route',
    all: 'All routes',
  },
  {
    of: 'staff',
    id: 'staffId',
    name: 'conductor',
    label: 'Conductor',
    all: 'All conductors',
  },
] as const;

interface Props {
  /** What can be chosen besides the period. */
  by?: ((typeof LOOKUPS)[number]['of'] | 'vehicle')[];
}

export const TripFilters = ({
  by = ['route', 'staff', 'vehicle'],
}: Props): ReactNode => {
  const [params, setParams] = useUrlParams();
  return (
    <Group gap="xs">
      <PeriodPicker />
      {LOOKUPS.filter(({of}) => by.includes(of)).map(
        ({of, id, name, label, all}) => (
          <Lookup
            key={of}
            of={of}
            aria-label={label}
            placeholder={all}
            clearable
            flex="1 1 10rem"
            maw="17rem"
            value={
              params[id]
                ? {value: params[id], label: params[name] ?? label}
                : null
            }
            onChange={chosen =>
              setParams({[id]: chosen?.value, [name]: chosen?.label})
            }
          />
        ),
      )}
      {by.includes('vehicle') && (
        <VehiclePicker
          value={params.vehicleNo ?? null}
          onChange={vehicleNo => setParams({vehicleNo})}
        />
      )}
    </Group>
  );
};
