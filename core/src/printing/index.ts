export * from './commandSets';
export type {PrintDocument, TextStyle} from './document';
export * from './encode';
export * from './layout';
export * from './reportPage';
export * from './saleSlip';
export * from './sampleSlip';
export * from './testPage';
