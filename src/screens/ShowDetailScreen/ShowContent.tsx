import { type ReactNode, useState } from 'react';
import { useCoverColor } from '../../components/Artwork';
import { ErrorState } from '../../components/ErrorState';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useShowIdQuery, useShowQuery } from '../../queries/showQueries';
import { getPageTint, useColors } from '../../theme';
import { EpisodeList } from './EpisodeList';
import { ShowAppBar } from './ShowAppBar';
import { ShowHeader } from './ShowHeader';
import { ShowSkeleton } from './ShowSkeleton';

const SEARCH_DELAY_MS = 200;

export function ShowContent({ feedUrl }: { feedUrl: string }): ReactNode {
  const feedIdQuery = useShowIdQuery(feedUrl);
  const showQuery = useShowQuery(feedIdQuery.data);
  const show = showQuery.data;
  const tint = getPageTint(useCoverColor(show?.title ?? '', show?.imageUrl ?? null), useColors());
  const [searchText, setSearchText] = useState<string | null>(null);
  const debouncedText = useDebouncedValue(searchText ?? '', SEARCH_DELAY_MS);

  const failedQuery = [feedIdQuery, showQuery].find(({ isError }) => isError);
  const placeholder = failedQuery ? (
    <ErrorState error={failedQuery.error} onRetry={() => failedQuery.refetch()} />
  ) : (
    <ShowSkeleton hasHeader />
  );

  return (
    <>
      <ShowAppBar
        show={show}
        tint={show ? tint : undefined}
        searchText={searchText}
        onChangeSearchText={setSearchText}
      />
      {show ? (
        <EpisodeList
          show={show}
          searchText={searchText === null ? '' : debouncedText.trim()}
          header={searchText === null && <ShowHeader show={show} tint={tint} />}
        />
      ) : (
        placeholder
      )}
    </>
  );
}
