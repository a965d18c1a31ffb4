import {draftOf} from '../support/routes';
import {expect, test} from './support';
import {expectFigures, expectPrinted, sellDrafts} from './support/reports';
import {nextStage, openFromMenu, sell} from './support/selling';
import {expectFieldError, fillFields, getExactButton} from './support/settings';

for (const {direction, thirdStop, fourthStop} of [
  {direction: 'forward', thirdStop: 'School', fourthStop: 'Harbor'},
  {direction: 'reverse', thirdStop: 'Market', fourthStop: 'Terminal'},
] as const) {
  test(`acceptance 6: at stage 3 of a ${direction} trip, 2 are on board and 3 alighted, on screen and on paper`, async ({
    phone,
  }) => {
    await phone.setUp({trip: {direction}});
    for (const stop of [
      thirdStop,
      thirdStop,
      thirdStop,
      fourthStop,
      fourthStop,
    ]) {
      await sell(phone, stop);
    }
    await nextStage(phone, 2);
    await expectFigures(phone, ['On board: 2', 'Dropped: 3']);

    await openFromMenu(phone, 'Check report');
    await expect(phone.heading(`To ${fourthStop} (2)`)).toBeVisible();
    await expect(phone.text(`To ${thirdStop}`)).toBeHidden();
    await expectFigures(phone, [
      'On board: 2',
      'Alighted at this stage: 3',
      'Adult: 2, #4, #5',
    ]);

    await phone.button('Print check report').click();
    await expectPrinted(phone, [
      `Stage ${thirdStop}`,
      'On board 2',
      'Alighted at this stage 3',
      `To ${fourthStop} (2)`,
      '#4, #5',
    ]);
  });
}

test.describe('an inspection with three passengers and one piece of luggage', () => {
  test.beforeEach(async ({phone}) => {
    await phone.setUp();
    await sellDrafts(phone, [draftOf(1, 4, {adult: 2, child: 1, luggage: 1})]);
    await openFromMenu(phone, 'Check report');
    await phone.button('Record head count').click();
  });

  test('shows the difference while the head count is typed', async ({
    phone,
  }) => {
    for (const [headCount, expectedMessage] of [
      ['3', 'The count matches the tickets'],
      ['2', '1 passenger fewer than ticketed'],
      ['5', '2 passengers without a ticket'],
    ]) {
      await phone.field('Passengers counted').fill(headCount);
      await expect(phone.text(expectedMessage)).toBeVisible();
    }
  });

  test("requires the inspector's name", async ({phone}) => {
    await phone.field('Passengers counted').fill('5');
    await getExactButton(phone, 'Save').click();
    await expectFieldError(phone, "Inspector's name", '', 'Required');
  });

  test('is printed on the check report', async ({phone}) => {
    await fillFields(phone, {
      "Inspector's name": 'Leo Cruz',
      'Passengers counted': '5',
    });
    await getExactButton(phone, 'Save').click();
    await expect(phone.field('Passengers counted')).toBeHidden();
    await expect(phone.text('2 passengers without a ticket')).toBeVisible();
    await phone.button('Print check report').click();
    await expectPrinted(phone, ['Leo Cruz', '5 counted, 3 ticketed']);
  });
});

test('an inspection does not require the PIN', async ({phone}) => {
  await phone.setUp({pin: true});
  await openFromMenu(phone, 'Check report');
  await phone.button('Record head count').click();
  await fillFields(phone, {
    "Inspector's name": 'Leo Cruz',
    'Passengers counted': '0',
  });
  await getExactButton(phone, 'Save').click();
  await expect(phone.field('Passengers counted')).toBeHidden();
  await expect(phone.text('The count matches the tickets')).toBeVisible();
});
