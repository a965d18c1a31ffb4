import {AUDIT_KINDS} from '@farestub/core/model';
import {createFormat} from '../../format';
import {describeAudit} from './auditWords';

const format = createFormat(
  {currency: {code: 'PHP', decimals: 2}, timeZone: 'Asia/Manila'},
  'en-GB',
);

it.each([
  [
    'fareEdit',
    {subject: 'route', action: 'deleted', name: 'R1'},
    'Deleted the route "R1"',
  ],
  [
    'configEdit',
    {subject: 'template', action: 'saved', name: ''},
    'Changed the ticket header and footer',
  ],
  [
    'clockJump',
    {from: '2027-01-07T22:00:00.000Z', to: '2027-01-01T00:00:00.000Z'},
    'From 8 Jan 2027, 06:00 to 1 Jan 2027, 08:00',
  ],
  ['powerCut', {commits: 3, lost: 0}, '3 saves recovered, none lost'],
] as const)('puts a %s into words', (kind, details, words) => {
  expect(describeAudit({kind, details}, format)).toBe(words);
});

it.each(AUDIT_KINDS)('lets no malformed %s break the page', kind => {
  const details = {from: 'soon', amount: 'much', currency: '??', decimals: 99};
  expect(() => describeAudit({kind, details}, format)).not.toThrow();
});
