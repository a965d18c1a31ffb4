import type {Currency, PackedRoute, RouteGroup} from '../model';
import type {RefusalDetails} from '../refusal';
import type {ProblemCode} from './messages';

export interface Problem {
  code: ProblemCode;
  /** An error blocks the import. A warning does not. */
  severity: 'error' | 'warning';
  message: string;
  details: RefusalDetails;
  /** The file or sheet. `null` when the problem is not in one. */
  source: string | null;
  /** As a spreadsheet numbers it. */
  row: number | null;
}

/** What the file itself said of a route. The rest is defaults, which no merge copies. */
export interface Brought {
  /** Which stops the route has, and their order. A fare chart only names stops. */
  stops: boolean;
  fares: boolean;
  radius: boolean;
  code: boolean;
  name: boolean;
}

export interface ImportedRoute extends PackedRoute {
  brought: Brought;
}

export interface ImportResult {
  /** Empty when a problem blocks the import. */
  routes: ImportedRoute[];
  groups: RouteGroup[];
  hasFares: boolean;
  problems: Problem[];
}

export interface ImportOptions {
  /** The file's name, or a name for pasted cells. A route with no name takes it. */
  name: string;
  currency: Currency;
  /** The instant that the routes are stamped with. */
  now: string;
  /** For stops that state none. */
  radiusM?: number;
  /** Rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface Row {
  number: number;
  cells: string[];
}

/** A sheet, a CSV file or pasted cells, without its empty rows. */
export interface Table {
  source: string;
  /** The name for a route that has none. */
  title: string;
  rows: Row[];
  /** What the text was split at, where that may also stand inside a name or a number. */
  splitAt: string | null;
}
