import {
  type CoreAdapters,
  type CoreServices,
  createCoreServices,
} from './core/createCoreServices';

export type Adapters = CoreAdapters;

export type Services = CoreServices;

/** Builds the app's object graph. Each entry point calls it once, at module scope. */
export function createServices(adapters: Adapters): Services {
  return createCoreServices(adapters);
}
