import fc from 'fast-check';
import {
  FareMatrix,
  LIMITS,
  apiUrlField,
  cutterHexField,
  noteField,
  packedRouteSchema,
} from '.';
import {lineOfStops, testRoute} from '../../../test/support/routes';

const firstIssue = (schema, value) => {
  const [issue] = schema.safeParse(value).error.issues;
  return [issue.path.join('.'), issue.params?.code ?? issue.code];
};

test('packed fares unpack to the same cells', () => {
  const order = fc.integer({min: 1, max: 9});
  const cell = fc.record({
    fromOrder: order,
    toOrder: order,
    amount: fc.constantFrom(0, 1300, LIMITS.fare),
  });
  fc.assert(
    fc.property(fc.array(cell, {maxLength: 120, size: 'max'}), cells => {
      const matrix = new FareMatrix(9, cells);
      expect(FareMatrix.unpack(9, matrix.pack()).cells()).toEqual(
        matrix.cells(),
      );
    }),
    {seed: 7},
  );
});

test('the packed form is runs, row by row', () => {
  expect(FareMatrix.unpack(3, '*1,1300*2,*2,900').cells()).toEqual([
    {fromOrder: 1, toOrder: 2, amount: 1300},
    {fromOrder: 1, toOrder: 3, amount: 1300},
    {fromOrder: 2, toOrder: 3, amount: 900},
  ]);
});

test.each([
  [{name: '  '}, 'name', 'required'],
  [{baseFare: -1}, 'baseFare', 'too_small'],
  [{stages: lineOfStops(1)}, 'stages', 'too_small'],
  [
    {stages: lineOfStops(2).map(stop => ({...stop, lat: 95}))},
    'stages.0.lat',
    'too_big',
  ],
  [
    {stages: lineOfStops(2).map(stop => ({...stop, lng: null}))},
    'stages.0.lng',
    'coordinatesHalf',
  ],
  [{fares: '5*17'}, 'fares', 'faresMalformed'],
  [{fares: '-5'}, 'fares', 'faresMalformed'],
  [{perStageFare: LIMITS.fare}, 'perStageFare', 'fareTooLarge'],
])('a route with %j is refused at its field', (changes, path, code) => {
  expect(firstIssue(packedRouteSchema, testRoute(changes))).toEqual([
    path,
    code,
  ]);
});

test('a cutter code is read as manuals write it, up to eight whole bytes', () => {
  expect(
    ['1d 56 00', '0x1D,0x56,0x00', ''].map(typed =>
      cutterHexField.parse(typed),
    ),
  ).toEqual(['1D5600', '1D5600', '']);
  expect(
    ['1D5', '1G', '00'.repeat(9)].map(
      typed => firstIssue(cutterHexField, typed)[1],
    ),
  ).toEqual(['cutterOdd', 'cutterNotHex', 'cutterTooLong']);
});

test('text keeps emoji, and refuses what a database cannot store', () => {
  expect(noteField.parse(' Tire 🚌 ')).toBe('Tire 🚌');
  expect(
    ['a\0b', 'a\uD83D'].map(typed => firstIssue(noteField, typed)[1]),
  ).toEqual(['textUnstorable', 'textUnstorable']);
});

test('a server address is read as people paste it, and a release takes only HTTPS', () => {
  const field = apiUrlField(['https']);
  const pasted = [' Bus.Example.com/ ', 'HTTPS://bus.example.com/portal/fleet'];
  expect(pasted.map(typed => field.parse(typed))).toEqual([
    'https://bus.example.com',
    'https://bus.example.com',
  ]);
  expect(field.parse('portal.example.com/Api')).toBe(
    'https://portal.example.com/Api',
  );
  expect(
    ['', 'bus example', 'http://bus.example.com'].map(
      typed => firstIssue(field, typed)[1],
    ),
  ).toEqual(['required', 'apiUrlInvalid', 'apiUrlInsecure']);
});
