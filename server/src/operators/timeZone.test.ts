import {getSettings, saveSettings} from '@farestub/core/api/network';
import {NOW, payingOperator} from '../../../test/support/payments';
import {outcomeOf, serverForSuite} from '../../../test/support/serverSuite';
import {enrol, parseEnrolment} from './enrol';

const server = serverForSuite({now: () => Date.parse(NOW)});
let operator;

beforeAll(async () => {
  operator = await payingOperator(server);
});

const saveTimeZone = async timeZone =>
  operator.admin(saveSettings, {
    body: {...(await operator.admin(getSettings, {})), timeZone},
  });

test.each(['IST', 'PST', 'VST'])(
  'the abbreviation %s is refused',
  async timeZone => {
    expect(await outcomeOf(saveTimeZone(timeZone))).toBe('422 timeZoneUnknown');
  },
);

test('operator:create refuses an abbreviation', async () => {
  const args =
    '--code BAY --name Bay --email bay@example.com --currency PHP --time-zone PST';
  await expect(
    enrol(server.deps, parseEnrolment(args.split(' '))),
  ).rejects.toMatchObject({code: 'timeZoneUnknown'});
});

test.each([
  ['asia/kolkata', 'Asia/Kolkata'],
  ['utc', 'UTC'],
])('%s is stored as %s', async (input, expected) => {
  expect((await saveTimeZone(input)).timeZone).toBe(expected);
});

test('bookings work under an alias that PostgreSQL does not know', async () => {
  await saveTimeZone('US/Pacific-New');
  expect(await outcomeOf(operator.book())).toBe('ok');
});
