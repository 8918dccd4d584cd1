import type { ApiSchemas } from './routeTypes';

/** The server's error codes, and `serverUnreachable` for a request that it did not answer. */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'serverUnreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasApiErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
