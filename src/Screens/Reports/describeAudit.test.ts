import {AUDIT_KINDS} from '@farestub/core/model';
import {createI18n} from '../../i18n/i18n';
import {createFormat} from '../../lib/format';
import {describeAudit} from './describeAudit';

const {t} = createI18n('en');
const format = createFormat('en-PH', {decimal: '.', grouping: ','}, () => 480);

const CLOCK_CHANGE = {
  from: '2027-01-07T02:00:00.000Z',
  to: '2027-01-06T01:30:00.000Z',
};
const CLOCK_CHANGE_TEXT = 'From Jan 7, 2027, 10:00 AM to Jan 6, 2027, 9:30 AM';

const CASES = [
  [
    'void',
    {
      serial: 1204,
      amount: 1700,
      currency: 'PHP',
      decimals: 2,
      reason: 'Wrong stop',
    },
    'Ticket #1204 voided',
    '₱17.00 · Wrong stop',
  ],
  [
    'stageBack',
    {from: 'School', to: 'Market'},
    'Moved back to an earlier stage',
    'From School to Market',
  ],
  ['lockReset', {stage: 'School'}, 'Stage lock reset', 'At School'],
  [
    'fareEdit',
    {subject: 'route', action: 'deleted', name: 'R1'},
    'Route deleted',
    'R1',
  ],
  [
    'configEdit',
    {subject: 'template', action: 'saved', name: ''},
    'Header or footer changed',
    '',
  ],
  [
    'configEdit',
    {subject: 'unknownSubject', action: 'saved'},
    'Settings changed',
    '',
  ],
  ['clockJump', CLOCK_CHANGE, 'The clock was set back', CLOCK_CHANGE_TEXT],
  [
    'clockAccepted',
    CLOCK_CHANGE,
    'The clock was confirmed as right',
    CLOCK_CHANGE_TEXT,
  ],
  [
    'modeChange',
    {mode: 'linked', operator: 'Bayline'},
    'Linked to an operator',
    'Bayline',
  ],
  [
    'modeChange',
    {mode: 'standalone', operator: ''},
    'Switched to standalone',
    '',
  ],
  ['restore', {records: 4200}, 'Backup restored', '4,200 records'],
  [
    'powerCut',
    {commits: 3, lost: 0},
    'Recovered after a power cut',
    'Changes recovered: 3. Lost: 0.',
  ],
] as const;

test.each(CASES)(
  '%s %j has a readable title and detail',
  (kind, details, expectedTitle, expectedDetail) => {
    const {title, detail} = describeAudit({kind, details}, t, format);
    expect(title).toBe(expectedTitle);
    expect(detail.replace(/\s/g, ' ')).toBe(expectedDetail);
  },
);

test('every audit kind has a test case', () => {
  expect(new Set(CASES.map(([kind]) => kind))).toEqual(new Set(AUDIT_KINDS));
});
