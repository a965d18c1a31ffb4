import {settingsSchema} from '@farestub/core/model';
import type {PackedRoute, RouteGroup, Settings} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import type {Catalog} from '../catalog/catalog';
import {audit, isSame} from './edit';
import type {Edit, Subject} from './edit';
import {assertExpenseTypesUnused} from './inUse';

export const AUDIT_SUBJECTS: Record<keyof Settings, Subject> = {
  currency: 'currency',
  roundingStep: 'rules',
  rules: 'rules',
  defaultRadiusM: 'radius',
  groups: 'groups',
  expenseTypes: 'expenseTypes',
  template: 'template',
};

const leftOut = <Item extends {id: string}>(
  before: Item[],
  after: Item[],
): Item[] => before.filter(({id}) => !after.some(item => item.id === id));

const hasFlatRule = ({rules}: Settings): boolean =>
  rules.some(rule => rule.valueKind === 'flat' && rule.value > 0);

const hasPricedRoute = async (catalog: Catalog): Promise<boolean> => {
  for (const {id} of await catalog.routes()) {
    const {baseFare, perStageFare, fares} = await catalog.route(id);
    if (baseFare + perStageFare > 0 || fares !== '') {
      return true;
    }
  }
  return false;
};

const ungrouped = async (
  catalog: Catalog,
  groups: RouteGroup[],
  updatedAt: string,
): Promise<PackedRoute[]> => {
  const gone = new Set<string | null>(groups.map(({id}) => id));
  const routes = gone.size > 0 ? await catalog.routes() : [];
  return Promise.all(
    routes
      .filter(({groupId}) => gone.has(groupId))
      .map(async ({id}) => ({
        ...(await catalog.route(id)),
        groupId: null,
        updatedAt,
      })),
  );
};

export const settingsEdit = async (
  catalog: Catalog,
  changes: Partial<Settings>,
  now: string,
): Promise<Edit> => {
  const before = settingsSchema.parse(catalog.edition().settings);
  const settings = settingsSchema.parse({...before, ...changes});
  // Amounts are minor units, so other decimals would turn 13.00 into 1300.
  if (settings.currency.decimals !== before.currency.decimals) {
    if (
      (hasFlatRule(before) && hasFlatRule(settings)) ||
      (await hasPricedRoute(catalog))
    ) {
      const [from, to] = [before.currency.code, settings.currency.code];
      throw new Refusal(
        'decimalsFixed',
        `Fares are set in ${from}, and ${to} has other decimals`,
        {from, to},
      );
    }
    settings.roundingStep = changes.roundingStep ?? null;
  }

  const subjects = settingsSchema
    .keyof()
    .options.filter(field => !isSame(before[field], settings[field]))
    .map(field => AUDIT_SUBJECTS[field]);
  return {
    settings,
    routes: await ungrouped(
      catalog,
      leftOut(before.groups, settings.groups),
      now,
    ),
    audits: [...new Set(subjects)].map(subject =>
      audit(
        subject,
        'saved',
        subject === 'currency' ? settings.currency.code : '',
      ),
    ),
    guard: tx =>
      assertExpenseTypesUnused(
        tx,
        leftOut(before.expenseTypes, settings.expenseTypes),
      ),
  };
};
