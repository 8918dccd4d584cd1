import type { Feed } from '../types';

/** A show's text posts are listed only while it is followed. */
export function hasArticleList(
  { kind, subscribed }: Pick<Feed, 'kind' | 'subscribed'>,
  hasArticles: boolean,
): boolean {
  return kind !== 'podcast' || (subscribed && hasArticles);
}
