import type { QueueRef } from '../types';

export function isSameRef(first: QueueRef | null, second: QueueRef | null): boolean {
  return first?.refType === second?.refType && first?.refId === second?.refId;
}
