export * from './failure';
export * from './hooks';
export * from './newId';
