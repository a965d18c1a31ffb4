import {Mutex} from 'async-mutex';
import type {
  ConfigChanges,
  Device,
  PackedRoute,
  Pass,
  RouteSummary,
  Staff,
} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {codeKey} from '@farestub/core/text';
import {newCode} from '../ids';
import type {Ledger} from '../ledger/ledger';
import type {Transaction} from '../ledger/transaction';
import {assertNoOpenTrip} from '../ledger/trips';
import type {Ports} from '../ports';
import {sweep, writeInParts} from '../storage/keyValue';
import {
  catalogKeys,
  passBucket,
  readEdition,
  readPasses,
  readRouteIndex,
  stagePasses,
  stageRoutes,
} from './edition';
import type {Edition, IndexedRoute, ListChanges, Staging} from './edition';

export type Ownership = Pick<
  Device,
  'mode' | 'operatorId' | 'apiUrl' | 'homeCurrency'
>;

export interface Revision extends ListChanges {
  fields: Partial<Edition>;
  /** The lists replace all that is held. */
  whole?: boolean;
  /** Commits together with the new edition, or refuses it by throwing. */
  alongside?(tx: Transaction): Promise<void> | void;
}

/**
 * The configuration on the phone. A launch reads only the edition; routes and
 * passes are read when asked for. The open trip sells from its own copy.
 */
export interface Catalog {
  edition(): Edition;
  routes(): Promise<RouteSummary[]>;
  route(id: string): Promise<PackedRoute>;
  passes(): Promise<Pass[]>;
  findPass(number: string): Promise<Pass | null>;
  /** Applies what `plan` makes of the present edition, whole or not at all. */
  revise(plan: (edition: Edition) => Revision): Promise<void>;
  /**
   * Applies an operator's changes if their version is higher. Changes that don't
   * follow on from `configSince` are ignored. Resolves to whether they applied.
   */
  applyRemote(operatorId: string, changes: ConfigChanges): Promise<boolean>;
  /** Changes mode or operator, and turns to that owner's configuration. Only `staff` is then signed in. */
  changeOwner(
    ownership: Ownership,
    alongside?: Revision['alongside'],
    staff?: Staff,
  ): Promise<void>;
}

/** What to ask `/config` for: only a whole configuration undoes local edits. */
export const configSince = (edition: Edition): number =>
  edition.locallyEdited ? 0 : edition.configVersion;

export const openCatalog = async (
  {storage, crypto}: Ports,
  ledger: Ledger,
  onChange: (edition: Edition) => void,
): Promise<Catalog> => {
  const {operatorId, homeCurrency} = ledger.head().device;
  let edition = await readEdition(storage, operatorId, homeCurrency);
  let index: {stamp: string; routes: IndexedRoute[]} | null = null;
  // Reads take turns too, since a revision frees the keys of the edition before it.
  const turns = new Mutex();

  const routeIndex = async (): Promise<IndexedRoute[]> => {
    if (index?.stamp !== edition.routeIndexStamp) {
      index = {
        stamp: edition.routeIndexStamp,
        routes: await readRouteIndex(storage, edition),
      };
    }
    return index.routes;
  };

  const stage = async ({whole, ...changes}: Revision): Promise<Staging[]> => {
    const stamp = newCode(crypto, 10);
    const stagings: Staging[] = [];
    if (whole || changes.routes?.length || changes.removedRouteIds?.length) {
      const held = await routeIndex();
      const removedRouteIds = whole
        ? held.map(route => route.id)
        : changes.removedRouteIds;
      stagings.push(
        stageRoutes(edition, held, {...changes, removedRouteIds}, stamp),
      );
    }
    if (whole || changes.passes?.length || changes.removedPassIds?.length) {
      const held = await readPasses(storage, edition);
      const removedPassIds = whole
        ? held.map(pass => pass.id)
        : changes.removedPassIds;
      stagings.push(
        stagePasses(edition, held, {...changes, removedPassIds}, stamp),
      );
    }
    return stagings;
  };

  const publish = (next: Edition): void => {
    edition = next;
    onChange(next);
  };

  const apply = async (revision: Revision): Promise<void> => {
    const stagings = await stage(revision);
    const writes = stagings.flatMap(staging => staging.writes);
    const next = stagings.reduce<Edition>(
      (sum, {fields}) => ({...sum, ...fields}),
      {...edition, ...revision.fields},
    );
    try {
      await writeInParts(storage, writes);
      await ledger.transact(async tx => {
        await revision.alongside?.(tx);
        // Not journaled: after a power cut it must not outlive the routes that it points at.
        tx.put(catalogKeys.edition(next.owner), next, null);
        stagings.forEach(({garbage}) =>
          garbage.forEach(key => tx.discard(key)),
        );
      });
    } catch (error) {
      await sweep(
        storage,
        writes.map(([key]) => key),
      );
      throw error;
    }
    publish(next);
  };

  return {
    edition: () => edition,
    routes: () => turns.runExclusive(routeIndex),
    route: id =>
      turns.runExclusive(async () => {
        const indexed = (await routeIndex()).find(route => route.id === id);
        const route =
          indexed && (await ledger.read(catalogKeys.route(indexed)));
        if (!route) {
          throw new Refusal('routeMissing', 'That route no longer exists');
        }
        return route;
      }),
    passes: () => turns.runExclusive(() => readPasses(storage, edition)),
    findPass: number =>
      turns.runExclusive(async () => {
        const bucket = passBucket(number);
        const wanted = codeKey(number);
        const passes = await ledger.read(
          catalogKeys.passes(edition.passStamps[bucket] ?? '', bucket),
        );
        return passes?.find(pass => codeKey(pass.number) === wanted) ?? null;
      }),
    revise: plan => turns.runExclusive(() => apply(plan(edition))),
    applyRemote: (owner, changes) =>
      turns.runExclusive(async () => {
        const {
          since,
          configVersion,
          operator = edition.operator,
          settings = edition.settings,
        } = changes;
        if (
          owner !== edition.owner ||
          configVersion <= edition.configVersion ||
          since > configSince(edition)
        ) {
          return false;
        }
        await apply({
          ...changes,
          whole: since === 0,
          fields: {configVersion, operator, settings, locallyEdited: false},
        });
        return true;
      }),
    changeOwner: (ownership, alongside, staff) =>
      turns.runExclusive(async () => {
        const next = await readEdition(
          storage,
          ownership.operatorId,
          ownership.homeCurrency,
        );
        await ledger.transact(async tx => {
          assertNoOpenTrip(tx);
          await alongside?.(tx);
          tx.updateHead({
            device: {...tx.head.device, ...ownership},
            staff: staff ?? null,
            staffDismissed: false,
          });
        });
        publish(next);
      }),
  };
};
