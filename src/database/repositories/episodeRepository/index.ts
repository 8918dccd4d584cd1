export * from './candidates';
export * from './lists';
export * from './progress';
export * from './records';
