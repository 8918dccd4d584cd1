export * from './matches';
export * from './rules';
