import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import type { Utterance } from '../../narration/buildNarration';
import type { PlaybackState } from '../../playback/playbackStore';
import { useCommand } from '../../queries/useCommand';
import { NarratedList } from '../NarratedList';
import { NarrationControls } from '../NarrationControls';
import { ArticleFooter } from './ArticleFooter';
import { ArticleHeader } from './ArticleHeader';
import { selectArticleSpokenRange } from './articleSelectors';
import { PassageAppBar } from './PassageAppBar';
import { PassageControls } from './PassageControls';
import { useStyles } from './Reader.styles';
import { ReaderAppBar } from './ReaderAppBar';
import { ReaderMiniPlayer } from './ReaderMiniPlayer';
import { StandardArticle } from './StandardArticle';
import { useArticleText } from './useArticleText';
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
  const articleText = useArticleText(article);
  const fullText = useFullText(article, articleText.document);
  const { selection, startSelection, extendSelection, clearSelection } = usePassageSelection(
    articleText.narration,
  );
  const narration = selection?.narration ?? articleText.narration;
  const document = narration?.document ?? articleText.document;
  const articleId = article.id;
  const contentProps = { article, document, fullText };

  const selectSpokenRange = useCallback(
    (state: PlaybackState) => selectArticleSpokenRange(state, articleId),
    [articleId],
  );
  const { mutate: playFrom } = useCommand({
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
          fullText={fullText}
          hasBackButton={isFullScreen}
          isStandardView={isStandardView}
          onToggleView={() => setIsStandardView(!isStandardView)}
        />
      )}
      <View style={styles.fill}>
        {isStandardView ? (
          <StandardArticle {...contentProps} />
        ) : (
          <NarratedList
            articleId={articleId}
            blocks={document.blocks}
            sentences={narration?.utterances}
            selectedSentences={selection?.sentences}
            fontSize={textSize}
            header={<ArticleHeader {...contentProps} />}
            footer={<ArticleFooter {...contentProps} />}
            selectSpokenRange={selectSpokenRange}
            onPressSentence={selection ? extendSelection : playFrom}
            onLongPressSentence={startSelection}
          />
        )}
        {isFullScreen && <ReaderMiniPlayer articleId={articleId} />}
      </View>
      {selection ? (
        <PassageControls article={article} selection={selection} />
      ) : (
        <NarrationControls itemRef={{ refType: 'article', refId: articleId }} />
      )}
    </View>
  );
}
