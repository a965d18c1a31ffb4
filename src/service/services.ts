import {editionChanged} from '../redux/catalogSlice';
import {ledgerChanged} from '../redux/ledgerSlice';
import {createAppStore} from '../redux/store';
import type {AppStore} from '../redux/store';
import {createApiClient} from './api/client';
import type {ServiceBase} from './base';
import {createBookings} from './bookings/bookings';
import type {Bookings} from './bookings/bookings';
import {openCatalog} from './catalog/catalog';
import {createEditing} from './editing/editing';
import type {Editing} from './editing/editing';
import {createExpenses} from './expenses/expenses';
import type {Expenses} from './expenses/expenses';
import {openLedger} from './ledger/ledger';
import {createLocalization} from './localization';
import {createPin} from './pin/pin';
import type {Pin} from './pin/pin';
import type {Cancel, Ports} from './ports';
import {createPrinting} from './printing/printing';
import type {Printing} from './printing/printing';
import {createReports} from './reports/reports';
import type {Reports} from './reports/reports';
import {createSelling} from './selling';
import type {Selling} from './selling';
import {createSession} from './session/session';
import type {Session} from './session/session';
import {createSync} from './sync/sync';
import type {Sync} from './sync/sync';
import {createTracking} from './tracking/tracking';
import type {Tracking} from './tracking/tracking';
import {createTransfer} from './transfer/transfer';
import type {Transfer} from './transfer/transfer';
import {createTrips} from './trips';
import type {Trips} from './trips';
import {createWallet} from './wallet/wallet';
import type {Wallet} from './wallet/wallet';

export interface Services extends ServiceBase {
  trips: Trips;
  selling: Selling;
  printing: Printing;
  tracking: Tracking;
  expenses: Expenses;
  reports: Reports;
  editing: Editing;
  pin: Pin;
  session: Session;
  sync: Sync;
  wallet: Wallet;
  bookings: Bookings;
  transfer: Transfer;
  stop(): void;
}

/** Launches the app, screens aside. Rejects when its records can't be read. */
export const startServices = async (ports: Ports): Promise<Services> => {
  let listener: AppStore | null = null;
  const ledger = await openLedger(ports, view =>
    listener?.dispatch(ledgerChanged(view)),
  );
  const catalog = await openCatalog(ports, ledger, edition =>
    listener?.dispatch(editionChanged(edition)),
  );
  const store = await createAppStore(ports, {
    ledger: ledger.view(),
    catalog: catalog.edition(),
  });
  listener = store;

  const cancels: Cancel[] = [];
  const base: ServiceBase = {
    ports,
    store,
    ledger,
    catalog,
    localization: createLocalization(ports, store),
    onStop: cancel => cancels.push(cancel),
  };
  const api = createApiClient(base);
  const trips = createTrips(base);
  const printing = createPrinting(base);
  const tracking = createTracking(base, trips);
  const selling = createSelling(base, printing, tracking);
  const editing = createEditing(base);
  const session = createSession(base, api);

  return {
    ...base,
    trips,
    selling,
    printing,
    tracking,
    editing,
    session,
    expenses: createExpenses(base),
    reports: createReports(base, printing),
    pin: createPin(base, api),
    sync: createSync(base, api, session),
    wallet: createWallet(base, api, selling),
    bookings: createBookings(base, api, selling),
    transfer: createTransfer(base, editing),
    stop: () => cancels.splice(0).forEach(cancel => cancel()),
  };
};
