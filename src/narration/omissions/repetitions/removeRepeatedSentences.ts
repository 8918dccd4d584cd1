import type { SpokenParagraph } from '../paragraphs';

/** A shorter sentence is repeated for effect. */
const MIN_SENTENCE_LENGTH = 60;
const OPENING_PARAGRAPH_COUNT = 3;

/** Removes the second copy of a sentence that the standfirst and the lead share. */
export function removeRepeatedSentences(paragraphs: SpokenParagraph[]): SpokenParagraph[] {
  const earlierTexts = new Set<string>();
  return paragraphs.map((paragraph, index) => {
    if (index >= OPENING_PARAGRAPH_COUNT || paragraph.block.containers.length > 0) return paragraph;
    const sentences = paragraph.sentences.filter(({ text }) => {
      const isCopy = text.length >= MIN_SENTENCE_LENGTH && earlierTexts.has(text);
      earlierTexts.add(text);
      return !isCopy;
    });
    return sentences.length > 0 ? { ...paragraph, sentences } : paragraph;
  });
}
