import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { TextBlock, TextRange } from '../../articles/blocks';
import { getBlockFont, Paragraph } from '../Paragraph';
import { type BlockNarration, useNarratedText } from './useNarratedText';

interface NarratedParagraphProps<Sentence extends TextRange> extends BlockNarration<Sentence> {
  block: TextBlock;
  fontSize: number;
}

function SubscribedParagraph<Sentence extends TextRange>({
  block,
  fontSize,
  ...narration
}: NarratedParagraphProps<Sentence>): ReactNode {
  const fontProps = { font: getBlockFont(block), fontSize };
  const { pressableProps, textProps } = useNarratedText(block, fontProps, narration);
  return (
    <Pressable {...pressableProps}>
      <Paragraph {...textProps} block={block} fontSize={fontSize} />
    </Pressable>
  );
}

// `memo` drops the type parameter.
export const NarratedParagraph = memo(SubscribedParagraph) as typeof SubscribedParagraph;
