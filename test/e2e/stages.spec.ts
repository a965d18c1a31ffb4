import {lineOfStops, testRoute} from '../support/routes';
import {expect, test} from './support';
import type {Phone} from './support';
import {
  currentStage,
  destination,
  enterSale,
  nextStage,
  payCash,
  sell,
} from './support/selling';
import {enterPin} from './support/settings';

const fixAt = (order: number) => ({
  lat: lineOfStops(order)[order - 1].lat!,
  lng: 121,
});

const arriveAt = async (phone: Phone, fix: {lat: number; lng: number}) => {
  await phone.sendFix(fix);
  await phone.sendFix(fix);
};

test('acceptance 4: at stage 3, stage 2 is disabled and going back takes the PIN', async ({
  phone,
}) => {
  await phone.setUp({pin: true});
  await phone.button('Next stage').dblclick();
  await expect(phone.button('Next stage')).toBeEnabled();
  await expect(currentStage(phone)).toContainText('Market');
  await nextStage(phone);
  await phone.button('From: School').click();
  await expect(phone.button('Market')).toBeDisabled();
  await phone.button('School').click();

  await phone.button('Previous stage').click();
  await expect(phone.text('To move the trip back to Market')).toBeVisible();
  await phone.button('Close').click();
  await expect(currentStage(phone)).toContainText('School');

  await phone.button('Previous stage').click();
  await enterPin(phone);
  await expect(phone.button('From: Market')).toBeVisible();
});

test('acceptance 5: two fixes inside stage 2 make it the current stage', async ({
  phone,
}) => {
  await phone.setUp();
  await expect(phone.button('GPS off')).toBeVisible();
  await phone.sendFix(fixAt(2));
  await expect(phone.button('GPS on')).toBeVisible();
  await expect(currentStage(phone)).toHaveAccessibleName(
    'Stage 1 of 4: Terminal',
  );
  await phone.sendFix(fixAt(2));
  await expect(currentStage(phone)).toHaveAccessibleName(
    'Stage 2 of 4: Market',
  );
});

test('a stage change waits for a half-entered sale, and never reprices it', async ({
  phone,
}) => {
  await phone.page.clock.install();
  await phone.setUp();
  await enterSale(phone, 'Harbor');
  await arriveAt(phone, fixAt(2));
  await phone.button('Pay Cash ₱17.00').click();
  await expect.poll(() => phone.lastPrintout()).toContain('P17.00');
  await expect(currentStage(phone)).toContainText('Market');

  await enterSale(phone, 'Harbor', {Adult: 2});
  await arriveAt(phone, fixAt(3));
  await phone.page.clock.fastForward(10_000);
  await expect(phone.text('The bus moved on')).toBeVisible();
  await expect(payCash(phone)).toBeDisabled();
  await destination(phone, 'Harbor').click();
  await expect(payCash(phone)).toHaveAccessibleName('Pay Cash ₱26.00');
});

test('the GPS badge offers a stage off the way, and the settings when denied', async ({
  phone,
}) => {
  const stages = lineOfStops(6);
  stages[4].lat = 14.505;
  await phone.setUp({routes: [testRoute({stages})]});
  await expect(phone.button('GPS off')).toBeVisible();
  await arriveAt(phone, {lat: 14.505, lng: 121});
  await phone.button('At Stop 5?').click();
  await expect(currentStage(phone)).toContainText('Stop 5');

  await phone.set({gps: 'denied'});
  await phone.relaunch();
  await phone.button('GPS off').click();
  await phone.button('Open settings').click();
  await expect
    .poll(() => phone.run(({world}) => world.requests.settingsOpened))
    .toBe(1);
});

test('Stop view counts each stage, and a jump to the last leads to End trip', async ({
  phone,
}) => {
  await phone.setUp();
  await sell(phone, 'Market', {Adult: 3, Luggage: 1});
  await sell(phone, 'Harbor', {Child: 2});
  await nextStage(phone);
  for (const name of ['On board: 2', 'Dropped: 3']) {
    await expect(phone.screen.getByRole('group', {name})).toBeVisible();
  }
  await currentStage(phone).click();
  await expect(
    phone.button('Terminal, Locked, 5 boarded, 0 alighted'),
  ).toBeVisible();
  await expect(
    phone.button('Market, Bus is here, 0 boarded, 3 alighted'),
  ).toBeVisible();
  await phone.button('Harbor, 0 to board, 2 to alight').click();
  await phone.button('Move here').click();
  await expect(phone.text('This is the last stop')).toBeVisible();
  await phone.button('End trip').click();
  await expect(phone.heading('End trip')).toBeVisible();
});

test('the GPS offer names the stage number when the stop label is long', async ({
  phone,
}) => {
  const stages = lineOfStops(6);
  stages[4] = {...stages[4], name: 'Memorial Elementary School', lat: 14.505};
  await phone.setUp({routes: [testRoute({stages})]});
  await expect(phone.button('GPS off')).toBeVisible();
  await arriveAt(phone, {lat: 14.505, lng: 121});
  await expect(
    phone.button('At stage 5? Memorial Elementary School'),
  ).toBeVisible();
});

test('each destination is rendered once after the trip skips several stages', async ({
  phone,
}) => {
  await phone.setUp({routes: [testRoute({stages: lineOfStops(89)})]});
  await sell(phone, 'Harbor');
  await phone.run(({services}) => services.trips.advanceTo(8));
  await expect(destination(phone, 'Stop 9')).toContainText('₱13.00');
  const tileTexts = await phone.screen
    .getByRole('group', {name: 'Destinations'})
    .getByRole('button')
    .allTextContents();
  expect(tileTexts).toEqual([...new Set(tileTexts)]);
});

test('a scrolled destination list returns to the nearest stop at the next stage', async ({
  phone,
}) => {
  await phone.setUp({routes: [testRoute({stages: lineOfStops(89)})]});
  await destination(phone, 'School').hover();
  await phone.page.mouse.wheel(0, 1000);
  await expect(destination(phone, 'Stop 45')).toBeInViewport();
  await nextStage(phone);
  await expect(destination(phone, 'School')).toBeInViewport({ratio: 1});
});

test('a press that spans a stage change selects no destination', async ({
  phone,
}) => {
  await phone.setUp();
  await destination(phone, 'School').hover();
  await phone.page.mouse.down();
  await phone.run(({services}) => services.trips.advanceTo(2));
  await expect(currentStage(phone)).toContainText('Market');
  await phone.page.mouse.up();
  await expect(payCash(phone)).toBeDisabled();
});
