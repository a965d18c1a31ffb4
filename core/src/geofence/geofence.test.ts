import {createGeofence} from '.';

const METRES_PER_DEGREE = 111_320;
const at = (northM, eastM = 0, accuracyM = 10) => ({
  lat: northM / METRES_PER_DEGREE,
  lng: eastM / METRES_PER_DEGREE,
  accuracyM,
});
const twice = fix => [fix, fix];

/** Drives the fixes, and returns the stage reached and the last stage offered. */
const drive = (places, fixes, {direction = 'forward', from = 1} = {}) => {
  const stops = places.map(place => ({
    name: '',
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    radiusM: 150,
  }));
  const geofence = createGeofence(stops, direction);
  const result = {reached: from, possible: null};
  for (const fix of fixes) {
    const sighting = geofence(fix, result.reached);
    if (sighting) {
      result[sighting.certainty] = sighting.order;
    }
  }
  return result;
};

const line = [0, 1000, 2000, 3000, 4000, 5000].map(northM => at(northM));
// Out along a road and back on its other side.
const outAndBack = [
  at(0),
  at(1000),
  at(2000),
  at(3000),
  at(2000, 20),
  at(1000, 20),
  at(0, 20),
];

test('it takes two fixes in a row inside the circle', () => {
  expect(drive(line, [at(900)]).reached).toBe(1);
  expect(drive(line, [at(900), at(700), at(900)]).reached).toBe(1);
  expect(drive(line, twice(at(900))).reached).toBe(2);
});

test('fixes vaguer than the radius are ignored, and do not break a pair', () => {
  expect(drive(line, twice(at(4000, 0, 1400)))).toEqual({
    reached: 1,
    possible: null,
  });
  expect(drive(line, [at(1000), at(500, 0, 1400), at(1000)]).reached).toBe(2);
});

test('it catches up after GPS was lost for several stages', () => {
  expect(drive(line, twice(at(4000))).reached).toBe(5);
});

test('it never moves backwards, in either direction', () => {
  expect(drive(line, twice(at(1000)), {from: 4})).toEqual({
    reached: 4,
    possible: null,
  });
  expect(
    drive(line, [...twice(at(4000)), ...twice(at(5000))], {
      direction: 'reverse',
      from: 6,
    }).reached,
  ).toBe(5);
});

test('a stage across the road does not pull the trip ahead', () => {
  expect(
    drive(outAndBack, [...twice(at(1000, 20)), ...twice(at(1000, 20))]),
  ).toEqual({reached: 2, possible: null});
  expect(drive(outAndBack, twice(at(1000)), {from: 5}).reached).toBe(6);
});

test('where circles overlap, the nearer centre wins', () => {
  const close = [at(0), at(100), at(1000)];
  expect(drive(close, twice(at(40))).reached).toBe(1);
  expect(drive(close, twice(at(60))).reached).toBe(2);
});

test('a stage without coordinates holds up no other', () => {
  expect(drive([at(0), null, at(2000)], twice(at(2000))).reached).toBe(3);
  expect(drive([null, at(1000), null], twice(at(1000))).reached).toBe(2);
  expect(drive([null, null], twice(at(0))).reached).toBe(1);
});

test('a later stage beside the present leg is offered, not taken', () => {
  expect(
    drive([at(0), at(3000), at(3000, 900), at(1500, 50)], twice(at(1500))),
  ).toEqual({reached: 1, possible: 4});
});
