import { impactAsync } from 'expo-haptics';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { memo, type ReactNode } from 'react';
import { ArticleRow } from '../../components/ArticleRow';
import { SelectionMark } from '../../components/SelectionMark';
import { SwipeableRow } from '../../components/SwipeableRow';
import type { ArticleListItem } from '../../database/repositories/articleRepository';
import type { MultiSelection } from '../../hooks/useMultiSelection';
import { useServices } from '../../hooks/useServices';
import { useAppendArticlesToQueue } from '../../queries/queueQueries';
import { useCommand } from '../../queries/useCommand';

interface HomeArticleRowProps {
  article: ArticleListItem;
  isOpen: boolean;
  selection: MultiSelection;
  onOpen: (articleId: number) => void;
}

export const HomeArticleRow = memo(function HomeArticleRow({
  article,
  isOpen,
  selection,
  onOpen,
}: HomeArticleRowProps): ReactNode {
  const { articles } = useServices();
  const { id, read, saved } = article;
  const queueArticles = useAppendArticlesToQueue();
  const { mutate: toggleRead } = useCommand({
    mutationFn: () => articles.setRead([id], !read),
  });
  const { mutate: toggleSaved } = useCommand({
    mutationFn: () => articles.setSaved([id], !saved),
  });

  if (selection.selectedIds) {
    const isSelected = selection.selectedIds.includes(id);
    return (
      <ArticleRow
        article={article}
        role="checkbox"
        aria-checked={isSelected}
        isActive={isSelected}
        leading={<SelectionMark isSelected={isSelected} />}
        onPress={() => selection.toggleId(id)}
      />
    );
  }

  function queueArticle(): void {
    impactAsync().catch(console.error);
    queueArticles([id]);
  }

  const readAction = {
    label: read ? 'Mark unread' : 'Mark read',
    icon: read ? CircleDot : Check,
    onPress: toggleRead,
  };
  const saveAction = {
    label: saved ? 'Unsave' : 'Save',
    icon: saved ? BookmarkX : Bookmark,
    onPress: toggleSaved,
  };
  return (
    <SwipeableRow
      rightSwipeAction={{ ...readAction, color: 'success' }}
      leftSwipeAction={{ ...saveAction, color: 'primary' }}
    >
      <ArticleRow
        article={article}
        isActive={isOpen}
        onPress={() => onOpen(id)}
        onLongPress={queueArticle}
        screenReaderActions={[
          readAction,
          saveAction,
          { label: 'Add to Playlist', onPress: queueArticle },
        ]}
      />
    </SwipeableRow>
  );
});
