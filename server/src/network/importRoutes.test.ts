import {importRoutes} from '@farestub/core/api/network';
import {LIMITS, unpackRoute} from '@farestub/core/model';
import {gzipSync} from 'node:zlib';
import {lineOfStops, testRoute} from '../../../test/support/routes';
import {openOffice} from '../../../test/support/serverNetwork';
import {outcomeOf, serverForSuite} from '../../../test/support/serverSuite';

const NORTH = {id: 'north', name: 'North', kind: 'depot'};
const NO_FARES = {fareMode: 'matrix', baseFare: 0, perStageFare: 0, fares: ''};

const server = serverForSuite();
let office;

beforeEach(async () => {
  office = await openOffice(server);
});

const network = count =>
  Array.from({length: count}, (_, n) =>
    testRoute({id: `r${n}`, code: `R${n}`}),
  );

it('counts in a dry run what it then does, and sends phones only the changes', async () => {
  const [same, edited, added] = network(3);
  await office.importRoutes([same, edited]);
  const before = await office.pull();
  const file = [
    {...same, updatedAt: '2030-01-01T00:00:00.000Z'},
    {...edited, baseFare: 1},
    added,
  ];
  const counts = {
    added: 1,
    changed: 1,
    unchanged: 1,
    losingFares: 0,
    groupsAdded: 1,
  };

  expect(
    await office.importRoutes(file, {dryRun: true, groups: [NORTH]}),
  ).toEqual(counts);
  expect(await office.pull()).toEqual(before);
  expect(await office.importRoutes(file, {groups: [NORTH]})).toEqual(counts);
  expect(await office.importRoutes(file, {groups: [NORTH]})).toMatchObject({
    unchanged: 3,
    groupsAdded: 0,
  });
  expect(await office.pull(before.configVersion)).toMatchObject({
    configVersion: before.configVersion + 1,
    settings: {groups: [NORTH]},
    routes: [{id: 'r1'}, {id: 'r2'}],
  });
});

it('keeps the group and fares that a file does not bring', async () => {
  await office.importRoutes([testRoute({groupId: 'north'})], {groups: [NORTH]});
  expect(await office.importRoutes([testRoute(NO_FARES)])).toMatchObject({
    unchanged: 1,
  });
  const longer = testRoute({...NO_FARES, stages: lineOfStops(5)});
  await office.importRoutes([testRoute({...NO_FARES, fares: '*1,1300*3'})]);
  expect(await office.importRoutes([longer])).toMatchObject({
    changed: 1,
    losingFares: 0,
  });
  const {groupId, fares} = unpackRoute((await office.pull()).routes[0]);
  expect([
    groupId,
    fares.fare(1, 4),
    fares.fare(2, 4),
    fares.fare(1, 5),
  ]).toEqual(['north', 1300, 1500, null]);
  const stages = lineOfStops(9).slice(5);
  expect(await office.importRoutes([{...longer, stages}])).toMatchObject({
    losingFares: 1,
  });
});

it('takes a group of a known name for that group', async () => {
  await office.changeSettings({groups: [NORTH]});
  await office.importRoutes([testRoute({groupId: 'g1'})], {
    groups: [{...NORTH, id: 'g1', name: 'NORTH'}],
  });
  expect(await office.pull()).toMatchObject({
    settings: {groups: [NORTH]},
    routes: [{groupId: 'north'}],
  });
});

it('applies whole or not at all', async () => {
  const {version} = await office.saveRoute({id: 'kept'});
  const endingWith = last =>
    office.importRoutes([...network(250), testRoute(last)], {groups: [NORTH]});
  expect(await outcomeOf(endingWith({groupId: 'nowhere'}))).toBe(
    '422 groupUnknown',
  );
  expect(await outcomeOf(endingWith({id: 'r0'}))).toBe('422 routeRepeated');
  await expect(endingWith({fares: '1*99'})).rejects.toThrow(
    'routes.250.fares: The fares do not fit',
  );
  expect(await outcomeOf(office.importRoutes(network(LIMITS.routes)))).toBe(
    '422 tooMany',
  );
  expect(await office.pull()).toMatchObject({
    configVersion: version,
    settings: {groups: []},
    routes: [{id: 'kept'}],
  });
});

it('overwrites no edit made since its preview', async () => {
  const {version: basedOn} = await office.saveRoute();
  const apply = baseFare =>
    office.ask(importRoutes, {
      body: {
        dryRun: false,
        groups: [],
        routes: [testRoute({baseFare})],
        basedOn,
      },
    });
  await office.saveRoute({id: 'unrelated'});
  expect(await apply(1400)).toMatchObject({changed: 1});
  expect(await apply(1400)).toMatchObject({unchanged: 1});
  expect(await outcomeOf(apply(1500))).toBe('409 staleVersion');
});

it('takes a gzipped body', async () => {
  const response = await fetch(server.url + importRoutes.path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${office.operator.adminToken}`,
      'content-encoding': 'gzip',
    },
    body: gzipSync(
      JSON.stringify({dryRun: false, groups: [], routes: network(3)}),
    ),
  });
  expect(await response.json()).toMatchObject({added: 3});
});
