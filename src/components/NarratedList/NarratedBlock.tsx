import type { ComponentProps, ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { RichText } from '../../articles/blocks';
import { getBlockText } from '../../articles/passages';
import { TYPOGRAPHY } from '../../theme';
import { BidiText } from '../BidiText';
import { type BlockTextProps, BlockTextRendererContext } from '../BlockText';
import { BlockView } from '../BlockView';
import { type BlockNarration, useNarratedText } from './useNarratedText';

interface NarrationProps {
  narration: BlockNarration;
}

/** Returns `part` with the offsets that it has in `blockText`. */
function locatePart(part: RichText, blockText: string): RichText {
  // The line breaks prevent a match inside a longer part.
  const offset = `\n${blockText}\n`.indexOf(`\n${part.text}\n`);
  const spans = part.spans.map((span) => ({
    ...span,
    startOffset: span.startOffset + offset,
    endOffset: span.endOffset + offset,
  }));
  return { text: blockText, spans };
}

function NarratedPart({
  content,
  blockText,
  narration,
  variant = 'body',
  ...styleProps
}: BlockTextProps & NarrationProps & { blockText: string }): ReactNode {
  const { pressableProps, textProps } = useNarratedText(
    locatePart(content, blockText),
    { fontSize: TYPOGRAPHY[variant].fontSize, typeface: 'sans' },
    narration,
  );
  return (
    <Pressable {...pressableProps}>
      <BidiText {...styleProps} {...textProps} text={content.text} variant={variant} />
    </Pressable>
  );
}

/** A block other than a paragraph. Its note, captions or post can be selected and heard. */
export function NarratedBlock({
  narration,
  ...viewProps
}: ComponentProps<typeof BlockView> & NarrationProps): ReactNode {
  const blockText = getBlockText(viewProps.block);
  const renderPart = (props: BlockTextProps): ReactNode => (
    <NarratedPart {...props} blockText={blockText} narration={narration} />
  );
  return (
    <BlockTextRendererContext value={renderPart}>
      <BlockView {...viewProps} />
    </BlockTextRendererContext>
  );
}
