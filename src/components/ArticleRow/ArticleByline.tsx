import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ArticleListItem } from '../../database/repositories/articleRepository';
import { Artwork } from '../Artwork';
import { Text } from '../Text';
import { useStyles } from './ArticleRow.styles';

interface ArticleBylineProps extends PropsWithChildren {
  article: ArticleListItem;
  age: string;
}

/** Above this font scale, one line would leave no room for the source's name. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.2;

/** The source and the age, followed by `children`. Only the source's name is truncated. */
export function ArticleByline({ article, age, children }: ArticleBylineProps): ReactNode {
  const styles = useStyles();
  const isWrapped = useWindowDimensions().fontScale > MAX_SINGLE_LINE_FONT_SCALE;

  return (
    <View style={[styles.byline, isWrapped && styles.wrappedByline]}>
      <Artwork name={article.feedTitle} imageUrl={article.feedImageUrl} size={16} />
      <Text
        variant="metadata"
        color={article.read ? 'onSurfaceVariant' : 'onSurface'}
        numberOfLines={1}
        style={styles.sourceName}
      >
        {article.feedTitle}
      </Text>
      <Text variant="metadata" color="onSurfaceVariant" numberOfLines={1} style={styles.age}>
        · {age}
      </Text>
      {children}
    </View>
  );
}
