import {agoOf, createFormat} from './format';

const MANILA = {
  currency: {code: 'PHP', decimals: 2 as const},
  timeZone: 'Asia/Manila',
};

afterEach(() => jest.useRealTimers());

it('puts 06:00 in UTC+8 on that local day', () => {
  const instant = '2027-01-07T22:00:00.000Z';
  jest.useFakeTimers({now: Date.parse(instant)});
  const format = createFormat(MANILA, 'en-GB');
  expect(format.today()).toBe('2027-01-08');
  expect(format.dateTime(instant)).toBe('8 Jan 2027, 06:00');
});

it('keeps a calendar day as it is, west of Greenwich too', () => {
  const format = createFormat({...MANILA, timeZone: 'America/Lima'}, 'en-GB');
  expect(format.day('2027-01-01')).toBe('1 Jan 2027');
  expect(format.period({from: '2027-02-01', to: '2027-02-28'})).toBe(
    'February 2027',
  );
});

it("shows a trip's own currency over the operator's", () => {
  const {money, roughMoney} = createFormat(MANILA, 'en-US');
  expect(money(1700)).toBe('₱17.00');
  expect(money(1700, {code: 'JPY', decimals: 0})).toBe('¥1,700');
  expect(roughMoney(1_250_000, MANILA.currency)).toBe('₱12.5K');
});

it.each([
  [-5, 'Just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [48 * 60, '2 days ago'],
])('calls %d minutes "%s"', (minutes, words) => {
  expect(agoOf(minutes * 60_000)).toBe(words);
});
