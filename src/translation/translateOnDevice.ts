import { difference, sortBy, uniq } from 'es-toolkit/array';
import { escapeRegExp } from 'es-toolkit/string';
import { NO_FORMAT, type RichText, type TextFormat, type FormattedSpan } from '../articles/blocks';
import type { DeviceTranslator } from './deviceTranslator';
import type { LanguagePair } from './languages';

type Fragment = TextFormat & { text: string };

/**
 * The engine takes no markup, so each text is translated both whole and fragment by fragment. The
 * fragments locate the formats in the whole translation. Joined, they would keep the original's
 * word order, so they replace it only if the engine has altered code.
 */
export async function translateOnDevice(
  translator: Pick<DeviceTranslator, 'translateTexts'>,
  originals: RichText[],
  languages: LanguagePair,
): Promise<RichText[]> {
  const phrases = uniq(originals.flatMap(listPhrases));
  const results = await translator.translateTexts(phrases, languages);
  const translations = new Map(phrases.map((phrase, index) => [phrase, results[index]]));

  /** Keeps the whitespace around `text`. */
  function getTranslation(text: string): string {
    return text.replace(text.trim(), (phrase) => translations.get(phrase) || phrase);
  }

  return originals.map((original) => {
    const fragments = splitIntoFragments(original).map((fragment) =>
      isTranslatable(fragment) ? { ...fragment, text: getTranslation(fragment.text) } : fragment,
    );
    const text = getTranslation(original.text);
    const hasAlteredCode = fragments.some(
      (fragment) => fragment.marks.includes('code') && !text.includes(fragment.text.trim()),
    );
    return joinFragments(hasAlteredCode ? fragments : applyFormats(text, fragments));
  });
}

function listPhrases(original: RichText): string[] {
  const fragments = splitIntoFragments(original).filter(isTranslatable);
  return [original, ...fragments].map(({ text }) => text.trim());
}

function isTranslatable({ text, marks }: Fragment): boolean {
  return !marks.includes('code') && /\p{L}/u.test(text);
}

function splitIntoFragments({ text, spans }: RichText): Fragment[] {
  return spans.map(({ startOffset, endOffset, ...format }) => ({
    ...format,
    text: text.slice(startOffset, endOffset),
  }));
}

function joinFragments(fragments: Fragment[]): RichText {
  const joined: RichText = { text: '', spans: [] };
  for (const { text, ...format } of fragments) {
    const startOffset = joined.text.length;
    joined.spans.push({ ...format, startOffset, endOffset: startOffset + text.length });
    joined.text += text;
  }
  return joined;
}

/** A link whose words have no unique match in `text` follows it as a footnote mark, which is not spoken. */
function applyFormats(text: string, fragments: Fragment[]): Fragment[] {
  const matches = fragments
    .filter(({ marks, href }) => marks.length > 0 || href !== null)
    .flatMap((fragment) => findUniqueSpan(text, fragment) ?? []);

  const spans: FormattedSpan[] = [];
  let startOffset = 0;
  for (const match of sortBy(matches, ['startOffset'])) {
    if (match.startOffset < startOffset) continue;
    spans.push({ ...NO_FORMAT, startOffset, endOffset: match.startOffset }, match);
    startOffset = match.endOffset;
  }
  spans.push({ ...NO_FORMAT, startOffset, endOffset: text.length });

  const footnotes = difference(listHrefs(fragments), listHrefs(spans)).flatMap(
    (href, index): Fragment[] => [
      { ...NO_FORMAT, text: ' ' },
      { marks: ['sup'], href, text: `[${index + 1}]` },
    ],
  );
  return [...splitIntoFragments({ text, spans }), ...footnotes];
}

function listHrefs(formats: TextFormat[]): string[] {
  return uniq(formats.flatMap(({ href }) => href ?? []));
}

/** Ignores case outside code, because an engine may capitalize a fragment like a sentence. */
function findUniqueSpan(text: string, { text: phrase, ...format }: Fragment): FormattedSpan | null {
  const flags = format.marks.includes('code') ? 'g' : 'gi';
  const [match, secondMatch] = text.matchAll(new RegExp(escapeRegExp(phrase.trim()), flags));
  if (!match || secondMatch) return null;
  return { ...format, startOffset: match.index, endOffset: match.index + match[0].length };
}
