import {expect, test} from './support';

const NEW_PASSWORD = 'a much longer phrase';
const DAY_MS = 86_400_000;

test('sign-in explains a refusal, leads to the page asked for, and sign-out ends it', async ({
  page,
  portal,
  fleet,
}) => {
  const {email, password} = fleet.operator.admin;
  await portal.open('/sales?by=route');
  await portal.fill({'E-mail': 'olive', Password: 'not the password'});
  await portal.press('Sign in');
  await expect(portal.field('E-mail')).toHaveAccessibleDescription(
    'Not an e-mail address',
  );

  await portal.fill({'E-mail': email.toUpperCase()});
  await portal.press('Sign in');
  await expect(page.getByRole('alert')).toContainText(/password/i);

  await portal.fill({Password: password});
  await portal.press('Sign in');
  await expect(page).toHaveURL(/\/portal\/sales\?by=route$/);
  await page.reload();
  await expect(page).toHaveTitle('Sales · Farestub');

  await page.getByRole('button', {name: 'Olive Admin'}).click();
  await page.getByRole('menuitem', {name: 'Sign out'}).click();
  await expect(page).toHaveTitle('Sign in · Farestub');
  await portal.open('/fleet');
  await expect(page).toHaveURL(/sign-in$/);
  await portal.expectAccessible();
});

test('a mailed invitation makes an administrator, once', async ({
  page,
  portal,
  fleet,
}) => {
  await portal.signIn(fleet.operator, '/people');
  await portal.press('Invite administrator');
  await portal.fill({'E-mail': 'nina@example.com'});
  await portal.press('Send invitation');
  await expect(portal.row('nina@example.com')).toContainText('Invited');

  await page.goto(portal.lastMailedLink());
  await expect(
    page.getByRole('heading', {name: 'Join Bayline Transit'}),
  ).toBeVisible();
  await portal.fill({'Your name': 'Nina Cruz', Password: 'short'});
  await portal.press('Create account');
  await expect(portal.field('Password')).toHaveAccessibleDescription(
    'Use at least 10 characters',
  );
  await portal.expectAccessible();
  await portal.fill({Password: NEW_PASSWORD});
  await portal.press('Create account');
  await expect(page.getByRole('button', {name: 'Nina Cruz'})).toBeVisible();

  await page.getByRole('link', {name: 'People'}).click();
  await portal.press('Remove Olive Admin');
  await portal.press('Remove', portal.dialog);
  await expect(portal.row('Olive Admin')).toBeHidden();

  await page.goto(portal.lastMailedLink());
  await expect(
    page.getByRole('heading', {name: 'This invitation no longer works'}),
  ).toBeVisible();
});

test('a mailed link resets a password, which can then be changed', async ({
  page,
  portal,
  backend,
  fleet,
}) => {
  await portal.open('/sign-in');
  await page.getByRole('link', {name: 'Forgot your password?'}).click();
  await expect(page).toHaveTitle(/Reset your password/);
  await portal.fill({'E-mail': fleet.operator.admin.email});
  await portal.press('Mail me a link');
  await expect(page.getByText('Check your mail')).toBeVisible();
  await portal.expectAccessible();
  await expect.poll(() => backend.mails.length).toBe(1);

  await page.goto(portal.lastMailedLink());
  await portal.expectAccessible();
  await portal.fill({'New password': NEW_PASSWORD});
  await portal.press('Save and sign in');

  await page.getByRole('button', {name: 'Olive Admin'}).click();
  await page.getByRole('menuitem', {name: 'Change password'}).click();
  await portal.fill({
    'Current password': fleet.operator.admin.password,
    'New password': 'yet another phrase',
  });
  await portal.press('Change password', portal.dialog);
  await expect(portal.field('Current password')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await portal.fill({'Current password': NEW_PASSWORD});
  await portal.press('Change password', portal.dialog);
  await expect(page.getByText('Password changed')).toBeVisible();
});

test('a session that expires in the middle of a form loses nothing typed', async ({
  page,
  portal,
  backend,
  fleet,
}) => {
  await portal.signIn(fleet.operator, '/people');
  await portal.press('Add staff');
  await portal.fill({
    Name: 'Rey Santos',
    'Staff ID': 'C7',
    Password: NEW_PASSWORD,
  });
  backend.clock.advance(60 * DAY_MS);
  await portal.press('Add');

  const cover = page.getByRole('dialog', {name: 'Your session has ended'});
  await expect(cover.getByLabel('Password')).toBeFocused();
  await page.keyboard.type(fleet.operator.admin.password);
  await page.keyboard.press('Enter');
  await expect(cover).toBeHidden();
  await portal.press('Add');
  await expect(portal.row('Rey Santos')).toContainText('C7');
});
