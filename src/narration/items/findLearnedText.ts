import { takeRightWhile, takeWhile } from 'es-toolkit/array';
import { buildComparisonKey } from '../buildComparisonKey';
import { buildSentenceKey, buildTemplateKey, ROUGH_SENTENCE_PATTERN } from './boilerplateKeys';
import { listMatches, type Segment } from './segments';

/**
 * Finds the lines and sentences with which the source opens or closes its stories, also where they
 * share a paragraph with the story's own text.
 */
export function findLearnedText(
  lines: Segment[],
  title: string,
  boilerplateKeys: ReadonlySet<string>,
): Segment[] {
  if (boilerplateKeys.size === 0) return [];
  const titleKey = buildComparisonKey(title);
  const isInOpening = ({ block, text }: Segment): boolean =>
    boilerplateKeys.has(buildComparisonKey(block.text)) ||
    boilerplateKeys.has(buildSentenceKey(text));
  const isInClosing = (sentence: Segment): boolean =>
    isInOpening(sentence) || boilerplateKeys.has(buildTemplateKey(sentence.block.text, titleKey));

  const sentences = lines.flatMap((line) => listMatches(line, ROUGH_SENTENCE_PATTERN));
  const learned = [...takeWhile(sentences, isInOpening), ...takeRightWhile(sentences, isInClosing)];
  // If nothing else is left, the source has published the same text again.
  return learned.length < sentences.length ? learned : [];
}
