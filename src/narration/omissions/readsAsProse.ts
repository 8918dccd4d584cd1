/** A word in lower case, other than those that join the names of a credit. */
const CONTENT_WORD_PATTERN =
  / (?!(?:the|and|for|via|from|with|under|used|courtesy|licen[cs]ed?|permission|additional|reporting|editing|writing)\b)[a-z]{3}/g;
const MIN_CONTENT_WORD_COUNT = 2;

/** Whether `text`, which follows words such as "Photos by" or "Credit:", is more than names. */
export function readsAsProse(text: string): boolean {
  return (
    /[.!?]["”]?$/.test(text) &&
    (text.match(CONTENT_WORD_PATTERN)?.length ?? 0) >= MIN_CONTENT_WORD_COUNT
  );
}
