import ListVideo from 'lucide-react-native/icons/list-video';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { describeCommute } from '../../commute/commutePlan';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { useVoicePrefs } from '../../hooks/useVoicePrefs';
import { useListenableFoldersQuery } from '../../queries/folderQueries';
import { useHeadlineCountQuery } from '../../queries/headlineQueries';
import { usePlayableArticlesQuery } from '../../queries/queueQueries';
import { estimateArticleSec, estimateHeadlinesSec } from '../../speech/listeningTime';
import {
  formatArticleCount,
  formatDuration,
  formatTotalDuration,
  joinMetadata,
} from '../../utils/formatting';
import { MenuRow } from '../PopupMenu';

interface PlayMenuRowsProps {
  filter: ArticleFilter;
  onPlayAll: () => void;
  onPlayHeadlines: () => void;
  onPlanCommute: () => void;
  onClose: () => void;
}

/** Separate from the button, so that its queries run only while the menu is open. */
export function PlayMenuRows({
  filter,
  onPlayAll,
  onPlayHeadlines,
  onPlanCommute,
  onClose,
}: PlayMenuRowsProps): ReactNode {
  const prefs = useVoicePrefs((state) => state);
  const settings = useStore(useServices().settingsStore);
  const { data: articles = [] } = usePlayableArticlesQuery(filter);
  const { data: headlineCount = 0 } = useHeadlineCountQuery(filter);
  const { data: folders = [] } = useListenableFoldersQuery();
  const storyCount = formatArticleCount(articles.length);
  const storyTime = formatTotalDuration(articles.map((item) => estimateArticleSec(item, prefs)));
  const headlineTime =
    headlineCount > 0 && formatDuration(estimateHeadlinesSec(headlineCount, prefs.speed));

  return [
    {
      label: 'Play all',
      icon: Play,
      detail: joinMetadata(storyCount, storyTime),
      onPress: onPlayAll,
    },
    {
      label: 'Play headlines',
      icon: ListVideo,
      detail: joinMetadata('Choose by ear', headlineTime),
      onPress: onPlayHeadlines,
    },
    {
      label: 'Fill my commute',
      icon: Route,
      detail: describeCommute(settings, folders),
      onPress: onPlanCommute,
    },
  ].map((row) => <MenuRow key={row.label} {...row} iconColor="primary" onClose={onClose} />);
}
