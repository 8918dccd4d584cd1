import { impactAsync } from 'expo-haptics';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { ArticleRow, type ArticleRowVariant } from '../../components/ArticleRow';
import { BidiText } from '../../components/BidiText';
import { SelectionMark } from '../../components/SelectionMark';
import { SwipeableRow } from '../../components/SwipeableRow';
import type { MultiSelection } from '../../hooks/useMultiSelection';
import { useServices } from '../../hooks/useServices';
import type { ExcerptedArticle } from '../../library/addListExcerpts';
import { useAppendArticlesToQueue } from '../../queries/queueQueries';
import { useCommandCallback } from '../../queries/useCommand';

interface HomeArticleRowProps {
  article: ExcerptedArticle;
  variant: ArticleRowVariant;
  isOpen: boolean;
  selection: MultiSelection;
  onOpen: (articleId: number) => void;
}

export function HomeArticleRow({
  article,
  variant,
  isOpen,
  selection,
  onOpen,
}: HomeArticleRowProps): ReactNode {
  const { articles } = useServices();
  const { id, read, saved } = article;
  const queueArticles = useAppendArticlesToQueue();
  const toggleRead = useCommandCallback({
    mutationFn: () => articles.setRead([id], !read),
  });
  const toggleSaved = useCommandCallback({
    mutationFn: () => articles.setSaved([id], !saved),
  });

  const showsExcerpt = variant === 'magazine' || variant === 'lead';
  const excerpt = showsExcerpt && article.excerpt !== null && (
    <BidiText
      text={article.excerpt}
      variant="secondary"
      color="onSurfaceVariant"
      numberOfLines={variant === 'lead' ? 4 : 2}
    />
  );

  if (selection.selectedIds) {
    const isSelected = selection.selectedIds.includes(id);
    return (
      <ArticleRow
        article={article}
        variant={variant}
        role="checkbox"
        aria-checked={isSelected}
        isActive={isSelected}
        leading={<SelectionMark kind="checkbox" isSelected={isSelected} />}
        onPress={() => selection.toggleId(id)}
      >
        {excerpt}
      </ArticleRow>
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
        variant={variant}
        isActive={isOpen}
        onPress={() => onOpen(id)}
        onLongPress={queueArticle}
        screenReaderActions={[
          readAction,
          saveAction,
          { label: 'Add to Playlist', onPress: queueArticle },
        ]}
      >
        {excerpt}
      </ArticleRow>
    </SwipeableRow>
  );
}
