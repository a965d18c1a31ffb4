export * from './priceSale';
export * from './unitFare';
