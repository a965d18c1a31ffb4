import {keysOver, narrowingTo} from './groups';

const JANUARY = {from: '2027-01-01', to: '2027-01-12'};

it('charts every week of a period, with or without sales', () => {
  expect(keysOver('week', JANUARY)).toEqual([
    '2026-12-28',
    '2027-01-04',
    '2027-01-11',
  ]);
});

it('drills into only the days of a week that its row counted', () => {
  const filter = {...JANUARY, groupBy: 'week' as const};
  expect(narrowingTo({key: '2026-12-28', label: ''}, filter)).toEqual({
    from: '2027-01-01',
    to: '2027-01-03',
  });
  expect(narrowingTo({key: '2027-01-11', label: ''}, filter)).toEqual({
    from: '2027-01-11',
    to: '2027-01-12',
  });
});
