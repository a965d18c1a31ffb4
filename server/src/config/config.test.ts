import {deletePass, deleteRoute} from '@farestub/core/api/network';
import {lineOfStops, testRoute} from '../../../test/support/routes';
import {startServer} from '../../../test/support/server';
import {openOffice} from '../../../test/support/serverNetwork';
import {serverForSuite} from '../../../test/support/serverSuite';
import {profileChanged} from '../operators/configVersion';

const NOTHING = {
  routes: [],
  removedRouteIds: [],
  passes: [],
  removedPassIds: [],
  staff: [],
};

const server = serverForSuite();
let office;

beforeEach(async () => {
  office = await openOffice(server);
});

const changesFrom = async edit => {
  const {configVersion: held} = await office.pull();
  await edit();
  const {since, configVersion, ...changes} = await office.pull(held);
  expect(since).toBe(held);
  return changes;
};

it('sends only what changed', async () => {
  await office.saveRoute({id: 'old'});
  await office.savePass({id: 'old', number: '1'});
  const one = fields => expect.objectContaining(fields);
  const cases = [
    [() => undefined, {}],
    [() => office.saveRoute(), {routes: [one({id: 'route-1'})]}],
    [() => office.savePass(), {passes: [one({id: 'pass-1'})]}],
    [
      () => office.changeSettings({roundingStep: 25}),
      {settings: one({roundingStep: 25})},
    ],
    [
      () => office.changeSettings({}, {name: 'New'}),
      {settings: one({}), operator: one({name: 'New'})},
    ],
    [() => profileChanged(server.db, office.operator.id), {operator: one({})}],
    [
      () => office.ask(deleteRoute, {params: {id: 'old'}}),
      {removedRouteIds: ['old']},
    ],
    [
      () => office.ask(deletePass, {params: {id: 'old'}}),
      {removedPassIds: ['old']},
    ],
  ];
  for (const [edit, changes] of cases) {
    expect(await changesFrom(edit)).toEqual({...NOTHING, ...changes});
  }
});

it('does not remove what was deleted and then made again', async () => {
  await office.saveRoute();
  const changes = await changesFrom(async () => {
    await office.ask(deleteRoute, {params: {id: 'route-1'}});
    await office.saveRoute();
  });
  expect(changes).toMatchObject({
    routes: [{id: 'route-1'}],
    removedRouteIds: [],
  });
});

it('sends the whole to a phone whose version it never issued', async () => {
  await office.saveRoute();
  expect(await office.pull(9999)).toEqual(await office.pull());
});

it("shows another process's edit at once", async () => {
  await office.saveRoute();
  expect((await office.pull()).routes).toHaveLength(1);
  const second = await startServer({databaseUrl: server.databaseUrl});
  await second
    .call(deleteRoute, {params: {id: 'route-1'}}, office.operator.adminToken)
    .finally(second.stop);
  expect((await office.pull()).routes).toEqual([]);
});

it('sends one version whole while edits go on', async () => {
  const priced = baseFare =>
    office.importRoutes(
      Array.from({length: 450}, (_, n) => testRoute({id: `r${n}`, baseFare})),
    );
  const {configVersion: start} = await office.pull();
  await priced(1);
  let editing = true;
  const edits = (async () => {
    for (let fare = 2; fare <= 6; fare++) {
      await priced(fare);
    }
  })().finally(() => (editing = false));
  // A version that was never issued is a new question each time, so none is cached.
  for (let unknown = 1000; editing; unknown++) {
    const {configVersion, routes} = await office.pull(unknown);
    expect(routes.map(route => route.baseFare)).toEqual(
      Array(450).fill(configVersion - start),
    );
  }
  await edits;
});

it('sends 2,000 routes compressed, or plain to a client that asks', async () => {
  const routes = Array.from({length: 2000}, (_, n) =>
    testRoute({id: `r${n}`, stages: lineOfStops(n % 200 === 0 ? 218 : 5)}),
  );
  await office.importRoutes(routes);
  const pull = encoding =>
    fetch(`${server.url}/config`, {
      headers: {
        authorization: `Bearer ${office.device.token}`,
        'accept-encoding': encoding,
      },
    });
  const [zipped, plain] = await Promise.all([pull('gzip'), pull('identity')]);
  expect(
    [zipped, plain].map(each => each.headers.get('content-encoding')),
  ).toEqual(['gzip', null]);
  const text = await zipped.text();
  expect(await plain.text()).toBe(text);
  const shapes = list =>
    list.map(({id, stages}) => `${id} ${stages.length}`).sort();
  expect(shapes(JSON.parse(text).routes)).toEqual(shapes(routes));
});
