import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../queries/useIsOnline';
import { Chip } from '../Chip';
import { Text } from '../Text';
import type { ArticleContentProps } from './articleContentProps';
import { ArticleTagSheet } from './ArticleTagSheet';
import { NextArticleCard } from './NextArticleCard';
import { useStyles } from './Reader.styles';
import { TextSkeleton } from './TextSkeleton';
import { TextSourceLine } from './TextSourceLine';
import { useArticleActions } from './useArticleActions';
import type { ListNavigation } from './useListNavigation';

interface ArticleFooterProps extends ArticleContentProps {
  listNavigation: ListNavigation | null;
}

/** Ends an article with its actions, the source of its text, and the next article of its list. */
export function ArticleFooter({ listNavigation, ...contentProps }: ArticleFooterProps): ReactNode {
  const { article, document, fullText } = contentProps;
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const actions = useArticleActions(article, () => setIsTagSheetOpen(true));

  function renderTextStatus(): ReactNode {
    if (fullText.isFetching) return <TextSkeleton label="Loading the full text" />;
    if (fullText.hasFailed && !isOnline) {
      return <Text color="onSurfaceVariant">The full text loads when you’re back online.</Text>;
    }
    return (
      document.blocks.length === 0 && (
        <Text color="onSurfaceVariant">Earshot has no text for this story.</Text>
      )
    );
  }

  return (
    <View style={styles.footer}>
      {renderTextStatus()}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Chip key={action.label} {...action} />
        ))}
      </View>
      {article.url !== null &&
        !article.videoOnly &&
        (document.blocks.length > 0 || !fullText.hasFailed) &&
        !fullText.isFetching && <TextSourceLine {...contentProps} />}
      {listNavigation?.next && (
        <NextArticleCard
          article={listNavigation.next}
          unreadCount={listNavigation.unreadCount}
          onPress={listNavigation.actions[1].onPress}
        />
      )}
      {isTagSheetOpen && (
        <ArticleTagSheet articleId={article.id} onClose={() => setIsTagSheetOpen(false)} />
      )}
    </View>
  );
}
