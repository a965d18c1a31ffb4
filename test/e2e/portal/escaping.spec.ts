import {
  aCashUp,
  anAudit,
  anExpense,
  anInspection,
  anItinerary,
} from '../../support/records';
import {lineOfStops} from '../../support/routes';
import {expect, test} from './support';

/** Both a spreadsheet formula and an HTML tag. */
const UNSAFE_NAME = '=1+1<b>';

const EXPORTS = [
  {path: '/sales?by=conductor', buttonName: 'Export sales'},
  {path: '/sales', buttonName: 'Export tickets'},
  {path: '/trips', buttonName: 'Export trips'},
  {path: '/trips', buttonName: 'Export expenses'},
  {path: '/cash-ups', buttonName: 'Export CSV'},
  {path: '/inspections', buttonName: 'Export CSV'},
  {path: '/audit', buttonName: 'Export CSV'},
];

const REPORT_PATHS = [
  '/fleet',
  '/sales?by=conductor',
  '/trips',
  '/cash-ups',
  '/inspections',
  '/audit',
];

test.beforeEach(async ({portal, fleet}) => {
  const phone = await fleet.addPhone();
  const trip = fleet.newTrip({
    routeName: UNSAFE_NAME,
    staffName: UNSAFE_NAME,
    vehicleNo: UNSAFE_NAME,
    notes: UNSAFE_NAME,
  });
  const stops = lineOfStops(4).map(stop => ({...stop, name: UNSAFE_NAME}));
  await phone.send({
    trips: [trip],
    itineraries: [anItinerary(trip, stops)],
    tickets: [phone.ticket(trip, 1)],
    expenses: [anExpense(trip, {typeName: UNSAFE_NAME, note: UNSAFE_NAME})],
    inspections: [anInspection(trip, {inspector: UNSAFE_NAME})],
    cashUps: [aCashUp(trip)],
    audits: [anAudit({staffName: UNSAFE_NAME, details: {stage: UNSAFE_NAME}})],
  });
  await portal.signIn(fleet.operator);
});

test('every export prefixes a formula with an apostrophe', async ({portal}) => {
  for (const {path, buttonName} of EXPORTS) {
    await portal.open(path);
    const cells = (await portal.download(buttonName)).flat();
    expect(cells, `${path}: ${buttonName}`).toContain(`'${UNSAFE_NAME}`);
    expect(
      cells.filter(cell => cell.startsWith('=')),
      `${path}: ${buttonName}`,
    ).toEqual([]);
  }
});

test('every report renders an HTML tag as text', async ({page, portal}) => {
  for (const path of REPORT_PATHS) {
    await portal.open(path);
    await expect(page.getByRole('main'), path).toContainText(UNSAFE_NAME);
    // A parsed tag would leave the formula without the text `<b>` after it.
    await expect(page.getByRole('main'), path).not.toContainText(
      /=1\+1(?!<b>)/,
    );
  }
});
