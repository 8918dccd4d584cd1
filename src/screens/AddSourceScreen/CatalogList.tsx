import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { CatalogEntry } from '../../api/catalogApi';
import { Card } from '../../components/Card';
import { CatalogError } from '../../components/CatalogError';
import { ListSkeleton } from '../../components/ListSkeleton';
import { useCatalogArtworkLookup } from '../../queries/catalogQueries';
import { joinMetadata } from '../../utils/formatting';
import { getDisplayHost } from '../../utils/urls';
import { type Suggestion, SuggestionList } from './SuggestionList';

interface CatalogListProps {
  entries: UseQueryResult<CatalogEntry[]>;
  errorTitle: string;
  /** Called when the user retries, besides refetching `entries`. */
  onRetry?: () => unknown;
}

function buildSuggestion(entry: CatalogEntry, artworkUrl: string | null): Suggestion {
  const isPodcast = entry.kind === 'podcast';
  const origin = isPodcast ? 'Podcast' : getDisplayHost(entry.siteUrl ?? entry.feedUrl);
  return {
    address: entry.feedUrl,
    feedUrl: entry.feedUrl,
    title: entry.title,
    subtitle: joinMetadata(origin, entry.category),
    // The image in a site's feed is usually a wide banner, which a square would crop.
    imageUrl: isPodcast ? artworkUrl : null,
    isTopic: entry.kind === 'topic',
  };
}

export function CatalogList({ entries, errorTitle, onRetry }: CatalogListProps): ReactNode {
  const getArtworkUrl = useCatalogArtworkLookup();
  if (entries.isPending) {
    return (
      <Card>
        <ListSkeleton layout="listRow" rowCount={8} />
      </Card>
    );
  }
  if (entries.isError) {
    return (
      <CatalogError
        title={errorTitle}
        onRetry={() => Promise.all([entries.refetch(), onRetry?.()])}
      />
    );
  }
  if (entries.data.length === 0) return null;
  return (
    <SuggestionList
      suggestions={entries.data.map((entry) => buildSuggestion(entry, getArtworkUrl(entry.id)))}
    />
  );
}
