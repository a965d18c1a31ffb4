import {createStopLabels} from './stopLabels';

test('short names are unchanged', () => {
  const names = ['Market, Imus', 'School, Imus'];
  expect(createStopLabels(names)).toEqual(names);
});

test('long names that are not addresses are unchanged', () => {
  const names = [
    'Southern Industrial Park Gate 1',
    'Southern Industrial Park Gate 2',
  ];
  expect(createStopLabels(names)).toEqual(names);
});

test('a landmark loses its street and town', () => {
  expect(
    createStopLabels(['General Hospital, Acacia Street, San Roque']),
  ).toEqual(['General Hospital']);
});

test('stops along one road are labelled by their cross street or landmark', () => {
  expect(
    createStopLabels([
      'General Luna Highway / Acacia Street Intersection, San Roque',
      'General Luna Highway cor. Narra Street, San Roque',
      'General Luna Highway near Town Hall, San Roque',
    ]),
  ).toEqual(['Acacia Street', 'Narra Street', 'Town Hall']);
});

test('both streets are kept when they fit, with the cross street first', () => {
  expect(
    createStopLabels([
      'Luna Road / Main Intersection, San Roque',
      'Luna Road / Narra Intersection, San Roque',
    ]),
  ).toEqual(['Main / Luna Road', 'Narra / Luna Road']);
});

test('both streets are kept when each also names another stop', () => {
  expect(
    createStopLabels([
      'General Luna Highway, San Roque',
      'General Luna Highway / Acacia Boulevard, San Roque',
      'Acacia Boulevard, San Roque',
    ]),
  ).toEqual([
    'General Luna Highway',
    'General Luna Highway / Acacia Boulevard',
    'Acacia Boulevard',
  ]);
});

test('the town is kept when it alone distinguishes two stops', () => {
  expect(
    createStopLabels([
      'Luna Highway, San Roque, Cavite',
      'Luna Highway, Santa Cruz, Cavite',
    ]),
  ).toEqual(['Luna Highway, San Roque', 'Luna Highway, Santa Cruz']);
});
