/** A word in lower case, other than those that join the names of a credit. */
const CONTENT_WORD_PATTERN =
  / (?!(?:the|and|for|via|from|with|under|used|courtesy|licen[cs]ed?|permission|additional|reporting|editing|writing)\b)[a-z]{3}/g;
const MIN_CONTENT_WORD_COUNT = 2;
/** A subject pronoun, a form of "to be", a negation or an interjection, which a name lacks. */
const CLAUSE_WORD_PATTERN =
  /(?:^| )(?:I|[Ww]e(?! recommend)|[Ss]he|[Hh]e|[Tt]hey|It|(?:Here|That)['’]s|is|are|was|were|[Nn]ever|not|Oh|Happy|Merry|[Ii]ch|[Ww]ir(?! empfehlen)|[Nn]ie|nicht)[ ,'’]/;

/** Whether `text`, a short line without final punctuation, is a statement and not a label. */
export function readsAsClause(text: string): boolean {
  return CLAUSE_WORD_PATTERN.test(text);
}

/** Whether `text`, which follows words such as "Photos by" or "Credit:", is more than names. */
export function readsAsProse(text: string): boolean {
  return (
    /[.!?]["”]?$/.test(text) &&
    (text.match(CONTENT_WORD_PATTERN)?.length ?? 0) >= MIN_CONTENT_WORD_COUNT
  );
}
