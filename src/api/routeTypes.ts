import type { components, paths } from './schema.generated';

export type ApiSchemas = components['schemas'];

export type Method = 'get' | 'post';

/** The paths that the server answers for `RouteMethod`. */
export type RoutePath<RouteMethod extends Method> = {
  [Path in keyof paths]: paths[Path][RouteMethod] extends object ? Path : never;
}[keyof paths];

export type Route<RouteMethod extends Method, Path extends keyof paths> = paths[Path][RouteMethod];

/** The route's `path`, `query` and `header` parameters. */
export type RouteParameters<Operation> = Operation extends { parameters: infer Parameters }
  ? Parameters
  : never;

export type RouteBody<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? { body: Body }
  : { body?: never };

/** A response that is not JSON is binary. */
export type RouteResponse<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : ArrayBuffer;
