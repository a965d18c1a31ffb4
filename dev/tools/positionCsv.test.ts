import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {readPositionCsv} from './positionCsv';

const directory = mkdtempSync(join(tmpdir(), 'position-csv-'));
afterAll(() => rmSync(directory, {recursive: true}));

const readFixes = text => {
  const path = join(directory, 'fixes.csv');
  writeFileSync(path, text);
  return readPositionCsv(path, 'epoch_s', 'accuracy_m');
};

test.each([
  ['a plain file', 'epoch_s,lat,lng\n12,42.375703,141.03'],
  ['headers written as words', 'Epoch S,Lat,Lng\n12,42.375703,141.03'],
  ['exponents', 'epoch_s,lat,lng\n12,4.2375703E+01,1.4103e2'],
  [
    'a title, semicolons and decimal commas',
    'Drive 1\r\nepoch_s;lat;lng\r\n12;42,375703;141,03',
  ],
])('reads %s', (_, text) => {
  expect(readFixes(text)).toEqual([
    {epoch_s: 12, lat: 42.375703, lng: 141.03, accuracy_m: null},
  ]);
});

test('reads a record without coordinates', () => {
  expect(readFixes('epoch_s,lat,lng\n12,,')).toMatchObject([
    {lat: null, lng: null},
  ]);
});

test.each([
  ['no records below the header', 'epoch_s,lat,lng\n'],
  ['record 1 must have both lat and lng', 'epoch_s,lat,lng\n12,,141.03'],
  ['lat of record 1 is "NaN"', 'epoch_s,lat,lng\n12,NaN,141.03'],
])('throws: %s', (expectedMessage, text) => {
  expect(() => readFixes(text)).toThrow(expectedMessage);
});
