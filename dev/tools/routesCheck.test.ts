import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'routes-check-'));
afterAll(() => rmSync(folder, {recursive: true}));

const check = text => {
  const file = join(folder, 'line.csv');
  writeFileSync(file, text);
  const {status, stdout} = spawnSync(
    'npm',
    ['run', '-s', 'routes:check', '--', file, '--currency', 'php'],
    {encoding: 'utf8'},
  );
  return {status, ...JSON.parse(stdout)};
};

test('prints routes as JSON, whole through a pipe', () => {
  const rows = Array.from(
    {length: 100},
    (_, index) => `${'1.50,'.repeat(index)}Stop ${index}`,
  );
  const {routes, ...rest} = check(rows.join('\n'));
  const {stages, fares, ...labels} = routes[0];
  expect(rest).toEqual({status: 0, problems: []});
  expect(labels).toEqual({code: 'line', name: 'line'});
  expect(stages[0]).toEqual({name: 'Stop 0', lat: null, lng: null});
  expect(fares[4949]).toEqual({fromOrder: 99, toOrder: 100, amount: 150});
});

test('fails when a problem blocks the import', () => {
  expect(check('From,To,Fare\nA,B,ask')).toMatchObject({
    status: 1,
    routes: [],
    problems: [{code: 'fareInvalid', row: 2}],
  });
});
