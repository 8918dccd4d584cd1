import { useMutation } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { SaveButton } from '../../components/SaveButton';
import { Screen } from '../../components/Screen';
import { getSummary, setSummarySaved } from '../../database/repositories/summaryRepository';
import { summaries } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { SummaryContent } from './SummaryContent';

export function SummaryScreen({ navigation, route }: ScreenProps<'Summary'>): ReactNode {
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
      <AppBar>{query.data && <SaveButton isSaved={isSaved} onPress={toggleSaved} />}</AppBar>
      <QueryContent query={query}>
        {(summary) =>
          summary ? (
            <SummaryContent summary={summary} />
          ) : (
            <EmptyState
              icon={FileX}
              title="This summary is gone"
              message="It wasn’t saved, and a newer one replaced it."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
