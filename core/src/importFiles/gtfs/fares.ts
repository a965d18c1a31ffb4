import {countMissing, fillByStages} from '../../fareGrid';
import {
  createFareReader,
  isNoFare,
  withCertainPoint,
} from '../../import/amounts';
import {nameKey} from '../../import/cells';
import {entryOf} from '../../import/collections';
import {FareMatrix} from '../../model';
import type {Currency} from '../../model';
import type {Feed} from './feed';
import type {Pattern} from './patterns';

interface Fare {
  id: string;
  /** Empty when the fare is for every agency. */
  agencyId: string;
  /** `null` for a fare that cannot be used. */
  amount: number | null;
  row: number;
}

/** What a rule leaves blank, and so does not restrict. */
const ANY = '';

/** The lowest amount by scope, then origin, then destination, then zones passed. */
type Prices = Map<string, Map<string, Map<string, Map<string, number>>>>;

const scopeKey = (agencyId: string, routeId: string): string =>
  `${agencyId}\n${routeId}`;

const zonesKey = (zones: Set<string>): string => [...zones].sort().join('\n');

const keepLowest = (
  amounts: Map<string, number>,
  key: string,
  amount: number,
): void => {
  amounts.set(key, Math.min(amount, amounts.get(key) ?? amount));
};

const readFares = (
  feed: Feed,
  currency: Currency,
  hasAgencies: boolean,
): Map<string, Fare> => {
  const report = feed.reportOn('fare_attributes.txt');
  const readFare = createFareReader([], currency, report);
  const fares = new Map<string, Fare>();
  const foreignRows = new Map<string, number>();
  feed.read('fare_attributes.txt', (field, row) => {
    const id = field('fare_id');
    const price = field('price');
    const code = nameKey(field('currency_type')).toUpperCase() || currency.code;
    let amount: number | null = null;
    if (code !== currency.code) {
      entryOf(foreignRows, code, () => row);
    } else if (isNoFare(price)) {
      report.error('cellEmpty', {column: 'price'}, row);
    } else {
      amount = readFare(withCertainPoint(price), row);
    }
    if ((amount ?? Infinity) <= (fares.get(id)?.amount ?? Infinity)) {
      fares.set(id, {
        id,
        amount,
        row,
        agencyId: hasAgencies ? field('agency_id') : ANY,
      });
    }
  });
  // A feed that crosses a border may give each fare in two currencies.
  const hasOwn = [...fares.values()].some(({amount}) => amount !== null);
  foreignRows.forEach((row, found) =>
    (hasOwn ? report.warn : report.error)(
      'currencyDiffers',
      {found, currency: currency.code},
      row,
    ),
  );
  return fares;
};

interface Rule {
  fare: Fare;
  routeId: string;
  origin: string;
  destination: string;
}

const readRules = (
  feed: Feed,
  fares: Map<string, Fare>,
): {prices: Prices; ruled: Set<Fare>} => {
  const prices: Prices = new Map();
  const add = (
    {fare, routeId, origin, destination}: Rule,
    zones: string,
  ): void => {
    if (fare.amount !== null) {
      const origins = entryOf(
        prices,
        scopeKey(fare.agencyId, routeId),
        () => new Map(),
      );
      const destinations = entryOf(origins, origin, () => new Map());
      keepLowest(
        entryOf(destinations, destination, () => new Map()),
        zones,
        fare.amount,
      );
    }
  };
  const ruled = new Set<Fare>();
  // Rows that differ only in contains_id are one rule, for a ride through just those zones.
  const zoned = new Map<string, {rule: Rule; zones: Set<string>}>();
  feed.read('fare_rules.txt', (field, row) => {
    const fare = fares.get(field('fare_id'));
    if (!fare) {
      feed.unknown(
        'fare_rules.txt',
        row,
        field('fare_id'),
        'fare_attributes.txt',
      );
      return;
    }
    ruled.add(fare);
    const rule = {
      fare,
      routeId: field('route_id'),
      origin: field('origin_id'),
      destination: field('destination_id'),
    };
    const zone = field('contains_id');
    if (zone === ANY) {
      add(rule, ANY);
    } else {
      const key = [fare.id, rule.routeId, rule.origin, rule.destination].join(
        '\n',
      );
      entryOf(zoned, key, () => ({rule, zones: new Set<string>()})).zones.add(
        zone,
      );
    }
  });
  zoned.forEach(({rule, zones}) => add(rule, zonesKey(zones)));
  return {prices, ruled};
};

const priceRides = ({line, stops}: Pattern, prices: Prices): FareMatrix => {
  const scopes = [ANY, line.agencyId].flatMap(agencyId =>
    [ANY, line.id].flatMap(
      routeId => prices.get(scopeKey(agencyId, routeId)) ?? [],
    ),
  );
  const matrix = new FareMatrix(stops.length);
  stops.forEach((from, start) => {
    const tables = [...new Set(scopes)].flatMap(origins =>
      [ANY, from.zone].flatMap(origin => origins.get(origin) ?? []),
    );
    const passed = new Set([from.zone]);
    stops.slice(start + 1).forEach((to, step) => {
      passed.add(to.zone).delete(ANY);
      let lowest = Infinity;
      for (const destinations of tables) {
        for (const amounts of [
          destinations.get(ANY),
          destinations.get(to.zone),
        ]) {
          const plain = amounts?.get(ANY);
          const hasZoned =
            amounts && amounts.size > (plain === undefined ? 0 : 1);
          const zoned = hasZoned ? amounts.get(zonesKey(passed)) : undefined;
          lowest = Math.min(lowest, plain ?? Infinity, zoned ?? Infinity);
        }
      }
      matrix.set(
        start + 1,
        start + step + 2,
        lowest === Infinity ? null : lowest,
      );
    });
  });
  return matrix;
};

/** Prices each ride of a pattern at the lowest fare that applies. `null` without fares. */
export const readPricing = (
  feed: Feed,
  currency: Currency,
  hasAgencies: boolean,
): ((pattern: Pattern) => FareMatrix) | null => {
  const report = feed.reportOn('fare_attributes.txt');
  const fares = readFares(feed, currency, hasAgencies);
  const {prices, ruled} = readRules(feed, fares);
  if (fares.size === 0) {
    if (feed.has('fare_products.txt')) {
      report.within('fare_products.txt').warn('faresV2Ignored');
    }
    return null;
  }
  // Beside fares that have rules, one that has none is often a pass or a concession.
  const flatFares = [...fares.values()]
    .flatMap(fare =>
      fare.amount === null || ruled.has(fare)
        ? []
        : [{...fare, amount: fare.amount}],
    )
    .sort((a, b) => a.amount - b.amount);
  const ruledAgencies = new Set([...ruled].map(({agencyId}) => agencyId));
  const unwarned = new Set(
    flatFares.filter(({agencyId}) => ruledAgencies.has(agencyId)),
  );

  return pattern => {
    const matrix = priceRides(pattern, prices);
    const flat = flatFares.find(({agencyId}) =>
      [ANY, pattern.line.agencyId].includes(agencyId),
    );
    if (!flat || countMissing(matrix) === 0) {
      return matrix;
    }
    if (unwarned.delete(flat)) {
      report.warn('fareWithoutRules', {fare: flat.id}, flat.row);
    }
    return fillByStages(
      matrix,
      {baseFare: flat.amount, perStageFare: 0},
      'missing',
    );
  };
};
