import { resolveHttpUrl } from '../utils/urls';

interface TextPart {
  text: string;
  /** Set if `text` is a URL. */
  href: string | null;
}

/**
 * A URL does not end with the punctuation of the sentence around it. Parentheses are part of it
 * only as a pair, as in `/wiki/Mercury_(planet)`.
 */
const URL_PATTERN =
  /(https?:\/\/(?:[^\s<>"“”«»()（）「」。，、]|\([^\s()]*\)){1,8000}(?<![.,;:!?'’…\]]))/i;

/** Splits `text` into its http(s) URLs and the text between them. */
export function splitAtUrls(text: string): TextPart[] {
  // `split` puts each captured URL at an odd index.
  return text
    .split(URL_PATTERN)
    .map((part, index) => ({ text: part, href: index % 2 === 1 ? resolveHttpUrl(part) : null }));
}

/** Returns the first http(s) URL in `text`. A URL that is all of `text` keeps its punctuation. */
export function findFirstUrl(text: string): string | null {
  if (/^https?:\/\/\S+$/i.test(text.trim())) return resolveHttpUrl(text.trim());
  return resolveHttpUrl(URL_PATTERN.exec(text)?.[0]);
}
