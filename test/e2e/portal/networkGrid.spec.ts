import type {TestFleet} from '../../support/fleet';
import {lineOfStops, testRoute} from '../../support/routes';
import {
  fetchFares,
  getFareCell,
  pasteText,
  saveChanges,
} from './networkSupport';
import {expect, test} from './support';

const publishMatrixRoute = (fleet: TestFleet, stageCount: number) =>
  fleet.publish(
    testRoute({
      id: 'grid',
      fareMode: 'matrix',
      stages: lineOfStops(stageCount),
    }),
  );

test.describe('a grid of 4 stages', () => {
  test.beforeEach(async ({page, portal, fleet}) => {
    await publishMatrixRoute(fleet, 4);
    await portal.signIn(fleet.operator, '/routes/grid');
    await page.getByRole('button', {name: 'Fill fares'}).press('Tab');
    await expect(portal.field('Fare from Terminal to Market')).toBeFocused();
  });

  test('saves fares entered by keyboard', async ({page, fleet}) => {
    await page.keyboard.type('13');
    await page.keyboard.press('ArrowRight');
    await page.keyboard.type('15,5\n0');
    await saveChanges(page);
    expect(await fetchFares(fleet, 'grid')).toEqual({
      'Terminal > Market': 1300,
      'Terminal > School': 1550,
      'Market > School': 0,
    });
  });

  test('mirrors a fare into the opposite direction', async ({page}) => {
    await page.keyboard.type('13\n');
    await expect(getFareCell(page, 2, 1)).toHaveText('13.00');
    await expect(getFareCell(page, 2, 1)).toHaveAttribute(
      'data-kind',
      'mirrored',
    );
  });

  test('moves focus to the next missing fare', async ({page, portal}) => {
    await pasteText(page, '13\t15');
    await portal.press('Next missing');
    await expect(portal.field('Fare from Terminal to Harbor')).toBeFocused();
  });

  test('does not save while a cell is invalid', async ({
    page,
    portal,
    fleet,
  }) => {
    await page.keyboard.type('13');
    await page.keyboard.press('ArrowRight');
    await page.keyboard.type('abc\n');
    await expect(page.getByRole('alert')).toHaveText('"abc" is not a number');
    await portal.press('Save');
    await expect(portal.field('Fare from Terminal to School')).toBeFocused();
    expect(await fetchFares(fleet, 'grid')).toEqual({});
  });

  test('discards an uncommitted value on Escape', async ({page, portal}) => {
    await page.keyboard.type('99');
    await page.keyboard.press('Escape');
    await expect(portal.field('Fare from Terminal to Market')).toHaveValue('');
  });

  test('undoes the last entry', async ({page}) => {
    await page.keyboard.type('99\n');
    await expect(page.getByText('5 of 6 fares missing')).toBeVisible();
    await page.keyboard.press('ControlOrMeta+z');
    await expect(page.getByText('6 of 6 fares missing')).toBeVisible();
  });

  test('pastes a block of amounts at the cursor', async ({page, fleet}) => {
    await pasteText(page, '13\t15,50\t₱17\r\n\t13\t15\r\n');
    await saveChanges(page);
    expect(Object.values(await fetchFares(fleet, 'grid'))).toEqual([
      1300, 1550, 1700, 1300, 1500,
    ]);
  });

  test('pastes nothing when one amount is invalid', async ({page}) => {
    await pasteText(page, '13\t15\t17\r\n\tabc\t15\r\n');
    await expect(page.getByRole('alert')).toContainText(
      'Nothing was pasted. "abc" is not a fare',
    );
    await expect(page.getByText('6 of 6 fares missing')).toBeVisible();
  });

  test('matches a pasted chart to stages by name', async ({
    page,
    portal,
    fleet,
  }) => {
    await pasteText(page, 'From\tTo\tFare\nSCHOOL\tHarbor\t12');
    await expect(portal.dialog).toContainText('1 of 6 fares set');
    await portal.press('Use these cells');
    await saveChanges(page);
    expect(await fetchFares(fleet, 'grid')).toEqual({'School > Harbor': 1200});
  });

  test('fills by stage without overwriting an entered fare', async ({
    page,
    portal,
    fleet,
  }) => {
    await page.keyboard.type('50\n');
    await portal.press('Fill fares');
    await portal.fill({'Base fare': '13', 'Each further stage': '2'});
    await portal.press('Fill');
    await saveChanges(page);
    expect(await fetchFares(fleet, 'grid')).toMatchObject({
      'Terminal > Market': 5000,
      'Terminal > Harbor': 1700,
    });
  });

  test('fills by distance', async ({page, portal}) => {
    await portal.press('Fill fares');
    await portal.segment('By distance');
    await portal.fill({
      'Base fare': '10',
      'Covers the first': '1.5',
      'Each further kilometre': '2',
      'Round to the nearest': '0.25',
    });
    await portal.press('Fill');
    await expect(getFareCell(page, 1, 3)).toHaveText('11.50');
    await expect(getFareCell(page, 1, 4)).toHaveText('13.75');
  });
});

test.describe('a full grid of 300 stages', () => {
  test.beforeEach(async ({page, portal, fleet}) => {
    await publishMatrixRoute(fleet, 300);
    await portal.signIn(fleet.operator, '/routes/grid');
    await portal.press('Fill fares');
    await portal.fill({'Base fare': '13', 'Each further stage': '2'});
    await portal.press('Fill');
    await getFareCell(page, 1, 3).click();
    await page.keyboard.press('ControlOrMeta+End');
    await page.keyboard.press('ArrowUp');
  });

  test('renders only the cells around the cursor', async ({page, portal}) => {
    await expect(
      portal.field('Fare from Stop 299 to Stop 300'),
    ).toBeInViewport();
    expect(await page.getByRole('gridcell').count()).toBeLessThan(500);
  });

  test('saves every fare', async ({page, fleet}) => {
    await page.keyboard.type('9\n');
    await saveChanges(page);
    const fares = await fetchFares(fleet, 'grid');
    expect(Object.keys(fares)).toHaveLength((300 * 299) / 2);
    expect(fares['Stop 299 > Stop 300']).toBe(900);
  });
});
