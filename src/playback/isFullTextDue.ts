import type { QueueEntry } from '../database/repositories/queueRepository';
import type { EngineContext } from './engineContext';

/** Whether `entry` is an excerpt whose full text a later request may still bring. */
export function isFullTextDue({ apiClient }: EngineContext, entry: QueueEntry): boolean {
  return entry.refType === 'article' && entry.needsConnection && apiClient.getServerUrl() !== null;
}
