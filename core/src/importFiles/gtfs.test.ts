import {feedFiles, feedZip, zipOf} from '../../../test/fixtures/import/files';
import {
  faresOf,
  namesOf,
  optionsFor,
  problemsOf,
} from '../../../test/fixtures/import/results';
import {packedRouteSchema} from '../model';
import {importFile} from '.';

const files = feedFiles();
const readZip = (zip, code) => importFile(zip, optionsFor('feed.zip', code));
const read = (overrides, code) => readZip(feedZip(overrides), code);
const rewritten = change =>
  zipOf(Object.fromEntries(Object.entries(files).flatMap(change)));

test('each stop pattern is a route, at the lowest fare that applies', async () => {
  const progress = [];
  const {routes, problems} = await importFile(feedZip(), {
    ...optionsFor('feed.zip'),
    onProgress: at => progress.push(at),
  });
  expect(problems).toEqual([]);
  expect(routes.map(({code, name}) => `${code} ${name}`)).toEqual([
    '7/1 Harbour line (Plaza – Pier)',
    '7/2 Harbour line (Pier – Plaza)',
    '9 Hill loop',
  ]);
  expect(faresOf(routes[1])).toBe('1-2:1750 1-3:1750 2-3:1300');
  expect(namesOf(routes[2])).toEqual([
    'Plaza',
    'Hilltop',
    'Market Hall',
    'Plaza',
  ]);
  expect(faresOf(routes[2])).toBe(
    '1-2:1500 1-3:1300 1-4:1300 2-3:1500 2-4:1500 3-4:1300',
  );
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
});

test.each(
  Object.entries({
    'in a folder, beside what macOS adds': ([name, text]) => [
      [`bay/${name}`, text],
      [`__MACOSX/bay/._${name}`, '\0'],
    ],
    'with a BOM and mixed line ends': ([name, text]) => [
      [name, `\uFEFF${text.replace('\n', '\r\n')}\n\n`],
    ],
    'with semicolons and decimal commas': ([name, text]) => [
      [name, text.replaceAll(',', ';').replaceAll('.', ',')],
    ],
    'with a title, capitals and padding': ([name, text]) => [
      [
        name.toUpperCase(),
        `Export\n${text.replace(/.*/, head => head.toUpperCase()).replaceAll(',', ', ')}`,
      ],
    ],
    'with trips and calls in another order': ([name, text]) => {
      const [head, ...rows] = text.trim().split('\n');
      return [
        [
          name,
          name === 'routes.txt' ? text : [head, ...rows.reverse()].join('\n'),
        ],
      ];
    },
  }),
)('reads the same %s', async (_, change) => {
  expect(await readZip(rewritten(change))).toEqual(await read());
});

test('patterns with the same ends are told apart, within the limits', async () => {
  const {routes} = await read({
    'routes.txt': `route_id,route_short_name,route_long_name\nr7,${'7'.repeat(50)},${'Long '.repeat(60)}\nr9,,`,
    'stop_times.txt': files['stop_times.txt'].replace(/(out2.*)nino/, '$1hill'),
  });
  routes.forEach(route => packedRouteSchema.parse(route));
  for (const key of ['id', 'code', 'name']) {
    expect(new Set(routes.map(route => route[key])).size).toBe(4);
  }
  expect(routes[0].name).toMatch(/… \(Plaza – Pier, via Hilltop\)$/);
  expect(routes[3]).toMatchObject({code: 'r9', name: 'Plaza – Plaza'});
});

test('an id outlasts a change of stops on the way', async () => {
  const idsOf = ({routes}) => routes.map(({id}) => id);
  const edition = await read({
    'stop_times.txt': `${files['stop_times.txt']}back1,,,nino,7\n`,
  });
  expect(idsOf(edition)).toEqual(idsOf(await read()));
});

test('a platform takes its name, place and zone from its station', async () => {
  const stops = `${files['stops.txt'].replace('plaza,', 'hub,')}plaza,,,,,0,hub\n`;
  expect(await read({'stops.txt': stops})).toEqual(await read());
});

// Route 7/1 runs through the zones town, town, edge, port.
test.each([
  ['no rules', null, '1-2:100 1-3:100 1-4:100 2-3:100 2-4:100 3-4:100'],
  ['a blank end', 'two,,edge,,\nthree,,,port,', '1-4:300 2-4:300 3-4:200'],
  [
    'zones passed',
    'one,,,,town\ntwo,,,,town\ntwo,,,,edge',
    '1-2:100 1-3:200 2-3:200',
  ],
  ['another route', 'one,r9,,,\ntwo,r7,town,town,', '1-2:200'],
])('prices by %s', async (_, rules, fares) => {
  const prices = ['one,1', 'two,2.000', 'three,3'].filter(
    row => !rules || rules.includes(row.split(',')[0]),
  );
  const {routes} = await read({
    'fare_attributes.txt': ['fare_id,price', ...prices].join('\n'),
    'fare_rules.txt':
      rules &&
      `fare_id,route_id,origin_id,destination_id,contains_id\n${rules}`,
  });
  expect(faresOf(routes[0])).toBe(fares);
});

test('a fare without rules does not undercut those that have them', async () => {
  const result = await read({'fare_rules.txt': 'fare_id,route_id\nlong,r7'});
  expect(result.routes.map(route => faresOf(route).slice(0, 8))).toEqual([
    '1-2:1750',
    '1-2:1750',
    '1-2:1300',
  ]);
  expect(problemsOf(result)).toEqual(['warning fareWithoutRules 2']);
});

test("agencies become groups, and an agency's fare is for its own routes", async () => {
  const {routes, groups} = await read({
    'agency.txt': 'agency_id,agency_name\nbay,Bay\nhill,Hill',
    'routes.txt': files['routes.txt'].replace('r9,bay', 'r9,hill'),
    'fare_attributes.txt': 'fare_id,price,agency_id\na,1,bay\nb,2,hill',
    'fare_rules.txt': null,
  });
  const groupOf = route => groups.find(({id}) => id === route.groupId).name;
  expect(
    routes.map(route => `${groupOf(route)} ${faresOf(route).slice(0, 7)}`),
  ).toEqual(['Bay 1-2:100', 'Bay 1-2:100', 'Hill 1-2:200']);
});

test('a feed may have no fares', async () => {
  expect(
    await read({'fare_attributes.txt': null, 'fare_rules.txt': null}),
  ).toMatchObject({hasFares: false, problems: []});
});

test('another currency blocks the import, and both are named', async () => {
  expect(await read({}, 'JPY')).toMatchObject({
    routes: [],
    problems: [
      {
        severity: 'error',
        source: 'fare_attributes.txt',
        row: 2,
        details: {found: 'PHP', currency: 'JPY'},
      },
    ],
  });
});

test.each([
  [
    'warning zonesAlike 3',
    {'stops.txt': files['stops.txt'].replace('town', 'TOWN')},
  ],
  [
    'error cellEmpty 2',
    {
      'fare_attributes.txt': files['fare_attributes.txt'].replace(
        '13.00',
        'n/a',
      ),
    },
  ],
  ['error feedFileMissing', {'trips.txt': null}],
  ['error columnMissing 1', {'trips.txt': 'trip_id\nout1'}],
  ['error columnMissing 1', {'routes.txt': ''}],
  ['error notUtf8', {'stops.txt': Buffer.from(files['stops.txt'], 'latin1')}],
  [
    'error orderInvalid 17',
    {'stop_times.txt': `${files['stop_times.txt']}out1,,,hill,last`},
  ],
  [
    'warning referenceUnknown 17',
    {'stop_times.txt': `${files['stop_times.txt']}out1,,,gone,99`},
  ],
  [
    'warning latitudeInvalid 2',
    {'stops.txt': files['stops.txt'].replace('14.5001', '145001')},
  ],
])('reports %s', async (problem, overrides) => {
  expect(problemsOf(await read(overrides))).toEqual([problem]);
});
