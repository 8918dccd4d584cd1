import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type {
  ArticleDetail,
  ArticleListDefinition,
  ReadingPosition,
} from '../../database/repositories/articleRepository';
import { useReadingStyle } from '../../hooks/useReadingStyle';
import { useSetting } from '../../hooks/useSetting';
import { ReadingStyleContext } from '../../theme';
import { NarratedList, START_POSITION } from '../NarratedList';
import { ArticleFooter } from './ArticleFooter';
import { ArticleHeader } from './ArticleHeader';
import { PassageAppBar } from './PassageAppBar';
import { PassageControls } from './PassageControls';
import { APP_BAR_HEIGHT, CONTROL_BAR_HEIGHT, useStyles } from './Reader.styles';
import { ReaderAppBar } from './ReaderAppBar';
import { ReaderControls } from './ReaderControls';
import { SlidingBar } from './SlidingBar';
import { StandardArticle } from './StandardArticle';
import { useArticlePlayback } from './useArticlePlayback';
import { useArticleText } from './useArticleText';
import { useFullText } from './useFullText';
import { useListNavigation } from './useListNavigation';
import { usePassageSelection } from './usePassageSelection';
import { usePlaySentence } from './usePlaySentence';
import { useReadingPosition } from './useReadingPosition';
import { useSlidingBars } from './useSlidingBars';

export interface ArticleViewProps {
  article: ArticleDetail;
  storedPosition: ReadingPosition | undefined;
  /** The list that the article was opened from. */
  list: ArticleListDefinition | undefined;
  /** Replaces the article, with another of `list` or with the one that the queue has advanced to. */
  onOpenArticle: (articleId: number) => void;
  /** Adds the back button and the playing item's controls, which a second pane does not need. */
  isFullScreen?: boolean;
}

export function ArticleView({
  article,
  storedPosition,
  list,
  onOpenArticle,
  isFullScreen = false,
}: ArticleViewProps): ReactNode {
  const styles = useStyles();
  const [textSize] = useSetting('textSize');
  const insets = { top: APP_BAR_HEIGHT, bottom: CONTROL_BAR_HEIGHT + useSafeAreaInsets().bottom };
  const readingStyle = useReadingStyle();
  const [isStandardView, setIsStandardView] = useState(false);
  const [switchCount, setSwitchCount] = useState(0);
  const positionStore = useReadingPosition(article.id, storedPosition);
  const listNavigation = useListNavigation(article, list, onOpenArticle);
  const { isSpoken, selectSpokenRange, playFrom } = useArticlePlayback(article.id);
  const articleText = useArticleText(article);
  const fullText = useFullText(article, articleText.document, restartText);
  const { selection, startSelection, extendSelection, clearSelection } = usePassageSelection(
    articleText.narration,
  );
  // The voice scrolls the text too, and Pause must stay within reach.
  const bars = useSlidingBars(isSpoken || isStandardView || selection !== null);
  const narration = selection?.narration ?? articleText.narration;
  const document = narration?.document ?? articleText.document;
  const playSentence = usePlaySentence(article, narration, { playFrom, startSelection });
  const contentProps = { article, document, fullText };

  /** No position in one of an article's texts corresponds to a position in the other. */
  function restartText(): void {
    positionStore.setState(START_POSITION);
    setSwitchCount(switchCount + 1);
    if (isSpoken) playFrom(START_POSITION);
  }

  return (
    <View style={styles.reader}>
      <SlidingBar edge="top" isHidden={bars.isHidden}>
        {selection ? (
          <PassageAppBar article={article} selection={selection} onClose={clearSelection} />
        ) : (
          <ReaderAppBar
            article={article}
            fullText={fullText}
            listNavigation={listNavigation}
            hasBackButton={isFullScreen}
            isStandardView={isStandardView}
            onToggleView={() => setIsStandardView(!isStandardView)}
          />
        )}
        {(bars.isScrolled || isStandardView) && <View style={styles.divider} />}
      </SlidingBar>
      <ReadingStyleContext value={readingStyle}>
        {isStandardView ? (
          <StandardArticle {...contentProps} positionStore={positionStore} />
        ) : (
          <NarratedList
            key={switchCount}
            articleId={article.id}
            blocks={document.blocks}
            sentences={narration?.utterances}
            selectedSentences={selection?.sentences}
            fontSize={textSize}
            header={<ArticleHeader {...contentProps} />}
            footer={<ArticleFooter {...contentProps} listNavigation={listNavigation} />}
            positionStore={positionStore}
            insets={insets}
            selectSpokenRange={selectSpokenRange}
            onScroll={bars.handleScroll}
            onPressSentence={selection ? extendSelection : playSentence}
            onLongPressSentence={startSelection}
          />
        )}
      </ReadingStyleContext>
      <SlidingBar edge="bottom" isHidden={bars.isHidden}>
        {selection ? (
          <PassageControls article={article} selection={selection} />
        ) : (
          <ReaderControls
            articleId={article.id}
            hasText={fullText.isFetching || document.blocks.some(({ type }) => type === 'text')}
            isFullScreen={isFullScreen}
            listNavigation={listNavigation}
          />
        )}
      </SlidingBar>
    </View>
  );
}
