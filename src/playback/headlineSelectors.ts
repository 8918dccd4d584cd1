import type { Headline } from '../database/repositories/headlineRepository';
import type { PlaybackState } from './playbackStore';

/** Returns null unless the current item is a headline run. */
export function selectHeadlines({ currentItem }: PlaybackState): Headline[] | null {
  return (currentItem?.medium === 'speech' && currentItem.headlines) || null;
}

/** It is -1 during the introduction, and the count of the headlines during the closing note. */
export function selectHeadlineIndex({ utteranceIndex }: PlaybackState): number {
  return utteranceIndex - 1;
}

export function selectCurrentHeadline(state: PlaybackState): Headline | null {
  return selectHeadlines(state)?.[selectHeadlineIndex(state)] ?? null;
}
