import * as api from '@farestub/core/api/people';
import {sync} from '@farestub/core/api/sync';
import {aBatch} from '../../../test/support/records';
import {outcomeOf, serverForSuite} from '../../../test/support/serverSuite';

const server = serverForSuite();
let operator;

beforeEach(async () => {
  operator = await server.createOperator();
});

const ask = (endpoint, request) =>
  server.call(endpoint, request, operator.adminToken);
const hire = (staffId, name = 'Ana', password = 'long enough') =>
  ask(api.createStaff, {body: {staffId, name, role: 'driver', password}});

it('keeps staff IDs apart as sign-in compares them', async () => {
  await hire('C-101');
  const other = await hire('C-102');
  expect([
    await outcomeOf(hire('c 101')),
    await outcomeOf(
      ask(api.updateStaff, {params: other, body: {staffId: 'c101'}}),
    ),
    await outcomeOf(hire('--')),
    await outcomeOf(hire('C-103', 'Ana', 'short')),
  ]).toEqual([
    '409 staffIdTaken',
    '409 staffIdTaken',
    '400 invalid',
    '400 invalid',
  ]);
});

it('edits only what is given, and pages and searches staff', async () => {
  const liza = await hire('C-7', 'Liza');
  await hire('C-8', 'Ben');
  const name = 'Liza Peñaflor';
  expect(await ask(api.updateStaff, {params: liza, body: {name}})).toEqual({
    ...liza,
    name,
  });
  for (const search of ['PENAFLOR li', 'c7', 'C-7']) {
    expect(await ask(api.listStaff, {query: {search}})).toMatchObject({
      items: [{name}],
      total: 1,
    });
  }
  expect((await ask(api.listStaff, {query: {search: '%'}})).total).toBe(0);
  expect(
    await ask(api.listStaff, {query: {page: 2, pageSize: 1}}),
  ).toMatchObject({items: [{name}], total: 2});
});

it('shows which phones hold the latest configuration', async () => {
  const [current, behind] = [
    await server.linkDevice(operator),
    await server.linkDevice(operator),
  ];
  const {configVersion} = await ask(api.listDevices, {});
  await server.call(
    sync,
    {body: aBatch({}, {configVersion, backlog: 7})},
    current.deviceToken,
  );
  expect(
    await ask(api.listDevices, {query: {status: 'current'}}),
  ).toMatchObject({
    items: [
      {
        id: current.id,
        backlog: 7,
        staffName: 'Ana Reyes',
        lastHeardAt: expect.any(String),
      },
    ],
    total: 1,
    counts: {current: 1, behind: 1, revoked: 0},
  });
  expect(
    (await ask(api.listDevices, {query: {search: behind.id}})).items,
  ).toMatchObject([{id: behind.id, lastHeardAt: null}]);
});
