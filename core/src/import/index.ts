export * from './intoRoute';
export {IMPORT_LIMITS, MEGABYTE} from './limits';
export {mergeRoute} from './merge';
export * from './messages';
export * from './paste';
export * from './plan';
export {isBlocked} from './report';
export {importText} from './tables';
export type {
  Brought,
  ImportOptions,
  ImportResult,
  ImportedRoute,
  Problem,
} from './types';
