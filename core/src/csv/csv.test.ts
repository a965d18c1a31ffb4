import Papa from 'papaparse';
import {SALES_COLUMNS, csvHeader, csvRows, salesRow} from '.';

const read = text =>
  Papa.parse(text, {delimiter: ',', skipEmptyLines: true}).data;

test.each([
  '=1+1',
  '+63 2',
  '-1+1',
  '@SUM(A1)',
  '\t=1',
  '\r=1',
  ' =1',
  '=1\n+1',
  '-1\n=2',
])('%j stays text in a spreadsheet', text =>
  expect(read(csvRows([[text, 'b']]))).toEqual([[`'${text}`, 'b']]),
);

test('numbers stay numbers, and other text is untouched', () => {
  expect(csvRows([[-33.9, '-12.50', '<b>', 'a,"b"\nc', null]])).toBe(
    '-33.9,-12.50,<b>,"a,""b""\nc",\r\n',
  );
});

test('chunks join into one file that Excel reads as UTF-8', () => {
  expect(
    csvHeader(['A']) + csvRows([['ñ']]) + csvRows([]) + csvRows([[2]]),
  ).toBe('\uFEFFA\r\nñ\r\n2\r\n');
});

test('a sale is in major units, and a void is outside Amount', () => {
  const trip = {day: '2027-01-08', currency: {code: 'PHP', decimals: 2}};
  const stages = [{name: 'Plaza'}, {name: '=1+1'}];
  const ticket = {
    fromOrder: 2,
    toOrder: 1,
    amount: 1750,
    issuedAt: '2027-01-07T22:00:05.000Z',
  };
  const rows = [false, true].map(voided =>
    salesRow(trip, stages, {...ticket, voided}),
  );
  const {data} = Papa.parse(csvHeader(SALES_COLUMNS) + csvRows(rows), {
    header: true,
    skipEmptyLines: true,
  });
  expect(data).toMatchObject([
    {
      Day: '2027-01-08',
      'Issued at (UTC)': '2027-01-07 22:00:05',
      From: "'=1+1",
      To: 'Plaza',
      Amount: '17.50',
      'Voided amount': '',
    },
    {Amount: '0.00', Voided: 'yes', 'Voided amount': '17.50'},
  ]);
});
