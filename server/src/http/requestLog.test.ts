import {getBooking, mailBooking} from '@farestub/core/api/bookings';
import {NOW, payingOperator} from '../../../test/support/payments';
import {until} from '../../../test/support/serverProcess';
import {outcomeOf, serverForSuite} from '../../../test/support/serverSuite';
import {createLogger} from '../logger';

let logOutput = '';
const server = serverForSuite({
  logger: createLogger('info', {write: line => void (logOutput += line)}),
  mailer: null,
  now: () => Date.parse(NOW),
});

test('a booking lookup is logged without the booking code', async () => {
  const operator = await payingOperator(server);
  const {code} = await operator.book();

  await operator.admin(getBooking, {params: {code}});

  await until(() => logOutput.includes('"path":"/bookings/'));
  expect(logOutput).not.toContain(code);
});

test('a failed request is logged without the booking code', async () => {
  const operator = await payingOperator(server);
  const {code} = await operator.book();

  const outcome = await outcomeOf(
    operator.admin(mailBooking, {
      params: {code},
      body: {email: 'liza@example.com'},
    }),
  );

  expect(outcome).toBe('503 mailUnavailable');
  expect(logOutput).toContain('A request failed');
  expect(logOutput).not.toContain(code);
});
