import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { getSummary, setSummarySaved } from '../../database/repositories/summaryRepository';
import { summaries } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { SummaryContent } from './SummaryContent';

export function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactNode {
  const { summaryId } = route.params;
  const { database } = useServices();
  const query = useDatabaseQuery({
    key: ['summary', summaryId],
    tables: [summaries],
    query: () => getSummary(database, summaryId),
  });
  const isSaved = query.data?.saved ?? false;
  const { mutate: toggleSaved } = useMutation({
    mutationFn: () => setSummarySaved(database, summaryId, !isSaved),
  });

  return (
    <Screen hasBottomBar>
      <AppBar>
        {query.data && (
          <IconButton
            icon={Bookmark}
            label={isSaved ? 'Remove from saved summaries' : 'Save summary'}
            color={isSaved ? 'primary' : undefined}
            isFilled={isSaved}
            onPress={toggleSaved}
          />
        )}
      </AppBar>
      <QueryContent query={query}>
        {(summary) =>
          summary ? (
            <SummaryContent summary={summary} />
          ) : (
            <EmptyState
              icon={FileX}
              title="This summary is gone"
              message="It wasn’t saved, and a newer one replaced it."
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
