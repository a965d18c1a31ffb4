import {stopLabels} from './stopLabels';

test('short names, and long ones that share nothing, stay whole', () => {
  const names = [
    'Market, Imus',
    'School, Imus',
    'Saint Michael the Archangel Parish',
  ];
  expect(stopLabels(names)).toEqual(names);
});

test('an address keeps the part that its neighbours lack', () => {
  expect(
    stopLabels([
      'General Luna National Highway / Acacia Street, San Roque',
      'General Luna National Highway / Narra Street, San Roque',
      'General Luna National Highway, Santa Cruz',
    ]),
  ).toEqual([
    'Acacia Street',
    'Narra Street',
    'Santa Cruz, General Luna National Highway',
  ]);
});

test('names that differ only at the end keep their end', () => {
  expect(
    stopLabels([
      'Southern Industrial Park Gate 1',
      'Southern Industrial Park Gate 2',
    ]),
  ).toEqual(['Southern …Park Gate 1', 'Southern …Park Gate 2']);
});
