import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { StandardView } from '../StandardView';
import type { ArticleContentProps } from './articleContentProps';
import { selectArticleSpokenRange } from './articleSelectors';
import { useStyles } from './Reader.styles';
import { TextBanner } from './TextBanner';
import { useByline } from './useByline';

export function StandardArticle(props: ArticleContentProps): ReactNode {
  const { article, document, fullText } = props;
  const styles = useStyles();
  const byline = useByline(article);
  const spokenRange = usePlaybackState((state) => selectArticleSpokenRange(state, article.id));
  return (
    <>
      {(fullText.hasFailed || article.isPreview) && (
        <View style={styles.banner}>
          <TextBanner {...props} />
        </View>
      )}
      <StandardView document={document} byline={byline} spokenRange={spokenRange} />
    </>
  );
}
