export * from './booking';
export * from './code';
export * from './qrText';
