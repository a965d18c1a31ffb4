import {ZodError} from 'zod';
import {FareMatrix} from '@farestub/core/model';
import {readyPhone} from '../../../test/support/phone';
import {draftOf, testRoute} from '../../../test/support/routes';

const NORTH = {id: 'north', name: 'North', kind: 'depot'};
const YEN = {code: 'JPY', decimals: 0};
const PASS = {
  id: 'pass-1',
  number: 'MP-0042',
  kind: 'monthly',
  allRoutes: true,
  routeIds: [],
  validFrom: '2000-01-01',
  validTo: '2099-12-31',
  holderNote: '',
};

const trail = async app =>
  (await app.reports.auditTrail(50)).items
    .map(({kind, details}) =>
      [kind, ...Object.values(details)].join(' ').trim(),
    )
    .reverse();

const codes = async app => (await app.catalog.routes()).map(({code}) => code);
const refusal = code => ({name: 'Refusal', code});

describe('saving', () => {
  test('each edit outlives a restart, with its audit entry', async () => {
    const {phone, app} = await readyPhone({trip: null});
    await app.editing.saveRoutes([testRoute({baseFare: 1500})]);
    await app.editing.savePass(PASS);
    await app.editing.saveSettings({
      roundingStep: 25,
      rules: [],
      defaultRadiusM: 80,
    });

    const again = await phone.launch();
    expect((await again.catalog.route('route-1')).baseFare).toBe(1500);
    expect(await again.catalog.findPass('mp 0042')).toEqual(PASS);
    expect(again.catalog.edition()).toMatchObject({
      locallyEdited: false,
      settings: {roundingStep: 25, rules: [], defaultRadiusM: 80},
    });
    expect(await trail(again)).toEqual([
      'fareEdit route saved R1 Terminal - Harbor',
      'configEdit pass saved MP-0042',
      'fareEdit rules saved',
      'configEdit radius saved',
    ]);
  });

  test('nothing is written when nothing changed', async () => {
    const {app} = await readyPhone({operatorId: 'op', passes: [PASS]});
    const {seq} = app.ledger.head();
    await app.editing.saveRoutes([testRoute({name: ' Terminal - Harbor '})]);
    await app.editing.savePass(PASS);
    await app.editing.saveSettings({defaultRadiusM: 150});
    await app.editing.deleteRoute('gone');
    await app.editing.deletePass('gone');
    await app.editing.acceptClock();
    expect(app.ledger.head().seq).toBe(seq);
    expect(app.catalog.edition().locallyEdited).toBe(false);
  });

  test('a linked phone reports its edit and keeps its version', async () => {
    const {app} = await readyPhone({operatorId: 'op', trip: null});
    await app.editing.saveSettings({
      template: {header: 'Hello', footer: '', cutterHex: '1d 56 00'},
    });
    expect(app.catalog.edition()).toMatchObject({
      configVersion: 0,
      locallyEdited: true,
      settings: {template: {cutterHex: '1D5600'}},
    });
    expect(app.ledger.view().awaitingSync).toBe(1);
  });

  test('the open trip keeps its fares, and the next takes the new ones', async () => {
    const {app} = await readyPhone();
    await app.editing.saveRoutes([testRoute({baseFare: 2000})]);
    const baseFare = () => app.ledger.view().open.tariff.route.baseFare;
    expect(baseFare()).toBe(1300);
    await app.trips.start(await app.trips.end());
    expect(baseFare()).toBe(2000);
  });

  test('edits made at once all count', async () => {
    const {app} = await readyPhone();
    await Promise.all([
      app.editing.saveSettings({defaultRadiusM: 60}),
      app.editing.saveRoutes([testRoute({groupId: 'north'})], [NORTH]),
      app.editing.saveSettings({roundingStep: 50}),
    ]);
    expect(app.catalog.edition().settings).toMatchObject({
      defaultRadiusM: 60,
      groups: [NORTH],
      roundingStep: 50,
    });
  });

  test("an edit never undoes the operator's version that overtook it", async () => {
    const {app} = await readyPhone({operatorId: 'op'});
    const settings = {...app.catalog.edition().settings, roundingStep: 25};
    const arriving = app.catalog.applyRemote('op', {
      since: 0,
      configVersion: 1,
      settings,
    });
    await expect(
      app.editing.saveSettings({defaultRadiusM: 60}),
    ).rejects.toMatchObject(refusal('configChanged'));
    await arriving;
    expect(app.catalog.edition().settings).toEqual(settings);
  });

  test('many routes and their groups are saved whole or not at all', async () => {
    const {phone, app} = await readyPhone();
    const routes = Array.from({length: 12}, (_, index) =>
      testRoute({id: app.editing.newId(), code: `N${index}`, groupId: 'north'}),
    );
    const save = (...more) =>
      app.editing.saveRoutes([...routes, ...more], [NORTH]);

    await expect(save(testRoute({baseFare: -1}))).rejects.toThrow(ZodError);
    await expect(save(testRoute({groupId: 'south'}))).rejects.toMatchObject(
      refusal('groupUnknown'),
    );
    phone.disk.full = true;
    await expect(save()).rejects.toMatchObject(refusal('storageFull'));
    expect(await codes(app)).toEqual(['R1']);
    expect(app.catalog.edition().settings.groups).toEqual([]);

    phone.disk.full = false;
    await save(testRoute());
    expect(await codes(app)).toHaveLength(13);
    expect(await trail(app)).toEqual([
      'configEdit groups saved',
      'fareEdit route saved N0, N1, N2, N3, N4, N5, N6, N7, N8, N9 +2',
    ]);
  });

  test('a pass number is taken however it is written, and freed by renumbering', async () => {
    const {app} = await readyPhone({passes: [PASS]});
    const twin = {...PASS, id: 'pass-2', number: 'mp 00-42'};
    await expect(app.editing.savePass(twin)).rejects.toMatchObject(
      refusal('passNumberTaken'),
    );
    await app.editing.savePass({...PASS, number: 'MP-7'});
    await app.editing.savePass(twin);
    expect((await app.catalog.findPass('MP0042')).id).toBe('pass-2');
  });
});

describe('deleting', () => {
  test('a route waits for the trip that is on it', async () => {
    const {app} = await readyPhone({
      routes: [testRoute(), testRoute({id: 'route-2', code: 'R2'})],
    });
    await app.editing.deleteRoute('route-2');
    await expect(app.editing.deleteRoute('route-1')).rejects.toMatchObject(
      refusal('routeInUse'),
    );
    expect(await trail(app)).toEqual([
      'fareEdit route deleted R2 Terminal - Harbor',
    ]);
    const {id} = await app.trips.end();
    await app.editing.deleteRoute('route-1');
    expect(await codes(app)).toEqual([]);
    expect((await app.reports.trip(id)).trip.routeCode).toBe('R1');
  });

  test('a pass waits for the trip that it was used on, and keeps its number', async () => {
    const {app} = await readyPhone({
      passes: [PASS, {...PASS, id: 'pass-2', number: 'MP-2'}],
    });
    await app.selling.sellForCash(draftOf(1, 3, {}, ['mp0042']));
    await app.editing.deletePass('pass-2');
    await expect(app.editing.deletePass('pass-1')).rejects.toMatchObject(
      refusal('passInUse'),
    );
    await expect(
      app.editing.savePass({...PASS, number: 'MP-9'}),
    ).rejects.toMatchObject(refusal('passInUse'));
    await app.editing.savePass({...PASS, holderNote: 'Lea'});
    await app.trips.end();
    await app.editing.deletePass('pass-1');
    expect(await app.catalog.passes()).toEqual([]);
  });

  test('an expense type waits while the open trip has such an expense', async () => {
    const {app} = await readyPhone();
    const expense = await app.expenses.add({
      typeId: 'fuel',
      amount: 500,
      note: '',
    });
    await app.editing.saveSettings({
      expenseTypes: [{id: 'fuel', name: 'Diesel'}],
    });
    await expect(
      app.editing.saveSettings({expenseTypes: []}),
    ).rejects.toMatchObject({
      code: 'expenseTypeInUse',
      details: {name: 'Diesel'},
    });
    await app.expenses.remove(expense.id);
    await app.editing.saveSettings({expenseTypes: []});
    expect(app.catalog.edition().settings.expenseTypes).toEqual([]);
  });

  test("a group's routes stay, ungrouped", async () => {
    const south = {...NORTH, id: 'south'};
    const {app} = await readyPhone({
      settings: {groups: [NORTH, south]},
      routes: [
        testRoute({groupId: 'north'}),
        testRoute({id: 'route-2', groupId: 'south'}),
      ],
    });
    await app.editing.saveSettings({groups: [south]});
    expect((await app.catalog.routes()).map(({groupId}) => groupId)).toEqual([
      null,
      'south',
    ]);
  });
});

describe('the currency', () => {
  const fares = new FareMatrix(4, [
    {fromOrder: 1, toOrder: 2, amount: 900},
  ]).pack();
  const unpriced = testRoute({
    fareMode: 'matrix',
    baseFare: 0,
    perStageFare: 0,
  });

  test.each([
    ['a formula', {routes: [testRoute()], settings: {rules: []}}],
    ['a matrix', {routes: [{...unpriced, fares}], settings: {rules: []}}],
    ['a flat rule', {routes: []}],
  ])('keeps its decimals once %s holds an amount', async (_, setUp) => {
    const {app} = await readyPhone({...setUp, trip: null});
    await expect(
      app.editing.saveSettings({currency: YEN}),
    ).rejects.toMatchObject(refusal('decimalsFixed'));
    await app.editing.saveSettings({currency: {code: 'EUR', decimals: 2}});
    expect(await trail(app)).toEqual(['fareEdit currency saved EUR']);
  });

  test('can be any before that, and takes its own whole unit as the step', async () => {
    const {app} = await readyPhone({
      routes: [unpriced],
      settings: {rules: [], roundingStep: 25},
    });
    await app.editing.saveSettings({currency: YEN});
    expect(app.catalog.edition().settings).toMatchObject({
      currency: YEN,
      roundingStep: null,
    });
  });
});

test('accepting the clock brings the day back from the future', async () => {
  const YEAR_MS = 365 * 86_400_000;
  const {phone} = await readyPhone();
  phone.clock.jump(YEAR_MS);
  await phone.launch();
  phone.clock.jump(-YEAR_MS);
  const app = await phone.launch();
  expect(app.ledger.view().clockBehind).toBe(true);

  await app.editing.acceptClock();
  expect(app.ledger.view().clockBehind).toBe(false);
  expect(app.ledger.latestDay()).toBe(app.ledger.today());
  expect((await trail(app)).at(-1)).toMatch(/^clockAccepted/);
});
