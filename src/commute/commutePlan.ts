import { sumBy } from 'es-toolkit/math';
import type { ArticleFilter } from '../database/repositories/articleRepository';
import type { PacePrefs } from '../speech/listeningTime';
import type { Settings } from '../stores/settingsStore';
import type { Folder, QueueRef } from '../types';
import { formatDuration, joinMetadata } from '../utils/formatting';

export interface CommuteRequest {
  durationSec: number;
  filter: ArticleFilter;
  endsWithEpisode: boolean;
  isOnline: boolean;
  pacePrefs: PacePrefs;
  /** What the user has removed from an earlier plan. */
  removedRefs?: QueueRef[];
  /** The other articles of that plan, which stay. */
  keptArticleIds?: number[];
}

export interface CommuteItem extends QueueRef {
  title: string;
  sourceName: string;
  imageUrl: string | null;
  /** The listening time, in whole seconds. */
  durationSec: number;
  /** Whether the item plays without a connection. */
  isStored: boolean;
}

type CommuteSettings = Pick<
  Settings,
  'commuteEndsWithEpisode' | 'commuteFolderId' | 'commuteMinutes' | 'commuteView'
>;

export const COMMUTE_VIEW_NAMES = { unread: 'All unread', saved: 'Saved' };

/** A plan fills at least this fraction of the commute whenever the articles allow it. */
export const MIN_FILLED_FRACTION = 0.9;
/** Only an episode may run past this fraction of the commute. */
export const MAX_FILLED_FRACTION = 1.05;

/** Returns the remembered choices. A folder that is not in `folders` no longer narrows them. */
export function getCommuteChoices(
  settings: CommuteSettings,
  folders: Folder[],
): Pick<CommuteRequest, 'durationSec' | 'endsWithEpisode' | 'filter'> & { scopeName: string } {
  const { commuteView: view } = settings;
  const folder = folders.find(({ id }) => id === settings.commuteFolderId);
  return {
    durationSec: settings.commuteMinutes * 60,
    endsWithEpisode: settings.commuteEndsWithEpisode,
    filter: { view, folderId: folder?.id },
    scopeName: folder?.name ?? COMMUTE_VIEW_NAMES[view],
  };
}

/** "35 min · News". */
export function describeCommute(settings: CommuteSettings, folders: Folder[]): string {
  const { durationSec, scopeName } = getCommuteChoices(settings, folders);
  return joinMetadata(formatDuration(durationSec), scopeName);
}

export function sumDurations(items: { durationSec: number }[]): number {
  return sumBy(items, (item) => item.durationSec);
}
