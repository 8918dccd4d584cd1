export * from './entries';
export * from './items';
export * from './positions';
