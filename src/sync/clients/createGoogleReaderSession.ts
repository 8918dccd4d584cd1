import type { AxiosResponse } from 'axios';
import { z } from 'zod/v3';
import { SERVICES } from '../serviceTypes';
import { SyncError } from '../syncError';
import {
  assertApiEnabled,
  getSiteRoot,
  listFreshRssEndpoints,
  loginAtFirstEndpoint,
} from './endpoints';
import {
  assertSuccess,
  buildFormRequest,
  type ClientOptions,
  encodeForm,
  type FormFields,
  parseBody,
  parseResponse,
} from './transport';

/** Sends authenticated requests to paths under `reader/api/0/`. */
interface GoogleReaderSession {
  login(): Promise<void>;
  /** The endpoint decides, because any account type can have the address of a FreshRSS. */
  isFreshRss(): boolean;
  sendGet(path: string, query?: FormFields): Promise<AxiosResponse>;
  sendPost(path: string, fields: FormFields): Promise<AxiosResponse>;
}

const authTokenSchema = z
  .string()
  .transform((body) => /^Auth=(\S+)/m.exec(body)?.[1])
  .pipe(z.string());

export function createGoogleReaderSession(options: ClientOptions): GoogleReaderSession {
  const { type, serverUrl, username, password, sendRequest } = options;
  let session = { apiUrl: serverUrl, headers: {}, writeToken: '' };

  async function fetchAuthToken(endpoint: string): Promise<string> {
    const response = await sendRequest(
      buildFormRequest(`${endpoint}/accounts/ClientLogin`, { Email: username, Passwd: password }),
    );
    // BazQux reports an expired plan as a failed login with this header.
    const planError = response.headers['x-bq-loginerrorreason'];
    if (planError) throw new SyncError('forbidden', `X-BQ-LoginErrorReason is ${planError}`);
    assertApiEnabled(endpoint, response.status);
    // FreshRSS answers 400 to a user name that it could not have, such as some emails.
    const badRequestCode = endpoint.endsWith('/greader.php') ? 'authentication' : 'rejected';
    assertSuccess(response, { 400: badRequestCode, 403: 'authentication' });
    return parseBody(response.data, authTokenSchema);
  }

  async function openSession(endpoint: string): Promise<typeof session> {
    const apiUrl = `${endpoint}/reader/api/0`;
    const headers = { Authorization: `GoogleLogin auth=${await fetchAuthToken(endpoint)}` };
    const response = await sendRequest({ url: `${apiUrl}/token`, headers, responseType: 'text' });
    return { apiUrl, headers, writeToken: parseResponse(response, z.string().trim()) };
  }

  return {
    async login() {
      const root = getSiteRoot(serverUrl);
      const endpoints = [serverUrl, root, ...listFreshRssEndpoints(root, 'greader.php')];
      const isHosted = SERVICES[type].hostedUrl !== null;
      session = await loginAtFirstEndpoint(isHosted ? [serverUrl] : endpoints, openSession);
    },

    isFreshRss: () => session.apiUrl.includes('/api/greader.php/'),

    sendGet: (path, query) =>
      sendRequest({
        url: `${session.apiUrl}/${path}?${encodeForm({ ...query, output: 'json' })}`,
        headers: session.headers,
      }),

    sendPost: (path, fields) =>
      sendRequest(
        buildFormRequest(
          `${session.apiUrl}/${path}?output=json`,
          { ...fields, T: session.writeToken },
          session.headers,
        ),
      ),
  };
}
