import {readyPhone} from '../../../test/support/phone';
import {testRoute} from '../../../test/support/routes';
import {settle} from '../../../test/support/virtualClock';
import {configSince} from './catalog';

const changes = (since, configVersion, more) => ({
  since,
  configVersion,
  routes: [],
  removedRouteIds: [],
  passes: [],
  removedPassIds: [],
  staff: [],
  ...more,
});
const routes = (...ids) => ids.map(id => testRoute({id}));
const routeIds = async app =>
  (await app.catalog.routes()).map(route => route.id);
const pass = (id, number) => ({
  id,
  number,
  kind: 'monthly',
  allRoutes: true,
  routeIds: [],
  validFrom: '2027-01-01',
  validTo: '2027-12-31',
  holderNote: '',
});

test('only a higher version that follows on from the one held applies', async () => {
  const {app} = await readyPhone({operatorId: 'op'});
  const apply = (...parts) => app.catalog.applyRemote('op', changes(...parts));
  expect(await apply(0, 5, {routes: routes('a', 'b')})).toBe(true);
  expect(await apply(0, 5, {routes: routes('stale')})).toBe(false);
  expect(await apply(6, 7, {routes: routes('early')})).toBe(false);
  expect(await app.catalog.applyRemote('other', changes(0, 9))).toBe(false);
  expect(await apply(5, 6, {routes: routes('c'), removedRouteIds: ['a']})).toBe(
    true,
  );
  expect(await routeIds(app)).toEqual(['b', 'c']);
});

test('local edits are replaced by a whole higher version', async () => {
  const {app} = await readyPhone({operatorId: 'op'});
  await app.catalog.applyRemote('op', changes(0, 1, {routes: routes('a')}));
  await app.catalog.revise(() => ({
    fields: {locallyEdited: true},
    routes: routes('mine'),
  }));
  expect(configSince(app.catalog.edition())).toBe(0);
  expect(await app.catalog.applyRemote('op', changes(1, 2))).toBe(false);
  await app.catalog.applyRemote('op', changes(0, 2, {routes: routes('a')}));
  expect([await routeIds(app), configSince(app.catalog.edition())]).toEqual([
    ['a'],
    2,
  ]);
});

test.each([0, 1, 2, 3])(
  'a large configuration whose write %i fails changes nothing',
  async failing => {
    const {phone, app} = await readyPhone({operatorId: 'op'});
    const many = routes(
      ...Array.from({length: 1200}, (_, index) => `r${index}`),
    );
    const before = new Map(phone.disk.values);
    phone.disk.onWrite = write => {
      if (failing-- === 0) {
        throw new Error('database or disk is full');
      }
      write.apply();
    };
    await expect(
      app.catalog.applyRemote('op', changes(0, 1, {routes: many})),
    ).rejects.toMatchObject({code: 'storageFull'});
    expect(phone.disk.values).toEqual(before);
    expect(await routeIds(app)).toEqual(['route-1']);
  },
);

test('a renumbered or removed pass stops matching, and old versions are freed', async () => {
  const {phone, app} = await readyPhone({
    passes: [pass('a', 'A-1'), pass('b', 'B-1')],
  });
  await app.catalog.revise(() => ({
    fields: {},
    passes: [pass('a', 'A-2')],
    removedPassIds: ['b'],
    routes: [testRoute()],
  }));
  const found = await Promise.all(
    ['A-1', 'B-1', 'a2'].map(app.catalog.findPass),
  );
  expect(found).toEqual([null, null, pass('a', 'A-2')]);
  await settle();
  expect(
    [...phone.disk.values.keys()].filter(key => key.startsWith('route')),
  ).toHaveLength(2);
});
