import type { SpokenParagraph } from '../omissions/paragraphs';
import { translatePhrase } from '../phrases/buildPhrase';
import { isSpeakable } from './cleanSpokenText';
import { SUBSTITUTE_WORDS } from './vocabulary/signWords';

/** With fewer of its own words for each substitute, a text no longer says anything. */
const MIN_WORDS_PER_SUBSTITUTE = 3;
/** Parentheses that enclose other parentheses, as those of a substitute. */
const NESTED_ASIDE_PATTERN = / ?\([^()]{0,60}(?:\([^()]{1,40}\)[^()]{0,60}){1,6}\)/g;

function isMostlySubstitutes(text: string, substitute: string): boolean {
  const ownParts = text.split(substitute);
  const ownWords = ownParts.join(' ').split(' ').filter(isSpeakable);
  return ownWords.length < (ownParts.length - 1) * MIN_WORDS_PER_SUBSTITUTE;
}

/**
 * Omits an aside that is mostly substitutes, such as "(a formula)". Reduces such a sentence, or a run
 * of them, to one substitute.
 */
export function removeRepeatedSubstitutes(
  paragraphs: SpokenParagraph[],
  language: string,
): SpokenParagraph[] {
  const { code, formula, identifier, path } = SUBSTITUTE_WORDS;
  const substitutes = [code, formula, identifier, path].flatMap(
    (translations) => translatePhrase(translations, language) ?? [],
  );
  let previousText = '';

  function reduceText(sentence: string): string {
    const substitute =
      sentence.includes('(') && substitutes.find((text) => sentence.includes(text));
    if (!substitute) return sentence;
    const text = sentence.replace(NESTED_ASIDE_PATTERN, (aside) =>
      isMostlySubstitutes(aside, substitute) ? '' : aside,
    );
    // One substitute still completes a short sentence: "Run (a piece of code)."
    const needsOwnWords = text.indexOf(substitute) !== text.lastIndexOf(substitute);
    const isEmpty = needsOwnWords
      ? isMostlySubstitutes(text, substitute)
      : !isSpeakable(text.replace(substitute, ''));
    return isEmpty ? substitute : text;
  }

  return paragraphs.flatMap((paragraph) => {
    if (!paragraph.sentences.some(({ text }) => text.includes('('))) {
      previousText = '';
      return paragraph;
    }
    const sentences = paragraph.sentences.flatMap((sentence) => {
      const text = reduceText(sentence.text);
      const isRepeated = text === previousText && substitutes.includes(text);
      previousText = text;
      if (isRepeated) return [];
      return text === sentence.text ? sentence : { ...sentence, text };
    });
    return sentences.length > 0 ? { ...paragraph, sentences } : [];
  });
}
