import type {Tariff} from '@farestub/core/fares';
import {unpackRoute} from '@farestub/core/model';
import {LRUCache} from 'lru-cache';
import type {Queryable} from '../db/connect';
import {tariffsAt} from '../network/history';
import type {SoldUnder} from '../network/history';

const CACHE_BYTES = 32 * 1024 * 1024;

/** Each trip's tariff, or `null` where its configuration had no such route. */
export type FindTariffs = (
  db: Queryable,
  operatorId: string,
  trips: readonly SoldUnder[],
) => Promise<(Tariff | null)[]>;

/** A version's fares never change, so the cache is never stale. */
export const cacheTariffs = (): FindTariffs => {
  const cache = new LRUCache<string, Tariff>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({route}) => 1024 + 4 * route.fares.stageCount ** 2,
  });
  return async (db, operatorId, trips) => {
    const keyOf = ({configVersion, routeId}: SoldUnder): string =>
      `${operatorId} ${configVersion} ${routeId}`;
    const wanted = new Map(trips.map(trip => [keyOf(trip), trip]));
    const found = new Map([...wanted.keys()].map(key => [key, cache.get(key)]));
    const missing = [...wanted].filter(([key]) => !found.get(key));
    const read =
      missing.length > 0
        ? await tariffsAt(
            db,
            operatorId,
            missing.map(([, trip]) => trip),
          )
        : [];
    missing.forEach(([key], index) => {
      if (read[index]) {
        const {currency, roundingStep, rules} = read[index].settings;
        const {fareMode, baseFare, perStageFare, fares} = unpackRoute(
          read[index].route,
        );
        const tariff = {
          currency,
          roundingStep,
          rules,
          route: {fareMode, baseFare, perStageFare, fares},
        };
        cache.set(key, tariff);
        found.set(key, tariff);
      }
    });
    return trips.map(trip => found.get(keyOf(trip)) ?? null);
  };
};
