import fc from 'fast-check';
import {sample} from '../../../test/fixtures/import/files';
import {
  faresOf,
  namesOf,
  optionsFor,
  problemsOf,
} from '../../../test/fixtures/import/results';
import {FareMatrix, packedRouteSchema} from '../model';
import {IMPORT_LIMITS, importText, isBlocked, pasteFares} from '.';

const read = (text, code) => importText(text, optionsFor('chart.csv', code));
const lines = text => text.replaceAll(' / ', '\n');

describe.each(['square.csv', 'triangle.csv', 'pairs.csv'])('%s', file => {
  const clean = sample(file);

  test('gives the stops and each fare once', () => {
    const {routes, problems, hasFares} = read(clean);
    expect(namesOf(routes[0])).toEqual([
      'Plaza',
      'Market Hall',
      'Santo Niño',
      'Pier',
    ]);
    expect(faresOf(routes[0])).toBe(
      '1-2:1300 1-3:1550 1-4:125000 2-3:1400 2-4:1700 3-4:1200',
    );
    expect(problems).toEqual([]);
    expect(hasFares).toBe(true);
  });

  test.each(
    Object.entries({
      'semicolons and decimal commas': clean
        .replaceAll(',', ';')
        .replaceAll('.', ',')
        .replaceAll('1250', '1.250'),
      tabs: clean.replaceAll(',', '\t'),
      'a BOM, sep= and Windows line ends': `\uFEFFsep=,\n${clean}`.replaceAll(
        '\n',
        '\r\n',
      ),
      titles: `Fares\nRoute,7\nValid from,1 May\n\n${clean}`,
      'empty rows and columns': clean
        .replace(/^/gm, ',')
        .replaceAll('\n', ',\n,,\n'),
      padding: clean
        .replaceAll(',', ' , ')
        .replaceAll('Market Hall', '"Market\u00A0Hall"'),
      'currency signs': clean
        .replaceAll('15.50', '₱15.50')
        .replaceAll('17', 'PHP 17')
        .replaceAll('13', '13/-'),
      'float noise': clean
        .replaceAll('15.50', '15.499999999999998')
        .replaceAll('1250', '1.25E+03'),
      'decomposed accents': clean.normalize('NFD'),
    }),
  )('reads the same with %s', (_, text) => {
    expect(read(text)).toEqual(read(clean));
  });
});

test.each([
  'A,1,2 / ,B,3 / ,,C',
  'Fares / A,P1,P2 / ,B,P3 / ,,C',
  'A,-,- / 1,B,- / 2,3,C',
  'A / B,1 / C,2,3',
  ',A,B,C / A,-,1,2 / B,-,-,3 / C,-,-,-',
  ',a,b,c / A / B,1 / C,2,3',
  ',B,C / A,1,2 / B,,3',
  'From/To,A,B / B,1 / C,2,3',
  'Stage,1,2,3 / A,,1,2 / B,1,,3 / C,2,3,',
  'No,Km,Stop,C,B,A / 1,0,A,2,1,0 / 2,4,B,3,0,1 / 3,9,C,0,3,2',
  'FARE (PHP),DESTINATION,ORIGIN / 3,C,B / 2,c,A / 1,b,a',
  ',A,B,C / A,*,1,2 / B,1,*,3 / C,2,3,*',
  '1,A / 2,1,B / 3,2,3,C',
  'Stage / 1,A / 2,1,B / 3,2,3,C',
  'KM / 0.0,A / 2.5,1,B / 9,2,3,C',
  'No,Km,Stop / 1,0,A / 2,4,1,B / 3,9,2,3,C',
  'No,Stage,, / 1,A,, / 2,B,1, / 3,C,2,3',
  'A,0 / B,1,0 / C,2,3,0',
  'A,- / B,1,- / C,2,3,-',
  'From,To,Fare / A,B,1 / ,C,2 / B,C,3',
  'From,To,Fare / A,B,1 / -do-,C,2 / B,C,3',
  'S.No,Boarding Point,Dropping Point,Fare Rs. / 1,A,B,1 / 2,A,C,2 / 3,B,C,3',
])('reads %s', text => {
  const {routes, problems} = read(lines(text));
  expect(problems).toEqual([]);
  expect(namesOf(routes[0])).toEqual(['A', 'B', 'C']);
  expect(faresOf(routes[0])).toBe('1-2:100 1-3:200 2-3:300');
});

test('keeps a return fare that differs, and a fare of 0', () => {
  expect(faresOf(read(lines(',A,B / A,,0 / B,2,')).routes[0])).toBe(
    '1-2:0 2-1:200',
  );
});

test('a row of distances under the stop names is not a stop', () => {
  const [route] = read(lines(',A,B,C / Km,0,3,7 / A,,1,2 / B,,,3 / C')).routes;
  expect(namesOf(route)).toEqual(['A', 'B', 'C']);
});

test('a loop names its first stop twice', () => {
  const [route] = read(lines(',A,B,C / B,1 / C,2,3 / A,4,5,6')).routes;
  expect(namesOf(route)).toEqual(['A', 'B', 'C', 'A']);
  expect(faresOf(route)).toBe(
    '1-2:100 1-3:200 1-4:400 2-3:300 2-4:500 3-4:600',
  );
});

test.each([
  ['7.000', 'VND', 7000],
  ['1,200', 'JPY', 1200],
  ['1.250', 'KWD', 1250],
  ['2,-', 'EUR', 200],
])('%s in %s is %i minor units', (cell, code, amount) => {
  expect(faresOf(read(`From;To;Fare\nA;B;${cell}`, code).routes[0])).toBe(
    `1-2:${amount}`,
  );
});

test.each([
  ['Title /  / From,To,Fare / A,B,1.250', 'error fareAmbiguous 4', '1.250'],
  ['From,To,Fare / A,B,12,50', 'error rowTooWide 2', '12,50'],
  ['From,To,Fare / A,B,-5', 'error fareInvalid 2', '-5'],
  ['From,To,Fare / A,B,50¢', 'error fareInvalid 2', '50¢'],
  ['From,To,Fare / A,B,1.2345', 'error fareDecimals 2', '1.2345'],
  [
    'From,To,Fare / A,B,€2',
    'error currencyDiffers 2',
    'EUR, but your currency is PHP',
  ],
  ['From,To,Fare / A,B,1 / a,b,2', 'error fareConflict 3', 'row 2'],
  ['From,To,Fare / ,B,1 / B,C,2', 'error cellEmpty 2', 'From'],
  ['From,To,Fare / A,B,1 / A,, / B,C,2', 'error cellEmpty 3', 'To'],
  [
    'From,To,Fare / A,B,1 / Includes VAT,, / By J. Cruz',
    'warning rowSkipped 3',
    'Includes VAT',
  ],
  ['From,To / A,B', 'error columnMissing 1', 'Fare'],
  ['From,To,Fare / "A,B,1 / B,C,2', 'error quoteUnclosed 2', 'quotation'],
  ['From,To,Fare / A,B,1 / A,C,2', 'warning orderGuessed 2', 'order'],
  [
    ',A,B,Pier / A,0,1,2 / B,1,0,3 / Peir,2,3,0',
    'error chartNameUnpaired 1',
    'Pier',
  ],
  [',A,B / A,0,1,50 / B,1,0', 'error fareWithoutStop 2', '50'],
  ['A,ask,2 / ,B,3 / ,,C', 'error fareInvalid 1', 'ask'],
  ['A / 1,B / -,3,C', 'warning faresMissing', '1 of its 3'],
  ['1,2 / 3,4', 'error layoutUnknown 1', 'header'],
  ['Stop / Ni\uFFFDo / Pier', 'error notUtf8', 'CSV UTF-8'],
  [' / ,,', 'error fileEmpty', 'empty'],
])('%s gives %s', (text, problem, words) => {
  const result = read(lines(text));
  expect(problemsOf(result)[0]).toBe(problem);
  expect(result.problems[0].message).toContain(words);
  expect(result.routes).toHaveLength(problem.startsWith('error') ? 0 : 1);
});

const many = (length, rowOf) =>
  Array.from({length}, (_, index) => rowOf(index)).join('\n');

test.each([
  ['fileTooLarge', 'x'.repeat(IMPORT_LIMITS.textBytes + 1)],
  ['tooManyRows', 'A\n'.repeat(IMPORT_LIMITS.rows + 1)],
  ['tooManyCells', ','.repeat(IMPORT_LIMITS.cells)],
  ['tooManyStages', many(301, index => `${'1,'.repeat(index)}Stop ${index}`)],
  [
    'tooManyRoutes',
    `Route,From,To,Fare\n${many(5001, index => `${index},A,B,1`)}`,
  ],
])('refuses with %s', (code, text) => {
  expect(read(text).problems.map(problem => problem.code)).toEqual([code]);
});

test('lists the first problems of a kind and counts the rest', () => {
  const {problems} = read(`From,To,Fare\n${many(100, () => 'A,B,ask')}`);
  expect(problems).toHaveLength(IMPORT_LIMITS.problemsListed + 1);
  expect(problems.at(-1).code).toBe('moreProblems');
});

test('a blocked import does not count the missing-fare warnings that it omits', () => {
  const rows = many(100, index => `R${index},A,B,1\nR${index},B,C,1`);
  const {problems} = read(`Route,From,To,Fare\n${rows}\nR1,A,C,ask`);
  expect(problems.map(({code}) => code)).toEqual(['fareInvalid']);
});

test('any cells give valid routes or an error', () => {
  const cell = fc.constantFrom(
    ...',,,A,B,C,a,1,2,3.5,-,.,Stop,From,To,Fare,Lat,Lng,Route,Total'.split(
      ',',
    ),
  );
  fc.assert(
    fc.property(
      fc.array(fc.array(cell, {maxLength: 5}), {maxLength: 6}),
      rows => {
        const result = read(rows.join('\n'));
        expect(isBlocked(result)).toBe(result.routes.length === 0);
        result.routes.forEach(route => packedRouteSchema.parse(route));
        expect(JSON.stringify(result.problems)).not.toContain('undefined');
      },
    ),
    {seed: 1, numRuns: 1500},
  );
});

describe('pasting into a grid', () => {
  const fares = new FareMatrix(3, [
    {fromOrder: 1, toOrder: 2, amount: 9},
    {fromOrder: 1, toOrder: 3, amount: 8},
  ]);
  const paste = (text, fromOrder, toOrder) =>
    pasteFares(fares, text, {fromOrder, toOrder}, optionsFor().currency)
      .cells()
      .map(Object.values);

  test('an empty cell keeps, a dash clears, and the diagonal is skipped', () => {
    expect(paste('\t-\r\n0\t12,50\r\n', 1, 2)).toEqual([
      [1, 2, 9],
      [2, 3, 1250],
    ]);
  });

  test('a column of decimal commas is one column', () => {
    expect(paste('1,50\n2,50', 1, 3)).toEqual([
      [1, 2, 9],
      [1, 3, 150],
      [2, 3, 250],
    ]);
  });

  test('a bad cell or a block too large changes nothing', () => {
    expect(() => paste('1\task', 1, 2)).toThrow('"ask" is not a fare');
    expect(() => paste('1\t2', 1, 3)).toThrow('do not fit');
    expect(fares.get(1, 2)).toBe(9);
  });
});
