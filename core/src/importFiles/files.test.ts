import {feedZip, sample, workbook} from '../../../test/fixtures/import/files';
import {
  faresOf,
  namesOf,
  optionsFor,
  problemsOf,
} from '../../../test/fixtures/import/results';
import {IMPORT_LIMITS, importText} from '../import';
import {importFile} from '.';

const read = (file, code) => importFile(file, optionsFor('Line 5.xlsx', code));
const pairs = fare =>
  workbook({Sheet1: [[], ['From', 'To', 'Fare'], ['A', '<b>', fare]]});

const [CHECKSUM, SIZE] = [16, 24];

/** Overwrites a field of a file's entry in the zip's directory. */
const stating = (zip, name, field, value) => {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(value, bytes.lastIndexOf(name) - 46 + field);
  return bytes;
};

describe('a workbook', () => {
  test.each([
    [0.1 + 0.2, 'PHP', 30],
    [1.125, 'KWD', 1125],
    ['12,50', 'EUR', 1250],
  ])('reads %j in %s as %i', async (cell, code, amount) => {
    const [route] = (await read(pairs(cell), code)).routes;
    expect([route.code, namesOf(route), faresOf(route)]).toEqual([
      'Line 5',
      ['A', '<b>'],
      `1-2:${amount}`,
    ]);
  });

  test.each([
    [{error: '#REF!'}, 'PHP', 'fareInvalid'],
    [1.125, 'JPY', 'fareDecimals'],
  ])('names the sheet and row of %j in %s', async (cell, currency, code) => {
    expect((await read(pairs(cell), currency)).problems).toMatchObject([
      {code, source: 'Sheet1', row: 3},
    ]);
  });

  test('reads every sheet, joins a chart to its stops, and passes over notes', async () => {
    const {routes, problems} = await read(
      workbook({
        Stops: [
          ['Stop', 'Lat', 'Lng'],
          ['A', 1.125, 2],
          ['B', 3, 4],
        ],
        Prices: [['A'], [5, 'B']],
        Express: [
          [null, 'C', 'D'],
          ['C', null, 7],
          ['D', 7, null],
        ],
        Notes: [['Checked in May'], ['Ask the depot']],
        Empty: [],
      }),
    );
    expect(
      routes.map(route => [route.code, route.stages[0].lat, faresOf(route)]),
    ).toEqual([
      ['Line 5', 1.125, '1-2:500'],
      ['Express', null, '1-2:700'],
    ]);
    expect(problems).toMatchObject([{severity: 'warning', source: 'Notes'}]);
  });
});

test('a CSV file reads as its text does', async () => {
  const text = `\uFEFF${sample('stops.csv')}`;
  expect(await importFile(new Blob([text]), optionsFor())).toEqual(
    importText(text, optionsFor()),
  );
});

test('an oversized file is refused unread', async () => {
  const file = {size: IMPORT_LIMITS.fileBytes + 1, arrayBuffer: jest.fn()};
  expect(problemsOf(await read(file))).toEqual(['error fileTooLarge']);
  expect(file.arrayBuffer).not.toHaveBeenCalled();
});

test('a file of a feed that is not needed is not inflated', async () => {
  const zip = stating(feedZip({'shapes.txt': 'x'}), 'shapes.txt', SIZE, 4e9);
  expect(await read(zip)).toEqual(await read(feedZip()));
});

const SHEET = 'xl/worksheets/sheet0.xml';
const oneCellAt = (column, row) =>
  workbook({Far: `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>`});

test.each([
  [
    'a feed that states a huge size',
    'inflatedTooLarge',
    stating(feedZip(), 'stops.txt', SIZE, 4e9),
  ],
  [
    'a feed that understates a size',
    'zipDamaged',
    stating(feedZip({'stops.txt': ' '.repeat(5e6)}), 'stops.txt', SIZE, 9000),
  ],
  [
    'a wrong checksum',
    'zipDamaged',
    stating(feedZip(), 'stops.txt', CHECKSUM, 1),
  ],
  ['half a zip', 'zipDamaged', feedZip().slice(0, 500)],
  [
    'a workbook that states a huge size',
    'inflatedTooLarge',
    stating(pairs(1), SHEET, SIZE, 4e9),
  ],
  [
    'a workbook that understates a size',
    'zipDamaged',
    stating(pairs(1), SHEET, SIZE, 100),
  ],
  ['a cell far down', 'tooManyRows', oneCellAt('A', 999999999)],
  ['a cell far out', 'tooManyCells', oneCellAt('XFD', 90000)],
  ['UTF-16', 'notUtf8', Buffer.from('\uFEFFStop\nA\nB', 'utf16le')],
  ['UTF-16 without its mark', 'notUtf8', Buffer.from('Stop\nA\nB', 'utf16le')],
  ['an old .xls', 'fileUnsupported', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
])('refuses %s', async (_, code, bytes) => {
  expect(problemsOf(await read(bytes))).toEqual([`error ${code}`]);
});
