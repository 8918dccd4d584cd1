import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { pullAccount } from './pullAccount';
import { pushChange, pushOutbox } from './pushOutbox';
import { pushSubscriptions, pushUnsubscriptions } from './pushSubscriptions';
import { IDS_PER_REQUEST, STATE_FIELDS, type SyncContext } from './syncContext';

export async function pushAccount(context: SyncContext): Promise<void> {
  await pushOutbox(context);
  await pushUnsubscriptions(context);
  await pushSubscriptions(context);
}

export async function syncAccount(context: SyncContext): Promise<void> {
  await pushAccount(context);
  const localOnlyStates = await pullAccount(context);
  if (localOnlyStates.length === 0) return;

  // What the user read or saved before a feed was synced goes up, and a second pull links it.
  for (const field of STATE_FIELDS) {
    const states = localOnlyStates.filter((state) => state.field === field);
    for (const batch of splitIntoBatches(states, IDS_PER_REQUEST)) {
      const remoteIds = batch.map((state) => state.remoteId);
      await pushChange(context.client, { field, value: true, remoteIds });
    }
  }
  await pullAccount(context);
}
