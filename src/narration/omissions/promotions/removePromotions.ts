import { getItemNumber, isHeading, LEAD_IN_PATTERN, type SpokenParagraph } from '../paragraphs';
import { removeRepeatedSentences } from '../repetitions/removeRepeatedSentences';
import { type Candidate, hasPhrase, isQuestion, type Sentences } from './candidate';
import type { Story } from './describePublisher';
import { findPromotionalSections } from './findPromotionalSections';
import { findPromotions } from './findPromotions';
import { isBiography } from './isBiography';
import { listCandidates } from './listCandidates';
import { removeAsides } from './removeAsides';

/**
 * Removes the sentences and sections in which the publisher addresses the reader on its own behalf:
 * appeals, small print, pointers to other pages, offers and sales pitches. Then it removes the
 * repeated sentences among the rest.
 */
export function removePromotions(paragraphs: SpokenParagraph[], story: Story): SpokenParagraph[] {
  const candidatesByParagraph = listCandidates(paragraphs, story);
  const omitted = findOmissions(candidatesByParagraph);
  const remaining = paragraphs.flatMap((paragraph, index) => {
    const sentences = candidatesByParagraph[index]
      ?.filter((candidate) => !omitted.has(candidate))
      .map(removeAsides);
    return sentences?.length ? { ...paragraph, sentences } : [];
  });
  return removeRepeatedSentences(remaining.length > 0 ? remaining : paragraphs);
}

function findOmissions(paragraphs: Sentences[]): Set<Candidate> {
  const promotions = new Set(
    paragraphs.flatMap((sentences, index) => {
      const found = findPromotions(sentences);
      const isWhole = found.length === sentences.length;
      return isWhole && isSeriesEntry(sentences, paragraphs[index - 1]) ? [] : found;
    }),
  );
  const omitted = new Set([
    ...promotions,
    ...findPromotionalSections(paragraphs, promotions),
    ...paragraphs.filter(isBiography).flat(),
  ]);

  // What introduces a paragraph is spoken or omitted with it.
  paragraphs.forEach(([first, ...others], index) => {
    const introduction = paragraphs[index - 1]?.at(-1);
    if (introduction?.sentence.blockIndex !== first.sentence.blockIndex - 1) return;
    if (first.block.tag !== 'p') return;
    if (omitted.has(first) && others.every((other) => omitted.has(other))) {
      if (isQuestion(introduction) && hasPhrase(introduction, 'headings')) {
        omitted.add(introduction);
      }
    } else if (
      introduction.block.tag !== 'p' ||
      LEAD_IN_PATTERN.test(introduction.text.slice(-1))
    ) {
      omitted.delete(introduction);
    }
  });
  return omitted;
}

/** A listener takes a missing number for lost text, so an entry is spoken even if it is a promotion. */
function isSeriesEntry([{ block }]: Sentences, previous: Sentences | undefined): boolean {
  const heading = previous && isHeading(previous[0].block) ? previous[0].block.text : '';
  return [block.listMarker ?? block.text, heading].some(
    (text) => getItemNumber(text) !== undefined,
  );
}
