import type {SaleDraft} from '@farestub/core/fares';
import {defaultSettings} from '@farestub/core/model';
import type {Currency, PackedRoute, Settings, Stop} from '@farestub/core/model';

export const PESO: Currency = {code: 'PHP', decimals: 2};

/** Stops about 1.1 km apart, going north. */
export const lineOfStops = (count: number): Stop[] =>
  Array.from({length: count}, (_, index) => ({
    name:
      ['Terminal', 'Market', 'School', 'Harbor'][index] ?? `Stop ${index + 1}`,
    lat: (1450 + index) / 100,
    lng: 121,
    radiusM: 150,
  }));

/** Four stages at 13 pesos, and 2 more for each further stage. */
export const testRoute = (changes: Partial<PackedRoute> = {}): PackedRoute => ({
  id: 'route-1',
  groupId: null,
  code: 'R1',
  name: 'Terminal - Harbor',
  fareMode: 'perStage',
  baseFare: 1300,
  perStageFare: 200,
  updatedAt: '2027-01-01T00:00:00.000Z',
  stages: lineOfStops(4),
  fares: '',
  ...changes,
});

export const testSettings = (changes: Partial<Settings> = {}): Settings => ({
  ...defaultSettings(PESO),
  rules: [
    {id: 'child', type: 'child', value: 20, valueKind: 'percent'},
    {id: 'concession', type: 'concession', value: 20, valueKind: 'percent'},
    {id: 'luggage', type: 'luggage', value: 1000, valueKind: 'flat'},
  ],
  expenseTypes: [
    {id: 'fuel', name: 'Fuel'},
    {id: 'toll', name: 'Toll'},
  ],
  ...changes,
});

/** One adult, unless told otherwise. */
export const draftOf = (
  fromOrder: number,
  toOrder: number,
  quantities: SaleDraft['quantities'] = {adult: 1},
  passNumbers: string[] = [],
): SaleDraft => ({fromOrder, toOrder, quantities, passNumbers});
