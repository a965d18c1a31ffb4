import * as api from '@farestub/core/api/network';
import {updateDevice} from '@farestub/core/api/people';
import {sync} from '@farestub/core/api/sync';
import {aBatch, aTicket, aTrip, anExpense} from '../../../test/support/records';
import {testSettings} from '../../../test/support/routes';
import {openOffice} from '../../../test/support/serverNetwork';
import {outcomeOf, serverForSuite} from '../../../test/support/serverSuite';
import {tariffsAt} from './history';

const ROUTE = {params: {id: 'route-1'}};
const PASS = {params: {id: 'pass-1'}};
const NORTH = {id: 'north', name: 'North', kind: 'depot'};

const server = serverForSuite();
let office;

beforeEach(async () => {
  office = await openOffice(server);
});

describe('of two administrators who save at once, one is told', () => {
  const race = async save =>
    expect(
      (await Promise.all(['A', 'B'].map(save).map(outcomeOf))).sort(),
    ).toEqual(['409 staleVersion', 'ok']);

  it('for the settings', async () => {
    const read = await office.ask(api.getSettings, {});
    await race(name => office.ask(api.saveSettings, {body: {...read, name}}));
  });

  it('for a route', async () => {
    const {version} = await office.saveRoute();
    await race(name => office.saveRoute({name}, version));
  });

  it('for a pass', async () => {
    const {version} = await office.savePass();
    await race(holderNote => office.savePass({holderNote}, version));
  });
});

it('takes a repeated save without a new version, and revives nothing deleted', async () => {
  const saved = await office.saveRoute();
  expect(await office.saveRoute()).toEqual(saved);
  await office.changeSettings({});
  expect((await office.pull()).configVersion).toBe(saved.version);
  await office.ask(api.deleteRoute, ROUTE);
  await expect(office.saveRoute({}, saved.version)).rejects.toThrow(
    'has deleted',
  );
  expect(await outcomeOf(office.ask(api.getRoute, ROUTE))).toBe('404 notFound');
});

it('lists routes in the order of their numbers, by search and by group', async () => {
  await office.changeSettings({groups: [NORTH]});
  await office.saveRoute({id: 'a', code: 'R10', name: 'Parañaque - Alabang'});
  await office.saveRoute({id: 'b', code: 'r2', groupId: 'north'});
  const codes = async query =>
    (await office.ask(api.listRoutes, {query})).items.map(row => row.code);
  expect(await codes({})).toEqual(['r2', 'R10']);
  expect(await codes({search: 'alabang PARANAQUE'})).toEqual(['R10']);
  expect(await codes({groupId: 'north'})).toEqual(['r2']);
  expect(await codes({page: 2, pageSize: 1})).toEqual(['R10']);
});

it('filters the route list to routes without fares', async () => {
  await office.saveRoute({id: 'priced', fareMode: 'perStage'});
  await office.saveRoute({id: 'unpriced', fareMode: 'matrix', fares: ''});
  expect(
    await office.ask(api.listRoutes, {query: {fares: 'none'}}),
  ).toMatchObject({total: 1, items: [{id: 'unpriced'}]});
});

it('leaves no route in a group that does not exist', async () => {
  expect(await outcomeOf(office.saveRoute({groupId: 'north'}))).toBe(
    '422 groupUnknown',
  );
  await office.changeSettings({groups: [NORTH]});
  const {version} = await office.saveRoute({groupId: 'north'});
  await office.changeSettings({groups: []});
  expect((await office.pull(version)).routes).toMatchObject([{groupId: null}]);
});

it("fixes the currency's decimals once fares exist", async () => {
  const use = (code, decimals) =>
    outcomeOf(office.changeSettings({currency: {code, decimals}}));
  const {version} = await office.saveRoute({fareMode: 'matrix'});
  expect([await use('JPY', 0), await use('PHP', 2)]).toEqual(['ok', 'ok']);
  await office.changeSettings(testSettings());
  expect(await use('JPY', 0)).toBe('409 decimalsFixed');
  await office.changeSettings({rules: []});
  await office.saveRoute({}, version);
  expect([await use('JPY', 0), await use('USD', 2)]).toEqual([
    '409 decimalsFixed',
    'ok',
  ]);
});

it('refuses a time zone that does not exist', async () => {
  expect(
    await outcomeOf(office.changeSettings({}, {timeZone: 'Mars/Base'})),
  ).toBe('422 timeZoneUnknown');
});

it('keeps pass numbers apart as phones compare them', async () => {
  await office.saveRoute();
  await office.savePass({routeIds: ['route-1'], holderNote: 'José'});
  expect((await office.ask(api.getPass, PASS)).routes).toMatchObject([
    {code: 'R1'},
  ]);
  expect(
    (await office.ask(api.listPasses, {query: {search: 'mp001 jose'}})).total,
  ).toBe(1);
  const twin = {id: 'pass-2', number: 'mp 001'};
  expect(await outcomeOf(office.savePass(twin))).toBe('409 passNumberTaken');
  await office.ask(api.deletePass, PASS);
  await office.savePass(twin);
  expect((await office.ask(api.listPasses, {})).items).toMatchObject([
    {pass: twin},
  ]);
});

describe('what an open trip uses', () => {
  let trip;
  const send = records =>
    server.call(sync, {body: aBatch(records)}, office.device.deviceToken);
  const deleteAll = async () => [
    await outcomeOf(office.ask(api.deleteRoute, ROUTE)),
    await outcomeOf(office.ask(api.deletePass, PASS)),
    await outcomeOf(office.changeSettings({expenseTypes: []})),
  ];

  beforeEach(async () => {
    await office.changeSettings(testSettings());
    await office.saveRoute();
    await office.savePass();
    trip = aTrip();
    const onPass = {
      type: 'concession',
      payment: 'pass',
      amount: 0,
      paymentRef: 'mp001',
    };
    await send({
      trips: [trip],
      tickets: [aTicket(office.device.id, trip, 1, onPass)],
      expenses: [anExpense(trip)],
    });
  });

  it('cannot be deleted, though the rest can', async () => {
    const before = await office.pull();
    expect(await deleteAll()).toEqual([
      '409 routeInUse',
      '409 passInUse',
      '409 expenseTypeInUse',
    ]);
    await office.saveRoute({id: 'spare'});
    await office.savePass({id: 'spare', number: 'MP-002'});
    await office.ask(api.deleteRoute, {params: {id: 'spare'}});
    await office.ask(api.deletePass, {params: {id: 'spare'}});
    await office.changeSettings({expenseTypes: [{id: 'toll', name: 'Toll'}]});
    expect(await office.pull()).toMatchObject({
      routes: before.routes,
      passes: before.passes,
    });
  });

  it.each([
    [
      'the trip ends',
      () =>
        send({
          trips: [{...trip, rev: 2, status: 'closed', endedAt: trip.startedAt}],
        }),
    ],
    [
      'the phone is revoked',
      () =>
        office.ask(updateDevice, {
          params: office.device,
          body: {revoked: true},
        }),
    ],
    [
      'the phone is silent for a day',
      () => server.clock.advance(25 * 3_600_000),
    ],
  ])('can be deleted once %s', async (_, release) => {
    await release();
    expect(await deleteAll()).toEqual(['ok', 'ok', 'ok']);
  });
});

it('knows each route and rule as it stood at each version', async () => {
  const first = await office.saveRoute();
  const ruled = await office.changeSettings(testSettings());
  const raised = await office.saveRoute({baseFare: 1500}, first.version);
  const at = async (...versions) => {
    const wanted = versions.map(configVersion => ({
      routeId: 'route-1',
      configVersion,
    }));
    const tariffs = await tariffsAt(server.db, office.operator.id, wanted);
    return tariffs.map(
      each => each && [each.route.baseFare, each.settings.rules.length],
    );
  };
  const versions = [
    first.version - 1,
    first.version,
    ruled.version,
    raised.version,
    raised.version + 1,
  ];
  const history = [null, [1300, 0], [1300, 3], [1500, 3], null];
  expect(await at(...versions)).toEqual(history);
  await office.ask(api.deleteRoute, ROUTE);
  expect(await at(...versions)).toEqual(history);
});
