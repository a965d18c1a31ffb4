import {draftOf, lineOfStops, testRoute} from '../support/routes';
import {expect, test} from './support';
import type {Phone} from './support';
import {
  expectFigures,
  expectPrinted,
  getFigure,
  recordTwoTrips,
  sellDrafts,
  setClockToMorning,
  showReport,
  startNextTrip,
} from './support/reports';
import {openFromMenu} from './support/selling';

const getFigureNames = (phone: Phone) =>
  phone.screen
    .getByRole('group', {name: ': '})
    .evaluateAll(rows => rows.map(row => row.ariaLabel!));

/** Converts "Cash: ₱73.00, 4 tickets" to "Cash (4 tickets) P73.00". */
const convertToPrintedText = (figureName: string) => {
  const [, label, value, note] = /^(.+?): ([^,]+)(?:, (.+))?$/.exec(
    figureName,
  )!;
  const printedLabel = note ? `${label} (${note})` : label;
  return `${printedLabel} ${value.replace('₱', 'P')}`;
};

test.describe('after two trips today', () => {
  test.beforeEach(async ({phone}) => {
    await setClockToMorning(phone, '2040-02-28');
    await phone.setUp();
    await recordTwoTrips(phone);
    await openFromMenu(phone, 'Reports');
  });

  test('the live report covers only the open trip', async ({phone}) => {
    await expectFigures(phone, ['Sales: ₱25.00']);
  });

  test('the live report prints as still open', async ({phone}) => {
    await phone.button('Print trip report').click();
    await expectPrinted(phone, ['Still open', 'Sales P25.00']);
  });

  test('the daily report totals both trips by payment, type, stage and expense', async ({
    phone,
  }) => {
    await showReport(phone, 'Day');
    await expectFigures(phone, [
      'Sales: ₱73.00',
      'Passengers: 4',
      'Net: ₱53.00',
      'Cash: ₱73.00, 4 tickets',
      'Child: ₱14.00, 1 rider',
      'Market: ₱25.00, 1 on, 0 off',
      'Fuel: ₱20.00',
    ]);
  });

  test('the printed daily report has every row on the screen', async ({
    phone,
  }) => {
    await showReport(phone, 'Day');
    // The list of voids is the last section to render.
    await expectFigures(phone, ['#1: ₱13.00, Wrong stop']);
    const figureNames = await getFigureNames(phone);
    expect(figureNames.length).toBeGreaterThan(15);
    await phone.button('Print daily report').click();
    await expectPrinted(phone, figureNames.map(convertToPrintedText));
  });
});

test.describe('in a week that spans February and March', () => {
  test.beforeEach(async ({phone}) => {
    await setClockToMorning(phone, '2040-02-28');
    await phone.setUp({printer: null});
    await recordTwoTrips(phone);
    await setClockToMorning(phone, '2040-03-01');
    await startNextTrip(phone);
    await sellDrafts(phone, [draftOf(1, 4)]);
    await openFromMenu(phone, 'Home');
    await phone.openTab('Reports');
  });

  test('the weekly report totals both months', async ({phone}) => {
    await showReport(phone, 'Week');
    await expectFigures(phone, ['Sales: ₱90.00']);
  });

  test('a future week cannot be opened', async ({phone}) => {
    await showReport(phone, 'Week');
    await expect(phone.button('Next week')).toBeDisabled();
  });

  test('a bar of the chart opens its daily report', async ({phone}) => {
    await showReport(phone, 'Week');
    const chart = phone.screen.getByRole('slider', {name: 'Sales by day'});
    await expect(chart).toHaveAttribute(
      'aria-valuetext',
      'Tue, Feb 28: ₱73.00',
    );
    await chart.click();
    await phone.button('Thu, Mar 1: ₱17.00').click();
    await expect(phone.text('Today', {exact: true})).toBeVisible();
  });

  test('a selected bar is reset to the highest when the tab changes', async ({
    phone,
  }) => {
    await showReport(phone, 'Week');
    const chart = phone.screen.getByRole('slider', {name: 'Sales by day'});
    await chart.click();
    await expect(chart).toHaveAttribute('aria-valuenow', '3');
    await showReport(phone, 'Month');
    await expect(chart).toHaveAttribute('aria-valuenow', '0');
  });

  test('a preloaded month includes a sale made after Reports opened', async ({
    phone,
  }) => {
    await expectFigures(phone, ['Sales: ₱17.00']);
    await sellDrafts(phone, [draftOf(1, 4)]);
    await showReport(phone, 'Month');
    await expectFigures(phone, ['Sales: ₱34.00']);
  });

  test("an earlier month leads through its day and trip to the trip's tickets", async ({
    phone,
  }) => {
    await showReport(phone, 'Month');
    await expectFigures(phone, ['Sales: ₱17.00']);
    await phone.button('Previous month').click();
    await phone.button(/28.*₱73.00, 4 tickets/).click();
    await phone.button(/₱48.00, .*#1-3/).click();
    await expect(phone.heading('Trip report')).toBeVisible();
    await expectFigures(phone, ['Sales: ₱48.00', 'Net: ₱28.00']);
    await phone.button(/^Tickets/).click();
    await expect(phone.button(/#3/)).toContainText('₱14.00');
  });
});

test('a report of 40 stages lists five until Show all is tapped', async ({
  phone,
}) => {
  await phone.setUp({
    routes: [testRoute({stages: lineOfStops(40)})],
    printer: null,
  });
  await sellDrafts(
    phone,
    Array.from({length: 39}, (_, index) => draftOf(index + 1, index + 2)),
  );
  await openFromMenu(phone, 'Reports');
  const seventhStage = getFigure(phone, 'Stop 7: ₱13.00, 1 on, 1 off');
  await expectFigures(phone, ['Stop 5: ₱13.00, 1 on, 1 off']);
  await expect(seventhStage).toBeHidden();
  await phone.button('Show all 40').click();
  await expect(seventhStage).toBeVisible();
});
