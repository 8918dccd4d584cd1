import { type Colors, LAYOUT, LINE_SPACINGS, type ReadingStyle, SPACING } from '../../theme';

/** A web view cannot load the app's fonts. */
const FONT_FAMILIES = { serif: 'Georgia, serif', sans: 'Avenir, sans-serif', system: 'system-ui' };

export function buildStyleSheet(
  colors: Colors,
  fontSize: number,
  { typeface, lineSpacing }: ReadingStyle,
): string {
  return `
html { background: ${colors.background}; -webkit-text-size-adjust: none; }
body {
  max-width: ${LAYOUT.columnWidth}px; margin: 0 auto; padding: ${SPACING.sm}px ${SPACING.gutter}px ${LAYOUT.miniPlayerClearance + SPACING.xxl}px;
  color: ${colors.onSurface}; font: ${fontSize * 0.9}px/${LINE_SPACINGS[lineSpacing]} ${FONT_FAMILIES[typeface]};
  overflow-wrap: break-word;
}
p, h2, h3, h4, pre, blockquote { unicode-bidi: plaintext; }
h1, h2, h3, h4 { line-height: 1.25; }
h1 { margin: 0.3em 0; font-size: 1.5em; }
h2 { font-size: 1.2em; }
h3, h4 { font-size: 1em; }
header { padding-bottom: 1em; border-bottom: 1px solid ${colors.outline}; }
header p, figcaption, caption {
  margin: 0.4em 0 0; color: ${colors.onSurfaceVariant}; font: 0.76em/1.4 system-ui, sans-serif;
  text-align: start;
}
sub, sup { line-height: 0; }
a { color: ${colors.primary}; }
mark { color: ${colors.onHighlight}; background: ${colors.highlight}; }
figure, section, aside { margin: 1.2em 0; }
img, video, audio { display: block; max-width: 100%; }
img { height: auto; }
.missing::before {
  content: 'Photo unavailable'; display: block; padding: 3em; text-align: center;
  color: ${colors.onSurfaceVariant}; background: ${colors.surfaceVariant}; font: 0.76em system-ui;
}
blockquote { margin: 1em 0; padding-inline-start: 1em; border-inline-start: 3px solid ${colors.outline}; }
hr { border: 0; border-top: 1px solid ${colors.outline}; }
pre, table { display: block; overflow-x: auto; font-size: 0.85em; }
pre, section, [data-block='related'], [data-block='embed'] { padding: 0.8em 1em; background: ${colors.surfaceVariant}; }
section > *, aside ul, [data-block='embed'] > * { margin: 0.3em 0; }
section img { max-width: 8em; }
[data-block='related']::before { content: 'Related stories'; font-weight: bold; }
[data-block='embed'] > p a::before { content: 'View on '; }
table { border-collapse: collapse; caption-side: bottom; }
th, td { padding: 0.4em 0.8em; border: 1px solid ${colors.outline}; text-align: start; }`;
}
