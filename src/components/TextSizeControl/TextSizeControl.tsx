import type { ReactNode } from 'react';
import { createTextBlock } from '../../articles/blocks';
import { useReadingStyle } from '../../hooks/useReadingStyle';
import { useSetting } from '../../hooks/useSetting';
import { TEXT_SIZE_RANGE } from '../../stores/settingsStore';
import { ReadingStyleContext } from '../../theme';
import { LabeledSlider } from '../LabeledSlider';
import { Paragraph } from '../Paragraph';

const SAMPLE_BLOCK = createTextBlock('Stories look like this.');

/** The slider for the size of an article's text, above a sample. */
export function TextSizeControl(): ReactNode {
  const [textSize, setTextSize] = useSetting('textSize');
  const readingStyle = useReadingStyle();
  return (
    <ReadingStyleContext value={readingStyle}>
      <LabeledSlider
        label="Text size"
        value={textSize}
        minimumValue={TEXT_SIZE_RANGE.minimum}
        maximumValue={TEXT_SIZE_RANGE.maximum}
        step={1}
        formatValue={(size) => `${Math.round((size / TEXT_SIZE_RANGE.default) * 100)}%`}
        onChange={setTextSize}
      />
      <Paragraph block={SAMPLE_BLOCK} fontSize={textSize}>
        {SAMPLE_BLOCK.text}
      </Paragraph>
    </ReadingStyleContext>
  );
}
