import {readyPhone} from '../../../test/support/phone';
import {draftOf} from '../../../test/support/routes';
import {findTickets} from './ticketSearch';
import type {TicketQuery} from './ticketSearch';

let app;

beforeAll(async () => {
  ({app} = await readyPhone({printer: null}));
  const [oldestTicket] = await app.selling.sellForCash(draftOf(1, 2));
  for (let serial = 2; serial <= 300; serial++) {
    await app.selling.sellForCash(draftOf(1, 2));
  }
  await app.selling.markMistake(oldestTicket.id, 'Wrong stop');
});

const findSerials = async (query: Partial<TicketQuery>) => {
  const {book} = app.ledger.view().open!;
  const tickets = await findTickets(app.ledger, book, {
    typed: '',
    filter: 'all',
    limit: 3,
    ...query,
  });
  return tickets.map(ticket => ticket.serial);
};

test('an empty search lists the newest tickets first', async () => {
  expect(await findSerials({})).toEqual([300, 299, 298]);
});

test.each([' #0045', '٤٥'])('"%s" is read as serial 45', async typed => {
  expect(await findSerials({typed})).toEqual([45, 245, 145]);
});

test.each(['301', 'Harbor'])('"%s" matches no ticket', async typed => {
  expect(await findSerials({typed})).toEqual([]);
});

test.each([
  ['mistake', [1]],
  ['voided', []],
] as const)(
  'the %s filter selects serials %j',
  async (filter, expectedSerials) => {
    expect(await findSerials({filter})).toEqual(expectedSerials);
  },
);
