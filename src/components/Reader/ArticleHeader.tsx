import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TITLE_BLOCK_INDEX } from '../../articles/blocks';
import { type ArticleDocument, getLeadImage } from '../../articles/buildArticleDocument';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { Artwork } from '../Artwork';
import { Gallery } from '../Gallery';
import { SpokenText } from '../SpokenText';
import { Text } from '../Text';
import { selectArticleSpokenRange } from './articleSelectors';
import { useStyles } from './Reader.styles';

interface ArticleHeaderProps {
  article: ArticleDetail;
  document: ArticleDocument;
  byline: string;
}

export function ArticleHeader({ article, document, byline }: ArticleHeaderProps): ReactNode {
  const styles = useStyles();
  const isTitleSpoken = usePlaybackState(
    (state) => selectArticleSpokenRange(state, article.id)?.blockIndex === TITLE_BLOCK_INDEX,
  );
  const leadImage = getLeadImage(article, document.blocks);

  return (
    <View style={styles.header}>
      <View style={styles.source}>
        <Artwork name={document.sourceName} imageUrl={article.feed.imageUrl} size={16} />
        <Text variant="sectionLabel" color="primary" numberOfLines={1} style={styles.fill}>
          {document.sourceName}
        </Text>
      </View>
      <Text variant="articleTitle" role="heading">
        {isTitleSpoken ? <SpokenText>{document.title}</SpokenText> : document.title}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant">
        {byline}
      </Text>
      {leadImage && (
        <View style={styles.leadImage}>
          <Gallery images={[leadImage]} articleId={article.id} />
        </View>
      )}
    </View>
  );
}
