import {Mutex} from 'async-mutex';
import {passSchema} from '@farestub/core/model';
import type {Pass, RouteGroup, Settings} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {codeKey} from '@farestub/core/text';
import {toInstant} from '@farestub/core/time';
import type {ServiceBase} from '../base';
import {newUuid} from '../ids';
import {acceptClock} from '../ledger/clockWatch';
import {recordAudit} from '../ledger/records';
import {audit, isSame} from './edit';
import type {Edit} from './edit';
import {assertPassUnused, assertRouteUnused} from './inUse';
import {routesEdit} from './routesEdit';
import type {RouteDraft} from './routesEdit';
import {settingsEdit} from './settingsEdit';

/**
 * An administrator's changes to the configuration; the caller has asked for the
 * PIN. Each commits whole, with its audit entry, or not at all.
 */
export interface Editing {
  /** For a new route, group, pass or expense type. */
  newId(): string;
  /** A group that is left out is deleted, and its routes stay, ungrouped. */
  saveSettings(changes: Partial<Settings>): Promise<void>;
  /** Adds or replaces routes by id, along with any groups that they need. */
  saveRoutes(routes: RouteDraft[], groups?: RouteGroup[]): Promise<void>;
  deleteRoute(id: string): Promise<void>;
  savePass(pass: Pass): Promise<void>;
  deletePass(id: string): Promise<void>;
  acceptClock(): Promise<void>;
}

const NO_EDIT: Edit = {audits: []};

export const createEditing = ({
  ports,
  ledger,
  catalog,
}: ServiceBase): Editing => {
  const turns = new Mutex();

  const commit = (plan: (now: string) => Promise<Edit>): Promise<void> =>
    turns.runExclusive(async () => {
      const edition = catalog.edition();
      const {
        audits,
        guard,
        settings = edition.settings,
        ...lists
      } = await plan(toInstant(ports.clock.nowMs()));
      if (audits.length === 0) {
        return;
      }
      await catalog.revise(present => {
        if (present !== edition) {
          throw new Refusal(
            'configChanged',
            'A new configuration arrived while this was being saved',
          );
        }
        const locallyEdited = ledger.head().device.mode === 'linked';
        return {
          ...lists,
          fields: {settings, locallyEdited},
          async alongside(tx) {
            await guard?.(tx);
            for (const {kind, details} of audits) {
              await recordAudit(tx, kind, details);
            }
          },
        };
      });
    });

  const heldPass = async (id: string): Promise<Pass | undefined> =>
    (await catalog.passes()).find(pass => pass.id === id);

  return {
    newId: () => newUuid(ports.crypto),
    saveSettings: changes => commit(now => settingsEdit(catalog, changes, now)),
    saveRoutes: (routes, groups = []) =>
      commit(now => routesEdit(catalog, routes, groups, now)),
    deleteRoute: id =>
      commit(async () => {
        const route = (await catalog.routes()).find(held => held.id === id);
        if (!route) {
          return NO_EDIT;
        }
        return {
          removedRouteIds: [id],
          audits: [audit('route', 'deleted', `${route.code} ${route.name}`)],
          guard: tx => assertRouteUnused(tx, id),
        };
      }),
    savePass: typed =>
      commit(async () => {
        const pass = passSchema.parse(typed);
        const holder = await catalog.findPass(pass.number);
        if (holder && holder.id !== pass.id) {
          throw new Refusal('passNumberTaken', 'Another pass has this number');
        }
        const held = holder ?? (await heldPass(pass.id));
        if (isSame(held, pass)) {
          return NO_EDIT;
        }
        return {
          passes: [pass],
          audits: [audit('pass', 'saved', pass.number)],
          // Under a new number, a pass that was used could ride again, or be deleted.
          guard:
            held && codeKey(held.number) !== codeKey(pass.number)
              ? tx => assertPassUnused(tx, held)
              : undefined,
        };
      }),
    deletePass: id =>
      commit(async () => {
        const pass = await heldPass(id);
        if (!pass) {
          return NO_EDIT;
        }
        return {
          removedPassIds: [id],
          audits: [audit('pass', 'deleted', pass.number)],
          guard: tx => assertPassUnused(tx, pass),
        };
      }),
    acceptClock: () =>
      ledger.transact(async tx => {
        if (tx.head.latestMs > tx.nowMs) {
          await acceptClock(tx);
        }
      }),
  };
};
