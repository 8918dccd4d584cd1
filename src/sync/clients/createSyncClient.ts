import type { AxiosInstance } from 'axios';
import type { Credentials } from '../credentials';
import { SERVICES, type ServiceType } from '../serviceTypes';
import type { SyncClient } from '../syncClient';
import { createFeedbinClient } from './createFeedbinClient';
import { createFeverClient } from './createFeverClient';
import { createGoogleReaderClient } from './createGoogleReaderClient';
import { createNewsBlurClient } from './createNewsBlurClient';
import { createNextcloudClient } from './createNextcloudClient';
import { createRequestSender } from './createRequestSender';
import { createTinyTinyRssClient } from './createTinyTinyRssClient';
import type { ClientOptions } from './transport';

const CLIENT_FACTORIES: Record<ServiceType, (options: ClientOptions) => SyncClient> = {
  feedbin: createFeedbinClient,
  newsBlur: createNewsBlurClient,
  theOldReader: createGoogleReaderClient,
  bazQux: createGoogleReaderClient,
  freshRss: createGoogleReaderClient,
  miniflux: createGoogleReaderClient,
  nextcloudNews: createNextcloudClient,
  tinyTinyRss: createTinyTinyRssClient,
  fever: createFeverClient,
  googleReader: createGoogleReaderClient,
};

/** `signal` aborts the client's current and future requests. */
export function createSyncClient(
  { type, serverUrl: typedUrl, username, password }: Credentials,
  httpClient: AxiosInstance,
  signal?: AbortSignal,
): SyncClient {
  const serverUrl = SERVICES[type].hostedUrl ?? typedUrl;
  if (!serverUrl) throw new Error(`An account of type ${type} requires a serverUrl`);
  const sendRequest = createRequestSender(httpClient, signal);
  return CLIENT_FACTORIES[type]({ type, serverUrl, username, password, sendRequest });
}
