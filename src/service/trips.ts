import type {Trip} from '@farestub/core/model';
import type {ServiceBase} from './base';
import {endTrip, moveStage, resetStageLock, startTrip} from './ledger/trips';
import {abandonWaiting} from './wallet/attempts';

export type TripRequest = Pick<
  Trip,
  'routeId' | 'direction' | 'vehicleNo' | 'notes'
>;

export interface Trips {
  start(request: TripRequest): Promise<Trip>;
  /** Does nothing unless the stage lies ahead. */
  advanceTo(order: number): Promise<void>;
  /** The caller has asked for the PIN. */
  moveBackTo(order: number): Promise<void>;
  /** The caller has asked for the PIN. */
  resetLock(): Promise<void>;
  /** Abandons the wallet payments that still wait. */
  end(): Promise<Trip>;
}

export const createTrips = ({ledger, catalog}: ServiceBase): Trips => ({
  async start({routeId, ...request}) {
    const route = await catalog.route(routeId);
    const {configVersion, settings} = catalog.edition();
    const {currency, roundingStep, rules} = settings;
    return ledger.transact(tx =>
      startTrip(
        tx,
        {...request, configVersion, day: ledger.today()},
        {route, currency, roundingStep, rules},
      ),
    );
  },
  advanceTo: order => ledger.transact(tx => moveStage(tx, order, 'crew')),
  moveBackTo: order =>
    ledger.transact(tx => moveStage(tx, order, 'administrator')),
  resetLock: () => ledger.transact(resetStageLock),
  end: () =>
    ledger.transact(async tx => {
      await abandonWaiting(tx);
      return endTrip(tx);
    }),
});
