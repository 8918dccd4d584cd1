import type { ReactNode } from 'react';
import { useHasArticles } from '../../../queries/feedQueries';
import type { Feed } from '../../../types';
import { AlertsSection } from './AlertsSection';
import { FilterRulesSection } from './FilterRulesSection';
import { NewArticlesSection } from './NewArticlesSection';

/** The sections of Feed Settings that need PRO. They act on articles, which most shows lack. */
export function FeedProSettings({ feed }: { feed: Feed }): ReactNode {
  const hasArticles = useHasArticles(feed);
  if (!hasArticles) return null;
  return (
    <>
      <AlertsSection feed={feed} />
      <FilterRulesSection feedId={feed.id} />
      <NewArticlesSection feed={feed} />
    </>
  );
}
