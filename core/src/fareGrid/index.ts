export * from './fill';
export * from './pairs';
export * from './restage';
