import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useSummaryQuery } from '../../queries/summaryQueries';
import type { ScreenProps } from '../../types';
import { SummaryActions } from './SummaryActions';
import { SummaryContent } from './SummaryContent';

export function SummaryScreen({ navigation, route }: ScreenProps<'Summary'>): ReactNode {
  const query = useSummaryQuery(route.params.summaryId);

  return (
    <Screen hasBottomBar>
      <AppBar>{query.data && <SummaryActions summary={query.data} />}</AppBar>
      <QueryContent query={query}>
        {(summary) =>
          summary ? (
            <SummaryContent summary={summary} />
          ) : (
            <EmptyState
              icon={FileX}
              title="This summary is gone"
              message="It wasn’t saved, and newer ones replaced it."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
