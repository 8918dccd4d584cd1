import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useArticleQuery, useReadingPositionQuery } from '../../queries/articleQueries';
import { AppBar } from '../AppBar';
import { EmptyState } from '../EmptyState';
import { QueryContent } from '../QueryContent';
import { ArticleView, type ArticleViewProps } from './ArticleView';
import { useStyles } from './Reader.styles';
import { TextSkeleton } from './TextSkeleton';
import { useFollowQueue } from './useFollowQueue';

interface ReaderProps extends Omit<ArticleViewProps, 'article' | 'storedPosition'> {
  /** Must also be the element's `key`. */
  articleId: number;
}

/** An article with its app bar and playback controls. Showing it marks it read. */
export function Reader({ articleId, ...viewProps }: ReaderProps): ReactNode {
  const { isFullScreen, onOpenArticle } = viewProps;
  const styles = useStyles();
  const navigation = useNavigation();
  const { articles, notices } = useServices();
  const query = useArticleQuery(articleId);
  const { data: position, isPending: isPositionPending } = useReadingPositionQuery(articleId);

  useEffect(() => {
    articles.setRead([articleId], true).catch(notices.showError);
  }, [articleId, articles, notices]);
  useFollowQueue(articleId, onOpenArticle);

  if (query.data) {
    return (
      !isPositionPending && (
        <ArticleView {...viewProps} article={query.data} storedPosition={position ?? undefined} />
      )
    );
  }
  return (
    <View style={styles.fill}>
      <AppBar leading={isFullScreen ? undefined : null} />
      <QueryContent
        query={query}
        skeleton={
          <View style={styles.paddedSkeleton}>
            <TextSkeleton label="Loading" />
          </View>
        }
      >
        {() => (
          <EmptyState
            icon={FileX}
            title="This story is gone"
            message="It was removed from your library."
            action={isFullScreen ? { label: 'Go back', onPress: navigation.goBack } : undefined}
          />
        )}
      </QueryContent>
    </View>
  );
}
