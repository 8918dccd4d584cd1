import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { SelectionBar } from '../../components/SelectionBar';
import { setArticlesRead } from '../../database/repositories/articleRepository';
import { useQueueArticles } from '../../hooks/useQueueArticles';
import { useServices } from '../../hooks/useServices';

interface ArticleSelectionBarProps {
  articleIds: number[];
  onClose: () => void;
}

export function ArticleSelectionBar({ articleIds, onClose }: ArticleSelectionBarProps): ReactNode {
  const { database, articles } = useServices();
  const navigation = useNavigation();
  const queueArticles = useQueueArticles();
  const { mutate: markSelectedRead } = useMutation({
    mutationFn: () => setArticlesRead(database, articleIds, true),
    onSuccess: onClose,
  });
  const { mutate: saveSelected } = useMutation({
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
