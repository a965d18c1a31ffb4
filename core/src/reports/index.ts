export * from './cash';
export * from './period';
export * from './totals';
export * from './tripFigures';
