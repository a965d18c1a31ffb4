import {lineOfStops} from '../support/routes';
import {expect, test} from './support';
import type {Phone} from './support';
import {
  expectFieldError,
  fillFields,
  openRouteEditor,
  saveAndReadRoute,
  selectRadio,
} from './support/settings';

const SCROLL_TO_END_PX = 50_000;

const openEmptyMatrix = async (phone: Phone, stageCount = 4) => {
  await openRouteEditor(phone, 'Fares', {stages: lineOfStops(stageCount)});
  await selectRadio(phone, 'Fare matrix');
  await phone.button('Edit the matrix').click();
};

const enterFare = async (phone: Phone, text: string) => {
  await phone.field('Fare').fill(text);
  await phone.field('Fare').press('Enter');
};

/** Fills the missing cells with base fare 13 and per-stage fare 2. */
const fillByStage = async (phone: Phone) => {
  await phone.button('Use a formula').click();
  await fillFields(phone, {'Base fare': '13', 'Per extra stage': '2'});
  await phone.button('Fill the fares').click();
  await expect(phone.text('Every fare is set')).toBeVisible();
};

const saveAndReadFares = async (phone: Phone) => {
  await phone.button('Done').click();
  return (await saveAndReadRoute(phone)).fares;
};

test('a negative fare gets an error at its field', async ({phone}) => {
  await openEmptyMatrix(phone);
  await enterFare(phone, '-3');
  await phone.button('Done').click();
  await expectFieldError(phone, 'Fare', '-3', 'cannot be negative');
});

test('a return fare is mirrored until it is set', async ({phone}) => {
  await openEmptyMatrix(phone);
  await enterFare(phone, '10');
  await phone.button('Market to Terminal: 10.00, mirrored').click();
  await enterFare(phone, '11');
  const fares = await saveAndReadFares(phone);
  expect(fares.get(1, 2)).toBe(1000);
  expect(fares.get(2, 1)).toBe(1100);
});

test('Done saves a fare that was typed but not submitted', async ({phone}) => {
  await openEmptyMatrix(phone);
  await phone.field('Fare').fill('0');
  expect((await saveAndReadFares(phone)).get(1, 2)).toBe(0);
});

test('a formula fills fares by distance', async ({phone}) => {
  await openEmptyMatrix(phone);
  await phone.button('Use a formula').click();
  await selectRadio(phone, 'By distance');
  await fillFields(phone, {
    'Base fare': '13',
    'Covers the first': '2',
    'Per extra km': '1.80',
    'Round to': '0.25',
  });
  await phone.button('Fill the fares').click();
  const fares = await saveAndReadFares(phone);
  expect([2, 3, 4].map(toOrder => fares.get(1, toOrder))).toEqual([
    1300, 1350, 1550,
  ]);
});

for (const {stageCount, pairCount, endToEndFare} of [
  {stageCount: 100, pairCount: 4950, endToEndFare: 20_900},
  {stageCount: 218, pairCount: 23_653, endToEndFare: 44_500},
]) {
  test.describe(`with ${stageCount} stages`, () => {
    test.beforeEach(({phone}) => openEmptyMatrix(phone, stageCount));

    test('a formula fills only the missing fares', async ({phone}) => {
      await expect(
        phone.text(`${pairCount.toLocaleString('en')} fares missing`),
      ).toBeVisible();
      await enterFare(phone, '10');
      await fillByStage(phone);
      const fares = await saveAndReadFares(phone);
      expect(fares.cells()).toHaveLength(pairCount);
      expect(fares.get(1, 2)).toBe(1000);
      expect(fares.get(1, stageCount)).toBe(endToEndFare);
    });

    test('Next missing scrolls to a cell that is not rendered', async ({
      phone,
      page,
    }) => {
      const topRightCell = phone.button(`Terminal to Stop ${stageCount}:`);
      const bottomRightCell = phone.button(
        `Stop ${stageCount - 3} to Stop ${stageCount}:`,
      );
      await fillByStage(phone);
      await phone.button('Market to School').hover();
      await page.mouse.wheel(SCROLL_TO_END_PX, 0);
      await topRightCell.hover();
      await page.mouse.wheel(0, SCROLL_TO_END_PX);
      await bottomRightCell.click();
      await phone.button('Clear this fare').click();
      await expect(phone.text('1 fare missing')).toBeVisible();
      await bottomRightCell.hover();
      await page.mouse.wheel(0, -SCROLL_TO_END_PX);
      await topRightCell.click();
      await expect(bottomRightCell).toHaveCount(0);

      await phone.button('Next missing').click();
      await expect(bottomRightCell).toBeInViewport();
    });
  });
}
