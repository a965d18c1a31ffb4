import {readyPhone} from '../../../test/support/phone';
import {PESO, draftOf} from '../../../test/support/routes';

const acceptAll = ({records}) => ({accepted: records, refused: []});

const linkedPhone = async () => {
  const {phone, app} = await readyPhone({operatorId: 'op', printer: null});
  phone.setOnline(false);
  const {outbox} = app.ledger;
  const take = () => outbox.nextBatch('op', 500);
  const drain = async () => {
    const batch = await take();
    await outbox.settle(batch, acceptAll(batch));
    return batch.records;
  };
  await drain();
  const sell = async () => (await app.selling.sellForCash(draftOf(1, 2)))[0];
  return {app, outbox, take, drain, sell};
};

test('a record changed twice before it goes up is sent once, at its latest revision', async () => {
  const {app, drain, sell} = await linkedPhone();
  await app.selling.markMistake((await sell()).id, 'Wrong stop');
  expect(app.ledger.view().awaitingSync).toBe(1);
  expect(await drain()).toMatchObject({
    tickets: [{rev: 2, mistake: 'Wrong stop'}],
  });
});

test('a void made while its ticket is in flight still goes up', async () => {
  const {app, outbox, take, drain, sell} = await linkedPhone();
  const {id} = await sell();
  const inFlight = await take();
  await app.selling.voidTicket(id, 'Refunded');
  await outbox.settle(inFlight, acceptAll(inFlight));
  await outbox.settle(inFlight, acceptAll(inFlight));
  expect(await drain()).toMatchObject({tickets: [{id, voided: true}]});
});

test('a refused record is set aside with its reason, and keeps its trip from being synced', async () => {
  const {app, outbox, take, drain, sell} = await linkedPhone();
  const [first, second, third] = [await sell(), await sell(), await sell()];
  const status = async () => (await app.ledger.trip(first.tripId)).trip.status;
  await outbox.settle(await take(), {
    accepted: {tickets: [first]},
    refused: [{...second, kind: 'tickets', reason: 'No'}],
  });
  await app.trips.end();
  expect((await drain()).tickets).toEqual([third]);
  expect(await outbox.refused('op', 10)).toMatchObject([
    {id: second.id, reason: 'No'},
  ]);
  expect(await status()).toBe('closed');

  await outbox.retryRefused('op', 10);
  expect((await drain()).tickets).toEqual([second]);
  expect(await status()).toBe('synced');
  await app.selling.voidTicket(first.id, 'Refunded');
  expect(await status()).toBe('closed');
});

test('records go only to the operator that they were sold for', async () => {
  const {app, outbox, drain, sell} = await linkedPhone();
  const {id} = await sell();
  const moveOn = () =>
    app.catalog.changeOwner({
      mode: 'linked',
      operatorId: 'other',
      apiUrl: null,
      homeCurrency: PESO,
    });
  await expect(moveOn()).rejects.toMatchObject({code: 'tripOpen'});
  await app.trips.end();
  await moveOn();
  await app.selling.voidTicket(id, 'Refunded');
  expect((await outbox.nextBatch('other', 500)).records).toEqual({});
  expect(await drain()).toMatchObject({
    tickets: [{id, voided: true}],
    audits: [{kind: 'void'}],
  });
});
