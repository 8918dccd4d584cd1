import type { CoreServices } from '../../core/createCoreServices';
import type { Progress } from '../../feeds/progressStore';
import type { SyncAccount } from '../../types';
import type { Emitter } from '../../utils/createEmitter';
import type { SyncClient } from '../syncClient';

/** What one push or pull works with. `client` is logged in. */
export interface SyncContext extends Pick<CoreServices, 'database' | 'notices'> {
  account: SyncAccount;
  client: SyncClient;
  feedDeletions: Emitter<void>;
  reportProgress(progress: Progress): void;
}

/** The part of a `SyncContext` that needs no running sync. */
export type ClientContext = Pick<SyncContext, 'database' | 'account' | 'client'>;

/** The smallest limit of any service on the ids in one request. Fever's client splits further. */
export const IDS_PER_REQUEST = 100;

/** A service may poll a rarely updated feed only this often. */
export const MAX_POLL_INTERVAL_DAYS = 1;
