import {sample} from '../../../test/fixtures/import/files';
import {
  namesOf,
  optionsFor,
  problemsOf,
} from '../../../test/fixtures/import/results';
import {importText} from '.';

const read = text =>
  importText(text.replaceAll(' / ', '\n'), {
    ...optionsFor('Line 5.CSV'),
    radiusM: 80,
  });

test('a file holds several routes, with their groups', () => {
  const {routes, groups, problems, hasFares} = read(sample('stops.csv'));
  expect(groups).toMatchObject([
    {name: 'North', kind: 'depot'},
    {name: 'South'},
  ]);
  expect(routes).toMatchObject([
    {code: '7', name: 'Harbour line', groupId: groups[0].id},
    {code: '9', name: 'Hill line', groupId: groups[1].id},
  ]);
  expect(routes[1].stages[1]).toEqual({
    name: 'Hilltop',
    lat: 14.4901,
    lng: 120.9901,
    radiusM: 200,
  });
  expect(problems).toEqual([]);
  expect(hasFares).toBe(false);
});

test.each([
  'Stop,Lat,Lng / Plaza,14.5,-3.25 / Pier,14.625,-3.5',
  'Stops /  / STOP_NAME;LATITUDE;LONGITUDE / Plaza;14,5;−3,25 / ;; / Pier;14,625;-3,5',
  'From,Plaza,To,Pier / Stop,Lat,Lng / Plaza,14.5,-3.25 / Pier,14.625,-3.5',
  'lon,lat,name,seq,notes / -3.5,14.625,Pier,10,end / -3.25,14.5,Plaza,9,',
  'Stop,Name,Coordinates / S1,Plaza,"14.5, -3.25" / S2,Pier,"14.625° N, 3.5° W"',
])('reads %s', text => {
  expect(read(text)).toMatchObject({
    problems: [],
    routes: [
      {
        code: 'Line 5',
        stages: [
          {name: 'Plaza', lat: 14.5, lng: -3.25, radiusM: 80},
          {name: 'Pier', lat: 14.625, lng: -3.5, radiusM: 80},
        ],
      },
    ],
  });
});

test.each([
  ['=1+1 / Station / <b>', ['=1+1', 'Station', '<b>'], []],
  ['Line 5 / Stop / Main St, North / Pier', ['Main St, North', 'Pier'], []],
  ['Stop / Plaza; east / Pier', ['Plaza; east', 'Pier'], []],
  ['Line 5 / Stop,Notes / Plaza,shelter / Pier,', ['Plaza', 'Pier'], []],
  [
    'Plaza / Station, North / Pier',
    ['Plaza', 'Station, North', 'Pier'],
    ['warning readAsStop 2'],
  ],
  ['Sl. No.,Name of the Stop / 1,Plaza / 2,Pier', ['Plaza', 'Pier'], []],
  [
    'No,Stop / 1,Plaza / 2,Pier / By J. Cruz,',
    ['Plaza', 'Pier'],
    ['warning rowSkipped 4'],
  ],
  ['Station / Pier', ['Station', 'Pier'], ['warning readAsStop 1']],
  ['Line 5 /  / Plaza / Pier', ['Plaza', 'Pier'], ['warning rowSkipped 1']],
  [
    '# Exported today / Plaza / Pier',
    ['Plaza', 'Pier'],
    ['warning rowSkipped 1'],
  ],
])('reads the names in %s', (text, names, problems) => {
  const result = read(text);
  expect(problemsOf(result)).toEqual(problems);
  expect(namesOf(result.routes[0])).toEqual(names);
});

test('an empty route cell means the one above, and each direction is a route', () => {
  const {routes} = read(
    'Route,Direction,Stop / 1,Up,A / ,,B / ,Down,B / ,,C / 2,Up,C / ,,D',
  );
  expect(routes.map(route => `${route.code}: ${namesOf(route)}`)).toEqual([
    '1 Up: A,B',
    '1 Down: B,C',
    '2: C,D',
  ]);
});

test.each([
  ['Stop,Lat,Lng / A,121,14 / B,1,1', 'error latitudeInvalid 2'],
  ['Stop,Lat,Lng / A,1,1 / B,1,', 'error coordinatesHalf 3'],
  ['Stop,Lat,Lng / A,1,1 / B,,', 'warning coordinatesMissing 3'],
  ['Stop,Lat,Lng / A,1,1 / ,1,1', 'error stopUnnamed 3'],
  ['Stop,Lat / A,1 / B,1', 'error columnMissing 1'],
  ['Title,Lat,Lng / A,1,1 / B,1,1', 'error columnMissing 1'],
  ['Stop,Radius / A,5 / B,100 m', 'error radiusInvalid 2'],
  ['Order,Stop / 1,A / 1,B', 'error orderRepeated 3'],
  ['Route,Stop / 1,A / 1,B / 2,C', 'error tooFewStages 4'],
  [`Stop / A / ${'B'.repeat(201)}`, 'error nameTooLong 3'],
])('reports what is wrong in list %#', (text, problem) => {
  expect(problemsOf(read(text))).toEqual([problem]);
});
