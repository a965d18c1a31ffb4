import {FareMatrix, LIMITS} from '../model';
import {
  countMissing,
  fareByDistance,
  fillByDistance,
  fillByStages,
  nextMissing,
  withStageInserted,
  withStageMoved,
  withStageRemoved,
} from '.';

const grid = (size, ...cells) =>
  new FareMatrix(
    size,
    cells.map(([fromOrder, toOrder, amount]) => ({fromOrder, toOrder, amount})),
  );
const cellsOf = fares => fares.cells().map(Object.values);
const byStage = {baseFare: 1300, perStageFare: 200};
const byKm = {baseFare: 1300, baseKm: 4, perKm: 180, step: 25};

test('filling every cell replaces return fares too, in a copy', () => {
  const fares = grid(3, [2, 1, 5]);
  expect(cellsOf(fillByStages(fares, byStage, 'all'))).toEqual([
    [1, 2, 1300],
    [1, 3, 1500],
    [2, 3, 1300],
  ]);
  expect(cellsOf(fares)).toEqual([[2, 1, 5]]);
});

test('a mirror and a fare of 0 count as set', () => {
  const fares = grid(3, [2, 1, 5], [2, 3, 0]);
  expect(countMissing(fares)).toBe(1);
  expect(cellsOf(fillByStages(fares, byStage, 'missing'))).toEqual([
    [1, 3, 1500],
    [2, 1, 5],
    [2, 3, 0],
  ]);
});

test('the search for a missing pair goes round', () => {
  const fares = grid(3, [1, 3, 5]);
  const first = nextMissing(fares);
  const second = nextMissing(fares, first);
  expect([first, second].map(Object.values)).toEqual([
    [1, 2],
    [2, 3],
  ]);
  expect(nextMissing(fares, second)).toEqual(first);
  expect(nextMissing(grid(2, [2, 1, 0]))).toBeNull();
});

test.each([
  [0, 1300],
  [4000, 1300],
  [5000, 1475],
  [6000, 1650],
  [7000, 1850],
])('%i metres cost %i', (metres, fare) =>
  expect(fareByDistance(byKm, metres)).toBe(fare),
);

test('distance is along the route, so a loop is not free of it', () => {
  const stops = [0, 0.045, 0].map(lat => ({name: 'Stop', lat, lng: 1}));
  expect(cellsOf(fillByDistance(grid(3), stops, byKm, 'all'))).toEqual([
    [1, 2, 1475],
    [1, 3, 2375],
    [2, 3, 1475],
  ]);
});

test('a fill is refused without coordinates, or past the largest fare', () => {
  const stops = [
    {name: 'Plaza', lat: 1, lng: 1},
    {name: 'Pier', lat: null, lng: null},
  ];
  expect(() => fillByDistance(grid(2), stops, byKm, 'all')).toThrow(
    'Pier has no coordinates',
  );
  expect(() =>
    fillByStages(grid(3), {baseFare: LIMITS.fare, perStageFare: 1}, 'all'),
  ).toThrow('too large');
});

test('fares follow their stages', () => {
  const fares = grid(3, [1, 2, 12], [1, 3, 13], [3, 2, 32]);
  expect(cellsOf(withStageInserted(fares, 2))).toEqual([
    [1, 3, 12],
    [1, 4, 13],
    [4, 3, 32],
  ]);
  expect(cellsOf(withStageRemoved(fares, 2))).toEqual([[1, 2, 13]]);
  expect(cellsOf(withStageMoved(fares, 1, 3))).toEqual([
    [2, 1, 32],
    [3, 1, 12],
    [3, 2, 13],
  ]);
});
