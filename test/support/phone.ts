import type {
  PackedRoute,
  Pass,
  PrinterSettings,
  Settings,
} from '@farestub/core/model';
import {numberMarksOf} from '@farestub/core/money';
import {createLocationStandIn} from '../../dev/standins/location';
import {createPrinterStandIn} from '../../dev/standins/printer';
import type {Ports} from '../../src/service/ports';
import {startServices} from '../../src/service/services';
import type {Services} from '../../src/service/services';
import type {TripRequest} from '../../src/service/trips';
import {createMemoryDisk} from './memoryDisk';
import {nodeCrypto} from './nodeCrypto';
import {testRoute, testSettings} from './routes';
import {createVirtualClock, settle} from './virtualClock';

export const TEST_PRINTER: PrinterSettings = {
  address: '00:11:22:33:44:55',
  name: 'Test printer',
  widthMm: 58,
  commandSet: 'escpos',
};

const never = () => new Promise<never>(() => undefined);

/** A killed process makes no more calls and hears no more answers. */
const mortal = <Port extends object>(
  port: Port,
  isAlive: () => boolean,
): Port =>
  new Proxy(port, {
    get(target, name) {
      const member = Reflect.get(target, name);
      if (typeof member !== 'function') {
        return member;
      }
      return (...args: unknown[]) => {
        const result = isAlive() ? member.apply(target, args) : never();
        return typeof result?.finally === 'function'
          ? result.finally(() => (isAlive() ? undefined : never()))
          : result;
      };
    },
  });

export interface PhoneOptions {
  /** The wall time at the start, in UTC. */
  now?: string;
  utcOffsetMinutes?: number;
  localeTag?: string;
  ports?: Partial<Ports>;
}

/** A phone's hardware. `launch` runs the app's real services on it. */
export const createTestPhone = ({
  now,
  utcOffsetMinutes,
  localeTag = 'en-PH',
  ports,
}: PhoneOptions = {}) => {
  const disk = createMemoryDisk();
  const clock = createVirtualClock(now, utcOffsetMinutes);
  const printer = createPrinterStandIn();
  const gps = createLocationStandIn(clock.port);
  const networkHandlers = new Set<(connected: boolean) => void>();
  const granted = async () => 'granted' as const;
  let online = true;
  let running: {alive: boolean; services?: Services} = {alive: false};

  const hardware: Ports = {
    storage: disk.storage,
    secrets: disk.secrets,
    crypto: nodeCrypto,
    device: {
      hardwareId: async () => 'a1b2c3d4e5f60718',
      model: 'Test phone',
      appVersion: '1.0.0',
      openSettings: async () => undefined,
      keepScreenOn: () => () => undefined,
    },
    locale: {
      tags: () => [localeTag],
      numberMarks: () => numberMarksOf(localeTag),
      currencyCode: () => 'PHP',
    },
    clock: clock.port,
    haptics: {play: () => undefined},
    printer: printer.port,
    location: gps.port,
    background: {
      start: async () => void (phone.inBackground = true),
      stop: async () => void (phone.inBackground = false),
    },
    network: {
      subscribe(handler) {
        networkHandlers.add(handler);
        void Promise.resolve().then(() => handler(online));
        return () => networkHandlers.delete(handler);
      },
    },
    http: {
      fetch: (...args) =>
        online
          ? phone.fetch(...args)
          : Promise.reject(new TypeError('Network request failed')),
      defaultApiUrl: '',
      schemes: ['http', 'https'],
    },
    camera: {
      permission: granted,
      requestPermission: granted,
      Scanner: () => null,
    },
    files: {pick: async () => null, save: async () => false},
    ...ports,
  };

  const phone = {
    disk,
    clock,
    printer,
    gps,
    /** Whether the foreground service runs. */
    inBackground: false,
    /** Replace it to lose, delay or repeat requests. */
    fetch: ((...args) => fetch(...args)) as typeof fetch,
    setOnline(connected: boolean) {
      online = connected;
      networkHandlers.forEach(handler => handler(connected));
    },
    /** Ends the app at once, wherever it is. */
    kill() {
      running.alive = false;
      running.services?.stop();
      clock.dropTimers();
    },
    /** Starts the app, killing it first if it runs. */
    async launch() {
      phone.kill();
      const launched: typeof running = (running = {alive: true});
      const isAlive = () => launched.alive;
      launched.services = await startServices({
        ...hardware,
        storage: mortal(hardware.storage, isAlive),
        secrets: mortal(hardware.secrets, isAlive),
        printer: mortal(hardware.printer, isAlive),
        http: mortal(hardware.http, isAlive),
      });
      await settle();
      return launched.services;
    },
  };
  return phone;
};

export type TestPhone = ReturnType<typeof createTestPhone>;

export interface SetUp extends PhoneOptions {
  routes?: PackedRoute[];
  passes?: Pass[];
  settings?: Partial<Settings>;
  printer?: PrinterSettings | null;
  /** Queues records for this operator, with no server behind it. */
  operatorId?: string;
  /** `null` starts no trip. */
  trip?: Partial<TripRequest> | null;
}

/** A phone past first run, with a route, a printer, a conductor and an open trip. */
export const readyPhone = async (setUp: SetUp = {}) => {
  const {
    routes = [testRoute()],
    passes,
    printer = TEST_PRINTER,
    operatorId = null,
    trip = {},
  } = setUp;
  const settings = testSettings(setUp.settings);
  const phone = createTestPhone(setUp);
  const app = await phone.launch();
  await app.catalog.changeOwner({
    mode: operatorId ? 'linked' : 'standalone',
    operatorId,
    apiUrl: null,
    homeCurrency: settings.currency,
  });
  await app.ledger.transact(tx =>
    tx.updateHead({
      device: {...tx.head.device, printer},
      staff: {id: 'ana', name: 'Ana Reyes', role: 'conductor', operatorId},
    }),
  );
  await app.catalog.revise(() => ({fields: {settings}, routes, passes}));
  if (trip) {
    await app.trips.start({
      routeId: routes[0].id,
      direction: 'forward',
      vehicleNo: 'BUS-1',
      notes: '',
      ...trip,
    });
  }
  await settle();
  phone.disk.flush();
  return {phone, app};
};
