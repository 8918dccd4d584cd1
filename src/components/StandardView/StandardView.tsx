import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { TextRange } from '../../articles/blocks';
import type { ArticleDocument } from '../../articles/buildArticleDocument';
import { useSetting } from '../../hooks/useSetting';
import { useColors } from '../../theme';
import { WebView } from '../WebView';
import { buildStandardPage } from './buildStandardPage';
import { buildStyleSheet } from './StandardView.styles';

interface StandardViewProps {
  document: ArticleDocument;
  byline: string;
  spokenRange: TextRange | null;
}

/** The article as a classic web page. */
export function StandardView({ document, byline, spokenRange }: StandardViewProps): ReactNode {
  const [textSize] = useSetting('textSize');
  const styleSheet = buildStyleSheet(useColors(), textSize * useWindowDimensions().fontScale);
  const html = useMemo(
    () => buildStandardPage(document, byline, styleSheet),
    [document, byline, styleSheet],
  );
  return <WebView label="Standard view" html={html} message={JSON.stringify(spokenRange)} />;
}
