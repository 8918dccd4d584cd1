import { upperFirst } from 'es-toolkit/string';
import type { SpokenParagraph } from '../omissions/paragraphs';
import { findNamedKind, findReference } from './findReference';

/** Every clause has one of these, which is faster to rule out than `CLAUSE_PATTERNS`. */
const TRIGGERS = ['As ', ' as ', '('];
const SHOWING_VERB =
  '(?:seen?|makes clear|reveals|show[ns]|pictured|(?:illustrat|demonstrat|indicat|outlin|summari[sz])e[ds]|(?:depict|explain|highlight|mention|suggest)(?:s|ed))';
const CLAUSE = `((?:[^, ]+ ){0,6}${SHOWING_VERB}(?: [^, ]+){0,7})`;

/** In each pattern, the first group is what must refer to a figure. */
const CLAUSE_PATTERNS = [
  // "As the chart below shows, fares have doubled."
  new RegExp(`(?<=^|^(?:And|But|So|However,|Now,) )[Aa]s ${CLAUSE}, (?!and |but )`),
  // "Fares have doubled, as you can see in Figure 2."
  new RegExp(`, as ${CLAUSE}(?=\\.$)`),
];
/** "(see chart)", "(Table 3)" or "(photos 4 and 5)". The group must name a figure. */
const PARENTHESIS_PATTERN =
  / \(((?:see|as|shown|siehe|vgl\.|voir|ver|véase|vedi|veja|zie) [^()]{1,30}|[^\s()]{3,10} (?:\d\d?[a-z]?(?:(?:,| and| to) \d\d?[a-z]?){0,3}|above|below))\)/gi;

function removeClauses(sentence: string, language: string): string {
  if (!TRIGGERS.some((trigger) => sentence.includes(trigger))) return sentence;
  const text = CLAUSE_PATTERNS.reduce(
    (remainder, pattern) =>
      remainder.replace(pattern, (match, clause: string) => {
        // "As you can see" alone is also a figure of speech.
        const reference = findReference(clause, language);
        return reference?.kind || (reference && /(?:above|below)$/.test(clause)) ? '' : match;
      }),
    sentence.replace(PARENTHESIS_PATTERN, (match, words: string) =>
      findNamedKind(words, language) || findReference(words, language) ? '' : match,
    ),
  );
  // A name such as "iPhone" keeps its case.
  return sentence.startsWith('As ') && /^[a-z]+\b/.test(text) ? upperFirst(text) : text;
}

/** Removes the clauses that only send the reader to a figure, from sentences complete without them. */
export function removeFigureClauses(
  paragraphs: SpokenParagraph[],
  language: string,
): SpokenParagraph[] {
  return paragraphs.map((paragraph) => ({
    ...paragraph,
    sentences: paragraph.sentences.map((sentence) => {
      const text = removeClauses(sentence.text, language);
      return text === sentence.text ? sentence : { ...sentence, text };
    }),
  }));
}
