import type { DownloadState } from '../database/repositories/episodeDownloadRepository';
import type { EpisodeListItem } from '../database/repositories/episodeRepository';
import type { Episode } from '../types';
import { formatRemainingTime, getRemainingSec } from '../utils/remainingTime';
import type { NetworkRestriction } from './networkRestriction';

type EpisodeProgress = Pick<Episode, 'durationSec' | 'positionSec' | 'played'>;

interface DownloadStatus {
  state: DownloadState | null;
  /** Undefined unless the transfer is running. */
  percentage: number | undefined;
  restriction: NetworkRestriction;
}

const RESTRICTION_LABELS = {
  offline: 'Waiting for a connection',
  wifiOnly: 'Waiting for Wi-Fi',
};

const STATE_LABELS: Record<DownloadState, string> = {
  pending: 'Waiting to download',
  complete: 'Downloaded',
  failed: 'Download failed',
  unavailable: 'Download unavailable',
  storageFull: 'Not enough storage',
};

export function isFailedDownload(state: DownloadState | null): boolean {
  return state === 'failed' || state === 'unavailable' || state === 'storageFull';
}

type TimedEpisode = EpisodeProgress & Pick<EpisodeListItem, 'showSpeed'>;

/** Returns the time left at the show's speed, or null for an episode of unknown length. */
export function getEpisodeRemainingSec({
  durationSec,
  positionSec,
  showSpeed,
}: TimedEpisode): number | null {
  return durationSec ? getRemainingSec({ durationSec, positionSec, speed: showSpeed }) : null;
}

/** "44 min", "31 min left" or "Played"; null for an unplayed episode of unknown length. */
export function describeProgress(episode: TimedEpisode): string | null {
  if (episode.played) return 'Played';
  return formatRemainingTime(getEpisodeRemainingSec(episode), episode);
}

export function describeDownload({
  state,
  percentage,
  restriction,
}: DownloadStatus): string | null {
  if (state !== 'pending') return state && STATE_LABELS[state];
  if (percentage !== undefined) {
    return percentage > 0 ? `Downloading ${percentage}%` : 'Downloading';
  }
  return restriction ? RESTRICTION_LABELS[restriction] : STATE_LABELS.pending;
}
