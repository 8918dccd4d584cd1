import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { chunk } from 'es-toolkit/array';
import {
  deleteOutboxChanges,
  listOutboxChanges,
  type OutboxChange,
} from '../../database/repositories/outboxRepository';
import type { ItemChange } from '../../database/schema';
import { formatCount } from '../../utils/formatting';
import { SERVICES } from '../serviceTypes';
import type { StateChange, SyncClient } from '../syncClient';
import { hasErrorCode } from '../syncError';
import { IDS_PER_REQUEST, type SyncContext } from './syncContext';

const STATES = [
  { field: 'saved', value: true },
  { field: 'saved', value: false },
  { field: 'read', value: true },
  { field: 'read', value: false },
] as const;

/** Covers clock skew, and this device's own earlier push arriving after its next change. */
const CLOCK_TOLERANCE_MINUTES = 5;

/** Sends the account's outbox. A row is deleted when it is acknowledged or permanently rejected. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const { database, account } = context;
  await discardSupersededChanges(context);
  const changes = await listOutboxChanges(database, account.id);
  await pushChanges(context, changes, (batch) => deleteOutboxChanges(database, batch));
}

/** Calls `onBatchSent` after each request, and shows a notice if the service rejects any change. */
export async function pushChanges<Change extends ItemChange>(
  { account, client, notices }: SyncContext,
  changes: Change[],
  onBatchSent?: (batch: Change[]) => Promise<void>,
): Promise<void> {
  let rejectedCount = 0;
  for (const { field, value } of STATES) {
    const group = changes.filter((change) => change.field === field && change.value === value);
    for (const batch of chunk(group, IDS_PER_REQUEST)) {
      const remoteIds = batch.map((change) => change.remoteId);
      rejectedCount += await pushChange(client, { field, value, remoteIds });
      await onBatchSent?.(batch);
    }
  }

  if (rejectedCount > 0) {
    const { name } = SERVICES[account.type];
    notices.showNotice(`${name} didn’t accept ${formatCount(rejectedCount, 'change')}`);
  }
}

/** Returns the count of rejected ids. A rejected batch is halved, so that its valid ids apply. */
export async function pushChange(client: SyncClient, change: StateChange): Promise<number> {
  try {
    await client.pushDirty(change);
    return 0;
  } catch (error) {
    if (!hasErrorCode(error, 'rejected')) throw error;
    const idCount = change.remoteIds.length;
    if (idCount === 1) return 1;
    let rejectedCount = 0;
    for (const remoteIds of chunk(change.remoteIds, Math.ceil(idCount / 2))) {
      rejectedCount += await pushChange(client, { ...change, remoteIds });
    }
    return rejectedCount;
  }
}

/** Discards an unsave if the service reports that the item was saved again after it. */
async function discardSupersededChanges({ database, account, client }: SyncContext): Promise<void> {
  if (!client.fetchSavedTimes) return;
  const changes = await listOutboxChanges(database, account.id);
  const unsaves = changes.filter(({ field, value }) => field === 'saved' && !value);
  if (unsaves.length === 0) return;

  const savedTimes = await client.fetchSavedTimes();
  function isSuperseded({ remoteId, changedAt }: OutboxChange): boolean {
    const savedAt = savedTimes.get(remoteId) ?? changedAt;
    return differenceInMinutes(savedAt, changedAt) > CLOCK_TOLERANCE_MINUTES;
  }
  await deleteOutboxChanges(database, unsaves.filter(isSuperseded));
}
