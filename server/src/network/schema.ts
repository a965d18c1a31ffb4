import type {PackedRoute, Pass, Settings} from '@farestub/core/model';
import type {RouteRow} from '@farestub/core/api/network';
import {
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {operators} from '../operators/schema';

/** `version` is the operator's `configVersion` at which a row was written. */
const versioned = {
  operatorId: uuid()
    .notNull()
    .references(() => operators.id),
  version: integer().notNull(),
};

/** Every state that the settings have had. The highest version is current. */
export const settingsVersions = pgTable(
  'settings_versions',
  {...versioned, settings: json().$type<Settings>().notNull()},
  table => [primaryKey({columns: [table.operatorId, table.version]})],
);

/** Every state that a route has had. A row never changes. */
export const routeVersions = pgTable(
  'route_versions',
  {
    ...versioned,
    id: text().notNull(),
    /** `null` records a deletion. */
    route: json().$type<PackedRoute>(),
  },
  table => [primaryKey({columns: [table.operatorId, table.id, table.version]})],
);

/** The routes of today, as lists show them. Each names its latest version. */
export const routes = pgTable(
  'routes',
  {
    ...versioned,
    id: text().notNull(),
    groupId: text(),
    code: text().notNull(),
    name: text().notNull(),
    summary: json().$type<RouteRow>().notNull(),
    searchText: text().notNull(),
    sortKey: text().notNull(),
  },
  table => [primaryKey({columns: [table.operatorId, table.id]})],
);

export const passes = pgTable(
  'passes',
  {
    ...versioned,
    id: text().notNull(),
    /** `null` once deleted, as are the columns below. */
    pass: json().$type<Pass>(),
    numberKey: text(),
    searchText: text(),
  },
  table => [
    primaryKey({columns: [table.operatorId, table.id]}),
    unique('passes_number').on(table.operatorId, table.numberKey),
    index('passes_by_version').on(table.operatorId, table.version),
  ],
);
