import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { getLeadImage } from '../../articles/buildArticleDocument';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import type { PositionStore } from '../NarratedList';
import { StandardView } from '../StandardView';
import type { ArticleContentProps } from './articleContentProps';
import { selectArticleSpokenRange } from './articleSelectors';
import { useStyles } from './Reader.styles';
import { TextBanner } from './TextBanner';
import { useByline } from './useByline';

export function StandardArticle({
  positionStore,
  ...props
}: ArticleContentProps & { positionStore: PositionStore }): ReactNode {
  const { article, document, fullText } = props;
  const styles = useStyles();
  const byline = useByline(article);
  const { imageUrl, videoOnly } = article;
  // React Compiler does not memoize this value, and a new object would reload the page.
  const leadImage = useMemo(
    () => getLeadImage({ imageUrl, videoOnly }, document.blocks),
    [imageUrl, videoOnly, document],
  );
  const spokenRange = usePlaybackState((state) => selectArticleSpokenRange(state, article.id));
  return (
    <View style={styles.standardArticle}>
      {(fullText.hasFailed || article.isPreview) && (
        <View style={styles.banner}>
          <TextBanner {...props} />
        </View>
      )}
      <StandardView
        document={document}
        byline={byline}
        leadImage={leadImage}
        positionStore={positionStore}
        spokenRange={spokenRange}
      />
    </View>
  );
}
