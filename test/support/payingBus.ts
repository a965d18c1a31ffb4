import type {TripRequest} from '../../src/service/trips';
import type {PayingOperator} from './payments';
import {TEST_PRINTER, createTestPhone} from './phone';
import type {TestServer} from './server';
import {settle} from './virtualClock';

/** A phone on a trip, linked to a real server. Its time moves only between requests. */
export const payingBus = async (
  server: TestServer,
  operator: PayingOperator,
  trip: Partial<TripRequest> = {},
) => {
  const phone = createTestPhone();
  const underWay = new Set<Promise<unknown>>();
  phone.fetch = (...args) => {
    const answer = fetch(...args)
      .then(async response => new Response(await response.text(), response))
      .finally(() => underWay.delete(answer));
    underWay.add(answer);
    return answer;
  };
  const idle = async () => {
    for (let quiet = 0; quiet < 5; quiet = underWay.size ? 0 : quiet + 1) {
      await Promise.allSettled(underWay);
      await settle();
    }
  };

  const bus = {
    phone,
    app: await phone.launch(),
    wait: (ms = 0) => phone.clock.advance(ms, idle),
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
