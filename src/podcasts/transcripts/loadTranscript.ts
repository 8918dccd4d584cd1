import { sumBy } from 'es-toolkit/math';
import type { CoreServices } from '../../core/createCoreServices';
import { getEpisodeWithLogin } from '../../database/repositories/episodeRepository';
import {
  getStoredTranscript,
  saveTranscript,
} from '../../database/repositories/episodeTranscriptRepository';
import { getFeed } from '../../database/repositories/feedRepository';
import type { FeedErrorCode, TranscriptParagraph } from '../../database/schema';
import { FeedError, rethrowUnlessFeedError } from '../../feeds/feedError';
import { downloadDocument } from '../../feeds/fetching/downloadDocument';
import { BYTES_PER_MEGABYTE } from '../../feeds/limits';
import { decodeText } from '../../utils/decodeText';
import { removeLogins } from '../../utils/urlLogins';
import { UserError } from '../../utils/userError';
import { buildParagraphs } from './buildParagraphs';
import { buildTranscript, type EpisodeTranscript } from './episodeTranscript';
import { type Cue, parseCues } from './parseCues';

type Dependencies = Pick<
  CoreServices,
  'database' | 'httpClient' | 'networkMonitor' | 'yieldToEventLoop'
>;

/** Three hours with a JSON segment for each word take about 5 MB. */
export const MAX_TRANSCRIPT_BYTES = 8 * BYTES_PER_MEGABYTE;
/** Of the spoken text, which reaches it after about 18 hours. */
const MAX_CHARACTER_COUNT = 1_000_000;
const PARAGRAPHS_PER_BATCH = 50;
const TOO_LARGE_MESSAGE = 'This transcript is too large for Earshot to show.';
const MESSAGES_BY_CODE: Partial<Record<FeedErrorCode, string>> = {
  notFound: 'The publisher’s transcript is no longer there.',
  forbidden: 'The publisher refused access to the transcript.',
  tooLarge: TOO_LARGE_MESSAGE,
};

/** Returns the stored transcript, or fetches and stores the one that the feed links to. */
export async function loadTranscript(
  dependencies: Dependencies,
  episodeId: number,
): Promise<EpisodeTranscript | null> {
  const { database } = dependencies;
  const episode = await getEpisodeWithLogin(database, episodeId);
  if (!episode?.transcriptUrl) return null;
  const url = removeLogins(episode.transcriptUrl);
  const stored = await getStoredTranscript(database, episodeId);
  if (stored?.url === url) return buildTranscript(stored.paragraphs);

  let cues: Cue[];
  try {
    cues = await fetchCues(dependencies, episode.transcriptUrl);
  } catch (error) {
    // A signed URL changes at each refresh, while the stored transcript stays valid.
    if (stored && error instanceof UserError) return buildTranscript(stored.paragraphs);
    throw error;
  }
  const feed = await getFeed(database, episode.feedId);
  const paragraphs: TranscriptParagraph[] = [];
  for (const paragraph of buildParagraphs(cues, feed?.language ?? 'en')) {
    paragraphs.push(paragraph);
    if (paragraphs.length % PARAGRAPHS_PER_BATCH === 0) await dependencies.yieldToEventLoop();
  }
  await saveTranscript(database, { episodeId, url, paragraphs });
  return buildTranscript(paragraphs);
}

async function fetchCues(
  { httpClient, networkMonitor }: Dependencies,
  url: string,
): Promise<Cue[]> {
  if (!networkMonitor.getState().isOnline) {
    throw new UserError('You’re offline. A downloaded episode includes its transcript.');
  }
  const download = await downloadDocument(httpClient, url).catch(rethrowUnlessFeedError);
  if (download instanceof FeedError) {
    throw new UserError(
      MESSAGES_BY_CODE[download.code] ?? 'The publisher’s site didn’t send the transcript.',
    );
  }
  if (download.bytes.length > MAX_TRANSCRIPT_BYTES) throw new UserError(TOO_LARGE_MESSAGE);
  const cues = parseCues(decodeText(download.bytes, download.charset));
  if (cues.length === 0) {
    throw new UserError('The publisher’s transcript is damaged or has no times.');
  }
  if (sumBy(cues, ({ text }) => text.length) > MAX_CHARACTER_COUNT) {
    throw new UserError(TOO_LARGE_MESSAGE);
  }
  return cues;
}
