import type { TextRange } from '../../articles/blocks';
import type { ArticleDocument } from '../../articles/buildArticleDocument';
import { findCutOffSentences } from './findCutOffSentences';
import { findFootnotes } from './findFootnotes';
import { findGeneratedText } from './findGeneratedText';
import { findLearnedText } from './findLearnedText';
import { findMarkupRemains } from './findMarkupRemains';
import { findReferenceLinks } from './findReferenceLinks';
import { findSponsors } from './findSponsors';
import { findVideoPromotions } from './findVideoPromotions';
import { findLeadingTitle, isDerivedTitle, removeLearnedSuffix, removeScore } from './itemTitle';
import { maskRanges } from './maskRanges';
import { listLines, type Segment } from './segments';

type MaskRule = (lines: Segment[]) => TextRange[];

/**
 * Returns `document` without what its source's software has added to the author's text. Indexes and
 * offsets stay valid for `document`. `boilerplateKeys` come from `learnSource`.
 */
export function maskItem(
  document: ArticleDocument,
  language: string,
  boilerplateKeys: ReadonlySet<string> = new Set(),
): ArticleDocument {
  const { title, feedTextKind, isExcerpt } = document;
  let { blocks } = document;
  let remainingLines = listLines(blocks);
  const isUntitled = isDerivedTitle(title, remainingLines);
  const headline = removeLearnedSuffix(removeScore(title, remainingLines), boilerplateKeys);

  const rules: MaskRule[] = [(lines) => findLearnedText(lines, title, boilerplateKeys)];
  if (feedTextKind === 'video') {
    // First, because it judges a line by the next one.
    rules.unshift((lines) => findVideoPromotions(lines, language, boilerplateKeys));
  }
  if (feedTextKind) {
    rules.push(findMarkupRemains, findSponsors, (lines) => findGeneratedText(lines, title));
  }
  rules.push(findFootnotes, findReferenceLinks);
  if (!isUntitled) rules.push((lines) => findLeadingTitle(lines, title));
  // An untitled post is whole, so its final ellipsis is the author's.
  if (isExcerpt && !isUntitled) {
    rules.push((lines) => findCutOffSentences(lines, language, boilerplateKeys));
  }

  for (const findRanges of rules) {
    const ranges = findRanges(remainingLines);
    if (ranges.length === 0) continue;
    blocks = maskRanges(blocks, ranges);
    remainingLines = listLines(blocks);
  }
  return { ...document, blocks, title: isUntitled && remainingLines.length > 0 ? '' : headline };
}
