import { getQuoteId, type SpokenParagraph } from '../paragraphs';

/** A shorter sentence is repeated for effect, or is a fact that several entries share. */
const MIN_SENTENCE_LENGTH = 50;
/** A sentence that a story has this often comes from a template. */
const MIN_TEMPLATE_COUNT = 3;
/** A lead-in, a question, a quotation and a labelled fact belong to what surrounds them. */
const DEPENDENT_PATTERN = /^[^.:]{3,30}: |[^.!。]$/;

/**
 * Removes the later copies of a sentence that a template repeats, or that the same or the previous
 * paragraph has. A paragraph's only sentence is left to `findDuplicates`.
 */
export function removeRepeatedSentences(paragraphs: SpokenParagraph[]): SpokenParagraph[] {
  const countByText = new Map<string, number>();
  for (const { text } of paragraphs.flatMap(({ sentences }) => sentences)) {
    if (text.length >= MIN_SENTENCE_LENGTH) countByText.set(text, (countByText.get(text) ?? 0) + 1);
  }
  const lastIndexByText = new Map<string, number>();
  return paragraphs.map((paragraph, index) => {
    const sentences = paragraph.sentences.filter(({ text }, sentenceIndex) => {
      const count = countByText.get(text) ?? 1;
      if (count === 1 || DEPENDENT_PATTERN.test(text)) return true;
      const lastIndex = lastIndexByText.get(text);
      lastIndexByText.set(text, index);
      if (lastIndex === undefined) return true;
      // The rest of a paragraph depends on its first sentence.
      return count < MIN_TEMPLATE_COUNT && (lastIndex < index - 1 || sentenceIndex === 0);
    });
    const isKeptWhole = sentences.length === 0 || getQuoteId(paragraph.block) !== undefined;
    return isKeptWhole ? paragraph : { ...paragraph, sentences };
  });
}
