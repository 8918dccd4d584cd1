import type { ArrivedArticle } from '../database/repositories/articleRepository';
import type { ArticleGroup } from './notifier';

/** The free tier's grouping, which ignores each feed's alert settings. */
export function groupAsTotal(articles: ArrivedArticle[]): ArticleGroup[] {
  if (articles.length === 0) return [];
  const total = { feed: null, articleCount: articles.length, headlines: [] };
  const includesMutedFeed = articles.some(({ feed }) => !feed.notify);
  return [includesMutedFeed ? { ...total, includesMutedFeed } : total];
}

/** Returns a group for each feed whose alerts are enabled, in the order of `articles`. */
export function groupByFeed(articles: ArrivedArticle[]): ArticleGroup[] {
  const groupsByFeedId = new Map<number, ArticleGroup>();
  for (const article of articles) {
    const { notify, showHeadlines, ...feed } = article.feed;
    if (!notify) continue;
    const group = groupsByFeedId.get(feed.id) ?? { feed, articleCount: 0, headlines: [] };
    group.articleCount += 1;
    if (showHeadlines) group.headlines.push(article.title);
    groupsByFeedId.set(feed.id, group);
  }
  return [...groupsByFeedId.values()];
}
