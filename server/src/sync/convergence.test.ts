import {getSales} from '@farestub/core/api/reports';
import {sumAmounts} from '@farestub/core/fares';
import {PAYMENTS, TICKET_TYPES} from '@farestub/core/model';
import {
  NO_FIGURES,
  sumTotals,
  loadOf,
  netOf,
  stageRows,
  withExpense,
  withTicket,
} from '@farestub/core/reports';
import fc from 'fast-check';
import {createFleet} from '../../../test/support/fleet';
import {anExpense, anItinerary} from '../../../test/support/records';
import {testRoute} from '../../../test/support/routes';
import {startServer} from '../../../test/support/server';

let server, fleet;

beforeAll(async () => {
  server = await startServer();
  fleet = await createFleet(server);
});
afterAll(() => server.stop());

const order = fc.integer({min: 1, max: 4});
const amount = fc.integer({min: 1, max: 1_000_000_000});
const story = (first, change) =>
  fc.tuple(first, fc.array(change, {maxLength: 3}));

const tripStory = fc.record({
  direction: fc.constantFrom('forward', 'reverse'),
  moves: fc.array(fc.record({currentStageOrder: order}), {maxLength: 3}),
  tickets: fc.array(
    story(
      fc.record({
        fromOrder: order,
        toOrder: order,
        type: fc.constantFrom(...TICKET_TYPES),
        payment: fc.constantFrom(...PAYMENTS),
        qty: fc.integer({min: 1, max: 50}),
        amount,
        printed: fc.boolean(),
      }),
      fc.constantFrom(
        {printed: true},
        {duplicates: 2},
        {mistake: 'Wrong stop'},
        {voided: true, voidReason: 'Got off'},
      ),
    ),
    {maxLength: 12},
  ),
  expenses: fc.array(
    story(fc.record({amount}), fc.record({amount, deleted: fc.boolean()})),
    {maxLength: 3},
  ),
});

const revisionsOf = (first, changes) =>
  changes.reduce(
    (all, change) => [...all, {...all.at(-1), ...change, rev: all.length + 1}],
    [first],
  );

const asReported = ({byExpenseType, voids, ...totals}) => ({
  ...totals,
  net: netOf(totals),
  voids: {tickets: voids.length, amount: sumAmounts(voids)},
});

const BATCHES = 6;

test("in any order of arrival, with repeats, the server's records and totals equal the phone's", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(tripStory, {minLength: 1, maxLength: 3}),
      fc.infiniteStream(fc.noBias(fc.nat(BATCHES - 1))),
      async (stories, draws) => {
        const phone = await fleet.addPhone();
        const vehicleNo = phone.id;
        const batches = Array.from({length: BATCHES}, () => ({}));
        const scatter = (kind, first, changes = []) => {
          const revisions = revisionsOf(first, changes);
          for (const record of [...revisions, ...revisions]) {
            (batches[draws.next().value][kind] ??= []).push(record);
          }
          return revisions.at(-1);
        };
        let serial = 0;
        const onPhone = stories.map(({direction, moves, tickets, expenses}) => {
          const trip = scatter(
            'trips',
            fleet.newTrip({direction, vehicleNo}),
            moves,
          );
          scatter('itineraries', anItinerary(trip));
          const sold = tickets.map(([first, changes]) =>
            scatter('tickets', phone.ticket(trip, ++serial, first), changes),
          );
          const figures = expenses
            .map(([first, changes]) =>
              scatter('expenses', anExpense(trip, first), changes),
            )
            .reduce(
              (sum, expense) => withExpense(sum, expense),
              sold.reduce((sum, ticket) => withTicket(sum, ticket), NO_FIGURES),
            );
          return {trip, sold, figures};
        });

        for (const batch of batches) {
          await phone.send(batch);
        }

        for (const {trip, sold, figures} of onPhone) {
          expect((await fleet.tickets(trip)).items).toEqual(sold);
          expect(await fleet.trip(trip)).toMatchObject({
            ...trip,
            totals: asReported(figures.totals),
            voidedTickets: figures.totals.voids,
            serials: figures.serials,
            onBoard: loadOf(trip, figures).onBoard,
            stages: stageRows(trip, testRoute().stages, figures),
          });
        }
        const {day} = onPhone[0].trip;
        const {reports} = await fleet.asAdmin(getSales, {
          query: {from: day, to: day, vehicleNo},
        });
        expect(reports.map(({totals}) => totals)).toEqual([
          asReported(sumTotals(onPhone.map(({figures}) => figures.totals))),
        ]);
        expect(await fleet.flags({kind: 'serialGap'})).toEqual([]);
      },
    ),
    {seed: 4, numRuns: 25},
  ));
