import {
  listDevices,
  updateDevice,
  updateStaff,
} from '@farestub/core/api/people';
import {ticketId} from '@farestub/core/model';
import {createPushStandIn} from '../../dev/standins/push';
import {selectSyncStanding} from '../../src/redux/syncSlice';
import {createFleet} from './fleet';
import type {TestFleet} from './fleet';
import {createTestPhone} from './phone';
import {draftOf} from './routes';
import type {TestServer} from './server';
import {tapWire} from './wire';

/** A new phone, linked to a real server some time after its launch, with no trip yet. */
export const linkedBus = async (server: TestServer, joining?: TestFleet) => {
  const fleet = joining ?? (await createFleet(server));
  const push = createPushStandIn();
  const phone = createTestPhone({ports: {push: push.port}});
  const wire = tapWire(phone);
  const deviceId = () => bus.app.ledger.head().device.id;

  const bus = {
    fleet,
    phone,
    wire,
    push,
    credentials: fleet.staff.credentials,
    app: await phone.launch(),
    relaunch: async () => void (bus.app = await phone.launch()),
    view: () => bus.app.ledger.view(),
    standing: () => selectSyncStanding(bus.app.store.getState()),
    ticketId: (serial: number) => ticketId(deviceId(), serial),
    startTrip: () =>
      bus.app.trips.start({
        routeId: 'route-1',
        direction: 'forward',
        vehicleNo: 'BUS-1',
        notes: '',
      }),
    /** Sells adult tickets from end to end. Resolves to the last. */
    async sell(count = 1) {
      for (let sold = 1; sold < count; sold++) {
        await bus.app.selling.sellForCash(draftOf(1, 4));
      }
      return (await bus.app.selling.sellForCash(draftOf(1, 4)))[0];
    },
    changeStaff: (body: {active?: boolean; password?: string}) =>
      fleet.asAdmin(updateStaff, {params: {id: fleet.staff.id}, body}),
    revoke: (revoked = true) =>
      fleet.asAdmin(updateDevice, {params: {id: deviceId()}, body: {revoked}}),
    asListed: async () =>
      (await fleet.asAdmin(listDevices, {query: {}})).items.find(
        ({id}) => id === deviceId(),
      ),

    /** The server holds the trip, its tickets, expenses and totals exactly as the phone does. */
    async expectEqualOnServer(tripId: string) {
      const {trip, book} = await bus.app.ledger.trip(tripId);
      const {sales, byType, byPayment, expenses} = book.figures.totals;
      const held = await fleet.trip(trip);
      expect(held).toMatchObject({
        ...trip,
        status: trip.status === 'open' ? 'open' : 'closed',
        totals: {sales, byType, byPayment, expenses},
      });
      expect((await fleet.tickets(trip)).items).toEqual(
        await bus.app.ledger.ticketsOf(book),
      );
      expect(new Set(held.expenses.filter(({deleted}) => !deleted))).toEqual(
        new Set(await bus.app.expenses.list(tripId)),
      );
      expect(bus.view()).toMatchObject({awaitingSync: 0, refused: 0});
    },
  };
  await wire.wait(60_000);
  await bus.app.session.link(server.url, bus.credentials);
  return bus;
};

export const refusedWith = (promise: Promise<unknown>, code: string) =>
  expect(promise).rejects.toMatchObject({code});
