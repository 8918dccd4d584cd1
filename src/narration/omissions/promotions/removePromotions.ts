import type { SpokenParagraph } from '../paragraphs';
import { removeRepeatedSentences } from '../repetitions/removeRepeatedSentences';
import type { Story } from './describePublisher';
import { findBiographies } from './findBiographies';
import { findFurniture } from './findFurniture';
import { findPromotionalSections } from './findPromotionalSections';
import { findPromotions } from './findPromotions';
import { findSeriesEntries } from './findSeriesEntries';
import { listCandidates } from './listCandidates';
import { listRecurringAsides, removeAsides } from './removeAsides';

/**
 * Removes the sentences and sections in which the publisher addresses the reader on its own behalf:
 * appeals, small print, pointers to other pages, calls to action and sales pitches. Then it
 * removes the repeated sentences among the rest.
 */
export function removePromotions(paragraphs: SpokenParagraph[], story: Story): SpokenParagraph[] {
  const candidatesByParagraph = listCandidates(paragraphs, story);
  const candidates = candidatesByParagraph.flat();
  const promotions = findPromotions(candidatesByParagraph);
  const omitted = new Set([
    ...promotions,
    ...findPromotionalSections(candidatesByParagraph, promotions),
    ...findBiographies(candidates),
  ]);
  for (const candidate of findFurniture(candidatesByParagraph, omitted, story.blocks)) {
    omitted.add(candidate);
  }
  for (const candidate of findSeriesEntries(candidatesByParagraph, omitted)) {
    omitted.delete(candidate);
  }

  const recurringAsides = listRecurringAsides(candidates);
  const remaining = paragraphs.flatMap((paragraph, index) => {
    const sentences = candidatesByParagraph[index]
      ?.filter((candidate) => !omitted.has(candidate))
      .map((candidate) => removeAsides(candidate, recurringAsides))
      .filter(({ text }) => text !== '');
    return sentences?.length ? { ...paragraph, sentences } : [];
  });
  return removeRepeatedSentences(remaining.length > 0 ? remaining : paragraphs);
}
