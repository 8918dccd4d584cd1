import { type ArticleService, createArticleService } from './articles/createArticleService';
import {
  type CoreAdapters,
  type CoreServices,
  createCoreServices,
} from './core/createCoreServices';
import { createFeedService, type FeedService } from './feeds/createFeedService';
import { createLibraryService, type LibraryService } from './library/createLibraryService';

export type Adapters = CoreAdapters;

export interface Services extends CoreServices {
  articles: ArticleService;
  feeds: FeedService;
  library: LibraryService;
}

/** Builds the app's object graph. Each entry point calls it once, at module scope. */
export function createServices(adapters: Adapters): Services {
  const core = { ...adapters, ...createCoreServices(adapters) };
  const articles = createArticleService(core);
  const feeds = createFeedService(core);
  const library = createLibraryService({ ...core, articles, feeds });

  return { ...core, articles, feeds, library };
}
