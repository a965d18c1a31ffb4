import fc from 'fast-check';
import {adultFare, offeredTypes, priceSale, unitFare} from '.';
import {
  PESO,
  draftOf,
  lineOfStops,
  testRoute,
  testSettings,
} from '../../../test/support/routes';
import {FareMatrix, LIMITS, unpackRoute} from '../model';

const pricing = (type, value, valueKind = 'percent', roundingStep = null) => ({
  currency: PESO,
  roundingStep,
  rules: [{id: type, type, value, valueKind}],
});
const matrixRoute = cells =>
  unpackRoute(
    testRoute({fareMode: 'matrix', fares: new FareMatrix(4, cells).pack()}),
  );
const tariff = {...testSettings(), route: unpackRoute(testRoute())};
const refusal = code => expect.objectContaining({code});

test.each([
  ['child', 1700, 20, 'percent', null, 1400],
  ['child', 1500, 50, 'percent', null, 800],
  ['child', 4500, 30, 'percent', null, 3200],
  ['child', 1700, 20, 'percent', 25, 1350],
  ['child', 1700, 20, 'percent', 1000, 1000],
  ['child', 1375, 1, 'percent', null, 1375],
  ['child', 1700, 500, 'flat', null, 1200],
  ['child', 1700, 5000, 'flat', null, 0],
  ['concession', 1700, 20, 'percent', null, 1300],
  ['concession', 120, 20, 'percent', null, 96],
  ['concession', 120, 100, 'percent', null, 0],
  ['concession', 1700, 250, 'flat', 25, 1450],
  ['luggage', 1700, 750, 'flat', null, 750],
  ['luggage', 1700, 50, 'percent', null, 850],
  ['luggage', 150, 25, 'percent', null, 38],
  ['luggage', 1700, 50, 'percent', 100, 900],
])(
  '%s on %i with %i %s, step %s, pays %i',
  (type, adult, value, kind, step, fare) => {
    expect(unitFare(pricing(type, value, kind, step), type, adult)).toBe(fare);
  },
);

test.each([
  {code: 'JPY', decimals: 0, adult: 215, expected: 108},
  {code: 'KWD', decimals: 3, adult: 3250, expected: 2000},
])(
  'the default rounding step of $code is one whole unit',
  ({code, decimals, adult, expected}) => {
    const halfFare = {...pricing('child', 50), currency: {code, decimals}};
    expect(unitFare(halfFare, 'child', adult)).toBe(expected);
  },
);

test('a child fare is the nearest step within the adult fare, and a concession is never short', () => {
  fc.assert(
    fc.property(
      fc.nat(LIMITS.fare),
      fc.nat(100),
      fc.constantFrom(1, 25, 100, 1000),
      (adult, percent, step) => {
        const exact = BigInt(adult) * BigInt(100 - percent);
        const steps = (hundredths: bigint) =>
          Number(hundredths / BigInt(step * 100)) * step;
        const fareOf = type =>
          unitFare(pricing(type, percent, 'percent', step), type, adult);
        expect(fareOf('child')).toBe(
          Math.min(adult, steps(exact + BigInt(step * 50))),
        );
        expect(fareOf('concession')).toBe(steps(exact));
      },
    ),
    {seed: 3, numRuns: 1000},
  );
});

test('a ride costs the same on the reverse trip, and rises with each stage', () => {
  const order = fc.integer({min: 1, max: 60});
  fc.assert(
    fc.property(
      order,
      order,
      fc.nat(5000),
      fc.nat(500),
      (a, b, baseFare, perStageFare) => {
        fc.pre(a < b);
        const long = {
          ...tariff,
          route: unpackRoute(
            testRoute({stages: lineOfStops(60), baseFare, perStageFare}),
          ),
        };
        const {total} = priceSale(long, 'forward', draftOf(a, b));
        expect(total).toBe(baseFare + perStageFare * (b - a - 1));
        expect(priceSale(long, 'reverse', draftOf(b, a)).total).toBe(total);
        expect(() => priceSale(long, 'reverse', draftOf(a, b))).toThrow(
          refusal('destinationBehind'),
        );
      },
    ),
    {seed: 5},
  );
});

test('a matrix gives the cell, then its mirror, then nothing, and 0 is a fare', () => {
  const route = matrixRoute([
    {fromOrder: 1, toOrder: 2, amount: 0},
    {fromOrder: 1, toOrder: 3, amount: 1500},
    {fromOrder: 3, toOrder: 1, amount: 1800},
  ]);
  const fare = (fromOrder, toOrder) => adultFare(route, {fromOrder, toOrder});
  expect([
    fare(1, 2),
    fare(2, 1),
    fare(1, 3),
    fare(3, 1),
    fare(1, 4),
    fare(1, 5),
  ]).toEqual([0, 0, 1500, 1800, null, null]);
  expect(() => priceSale({...tariff, route}, 'forward', draftOf(1, 4))).toThrow(
    'Fare not set',
  );
});

test('a sale has a line for each type and pass, rounded for one and then multiplied', () => {
  const sale = priceSale(
    tariff,
    'forward',
    draftOf(1, 4, {adult: 0, child: 3, luggage: 2}, ['M1', 'M2']),
  );
  expect(
    sale.lines.map(({type, qty, amount, payment}) => [
      type,
      qty,
      amount,
      payment,
    ]),
  ).toEqual([
    ['child', 3, 4200, 'cash'],
    ['luggage', 2, 2000, 'cash'],
    ['concession', 1, 0, 'pass'],
    ['concession', 1, 0, 'pass'],
  ]);
  expect(sale.total).toBe(6200);
});

test.each([
  [{adult: 51}, 'quantityRange'],
  [{adult: -1}, 'quantityRange'],
  [{adult: 1.5}, 'quantityRange'],
  [{adult: 0}, 'saleEmpty'],
])('refuses the quantities %j', (quantities, code) => {
  expect(() => priceSale(tariff, 'forward', draftOf(1, 2, quantities))).toThrow(
    refusal(code),
  );
});

test('a concession or luggage ticket is offered only under its rule', () => {
  expect(offeredTypes({...tariff, rules: []})).toEqual(['adult', 'child']);
  expect(offeredTypes(pricing('concession', 20))).toEqual([
    'adult',
    'child',
    'concession',
  ]);
});
