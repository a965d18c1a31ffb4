import type {
  PackedRoute,
  Pass,
  PrinterSettings,
  Settings,
} from '@farestub/core/model';
import {STAND_IN_PRINTER} from '../../../dev/standins/printer';
import type {TripRequest} from '../../../src/service/trips';
import {testRoute, testSettings} from '../../support/routes';

export const TEST_PIN = '482913';

const PRINTER: PrinterSettings = {
  address: STAND_IN_PRINTER.address,
  name: STAND_IN_PRINTER.name,
  widthMm: 58,
  commandSet: 'escpos',
};

export interface SetUp {
  routes?: PackedRoute[];
  passes?: Pass[];
  settings?: Partial<Settings>;
  /** Sets `TEST_PIN`. Off unless asked for, since hashing it takes a while. */
  pin?: boolean;
  /** `null` pairs none. */
  printer?: Partial<PrinterSettings> | null;
  /** `null` stops at Sign-in. */
  staffName?: string | null;
  /** `null` starts none. */
  trip?: Partial<TripRequest> | null;
}

export const planOf = ({
  routes = [testRoute()],
  passes = [],
  settings,
  pin,
  printer = {},
  staffName = 'Ana Reyes',
  trip = staffName && routes.length > 0 ? {} : null,
}: SetUp) => ({
  routes,
  passes,
  staffName,
  settings: testSettings(settings),
  pin: pin ? TEST_PIN : null,
  printer: printer && {...PRINTER, ...printer},
  trip: trip && {
    routeId: routes[0].id,
    direction: 'forward' as const,
    vehicleNo: 'BUS-1',
    notes: '',
    ...trip,
  },
});

/** Runs in the phone's frame, through the services that the screens call. */
export const carryOut = async ({
  routes,
  passes,
  settings,
  pin,
  printer,
  staffName,
  trip,
}: ReturnType<typeof planOf>) => {
  const {services} = window.farestub!;
  if (pin) {
    await services.pin.setUp(pin);
  }
  await services.session.goStandalone(settings.currency);
  await services.catalog.revise(() => ({fields: {settings}, routes, passes}));
  if (printer) {
    await services.printing.pair(printer);
  }
  if (staffName) {
    await services.session.signInByName(staffName);
  }
  if (trip) {
    await services.trips.start(trip);
  }
  await services.ledger.durable();
};
