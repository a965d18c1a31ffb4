import {LIMITS} from '@farestub/core/model';
import type {PackedRoute, Pass, Settings} from '@farestub/core/model';
import {codeKey, searchKey} from '@farestub/core/text';
import type {ServiceBase} from '../../base';
import type {Catalog, Revision} from '../../catalog/catalog';
import {isSame} from '../../editing/edit';
import {AUDIT_SUBJECTS} from '../../editing/settingsEdit';
import {getPassSubject, updateEditTimes} from '../backup/editTimes';
import type {EditTimes} from '../backup/editTimes';
import type {BackupManifest} from '../backup/validate';

/** Why a backup's routes, passes and settings are skipped. Its records are still restored. */
export type SkipReason =
  | 'needsStandalone'
  | 'managedByOperator'
  | 'currencyMismatch'
  | 'limitExceeded';

/** Empty if the local configuration is already up to date. */
export interface ConfigurationPlan {
  skipReason?: SkipReason;
  revision?: Revision;
}

/** Whether the last local edit of `subject` is later than the backup's. */
type LocalEditCheck = (subject: string) => boolean;

/** Returns `preferred` plus the `others` whose id and label are both new. */
const mergeLists = <Item extends {id: string}>(
  [preferred, others]: [Item[], Item[]],
  getLabel: (item: Item) => string,
): Item[] => {
  const ids = new Set(preferred.map(({id}) => id));
  const labels = new Set(preferred.map(getLabel));
  return preferred.concat(
    others.filter(item => !ids.has(item.id) && !labels.has(getLabel(item))),
  );
};

const mergeSettings = (
  local: Settings,
  incoming: Settings,
  isLocalNewer: LocalEditCheck,
): Settings => {
  const getNewestFirst = <Field extends keyof Settings>(
    field: Field,
  ): [Settings[Field], Settings[Field]] =>
    isLocalNewer(AUDIT_SUBJECTS[field])
      ? [local[field], incoming[field]]
      : [incoming[field], local[field]];
  // Local amounts are invalid if the currency changes.
  const keepsLocalPricing =
    isSame(local.currency, incoming.currency) &&
    isLocalNewer(AUDIT_SUBJECTS.rules);
  const {roundingStep, rules} = keepsLocalPricing ? local : incoming;
  return {
    ...local,
    currency: incoming.currency,
    roundingStep,
    rules,
    defaultRadiusM: getNewestFirst('defaultRadiusM')[0],
    template: getNewestFirst('template')[0],
    groups: mergeLists(getNewestFirst('groups'), ({id}) => id),
    expenseTypes: mergeLists(getNewestFirst('expenseTypes'), ({name}) =>
      searchKey(name),
    ),
  };
};

const selectNewerRoutes = async (
  catalog: Catalog,
  localIds: ReadonlySet<string>,
  incomingRoutes: PackedRoute[],
): Promise<PackedRoute[]> => {
  const routes: PackedRoute[] = [];
  for (const route of incomingRoutes) {
    const local = localIds.has(route.id) ? await catalog.route(route.id) : null;
    if (!local || route.updatedAt > local.updatedAt) {
      routes.push(route);
    }
  }
  return routes;
};

const selectNewerPasses = (
  localPasses: Pass[],
  incomingPasses: Pass[],
  isLocalNewer: LocalEditCheck,
): Pass[] => {
  const localById = new Map(localPasses.map(pass => [pass.id, pass]));
  const localByNumber = new Map(
    localPasses.map(pass => [codeKey(pass.number), pass]),
  );
  const passes: Pass[] = [];
  for (const pass of incomingPasses) {
    const local =
      localByNumber.get(codeKey(pass.number)) ?? localById.get(pass.id);
    if (!local) {
      passes.push(pass);
      continue;
    }
    const replacement = {...pass, id: local.id};
    if (
      !isSame(local, replacement) &&
      !isLocalNewer(getPassSubject(local.number))
    ) {
      passes.push(replacement);
    }
  }
  return passes;
};

const countDistinctIds = (...lists: {id: string}[][]): number =>
  new Set(lists.flat().map(({id}) => id)).size;

/** Plans adding the missing items. For an item on both sides, the later edit wins. */
export const planConfigurationMerge = async (
  {catalog, ledger}: ServiceBase,
  {catalogs, editTimes}: BackupManifest,
): Promise<ConfigurationPlan> => {
  const [activeCatalog] = catalogs;
  if (!activeCatalog) {
    return {};
  }
  const edition = catalog.edition();
  const incoming = catalogs.find(({owner}) => owner === edition.owner);
  if (!incoming || incoming.configVersion < edition.configVersion) {
    const isStandalone = activeCatalog.owner === 'standalone';
    return {skipReason: isStandalone ? 'needsStandalone' : 'managedByOperator'};
  }
  if (
    edition.routeCount > 0 &&
    !isSame(edition.settings.currency, incoming.settings.currency)
  ) {
    return {skipReason: 'currencyMismatch'};
  }

  const localEditTimes: EditTimes = new Map();
  await ledger.visitRegistered('audits', audits =>
    updateEditTimes(localEditTimes, audits),
  );
  const isLocalNewer: LocalEditCheck = subject =>
    (localEditTimes.get(subject) ?? '') > (editTimes.get(subject) ?? '');
  const localRoutes = await catalog.routes();
  const localPasses = await catalog.passes();
  const localRouteIds = new Set(localRoutes.map(({id}) => id));
  const settings = mergeSettings(
    edition.settings,
    incoming.settings,
    isLocalNewer,
  );
  const routes = await selectNewerRoutes(
    catalog,
    localRouteIds,
    incoming.routes,
  );
  const passes = selectNewerPasses(localPasses, incoming.passes, isLocalNewer);
  if (
    countDistinctIds(localRoutes, routes) > LIMITS.routes ||
    countDistinctIds(localPasses, passes) > LIMITS.passes ||
    settings.groups.length > LIMITS.groups ||
    settings.expenseTypes.length > LIMITS.expenseTypes
  ) {
    return {skipReason: 'limitExceeded'};
  }
  if (
    routes.length + passes.length === 0 &&
    isSame(settings, edition.settings)
  ) {
    return {};
  }
  const locallyEdited = ledger.head().device.mode === 'linked';
  return {revision: {routes, passes, fields: {settings, locallyEdited}}};
};
