import type {TripRequest} from '../../src/service/trips';
import type {PayingOperator} from './payments';
import {TEST_PRINTER, createTestPhone} from './phone';
import type {TestServer} from './server';
import {tapWire} from './wire';

/** A phone on a trip, linked to a real server. Its time moves only between requests. */
export const payingBus = async (
  server: TestServer,
  operator: PayingOperator,
  trip: Partial<TripRequest> = {},
) => {
  const phone = createTestPhone();
  const {wait} = tapWire(phone);

  const bus = {
    phone,
    app: await phone.launch(),
    wait,
    async relaunch() {
      bus.app = await phone.launch();
      await bus.wait();
    },
    startTrip: () =>
      bus.app.trips.start({
        routeId: 'route-1',
        direction: 'forward',
        vehicleNo: 'BUS-1',
        notes: '',
        ...trip,
      }),
    tickets() {
      const {device, nextSerial} = bus.app.ledger.head();
      return bus.app.ledger.records(
        'tickets',
        Array.from(
          {length: nextSerial},
          (_, serial) => `${device.id}-${serial}`,
        ),
      );
    },
  };
  await bus.app.session.link(server.url, operator.staff.credentials);
  await bus.app.ledger.transact(tx =>
    tx.updateHead({device: {...tx.head.device, printer: TEST_PRINTER}}),
  );
  await bus.startTrip();
  return bus;
};
