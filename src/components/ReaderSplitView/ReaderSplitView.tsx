import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { ArticleListDefinition } from '../../database/repositories/articleRepository';
import { useIsTablet } from '../../hooks/useIsTablet';
import { EmptyState } from '../EmptyState';
import { Reader } from '../Reader';
import { useStyles } from './ReaderSplitView.styles';

interface ReaderSplitViewProps extends PropsWithChildren {
  articleId: number | null;
  list: ArticleListDefinition;
  onOpenArticle: (articleId: number) => void;
}

/** Shows `children`, a list, alone on a phone and beside the Reader on a tablet. */
export function ReaderSplitView({
  articleId,
  list,
  onOpenArticle,
  children,
}: ReaderSplitViewProps): ReactNode {
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <View style={styles.panes}>
      <View style={isTablet ? styles.listPane : styles.fillingPane}>{children}</View>
      {isTablet && (
        <View style={styles.fillingPane}>
          {articleId === null ? (
            <EmptyState title="Choose a story" message="It opens here, to read or to hear." />
          ) : (
            <Reader
              key={articleId}
              articleId={articleId}
              list={list}
              onOpenArticle={onOpenArticle}
            />
          )}
        </View>
      )}
    </View>
  );
}
