/** A word in lower case, other than those that join the names of a credit. */
const CONTENT_WORD_PATTERN =
  / (?!(?:the|and|for|via|from|with|under|used|courtesy|licen[cs]ed?|permission|additional|reporting|editing|writing)\b)[a-zß-ÿа-я]{3}/g;
const MIN_CONTENT_WORD_COUNT = 2;

/** Whether `text`, which follows "Photos by" or "Related:", is a sentence, not names or a headline. */
export function readsAsProse(text: string): boolean {
  return (
    /[.!]["”]?$/.test(text) &&
    (text.match(CONTENT_WORD_PATTERN)?.length ?? 0) >= MIN_CONTENT_WORD_COUNT
  );
}
