import { type ReactNode, use } from 'react';
import { type TextProps, View } from 'react-native';
import type { TextBlock } from '../../articles/blocks';
import { isRightToLeft } from '../../articles/isRightToLeft';
import { ReadingStyleContext } from '../../theme';
import { BidiText } from '../BidiText';
import { getFontStyle, isQuoted, useStyles } from './Paragraph.styles';

interface ParagraphProps extends TextProps {
  block: TextBlock;
  /** Of body text. Headings are scaled from it. */
  fontSize: number;
}

const MAX_LIST_DEPTH = 4;
const LIST_INDENT_EMS = 1.7;

/** Lays out the text of `block`, given as `children`, with its quote bar and list marker. */
export function Paragraph({ block, fontSize, ...textProps }: ParagraphProps): ReactNode {
  const styles = useStyles();
  const fontStyle = getFontStyle(block, fontSize, use(ReadingStyleContext));
  const isHeading = block.tag !== 'p';
  const rowStyle = isRightToLeft(block.text) ? styles.rightToLeftRow : styles.row;
  const listDepth = block.containers.filter(({ tag }) => tag === 'li').length;
  const listIndent = Math.min(listDepth, MAX_LIST_DEPTH) * LIST_INDENT_EMS * fontSize;

  return (
    <View style={[rowStyle, isHeading && styles.headingRow]}>
      {isQuoted(block) && (
        <View style={[rowStyle, styles.quoteIndent]}>
          <View style={[styles.quoteBar, block.continuesQuote && styles.continuedQuoteBar]} />
        </View>
      )}
      {listDepth > 0 && (
        <View style={[rowStyle, styles.marker, { minWidth: listIndent }]}>
          <BidiText text={block.text} color="onSurfaceVariant" style={fontStyle}>
            {block.listMarker}
          </BidiText>
        </View>
      )}
      <BidiText
        {...textProps}
        text={block.text}
        role={isHeading ? 'heading' : undefined}
        style={[fontStyle, styles.text]}
      />
    </View>
  );
}
