import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { ArticleListItem } from '../../database/repositories/articleRepository';
import { useClockText } from '../../hooks/useClockText';
import { formatAge } from '../../utils/formatting';
import { Artwork } from '../Artwork';
import { Text } from '../Text';
import { Thumbnail } from '../Thumbnail';
import { Touchable, type TouchableProps } from '../Touchable';
import { useStyles } from './ArticleRow.styles';
import { ArticleStatus } from './ArticleStatus';

interface ArticleRowProps extends PropsWithChildren, Omit<TouchableProps, 'children' | 'style'> {
  article: ArticleListItem;
  /** Whether the article is selected, or open in the second pane. */
  isActive: boolean;
  leading?: ReactNode;
}

/** An article in a list. `children` appear under its title. */
export function ArticleRow({
  article,
  isActive,
  leading,
  children,
  ...pressableProps
}: ArticleRowProps): ReactNode {
  const styles = useStyles();
  const textColor = article.read ? 'onSurfaceVariant' : 'onSurface';
  const age = useClockText(() => formatAge(article.publishedAt));
  const labelParts = [article.title, article.feedTitle, age, article.read ? 'read' : 'unread'];
  if (article.saved) labelParts.push('saved');
  if (article.isQueued) labelParts.push('in Playlist');

  return (
    <Touchable
      {...pressableProps}
      aria-label={labelParts.join(', ')}
      style={[styles.row, isActive && styles.activeRow]}
    >
      {leading}
      <View style={styles.text}>
        <View style={styles.source}>
          <Artwork name={article.feedTitle} imageUrl={article.feedImageUrl} size={16} />
          <Text variant="metadata" color={textColor} numberOfLines={1} style={styles.sourceName}>
            {article.feedTitle}
          </Text>
          <Text variant="metadata" color="onSurfaceVariant">
            · {age}
          </Text>
        </View>
        <Text variant="headline" color={textColor} numberOfLines={3}>
          {article.title}
        </Text>
        {children}
        <ArticleStatus article={article} />
      </View>
      <View style={article.read && styles.readThumbnail}>
        <Thumbnail imageUrl={article.imageUrl} size={84} />
      </View>
    </Touchable>
  );
}
