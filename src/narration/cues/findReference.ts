import { memoize } from 'es-toolkit/function';
import { REFERENCE_WORDS, REFERENT_KINDS, type ReferentKind } from './referenceWords';

/** A sentence's mention of something on its page. Each field is absent unless the words show it. */
export interface Reference {
  kind?: ReferentKind;
  direction?: 'above' | 'below';
}

/** `\b` takes an accented letter for punctuation. */
const WORD_START = '(?:^|[ (“"\'])';
const WORD_END = '(?![a-zß-ÿ-])';
/** "Below" before one of these is a preposition: "the map below the fold". */
const OBJECT = ' (?:\\W?\\d|(?:the|an?|its|his|her|their|my|y?our)\\b)';
/** The number of characters on each side of a noun in which its qualifiers are expected. */
const QUALIFIER_LENGTH = 40;

const getPatterns = memoize((language: string) => {
  const words = REFERENCE_WORDS[language];
  if (!words) return null;
  const { above, below, determiners, followers } = words;
  const nouns = REFERENT_KINDS.map((kind) => `(${words[kind]})`).join('|');
  const nounEnd = followers ? `(?! (?!(?:${followers})\\b)[a-z])` : '';
  const compileWords = (source: string): RegExp =>
    new RegExp(`${WORD_START}(?:${source})${WORD_END}`);
  return {
    noun: new RegExp(`${WORD_START}(?:${nouns})${WORD_END}${nounEnd}`, 'g'),
    // One adjective may separate a qualifier from its noun.
    prefix: new RegExp(`${WORD_START}(?:(${above})|(${below})|${determiners})(?: [^ ,.]{4,})?$`),
    suffix: new RegExp(`^(?: [a-z]+(?:ed|wn))? (?:(${above})|(${below}))${WORD_END}(?!${OBJECT})`),
    pointer: compileWords(words.pointers),
    comment: compileWords(words.comments),
    directive: new RegExp(`^(?:and )?(?:${words.directives})${WORD_END}`),
    announcement: compileWords(words.announcements),
  };
});

/** The number of "Figure 2", as opposed to a quantity or a year. */
const LABEL_NUMBER_PATTERN = /^\.? \d\d?[a-z]?(?![\d%]|[.,]\d{3}| (?:times|years|days|hours|min))/;

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/’/g, "'");
}

function listNouns(text: string, language: string): (RegExpExecArray & Reference)[] {
  const pattern = getPatterns(language)?.noun;
  if (!pattern) return [];
  return [...text.matchAll(pattern)].map((match) =>
    Object.assign(match, { kind: REFERENT_KINDS.find((_, index) => match[index + 1]) }),
  );
}

/** Finds where `sentence` refers to a picture, a player, a table or code, as "this chart" does. */
export function findReference(sentence: string, language: string): Reference | null {
  const patterns = getPatterns(language);
  if (!patterns) return null;
  const text = normalizeText(sentence);
  for (const { 0: noun, index, kind } of listNouns(text, language)) {
    const following = text.slice(index + noun.length, index + noun.length + QUALIFIER_LENGTH);
    const qualifier =
      patterns.suffix.exec(following) ??
      patterns.prefix.exec(text.slice(Math.max(0, index - QUALIFIER_LENGTH), index));
    if (qualifier?.[1]) return { kind, direction: 'above' };
    if (qualifier?.[2]) return { kind, direction: 'below' };
    if (qualifier || LABEL_NUMBER_PATTERN.test(following)) return { kind };
  }
  if (patterns.pointer.test(text)) return { direction: 'below' };
  return patterns.comment.test(text) ? { direction: 'above' } : null;
}

/** Returns the kind of the last noun such as "chart" in `text`, whether or not it is a reference. */
export function findNamedKind(text: string, language: string): ReferentKind | undefined {
  return listNouns(normalizeText(text), language).at(-1)?.kind;
}

/** Whether `sentence` promises something, as "Here are the fares." does. */
export function isAnnouncement(sentence: string, language: string): boolean {
  return getPatterns(language)?.announcement.test(normalizeText(sentence)) ?? false;
}

/** Whether `sentence` starts by sending the reader somewhere, as "Watch the launch." does. */
export function isDirective(sentence: string, language: string): boolean {
  const opening = normalizeText(sentence.slice(0, QUALIFIER_LENGTH));
  return getPatterns(language)?.directive.test(opening) ?? false;
}
