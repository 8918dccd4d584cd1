/** Prose is wrapped at about this length or more. Verse, addresses and lists have shorter lines. */
const MIN_WRAPPED_LINE_LENGTH = 50;

const SENTENCE_END_PATTERN = /[.!?:…。！？]["'”’»“)]*\s*$/;
const LOWER_CASE_START_PATTERN = /^\s*(?!https?:|www\.|\p{Ll}[.)] )\p{Ll}(?!\p{Lu})/u;
/** No sentence or line of verse ends with an article or with these connectives. */
const OPEN_ENDING_PATTERN =
  /(?:^(?:At|The|With)| (?:an?|the|of|and|or|der|die|das|und|von|les?|la|et|el|los|y|il|di|het|een|van|de))\s*$/;

function isWrapped(line: string, nextLine: string, isProse: boolean): boolean {
  if (SENTENCE_END_PATTERN.test(line)) return false;
  if (OPEN_ENDING_PATTERN.test(line)) return true;
  const canContinue = isProse || line.length >= MIN_WRAPPED_LINE_LENGTH;
  return canContinue && LOWER_CASE_START_PATTERN.test(nextLine);
}

/** Replaces each line break in the middle of a sentence with a space, which keeps every offset. */
export function joinWrappedLines(text: string): string {
  const lines = text.split('\n');
  const isProse = lines.length === 2 && SENTENCE_END_PATTERN.test(text);
  return lines.reduce((joinedText, line, index) => {
    const previousLine = lines[index - 1] || (lines[index - 2] ?? '');
    const separator = isWrapped(previousLine, line, isProse) ? ' ' : '\n';
    return joinedText + separator + line;
  });
}
