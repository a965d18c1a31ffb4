import {Mutex} from 'async-mutex';
import {createGeofence} from '@farestub/core/geofence';
import type {Geofence} from '@farestub/core/geofence';
import type {Fix} from '@farestub/core/model';
import {hasReached} from '@farestub/core/stages';
import {NO_GPS, gpsChanged} from '../../redux/gpsSlice';
import type {GpsState} from '../../redux/gpsSlice';
import type {ServiceBase} from '../base';
import {recordPing} from '../ledger/trips';
import type {OpenTrip} from '../ledger/view';
import type {Cancel} from '../ports';
import type {Trips} from '../trips';
import {watchFixes} from './fixFeed';
import {createHeldAdvance} from './heldAdvance';

export const PING_EVERY_MS = 30_000;

/** An offer outlasts the bus's stay in the circle, so that the conductor has time to tap it. */
const OFFER_LASTS_MS = 30_000;

/** Follows the open trip by GPS. It starts and stops with the trip. */
export interface Tracking {
  /** The latest fix, unless it is stale. */
  position(): Fix | null;
  /** While a sale is half entered, an automatic advance waits up to 10 s. */
  holdStage(held: boolean): void;
}

// A write that fails here is tried again by a later fix, and a sale reports a full disk.
const ignore = (): void => undefined;

export const createTracking = (
  {ports, store, ledger, localization, onStop}: ServiceBase,
  trips: Pick<Trips, 'advanceTo'>,
): Tracking => {
  const {clock, background} = ports;
  const advance = createHeldAdvance(
    clock,
    order => void trips.advanceTo(order).catch(ignore),
  );
  const backgroundTurns = new Mutex();
  let inBackground = false;
  let position: Fix | null = null;
  let following: {tripId: string; stop: Cancel} | null = null;

  const show = (changes: Partial<GpsState>): void => {
    const shown = store.getState().gps;
    const next = {...shown, ...changes};
    if (
      next.status !== shown.status ||
      next.offeredOrder !== shown.offeredOrder
    ) {
      store.dispatch(gpsChanged(next));
    }
  };

  /** Runs the foreground service with this text, or stops it. */
  const keepAlive = (text: string | null): void =>
    void backgroundTurns
      .runExclusive(async () => {
        if (inBackground !== (text !== null)) {
          await (text === null
            ? background.stop()
            : background.start({title: localization.t('gps.notice'), text}));
          inBackground = text !== null;
        }
      })
      .catch(ignore);

  const follow = ({trip, tariff}: OpenTrip): Cancel => {
    const geofence: Geofence = createGeofence(
      tariff.route.stages,
      trip.direction,
    );
    let pingDueMs = -Infinity;
    let offeredMs = -Infinity;

    const onFix = (fix: Fix): void => {
      const nowMs = clock.monotonicMs();
      const sighting = geofence(
        fix,
        (ledger.view().open?.trip ?? trip).currentStageOrder,
      );
      position = fix;
      show({status: 'on'});
      if (sighting?.certainty === 'reached') {
        advance.request(sighting.order);
      } else if (sighting) {
        offeredMs = nowMs;
        show({offeredOrder: sighting.order});
      } else if (nowMs - offeredMs >= OFFER_LASTS_MS) {
        show({offeredOrder: null});
      }
      // Fixes drive the pings, since timers stall on some phones with the screen off.
      if (nowMs >= pingDueMs) {
        pingDueMs = nowMs + PING_EVERY_MS;
        ledger.transact(tx => recordPing(tx, fix)).catch(ignore);
      }
    };

    const stopFixes = watchFixes(ports, {
      onFix,
      onSilence(permitted) {
        position = null;
        show({status: permitted ? 'silent' : 'denied', offeredOrder: null});
        // Android 14 crashes a location service that starts without the permission.
        keepAlive(permitted ? `${trip.routeCode} ${trip.routeName}` : null);
      },
    });

    return () => {
      stopFixes();
      advance.drop();
      keepAlive(null);
      position = null;
    };
  };

  const keepUp = (): void => {
    const {open} = store.getState().ledger;
    if (following?.tripId !== open?.trip.id) {
      following?.stop();
      following = open && {tripId: open.trip.id, stop: follow(open)};
      show(NO_GPS);
    }
    const {offeredOrder} = store.getState().gps;
    if (open && offeredOrder !== null && hasReached(open.trip, offeredOrder)) {
      show({offeredOrder: null});
    }
  };

  onStop(store.subscribe(keepUp));
  onStop(() => following?.stop());
  keepUp();
  return {position: () => position, holdStage: advance.hold};
};
