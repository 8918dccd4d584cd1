import { isHeading, type Paragraph } from './paragraphs';

export const MAX_CITATION_LENGTH = 400;
/** An entry's number, and then "Marsh AB, " or "Marsh, A." */
const AUTHOR_PATTERN =
  /^(?:\[?\d{1,3}[.\])]? ?)?(?:[A-ZÀ-Þ][^\s,.]+ ){0,2}[A-ZÀ-Þ][^\s,.]+(?: [A-Z]{1,3}[,.]|, [A-Z]\.)/;
const YEAR_PATTERN = /\b(?:19|20)\d\d[a-z]?[).;:,]|\(n\.d\.\)/;
/** A dateline such as "Dover, N.H." or a company's name resembles an author, but has none of these. */
const PUBLICATION_PATTERN =
  /\((?:\d{4}[a-z]?|n\.d\.)(?:, [^)]{3,15})?\)[.:]|\d{4}; ?\d|\d\(\d+\)|\b(?:pp?|vol)\. \d|\bet al\b|\bdoi\b/;
/** A volume with its pages, or the formula of a style guide. */
const LOCATOR_PATTERN =
  /\d{4}(?: \w{3}(?: \d\d?)?)?; ?\d+(?:\(\w+\))?:\w|\((?:\d{4}|n\.d\.)\)\. [A-Z].*\b(?:Retrieved|Available)|^\d+\. [^.]{5,120} \((?:\d{4}|n\.d\.)\)\. [^.]+\.$|\bPMID:|\. (?:Accessed|Retrieved) (?:on )?\w+\.? \w+,? \d{4}/;

/** Finds the entries of a bibliography by their form, whatever heading they have. */
export function findCitations(paragraphs: Paragraph[]): Paragraph[] {
  return paragraphs.filter(
    ({ block }) =>
      block.text.length <= MAX_CITATION_LENGTH &&
      YEAR_PATTERN.test(block.text) &&
      ((AUTHOR_PATTERN.test(block.text) && PUBLICATION_PATTERN.test(block.text)) ||
        LOCATOR_PATTERN.test(block.text)) &&
      !isHeading(block),
  );
}
