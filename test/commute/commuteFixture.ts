import type { CommuteRequest } from '../../src/commute/commutePlan';
import type { NewArticle } from '../../src/database/repositories/articleRepository';
import { createCarFixture } from '../car/carFixture';
import { insertTestArticle, insertTestFeed } from '../support/libraryFixtures';

export const PACE_PREFS = { speed: 1, sentencePauseMs: 0, paragraphPauseMs: 0 };

/** Returns a text that takes `durationSec`, with its announcement, at `PACE_PREFS`. */
export function buildText(durationSec: number) {
  return 'word '.repeat(Math.round((durationSec - 4) * 3.5));
}

export async function createCommuteFixture() {
  const car = await createCarFixture();
  const feed = await insertTestFeed(car.database);
  const buildRequest = (minutes: number, overrides: Partial<CommuteRequest> = {}) => ({
    durationSec: minutes * 60,
    filter: { view: 'unread' } as const,
    endsWithEpisode: false,
    isOnline: true,
    pacePrefs: PACE_PREFS,
    ...overrides,
  });

  return {
    ...car,
    buildRequest,
    /** Each article is newer than the one before it. */
    insertArticle: (minutes: number, overrides: Partial<NewArticle> = {}, feedId = feed.id) =>
      insertTestArticle(car.database, feedId, {
        bodyText: buildText(minutes * 60),
        extractState: 'ok',
        ...overrides,
      }),
    insertOtherFeed: async (overrides = {}) => (await insertTestFeed(car.database, overrides)).id,
    planMinutes: (minutes: number, overrides?: Partial<CommuteRequest>) =>
      car.commute.planCommute(buildRequest(minutes, overrides)),
  };
}
