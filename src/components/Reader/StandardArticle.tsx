import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { StandardView } from '../StandardView';
import type { ArticleContentProps } from './articleContentProps';
import { selectArticleSpokenRange } from './articleSelectors';
import { ExtractionBanner } from './ExtractionBanner';
import { useStyles } from './Reader.styles';
import { useByline } from './useByline';

export function StandardArticle({ article, document, fullText }: ArticleContentProps): ReactNode {
  const styles = useStyles();
  const byline = useByline(article);
  const spokenRange = usePlaybackState((state) => selectArticleSpokenRange(state, article.id));
  return (
    <>
      {fullText.hasFailed && (
        <View style={styles.banner}>
          <ExtractionBanner errorCode={article.extractErrorCode} onRetry={fullText.retryFetch} />
        </View>
      )}
      <StandardView document={document} byline={byline} spokenRange={spokenRange} />
    </>
  );
}
