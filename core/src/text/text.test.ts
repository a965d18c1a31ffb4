import {codeKey, createSearch, sortNaturally} from '.';

test('a code matches whatever its letter case, spaces or dashes', () => {
  expect([' mp-00 12', 'MP–0012', 'ＭＰ００１２'].map(codeKey)).toEqual([
    'MP0012',
    'MP0012',
    'MP0012',
  ]);
});

test('a search needs every word, in any order, without accents', () => {
  const search = createSearch(
    ['Parañaque - Cubao', 'Pasay - Cubao'],
    name => name,
  );
  expect(search(' cubao PARANA')).toEqual(['Parañaque - Cubao']);
  expect(search('')).toHaveLength(2);
});

test('codes sort as people count', () => {
  expect(sortNaturally(['R10', 'r2', '100', 'R2A', '9', 'Ñ1'], String)).toEqual(
    ['9', '100', 'Ñ1', 'r2', 'R2A', 'R10'],
  );
});

test.each(['MP-٠٩', 'MP-۰۹', 'MP-०९', 'MP-๐๙'])(
  'the code %s matches its ASCII digits',
  typed => {
    expect(codeKey(typed)).toBe('MP09');
  },
);

test('a search in Arabic digits matches ASCII digits', () => {
  expect(createSearch(['12 Market', '13 School'], String)('١٢')).toEqual([
    '12 Market',
  ]);
});
