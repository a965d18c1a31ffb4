import {DEFAULT_RADIUS_M, FareMatrix} from '@farestub/core/model';
import type {PackedRoute, Pass, Settings} from '@farestub/core/model';
import {shiftDay} from '@farestub/core/time';

/** Habagat Transit is made up. Its stops are real places, roughly located. */
type Place = [name: string, lat: number | null, lng: number | null];

export const sampleSettings = (): Settings => ({
  currency: {code: 'PHP', decimals: 2},
  roundingStep: null,
  defaultRadiusM: DEFAULT_RADIUS_M,
  groups: [
    {id: 'paranaque-depot', name: 'Parañaque Depot', kind: 'depot'},
    {id: 'cavite', name: 'Cavite', kind: 'location'},
    {id: 'to-tagaytay', name: 'To Tagaytay', kind: 'destination'},
  ],
  rules: [
    {id: 'child', type: 'child', value: 20, valueKind: 'percent'},
    {id: 'concession', type: 'concession', value: 20, valueKind: 'percent'},
    {id: 'luggage', type: 'luggage', value: 1000, valueKind: 'flat'},
  ],
  expenseTypes: [
    {id: 'fuel', name: 'Fuel'},
    {id: 'toll', name: 'Toll'},
    {id: 'driver-wage', name: 'Driver wage'},
    {id: 'terminal-fee', name: 'Terminal fee'},
    {id: 'meals', name: 'Meals'},
  ],
  template: {
    header: 'HABAGAT TRANSIT\nParañaque City',
    footer: 'Salamat po! Keep this ticket for inspection.',
    cutterHex: '',
  },
});

const route = (
  code: string,
  name: string,
  groupId: string | null,
  places: Place[],
  pricing: Partial<PackedRoute>,
): PackedRoute => ({
  id: `route-${code.toLowerCase()}`,
  groupId,
  code,
  name,
  fareMode: 'perStage',
  baseFare: 0,
  perStageFare: 0,
  fares: '',
  updatedAt: '2026-01-05T00:00:00.000Z',
  stages: places.map(([stop, lat, lng]) => ({
    name: stop,
    lat,
    lng,
    radiusM: DEFAULT_RADIUS_M,
  })),
  ...pricing,
});

/** ₱15 for the first 5 km, then ₱2.25 a kilometre, to the nearest peso. */
const byDistance = (kilometres: number[]): Partial<PackedRoute> => ({
  fareMode: 'matrix',
  fares: new FareMatrix(
    kilometres.length,
    kilometres.flatMap((fromKm, from) =>
      kilometres.slice(from + 1).map((toKm, step) => ({
        fromOrder: from + 1,
        toOrder: from + step + 2,
        amount: Math.round(15 + Math.max(0, toKm - fromKm - 5) * 2.25) * 100,
      })),
    ),
  ).pack(),
});

export const sampleRoutes = (): PackedRoute[] => [
  route(
    'P1',
    'Baclaran – Alabang',
    'paranaque-depot',
    [
      ['Baclaran', 14.5314, 120.9936],
      ['Tambo', 14.5163, 120.9941],
      ['La Huerta', 14.4993, 120.9914],
      ['Kabihasnan', 14.4921, 120.9887],
      ['Bamboo Organ Church', 14.4809, 120.9815],
      ['Zapote', 14.4663, 120.9695],
      ['Pamplona', 14.4546, 120.9762],
      ['Las Piñas City Hall', 14.4494, 120.9826],
      ['Talon', 14.4402, 120.9995],
      ['Almanza Uno (Pilar Village Main Gate)', 14.4318, 121.0131],
      ['Madrigal', 14.4262, 121.0263],
      ['Alabang', 14.4186, 121.0453],
    ],
    {baseFare: 1300, perStageFare: 200},
  ),
  route(
    'P2',
    'PITX – Sucat',
    'paranaque-depot',
    [
      ['Parañaque Integrated Terminal Exchange (PITX)', 14.5099, 120.9913],
      ['Santo Niño', 14.5021, 120.9985],
      ['San Dionisio', 14.4853, 120.9957],
      ['Evacom', 14.4741, 121.0032],
      ['Parañaque City Hall / San Antonio Valley 1', 14.4657, 121.0178],
      ['BF Homes', 14.4573, 121.0332],
      ['Sucat Interchange', 14.4536, 121.0452],
    ],
    {baseFare: 1500, perStageFare: 250},
  ),
  route(
    'T1',
    'PITX – Tagaytay via Aguinaldo Highway',
    'to-tagaytay',
    [
      ['PITX', 14.5099, 120.9913],
      ['Bacoor', 14.4452, 120.9508],
      ['Imus', 14.4206, 120.9412],
      ['Anabu', 14.3842, 120.9394],
      ['Salitran', 14.3511, 120.9378],
      ['Dasmariñas Bayan', 14.3272, 120.9403],
      ['Pala-Pala', 14.3003, 120.9559],
      ['Silang', 14.2243, 120.9704],
      ['Buho', 14.1398, 120.9571],
      ['Tagaytay Rotonda', 14.1153, 120.9621],
    ],
    byDistance([0, 9, 12, 16, 20, 23, 27, 36, 46, 49]),
  ),
  route(
    'C1',
    'Bacoor – Cavite City',
    'cavite',
    [
      ['Bacoor', 14.4452, 120.9508],
      ['Binakayan', 14.4503, 120.9252],
      ['Kawit (Aguinaldo Shrine)', 14.4449, 120.9069],
      ['Noveleta', 14.4272, 120.8803],
      ['Dalahican', 14.4622, 120.8858],
      ['Cavite City', 14.4826, 120.9086],
    ],
    byDistance([0, 3, 6, 10, 14, 18]),
  ),
  route(
    'S1',
    'Poblacion Shuttle',
    null,
    [
      ['Terminal', null, null],
      ['Palengke', null, null],
      ['Munisipyo', null, null],
      ['District Hospital', null, null],
    ],
    {baseFare: 1300, perStageFare: 200},
  ),
];

/** On route P1, the first two are good; the others are expired, not yet valid and for another route. */
export const samplePasses = (today: string): Pass[] => {
  const pass = (
    number: string,
    holderNote: string,
    [fromDays, toDays]: [number, number],
    routeIds: string[] = [],
  ): Pass => ({
    id: `pass-${number.toLowerCase()}`,
    number,
    kind: number.startsWith('M') ? 'monthly' : 'concession',
    allRoutes: routeIds.length === 0,
    routeIds,
    validFrom: shiftDay(today, fromDays),
    validTo: shiftDay(today, toDays),
    holderNote,
  });
  return [
    pass('M-1001', 'Liza Manalo', [-10, 20]),
    pass(
      'C-2001',
      'Ernesto Villanueva, senior',
      [-100, 265],
      ['route-p1', 'route-p2'],
    ),
    pass('M-1002', 'Paolo Reyes', [-31, -1]),
    pass('M-1003', 'Grace Dizon', [5, 35]),
    pass('C-2002', 'Bea Santos, student', [-30, 150], ['route-t1']),
  ];
};
