import type { QueueRef, RefType } from '../types';

export function isSameRef(first: QueueRef | null, second: QueueRef | null): boolean {
  return first?.refType === second?.refType && first?.refId === second?.refId;
}

export function isArticleRef({ refType }: QueueRef): boolean {
  return refType === 'article';
}

export function listArticleRefIds(refs: QueueRef[]): number[] {
  return refs.filter(isArticleRef).map(({ refId }) => refId);
}

/** Returns each `refType` in `refs` with its ids, in their order. */
export function groupIdsByRefType(refs: QueueRef[]): [RefType, number[]][] {
  const idsByRefType = new Map<RefType, number[]>();
  for (const { refType, refId } of refs) {
    const ids = idsByRefType.get(refType) ?? [];
    ids.push(refId);
    idsByRefType.set(refType, ids);
  }
  return [...idsByRefType];
}
