import {readyPhone} from '../../../test/support/phone';
import {draftOf} from '../../../test/support/routes';
import {findTickets} from './ticketSearch';
import type {TicketQuery} from './ticketSearch';

test('tickets are found newest first, by serial as people type it, and by mark', async () => {
  const {app} = await readyPhone({printer: null});
  const [oldest] = await app.selling.sellForCash(draftOf(1, 2));
  for (let serial = 2; serial <= 300; serial++) {
    await app.selling.sellForCash(draftOf(1, 2));
  }
  await app.selling.markMistake(oldest.id, 'Wrong stop');
  const {book} = app.ledger.view().open!;
  const serials = async (query: Partial<TicketQuery>) =>
    (
      await findTickets(app.ledger, book, {
        typed: '',
        filter: 'all',
        limit: 3,
        ...query,
      })
    ).map(ticket => ticket.serial);

  expect(await serials({})).toEqual([300, 299, 298]);
  expect(await serials({typed: ' #0045'})).toEqual([45, 245, 145]);
  expect(await serials({typed: '٤٥'})).toEqual([45, 245, 145]);
  expect(await serials({typed: '301'})).toEqual([]);
  expect(await serials({typed: 'Harbor'})).toEqual([]);
  expect(await serials({filter: 'mistake'})).toEqual([1]);
  expect(await serials({filter: 'voided'})).toEqual([]);
});
