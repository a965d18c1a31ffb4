import type {ServiceBase} from '../base';
import type {Editing} from '../editing/editing';
import {createBackups} from './backups';
import type {Backups} from './backups';
import {wrapFileErrors} from './fileErrors';
import {createRouteImport} from './routeImport';
import type {RouteImport} from './routeImport';
import {createSalesExport} from './salesExport';
import type {SalesExport} from './salesExport';

/** Route import, sales export, backup and restore. Callers must verify the PIN first. */
export type Transfer = RouteImport & SalesExport & Backups;

export const createTransfer = (
  base: ServiceBase,
  editing: Editing,
): Transfer => {
  const files = wrapFileErrors(base.ports.files);
  return {
    ...createRouteImport(base, files, editing),
    ...createSalesExport(base.ledger, files),
    ...createBackups(base, files),
  };
};
