import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { SelectionBar } from '../../components/SelectionBar';
import { useServices } from '../../hooks/useServices';
import { useAppendArticlesToQueue } from '../../queries/queueQueries';
import { useCommand } from '../../queries/useCommand';

interface ArticleSelectionBarProps {
  articleIds: number[];
  onClose: () => void;
}

export function ArticleSelectionBar({ articleIds, onClose }: ArticleSelectionBarProps): ReactNode {
  const { articles } = useServices();
  const navigation = useNavigation();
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
    navigation.navigate('Summaries', { articleIds });
    onClose();
  }

  return (
    <SelectionBar
      selectedCount={articleIds.length}
      onClose={onClose}
      actions={[
        { label: 'Summarize selected', icon: Sparkles, onPress: summarizeSelected },
        { label: 'Add selected to Playlist', icon: ListPlus, onPress: queueSelected },
        { label: 'Save selected', icon: Bookmark, onPress: saveSelected },
        { label: 'Mark selected read', icon: Check, onPress: markSelectedRead },
      ]}
    />
  );
}
