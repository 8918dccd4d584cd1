import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { SelectionBar } from '../../components/SelectionBar';
import { useServices } from '../../hooks/useServices';
import { useSummarizeAction } from '../../hooks/useSummarizeAction';
import { useAppendArticlesToQueue } from '../../queries/queueQueries';
import { useCommand } from '../../queries/useCommand';

interface ArticleSelectionBarProps {
  articleIds: number[];
  onClose: () => void;
}

export function ArticleSelectionBar({ articleIds, onClose }: ArticleSelectionBarProps): ReactNode {
  const { articles } = useServices();
  const summarizeAction = useSummarizeAction({ articleIds });
  const queueArticles = useAppendArticlesToQueue();
  const { mutate: markSelectedRead } = useCommand({
    mutationFn: () => articles.setRead(articleIds, true),
    onSuccess: onClose,
  });
  const { mutate: saveSelected } = useCommand({
    mutationFn: () => articles.setSaved(articleIds, true),
    onSuccess: onClose,
  });

  function queueSelected(): void {
    queueArticles(articleIds);
    onClose();
  }

  function summarizeSelected(): void {
    summarizeAction.onPress();
    // The selection stays, so that it can be summarized after an unlock.
    if (!summarizeAction.isLocked) onClose();
  }

  return (
    <SelectionBar
      selectedCount={articleIds.length}
      onClose={onClose}
      actions={[
        { ...summarizeAction, label: 'Summarize selected', onPress: summarizeSelected },
        { label: 'Add selected to Playlist', icon: ListPlus, onPress: queueSelected },
        { label: 'Save selected', icon: Bookmark, onPress: saveSelected },
        { label: 'Mark selected read', icon: Check, onPress: markSelectedRead },
      ]}
    />
  );
}
