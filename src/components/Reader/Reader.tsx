import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useArticleQuery } from '../../queries/articleQueries';
import { AppBar } from '../AppBar';
import { EmptyState } from '../EmptyState';
import { QueryContent } from '../QueryContent';
import { ArticleView } from './ArticleView';
import { useStyles } from './Reader.styles';
import { TextSkeleton } from './TextSkeleton';
import { useFollowQueue } from './useFollowQueue';

interface ReaderProps {
  articleId: number;
  /** Called when the queue advances from this article to another, so that the Reader follows it. */
  onOpenArticle: (articleId: number) => void;
  /** Adds the back button and the mini player, which a tablet's second pane does not need. */
  isFullScreen?: boolean;
}

/** An article with its app bar and playback controls. Showing it marks it read. */
export function Reader({ articleId, onOpenArticle, isFullScreen = false }: ReaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { articles, notices } = useServices();
  const query = useArticleQuery(articleId);

  useEffect(() => {
    articles.setRead([articleId], true).catch(notices.showError);
  }, [articleId, articles, notices]);
  useFollowQueue(articleId, onOpenArticle);

  if (query.data) {
    return <ArticleView key={articleId} article={query.data} isFullScreen={isFullScreen} />;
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
