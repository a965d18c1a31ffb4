import {findFaults} from './inspect';

const faultsOf = (path, code = '') =>
  findFaults(
    code,
    {version: 3, sources: [`/app/${path}`], names: [], mappings: 'AAAA'},
    '/app',
  );

test.each([
  'dev/standins/printer.ts',
  'test/support/phone.ts',
  'bench/main.ts',
  'src/lib/dates.test.ts',
])('%s in a bundle is a fault', path =>
  expect(faultsOf(path)).toEqual([`${path} must not ship`]),
);

test.each([
  ['core/src/a.ts', 'rows.toSorted()', 'toSorted'],
  ['src/a.ts', 'new Intl.ListFormat()', 'Intl.ListFormat'],
  ['node_modules/unread/index.js', 'new TextDecoder()', 'TextDecoder'],
])('%s may not hold %s', (path, code, name) =>
  expect(faultsOf(path, code)).toEqual([
    `${path}:1 uses ${name}, which Hermes lacks`,
  ]),
);

test("what Hermes has, and a package's own dev folder, are no faults", () => {
  expect(
    faultsOf(
      'node_modules/some/dev/a.js',
      'new Intl.NumberFormat(); new TextEncoder()',
    ),
  ).toEqual([]);
});

test('a comment or a string is no use', () => {
  expect(
    faultsOf('src/a.ts', '/* TextDecoder */ log("structuredClone()")'),
  ).toEqual([]);
});
