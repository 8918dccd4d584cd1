import type { AxiosInstance } from 'axios';
import type { CoreServices } from '../core/createCoreServices';
import type { EntitlementService } from '../entitlements/createEntitlementService';
import type { FeedService } from '../feeds/createFeedService';
import type { Credentials } from './credentials';
import type { SyncClient } from './syncClient';

export interface SyncDependencies extends Pick<
  CoreServices,
  'database' | 'tableChanges' | 'httpClient' | 'secretStore' | 'networkMonitor' | 'notices'
> {
  feeds: Pick<FeedService, 'identifyFeeds' | 'subscriptionsAdded'>;
  entitlements: Pick<EntitlementService, 'isProUnlocked' | 'subscribeToUnlocks'>;
  createClient(
    credentials: Credentials,
    httpClient: AxiosInstance,
    signal?: AbortSignal,
  ): SyncClient;
}
