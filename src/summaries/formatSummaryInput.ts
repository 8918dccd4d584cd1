export interface SourceText {
  sourceName: string;
  title: string;
  body: string;
}

const ARTICLE_SEPARATOR = '\n\n---\n\n';
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Builds the `text` of POST /summarize, with at most `maxLength` characters. */
export function formatSummaryInput(texts: SourceText[], maxLength: number): string {
  const sections = texts.map(
    ({ sourceName, title, body }) => `Source: ${sourceName}\nTitle: ${title}\n\n${body}`,
  );
  const maxSectionLength = computeEvenShare(
    sections.map((section) => section.length),
    maxLength - ARTICLE_SEPARATOR.length * (sections.length - 1),
  );
  return sections
    .map((section) =>
      section.slice(0, maxSectionLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, ''),
    )
    .join(ARTICLE_SEPARATOR);
}

/** Divides `totalLength` evenly; what the short sections leave goes to the long ones. */
function computeEvenShare(lengths: number[], totalLength: number): number {
  const ascendingLengths = [...lengths].sort((first, second) => first - second);
  let remainingLength = totalLength;
  for (const [index, length] of ascendingLengths.entries()) {
    const share = Math.floor(remainingLength / (lengths.length - index));
    if (length > share) return share;
    remainingLength -= length;
  }
  return totalLength;
}
