import { type ArticleService, createArticleService } from './articles/createArticleService';
import {
  type CoreAdapters,
  type CoreServices,
  createCoreServices,
} from './core/createCoreServices';

export type Adapters = CoreAdapters;

export interface Services extends CoreServices {
  articles: ArticleService;
}

/** Builds the app's object graph. Each entry point calls it once, at module scope. */
export function createServices(adapters: Adapters): Services {
  const core = { ...adapters, ...createCoreServices(adapters) };
  const articles = createArticleService(core);

  return { ...core, articles };
}
