import {anItinerary} from '../../support/records';
import {lineOfStops} from '../../support/routes';
import {sendMorning} from './morning';
import {expect, test} from './support';

test('the live fleet follows a bus by itself, through a dropped connection', async ({
  page,
  portal,
  backend,
  fleet,
}) => {
  const {phone, trip} = await sendMorning(fleet);
  await portal.signIn(fleet.operator);
  const bus = page.getByRole('listitem');
  await expect(bus).toContainText(
    /BUS 101.*3on board₱48\.00.*14\.5098, 121\.0000/,
  );
  await expect(
    bus.getByRole('img', {
      name: 'At Market, stage 2 of 4 from Terminal to Harbor',
    }),
  ).toBeVisible();

  await page.route('**/operator/fleet*', route => route.abort());
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('alert')).toContainText(
    'The server cannot be reached',
  );
  await expect(bus).toContainText('Market');
  await page.unrouteAll();

  await phone.send({
    trips: [{...trip, rev: 2, currentStageOrder: 3}],
    tickets: [phone.ticket(trip, 7)],
  });
  backend.clock.advance(600_000);
  await page.clock.fastForward(630_000);
  await expect(bus).toContainText(/Silent.*School.*₱65\.00.*10 min ago/);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a large fleet is paged and searched, and a reverse trip runs from the far end', async ({
  page,
  portal,
  fleet,
}) => {
  for (let number = 101; number <= 130; number++) {
    const trip = fleet.newTrip({
      vehicleNo: `BUS ${number}`,
      direction: 'reverse',
      currentStageOrder: 3,
    });
    await (
      await fleet.addPhone()
    ).send({trips: [trip], itineraries: [anItinerary(trip)]});
  }
  await portal.signIn(fleet.operator);
  const buses = page.getByRole('listitem');
  await expect(buses).toHaveCount(25);
  await expect(portal.tile('Buses')).toContainText('30');
  await portal.press('Page 2');
  await expect(buses).toHaveCount(5);
  await page.getByRole('searchbox').fill('107');
  await expect(buses).toHaveText([/BUS 107/]);
  await expect(
    buses.getByRole('img', {
      name: 'At School, stage 2 of 4 from Harbor to Terminal',
    }),
  ).toBeVisible();
});

test("sales drill down to a ticket, in the operator's days and times", async ({
  page,
  portal,
  fleet,
}) => {
  await sendMorning(fleet);
  await portal.signIn(fleet.operator, '/sales');
  await expect(portal.tile('Sales')).toContainText('₱82.005 tickets, 1 void');
  await expect(portal.tile('Net')).toContainText('₱77.00');
  await expect(portal.row('Jan 8, 2027')).toContainText('₱48.00');
  for (const [group, row, amount] of [
    ['Week', 'Jan 4', '₱82.00'],
    ['Month', 'Jan 1', '₱82.00'],
    ['Route', 'Terminal - Harbor', '₱82.00'],
    ['Conductor', 'Dan Lim', '₱34.00'],
    ['Vehicle', 'BUS 202', '₱34.00'],
  ] as const) {
    await portal.segment(group);
    await expect(portal.row(row)).toContainText(amount);
  }

  await page.getByRole('button', {name: /^Period/}).click();
  await portal.fill({'First day': '2020-01-01'});
  await portal.press('Show these days');
  await expect(portal.field('Last day')).toHaveAccessibleDescription(
    'At most 400 days',
  );
  await portal.press('Today');
  await portal.choose('Conductor', 'Ana');
  await expect(page).toHaveURL(/staffId/);
  await page.reload();
  await expect(portal.field('Conductor')).toHaveValue(/Ana Reyes/);
  await expect(portal.tile('Sales')).toContainText('₱48.00');
  expect((await portal.download('Export sales')).slice(1)).toEqual([
    expect.arrayContaining(['BUS 101', '48.00']),
  ]);

  await page.getByRole('link', {name: 'BUS 101'}).click();
  await expect(portal.row('Under way')).toContainText(/6:00\sAM/i);
  await page.getByRole('link', {name: 'R1 · Terminal - Harbor'}).click();
  await expect(
    page.getByRole('img', {name: '2 GPS pings over 4 stops'}),
  ).toBeVisible();
  await expect(portal.tile('Net')).toContainText('₱43.00');
  await expect(portal.row('1 × Child')).toContainText(
    /Terminal → Harbor.*₱14\.00/,
  );
  await expect(portal.row('Voided: Wrong stop')).toBeVisible();
  await expect(portal.row('Toll')).toContainText('₱5.00');
  await expect(portal.row('Ben Cruz')).toContainText('1 without a ticket');
});

test('cash-ups, inspections and the audit trail are listed and exported', async ({
  page,
  portal,
  fleet,
}) => {
  await sendMorning(fleet);
  await portal.signIn(fleet.operator, '/cash-ups');
  await expect(portal.row('Ana Reyes')).toContainText(
    '₱43.00₱41.00₱2.00 short',
  );
  expect((await portal.download('Export CSV'))[1]).toContain('41.00');

  await page.getByRole('link', {name: 'Inspections'}).click();
  await expect(portal.row('Ben Cruz')).toContainText(
    /Market.*1 without a ticket/,
  );
  expect((await portal.download('Export CSV'))[1]).toContain('Ben Cruz');

  await page.getByRole('link', {name: 'Audit trail'}).click();
  await expect(portal.row('Stage lock reset')).toContainText('At Terminal');
  await portal.field('Kind of event').selectOption('Ticket voided');
  await expect(portal.row('Stage lock reset')).toBeHidden();
  await expect(portal.row('Ticket voided')).toContainText(
    'Serial 6, ₱17.00: Wrong stop',
  );
  expect(await portal.download('Export CSV')).toHaveLength(2);
});

test('a stop named like a formula or a tag stays text', async ({
  page,
  portal,
  fleet,
}) => {
  const names = ['=1+1', '<i>Market</i>', 'School', '<b>'];
  await sendMorning(
    fleet,
    lineOfStops(4).map((stop, index) => ({...stop, name: names[index]!})),
  );
  await portal.signIn(fleet.operator);
  await expect(page.getByRole('listitem')).toContainText(
    /<i>Market<\/i>.*=1\+1<b>/,
  );
  await page.getByRole('link', {name: 'BUS 101'}).click();
  await expect(portal.row('1 × Child')).toContainText('=1+1 → <b>');
  await page.getByRole('link', {name: 'Inspections'}).click();
  await expect(portal.row('BUS 101')).toContainText('<i>Market</i>');

  await page.getByRole('link', {name: 'Sales'}).click();
  const cells = (await portal.download('Export tickets')).flat();
  expect(cells).toEqual(expect.arrayContaining(["'=1+1", '<b>']));
  expect(cells.filter(cell => cell.startsWith('='))).toEqual([]);
});

test('a mangled address falls back or says what is wrong', async ({
  page,
  portal,
  fleet,
}) => {
  await sendMorning(fleet);
  await portal.signIn(
    fleet.operator,
    '/sales?from=soon&to=2027-13-45&by=moon&page=99',
  );
  await expect(portal.row('Jan 8, 2027')).toContainText('₱48.00');
  await portal.open('/trips/00000000-0000-4000-8000-000000000000');
  await expect(page.getByRole('alert')).toContainText('trip');
  await portal.open('/nowhere');
  await expect(page).toHaveTitle('Page not found · Farestub');
});
