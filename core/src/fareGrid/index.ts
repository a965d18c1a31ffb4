export * from './fill';
export * from './formula';
export * from './pairs';
export * from './restage';
