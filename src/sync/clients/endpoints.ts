import { hasErrorCode, SyncError } from '../syncError';

/** The paths of the services' APIs, and of the pages whose address a user is likely to copy. */
const SERVICE_PATH_PATTERNS = [
  /\/api\/(greader|fever)\.php(\/.*)?$/,
  /\/(reader\/api\/0|accounts\/ClientLogin)$/,
  /(\/index\.php)?\/apps\/news(\/.*)?$/,
  /\/(api|i)\/index\.php$/,
  /\/(api|fever|i|unread|(index|prefs|public|backend)\.php)$/,
];

/** Returns the root of the installation that `serverUrl` points into. */
export function getSiteRoot(serverUrl: string): string {
  const { origin } = new URL(serverUrl);
  const path = serverUrl.slice(origin.length);
  const pattern = SERVICE_PATH_PATTERNS.find((candidate) => candidate.test(path));
  return pattern ? origin + path.replace(pattern, '') : serverUrl;
}

/** FreshRSS serves its files under `/p` unless that directory is the document root. */
export function listFreshRssEndpoints(root: string, fileName: string): string[] {
  return [`${root}/api/${fileName}`, `${root}/p/api/${fileName}`];
}

/** Returns the result of `login` at the first of `endpoints` that accepts it. */
export async function loginAtFirstEndpoint<Session>(
  endpoints: string[],
  login: (endpoint: string) => Promise<Session>,
): Promise<Session> {
  let failure = new SyncError('invalidResponse', `No API answered at ${endpoints.join(', ')}`);
  for (const endpoint of new Set(endpoints)) {
    try {
      return await login(endpoint);
    } catch (error) {
      // A page that is not the API may also refuse access or redirect, so the search continues.
      if (hasErrorCode(error, 'authentication', 'forbidden', 'unsafeRedirect')) {
        if (failure.code !== 'authentication') failure = error;
      } else if (!hasErrorCode(error, 'invalidResponse', 'rejected')) {
        throw error;
      }
    }
  }
  throw failure;
}

/** FreshRSS, whose endpoints are PHP files, answers 503 while its API is disabled. */
export function assertApiEnabled(endpoint: string, status: number): void {
  if (status === 503 && endpoint.endsWith('.php')) {
    throw new SyncError('apiDisabled', `${endpoint} answered with status 503`);
  }
}
