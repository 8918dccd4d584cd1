import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { TextBlock } from '../../articles/blocks';
import { getBlockFont, Paragraph } from '../Paragraph';
import { type BlockNarration, useNarratedText } from './useNarratedText';

interface NarratedParagraphProps extends BlockNarration {
  block: TextBlock;
  fontSize: number;
}

function SubscribedParagraph({ block, fontSize, ...narration }: NarratedParagraphProps): ReactNode {
  const fontProps = { font: getBlockFont(block), fontSize };
  const { pressableProps, textProps } = useNarratedText(block, fontProps, narration);
  return (
    <Pressable {...pressableProps}>
      <Paragraph {...textProps} block={block} fontSize={fontSize} />
    </Pressable>
  );
}

export const NarratedParagraph = memo(SubscribedParagraph);
