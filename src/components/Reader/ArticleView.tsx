import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import type { Utterance } from '../../playback/narration';
import type { PlaybackState } from '../../stores/playbackStore';
import { NarratedList } from '../NarratedList';
import { NarrationControls } from '../NarrationControls';
import { StandardView } from '../StandardView';
import { ArticleFooter } from './ArticleFooter';
import { ArticleHeader } from './ArticleHeader';
import { selectArticleSpokenRange } from './articleSelectors';
import { ExtractionBanner } from './ExtractionBanner';
import { PassageAppBar } from './PassageAppBar';
import { PassageControls } from './PassageControls';
import { useStyles } from './Reader.styles';
import { ReaderAppBar } from './ReaderAppBar';
import { ReaderMiniPlayer } from './ReaderMiniPlayer';
import { useArticleText } from './useArticleText';
import { useByline } from './useByline';
import { useFullText } from './useFullText';
import { usePassageSelection } from './usePassageSelection';

interface ArticleViewProps {
  article: ArticleDetail;
  isFullScreen: boolean;
}

export function ArticleView({ article, isFullScreen }: ArticleViewProps): ReactNode {
  const styles = useStyles();
  const { playback } = useServices();
  const [textSize] = useSetting('textSize');
  const [isStandardView, setIsStandardView] = useState(false);
  const byline = useByline(article);
  const fullText = useFullText(article);
  const articleText = useArticleText(article);
  const { selection, startSelection, extendSelection, clearSelection } = usePassageSelection(
    articleText.narration,
  );
  const narration = selection?.narration ?? articleText.narration;
  const document = narration?.document ?? articleText.document;
  const articleId = article.id;

  const selectSpokenRange = useCallback(
    (state: PlaybackState) => selectArticleSpokenRange(state, articleId),
    [articleId],
  );
  const { mutate: playFrom } = useMutation({
    mutationFn: (sentence: Utterance) =>
      playback.playItemFrom({ refType: 'article', refId: articleId }, sentence),
  });

  return (
    <View style={styles.fill}>
      {selection ? (
        <PassageAppBar article={article} selection={selection} onClose={clearSelection} />
      ) : (
        <ReaderAppBar
          article={article}
          hasBackButton={isFullScreen}
          isStandardView={isStandardView}
          onToggleView={() => setIsStandardView(!isStandardView)}
        />
      )}
      {fullText.hasFailed && (
        <ExtractionBanner errorCode={article.extractErrorCode} onRetry={fullText.retryFetch} />
      )}
      <View style={styles.fill}>
        {isStandardView ? (
          <StandardView
            document={document}
            byline={byline}
            fontSize={textSize}
            selectSpokenRange={selectSpokenRange}
          />
        ) : (
          <NarratedList
            articleId={articleId}
            blocks={document.blocks}
            sentences={narration?.utterances}
            selectedSentences={selection?.sentences}
            fontSize={textSize}
            header={<ArticleHeader article={article} document={document} byline={byline} />}
            footer={
              <ArticleFooter
                url={article.url}
                fullText={fullText}
                isEmpty={document.blocks.length === 0}
              />
            }
            selectSpokenRange={selectSpokenRange}
            onPressSentence={selection ? extendSelection : playFrom}
            onLongPressSentence={startSelection}
          />
        )}
        {isFullScreen && <ReaderMiniPlayer articleId={articleId} />}
      </View>
      {selection ? (
        <PassageControls articleId={articleId} selection={selection} />
      ) : (
        <NarrationControls itemRef={{ refType: 'article', refId: articleId }} />
      )}
    </View>
  );
}
