import {PESO} from '../../../test/support/routes';
import {likelyNotes} from './likelyNotes';

test.each([
  [1700, PESO, [2000, 5000, 10000, 20000]],
  [2000, PESO, [5000, 10000, 20000, 50000]],
  [13500, PESO, [15000, 20000, 50000, 100000]],
  [7000, {code: 'VND', decimals: 0}, [8000, 10000, 20000, 50000]],
  [250, {code: 'KWD', decimals: 3}, [1000, 2000, 5000, 10000]],
] as const)('the sums offered for %i %j', (total, currency, sums) => {
  expect(likelyNotes(total, currency)).toEqual(sums);
});
