import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getLeadImage } from '../../articles/buildArticleDocument';
import { Artwork } from '../Artwork';
import { DocumentHeader } from '../DocumentHeader';
import { Gallery } from '../Gallery';
import type { ArticleContentProps } from './articleContentProps';
import { selectArticleSpokenRange } from './articleSelectors';
import { useStyles } from './Reader.styles';
import { TextBanner } from './TextBanner';
import { useByline } from './useByline';

export function ArticleHeader(props: ArticleContentProps): ReactNode {
  const { article, document } = props;
  const styles = useStyles();
  const byline = useByline(article);
  const { blocks, sourceName, title } = document;
  const leadImage = getLeadImage(article, blocks);

  return (
    <View style={styles.header}>
      <TextBanner {...props} />
      <DocumentHeader
        sourceIcon={<Artwork name={sourceName} imageUrl={article.feed.imageUrl} size={16} />}
        sourceName={sourceName}
        title={title}
        byline={byline}
        selectSpokenRange={(state) => selectArticleSpokenRange(state, article.id)}
      />
      {leadImage && <Gallery images={[leadImage]} articleId={article.id} />}
    </View>
  );
}
