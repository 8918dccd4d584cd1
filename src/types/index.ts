export type * from '../database/entities';
export type * from './action';
export type * from './routes';
