import { createPlaybackService } from './playback/createPlaybackService';
import type { PlaybackService } from './playback/playbackService';
import { createSpeechService, type SpeechAdapters } from './speech/createSpeechService';
import type { SpeechService } from './speech/speechService';
import { type ArticleService, createArticleService } from './articles/createArticleService';
import {
  type CoreAdapters,
  type CoreServices,
  createCoreServices,
} from './core/createCoreServices';
import { createFeedService, type FeedService } from './feeds/createFeedService';
import { createLibraryService, type LibraryService } from './library/createLibraryService';

export type Adapters = CoreAdapters & SpeechAdapters;

export interface Services extends CoreServices {
  articles: ArticleService;
  feeds: FeedService;
  speech: SpeechService;
  playback: PlaybackService;
  library: LibraryService;
}

/** Builds the app's object graph. Each entry point calls it once, at module scope. */
export function createServices(adapters: Adapters): Services {
  const core = { ...adapters, ...createCoreServices(adapters) };
  const articles = createArticleService(core);
  const feeds = createFeedService(core);
  const podcasts = { getDownloadedUri: async () => null, loadChapters: async () => [] };
  const speech = createSpeechService(core);
  const playback = createPlaybackService({ ...core, articles, podcasts, speech });
  const library = createLibraryService({ ...core, articles, feeds });

  return { ...core, articles, feeds, speech, playback, library };
}
