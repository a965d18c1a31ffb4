import {parseIntegerOptions} from './arguments';

const DEFINITIONS = {
  seed: {defaultValue: 1, min: 0, max: 99},
  days: {defaultValue: 2, min: 1, max: 30},
};

test('uses the default for an omitted option', () => {
  expect(parseIntegerOptions(['--seed', '0'], DEFINITIONS)).toEqual({
    seed: 0,
    days: 2,
  });
});

test.each(['0', '31', '1.5', '-1', 'ten', ''])('rejects --days=%s', text => {
  expect(() => parseIntegerOptions([`--days=${text}`], DEFINITIONS)).toThrow(
    `--days must be an integer from 1 to 30, got "${text}"`,
  );
});

test('rejects an unknown option', () => {
  expect(() => parseIntegerOptions(['--day', '3'], DEFINITIONS)).toThrow(
    "Unknown option '--day'",
  );
});
