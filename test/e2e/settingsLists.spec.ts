import type {Pass} from '@farestub/core/model';
import {draftOf, testRoute} from '../support/routes';
import {expect, test} from './support';
import type {Phone} from './support';
import {openFromMenu} from './support/selling';
import {
  answerAlert,
  expectFieldError,
  fillFields,
  getExactButton,
  goBack,
  openSettings,
  readSettings,
  saveForm,
  saveRoute,
} from './support/settings';

const PASS: Pass = {
  id: 'pass-1',
  number: 'MP-0042',
  kind: 'monthly',
  allRoutes: true,
  routeIds: [],
  validFrom: '2020-01-01',
  validTo: '2099-12-31',
  holderNote: 'Lea Cruz',
};

const readPass = async (phone: Phone, number: string) => {
  const passes = await phone.run(({services}) => services.catalog.passes());
  return passes.find(pass => pass.number === number);
};

test.describe('a new pass', () => {
  test.beforeEach(async ({phone}) => {
    const secondRoute = testRoute({
      id: 'route-2',
      code: 'R2',
      name: 'Hill road',
    });
    await phone.setUp({
      pin: true,
      trip: null,
      passes: [PASS],
      routes: [testRoute(), secondRoute],
    });
    await openSettings(phone, 'Passes');
    await phone.button('Add pass').click();
    await phone.field('Pass number').fill('MP-7');
  });

  test('is limited to the selected routes', async ({phone}) => {
    await phone.screen.getByRole('switch', {name: 'All routes'}).click();
    await phone.button('Choose routes').click();
    await phone.screen.getByRole('checkbox', {name: 'R2 Hill road'}).check();
    await phone.button('Done').click();
    await saveForm(phone);
    expect(await readPass(phone, 'MP-7')).toMatchObject({
      allRoutes: false,
      routeIds: ['route-2'],
    });
  });

  test('of 1 month from 31 January ends on 28 February', async ({phone}) => {
    await phone.field('First day').fill('01/31/2021');
    await phone.button('1 month').click();
    await saveForm(phone);
    expect(await readPass(phone, 'MP-7')).toMatchObject({
      validTo: '2021-02-28',
    });
  });

  test('with a past last day is listed as expired', async ({phone}) => {
    await fillFields(phone, {
      'First day': '01/01/2021',
      'Last day': '01/31/2021',
    });
    await saveForm(phone);
    await expect(phone.button('MP-7')).toContainText('Expired');
  });

  test('cannot end before it starts', async ({phone}) => {
    await fillFields(phone, {
      'First day': '01/31/2021',
      'Last day': '01/01/2021',
    });
    await getExactButton(phone, 'Save').click();
    await expectFieldError(phone, 'Last day', '01/01/2021', 'before the first');
  });

  test("cannot reuse another pass's number", async ({phone}) => {
    await phone.field('Pass number').fill('mp 0042');
    await getExactButton(phone, 'Save').click();
    await expectFieldError(
      phone,
      'Pass number',
      'mp 0042',
      'Another pass has this number',
    );
  });
});

test('a pass used on the open trip cannot be deleted', async ({phone}) => {
  await phone.setUp({pin: true, passes: [PASS]});
  await phone.run(
    ({services}, draft) => services.selling.sellForCash(draft),
    draftOf(1, 3, {}, [PASS.number]),
  );
  await openFromMenu(phone, 'Home');
  await openSettings(phone, 'Passes');
  await phone.button(PASS.number).click();
  await phone.button('Delete pass').click();
  await answerAlert(phone, 'Delete');
  await expect(phone.text('This pass was used on the open trip')).toBeVisible();
});

test('a route is assigned to a new group', async ({phone}) => {
  await phone.setUp({pin: true, trip: null});
  await openSettings(phone, 'Groups');
  await phone.button('Add group').click();
  await phone.field('Group name').fill('North depot');
  await saveForm(phone);
  await goBack(phone);

  await phone.button(/^Routes/).click();
  await phone.button('Terminal - Harbor').click();
  await phone.field('Group').selectOption({label: 'North depot'});
  await saveRoute(phone);
  await goBack(phone);

  await phone.button(/^Groups/).click();
  await expect(phone.button('North depot')).toContainText('1 route');
});

test('deleting a group keeps its routes', async ({phone}) => {
  await phone.setUp({
    pin: true,
    trip: null,
    settings: {groups: [{id: 'group-1', name: 'North depot', kind: 'depot'}]},
    routes: [testRoute({groupId: 'group-1'})],
  });
  await openSettings(phone, 'Groups');
  await phone.button('North depot').click();
  await phone.button('Delete').click();
  await answerAlert(phone, 'Delete');
  await expect(phone.text('No groups yet')).toBeVisible();
  expect(
    await phone.run(({services}) => services.catalog.routes()),
  ).toMatchObject([{code: 'R1', groupId: null}]);
});

test.describe('a new expense type', () => {
  test.beforeEach(async ({phone}) => {
    await phone.setUp({
      pin: true,
      trip: null,
      settings: {expenseTypes: [{id: 'fuel', name: 'Fuel'}]},
    });
    await openSettings(phone, 'Expense types');
  });

  test('is added from the suggestions', async ({phone}) => {
    await phone.button('Parking').click();
    await expect
      .poll(() => readSettings(phone))
      .toMatchObject({expenseTypes: [{name: 'Fuel'}, {name: 'Parking'}]});
  });

  test('is added by name', async ({phone}) => {
    await phone.button('Add expense type').click();
    await phone.field('Name').fill('Terminal fee');
    await saveForm(phone);
    await expect(phone.button('Terminal fee')).toBeVisible();
  });

  test("cannot reuse another type's name", async ({phone}) => {
    await phone.button('Add expense type').click();
    await phone.field('Name').fill('FUEL');
    await getExactButton(phone, 'Save').click();
    await expectFieldError(phone, 'Name', 'FUEL', 'already in the list');
  });
});

test('an expense type used on the open trip cannot be deleted', async ({
  phone,
}) => {
  await phone.setUp({pin: true});
  await phone.run(({services}) =>
    services.expenses.add({typeId: 'fuel', amount: 500, note: ''}),
  );
  await openFromMenu(phone, 'Home');
  await openSettings(phone, 'Expense types');
  await phone.button('Fuel').click();
  await phone.button('Delete').click();
  await answerAlert(phone, 'Delete');
  await expect(
    phone.text('The open trip has an expense of type Fuel'),
  ).toBeVisible();
});
