export * from './sales';
export * from './write';
