import {requestPinCode, verifyPinCode} from '@farestub/core/api/phone';
import {outcomeOf, serverForSuite} from '../../../test/support/serverSuite';

const server = serverForSuite();
let operator, device;

beforeEach(async () => {
  operator = await server.createOperator();
  device = await server.linkDevice(operator);
});

const ask = async () => {
  await server.call(requestPinCode, {}, device.deviceToken);
  return /Code: (\d{6})\n/.exec(server.mails.at(-1).text)[1];
};
const enter = (code, on = device) =>
  outcomeOf(server.call(verifyPinCode, {body: {code}}, on.deviceToken));

it('mails the administrators a code that works once, on that phone', async () => {
  const code = await ask();
  expect(server.mails.at(-1).to).toEqual([operator.admin.email]);
  expect(await enter(code, await server.linkDevice(operator))).toBe(
    '400 codeExpired',
  );
  const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
  const outcomes = await Promise.all([enter(spaced), enter(spaced)]);
  expect(outcomes.sort()).toEqual(['400 codeExpired', 'ok']);
});

it('allows five tries', async () => {
  const code = await ask();
  const outcomes = await Promise.all(Array.from({length: 8}, () => enter('1')));
  expect(outcomes.filter(each => each === '400 codeWrong')).toHaveLength(5);
  expect(await enter(code)).toBe('400 codeExpired');
});

it('expires after 15 minutes', async () => {
  const code = await ask();
  server.clock.advance(15 * 60_000);
  expect(await enter(code)).toBe('400 codeExpired');
});

it('mails a phone five codes an hour, of which the last counts', async () => {
  const codes = [];
  while (codes.length < 5) {
    codes.push(await ask());
  }
  expect(await outcomeOf(ask())).toBe('429 throttled');
  expect(await enter(codes.find(code => code !== codes[4]))).toBe(
    '400 codeWrong',
  );
  expect(await enter(codes[4])).toBe('ok');
});
