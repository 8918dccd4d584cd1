import { formatCount } from '../utils/formatting';
import type { ValidatedBackup } from './validateBackup';

const NO_BREAK_SPACE = '\u00a0';

/** "12 sources, 21 stories, 3 tags and your settings". */
export function describeBackupContent({ manifest, subscribedFeedCount }: ValidatedBackup): string {
  const { rowCounts } = manifest;
  const counts: [count: number | undefined, singular: string, plural?: string][] = [
    [subscribedFeedCount, 'source'],
    [rowCounts.articles, 'story', 'stories'],
    [rowCounts.episodes, 'episode'],
    [rowCounts.tags, 'tag'],
    [rowCounts.filter_rules, 'rule'],
    [rowCounts.summaries, 'summary', 'summaries'],
    [rowCounts.sync_accounts, 'account'],
  ];
  const labels = counts
    .flatMap(([count, ...nouns]) => (count ? formatCount(count, ...nouns) : []))
    .map((label) => label.replace(' ', NO_BREAK_SPACE));
  return labels.length > 0 ? `${labels.join(', ')} and your settings` : 'Only your settings';
}

export function describeRestoreEffects(
  { manifest }: ValidatedBackup,
  replacesLibrary: boolean,
): string {
  const signInNote = manifest.rowCounts.sync_accounts
    ? ' You’ll sign in to your accounts again.'
    : '';
  return replacesLibrary
    ? `This backup replaces your library and settings, and downloads are removed.${signInNote} You can’t undo this.`
    : `Your library and settings return as they were on this date, without downloads.${signInNote}`;
}
