import { subDays } from 'date-fns/subDays';
import { countBy, intersection, maxBy } from 'es-toolkit/array';
import type { Episode } from '../../types';

type DatedTitle = Pick<Episode, 'title' | 'publishedAt'>;

/** How long before the newest stored episode a new one can be dated, as after a late upload. */
const MAX_BACKDATING_DAYS = 14;
/** Enough for an hourly bulletin, or for a season that is released at once. */
const MAX_EPISODES_PER_DAY = 24;

/** Returns the `arrivals` of one refresh that are new episodes, and not old ones published again. */
export function omitBackCatalog<Item extends DatedTitle>(
  arrivals: Item[],
  knownEpisodes: DatedTitle[],
): Item[] {
  const newestEpisode = maxBy(knownEpisodes, ({ publishedAt }) => publishedAt.getTime());
  const earliestDate = subDays(newestEpisode?.publishedAt ?? new Date(), MAX_BACKDATING_DAYS);
  const countsByDay = countBy(arrivals, getDayKey);
  const repeatedTitles = new Set(intersection(arrivals.map(getTitle), knownEpisodes.map(getTitle)));
  const knownTitleCounts = countBy(knownEpisodes, getTitle);

  return arrivals.filter((item) => {
    const isBulkUpload = (countsByDay[getDayKey(item)] ?? 0) > MAX_EPISODES_PER_DAY;
    // A bulletin gives many episodes one title.
    const isRepublished = repeatedTitles.size > 1 && knownTitleCounts[item.title] === 1;
    return item.publishedAt >= earliestDate && !isBulkUpload && !isRepublished;
  });
}

function getDayKey({ publishedAt }: DatedTitle): string {
  return publishedAt.toDateString();
}

function getTitle({ title }: DatedTitle): string {
  return title;
}
