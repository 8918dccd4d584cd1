import type { ReactNode } from 'react';
import { Text, type TextProps, View } from 'react-native';
import type { TextBlock } from '../../articles/blocks';
import { getFontStyle, useStyles } from './Paragraph.styles';

interface ParagraphProps extends TextProps {
  block: TextBlock;
  /** Of body text. Headings are scaled from it. */
  fontSize: number;
}

const MAX_LIST_DEPTH = 4;
const LIST_INDENT_EMS = 1.7;
/** Matches text whose first letter is Hebrew, Arabic or of a neighbouring Unicode block. */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08ff]/u;

/** Lays out the text of `block`, given as `children`, with its quote bar and list marker. */
export function Paragraph({ block, fontSize, ...textProps }: ParagraphProps): ReactNode {
  const styles = useStyles();
  const fontStyle = getFontStyle(block.tag, fontSize);
  const isHeading = block.tag !== 'p';
  const isQuoted = block.containers.some(({ tag }) => tag === 'blockquote');
  const isRightToLeft = RIGHT_TO_LEFT_PATTERN.test(block.text);
  const rowStyle = isRightToLeft ? styles.rightToLeftRow : styles.row;
  const listDepth = block.containers.filter(({ tag }) => tag === 'li').length;
  const listIndent = Math.min(listDepth, MAX_LIST_DEPTH) * LIST_INDENT_EMS * fontSize;

  return (
    <View style={[rowStyle, isHeading && styles.headingRow]}>
      {isQuoted && (
        <View style={[rowStyle, styles.quoteIndent]}>
          <View style={styles.quoteBar} />
        </View>
      )}
      {listDepth > 0 && (
        <Text style={[fontStyle, styles.marker, { minWidth: listIndent }]}>{block.listMarker}</Text>
      )}
      <Text
        {...textProps}
        role={isHeading ? 'heading' : undefined}
        style={[
          fontStyle,
          styles.text,
          isQuoted && styles.quotedText,
          isRightToLeft && styles.rightToLeftText,
        ]}
      />
    </View>
  );
}
