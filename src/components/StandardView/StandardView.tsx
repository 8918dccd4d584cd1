import { type ReactNode, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ArticleImage, TextRange } from '../../articles/blocks';
import type { ArticleDocument } from '../../articles/buildArticleDocument';
import { useSetting } from '../../hooks/useSetting';
import { ReadingStyleContext, useColors } from '../../theme';
import type { PositionStore } from '../NarratedList';
import { WebView } from '../WebView';
import { buildStandardPage } from './buildStandardPage';
import { buildStyleSheet } from './StandardView.styles';

interface StandardViewProps {
  document: ArticleDocument;
  byline: string;
  leadImage: ArticleImage | null;
  positionStore: PositionStore;
  spokenRange: TextRange | null;
}

/** The article as a classic web page. */
export function StandardView({
  document,
  byline,
  leadImage,
  positionStore,
  spokenRange,
}: StandardViewProps): ReactNode {
  const [textSize] = useSetting('textSize');
  const fontSize = textSize * useWindowDimensions().fontScale;
  const styleSheet = buildStyleSheet(useColors(), fontSize, use(ReadingStyleContext));
  // Each change loads the page again, at the position that was last reported.
  const html = useMemo(
    () =>
      buildStandardPage(document, {
        byline,
        leadImage,
        styleSheet,
        position: positionStore.getState(),
      }),
    [document, byline, leadImage, styleSheet, positionStore],
  );
  return (
    <WebView
      label="Standard view"
      html={html}
      message={JSON.stringify(spokenRange)}
      onMessage={(message) => positionStore.setState(JSON.parse(message))}
    />
  );
}
