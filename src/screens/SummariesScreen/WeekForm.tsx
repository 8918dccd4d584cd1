import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { useServices } from '../../hooks/useServices';
import { useWeekScopeQuery } from '../../queries/summaryQueries';
import { resolveFeedSelection } from '../../summaries/loadWeekScope';
import { formatArticleCount, formatCount } from '../../utils/formatting';
import { FeedPickerSheet } from './FeedPickerSheet';
import { GenerationControls } from './GenerationControls';

/** "20 stories", or "100 of 150 stories". */
function describeSample(sampleCount: number, totalCount: number): string {
  const total = formatArticleCount(totalCount);
  return sampleCount < totalCount ? `${sampleCount} of ${total}` : total;
}

/** Summarizes the last 7 days of the feeds that the user chooses. */
export function WeekForm(): ReactNode {
  const { prefsStore } = useServices().summaries;
  const weekFeedIds = useStore(prefsStore, (prefs) => prefs.weekFeedIds);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scopeQuery = useWeekScopeQuery(weekFeedIds);

  return (
    <QueryContent query={scopeQuery}>
      {({ availableFeeds, selectedFeedCount, articleIds, totalCount }) => (
        <>
          <Card>
            <ListRow
              icon={CalendarDays}
              title="Last 7 days"
              subtitle={`${describeSample(articleIds.length, totalCount)} from ${formatCount(selectedFeedCount, 'source')}`}
              isDisabled={availableFeeds.length === 0}
              onPress={() => setIsSheetOpen(true)}
            />
          </Card>
          {articleIds.length > 0 ? (
            <GenerationControls subject={{ scope: 'week', articleIds }} />
          ) : (
            <Banner
              icon={Newspaper}
              title="Nothing to summarize"
              detail="Choose or add a source with recent stories."
            />
          )}
          {isSheetOpen && (
            <FeedPickerSheet
              feeds={availableFeeds}
              selectedIds={resolveFeedSelection(weekFeedIds, availableFeeds)}
              onChange={(selectedIds) => prefsStore.setState({ weekFeedIds: selectedIds })}
              onClose={() => setIsSheetOpen(false)}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
