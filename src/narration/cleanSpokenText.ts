const URL_PATTERN = /\b(?:https?:\/\/(?:www\.)?|www\.)([\w-]+(?:\.[\w-]+)*)(?:\S*[\w/=])?/gi;
const EMOJI_PATTERN =
  /\p{Extended_Pictographic}\ufe0f?\u200d?|[\u{1f1e6}-\u{1f1ff}]|[\u{1f3fb}-\u{1f3ff}]\u200d?/gu;
const FOOTNOTE_PATTERN = /\[(?:\d{1,3}|note \d{1,3})\]|[†‡]|(?<=[.,;:!?”"])[⁰¹²³⁴-⁹]+/g;
const SPEAKABLE_PATTERN = /[\p{L}\p{N}]/u;

/**
 * Removes what a voice would spell out: emoji, footnote marks, and all of a URL but its host.
 * Returns an empty string if `sentence` has nothing else to say.
 */
export function cleanSpokenText(sentence: string): string {
  const text = sentence.replace(EMOJI_PATTERN, ' ').replace(FOOTNOTE_PATTERN, '');
  if (!SPEAKABLE_PATTERN.test(text.replace(URL_PATTERN, ''))) return '';
  return text.replace(URL_PATTERN, '$1').replace(/\s+/g, ' ').trim();
}
