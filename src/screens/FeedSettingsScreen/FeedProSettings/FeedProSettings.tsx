import type { ReactNode } from 'react';
import type { Feed } from '../../../types';
import { AlertsSection } from './AlertsSection';
import { FilterRulesSection } from './FilterRulesSection';
import { NewArticlesSection } from './NewArticlesSection';

/** The sections of Feed Settings that need PRO. They act on articles, which a podcast lacks. */
export function FeedProSettings({ feed }: { feed: Feed }): ReactNode {
  if (feed.kind === 'podcast') return null;
  return (
    <>
      <AlertsSection feed={feed} />
      <FilterRulesSection feedId={feed.id} />
      <NewArticlesSection feed={feed} />
    </>
  );
}
