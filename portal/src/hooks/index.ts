export * from './useFormat';
export * from './usePeriod';
export * from './useUrlParams';
