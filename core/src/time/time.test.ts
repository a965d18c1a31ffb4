import {listDays, localDay, periodOf, shiftDay} from '.';

test('06:00 in UTC+8 is on the local day, not the day before', () => {
  expect(localDay(Date.parse('2027-03-09T22:00:00Z'), 480)).toBe('2027-03-10');
  expect(localDay(Date.parse('2027-03-10T02:00:00Z'), -300)).toBe('2027-03-09');
});

test('weeks run from Monday, and months know leap years', () => {
  expect(periodOf('week', '2027-01-03')).toEqual({
    from: '2026-12-28',
    to: '2027-01-03',
  });
  expect(listDays(periodOf('month', '2028-02-10'))).toHaveLength(29);
  expect(shiftDay('2027-03-31', -1, 'month')).toBe('2027-02-28');
});
