export * from './configuration';
export * from './device';
export * from './fareMatrix';
export * from './fields';
export * from './limits';
export * from './namedList';
export * from './records';
export * from './route';
