import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { TextRange } from '../../articles/blocks';
import type { ArticleDocument } from '../../articles/buildArticleDocument';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import type { PlaybackState } from '../../stores/playbackStore';
import { useColors } from '../../theme';
import { WebView } from '../WebView';
import { buildStandardPage } from './buildStandardPage';
import { buildStyleSheet } from './StandardView.styles';

interface StandardViewProps {
  document: ArticleDocument;
  byline: string;
  fontSize: number;
  selectSpokenRange: (state: PlaybackState) => TextRange | null;
}

/** The article as a classic web page. */
export function StandardView({
  document,
  byline,
  fontSize,
  selectSpokenRange,
}: StandardViewProps): ReactNode {
  const styleSheet = buildStyleSheet(useColors(), fontSize * useWindowDimensions().fontScale);
  const html = useMemo(
    () => buildStandardPage(document, byline, styleSheet),
    [document, byline, styleSheet],
  );
  const spokenRange = usePlaybackState(selectSpokenRange);
  return <WebView label="Standard view" html={html} message={JSON.stringify(spokenRange)} />;
}
