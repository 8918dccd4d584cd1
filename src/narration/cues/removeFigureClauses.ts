import { upperFirst } from 'es-toolkit/string';
import type { SpokenParagraph } from '../omissions/paragraphs';
import { findNamedKind, findReference } from './findReference';

const SHOWING_VERB =
  '(?:seen?|makes clear|reveals|show[ns]|pictured|(?:illustrat|demonstrat|indicat|outlin|summari[sz])e[ds]|(?:depict|explain|highlight|mention|suggest)(?:s|ed))';
/** The verb has no object. With one, as in "as this video shows the crash", the clause is a reason. */
const CLAUSE = `((?:[^, ]+ ){0,6}${SHOWING_VERB}(?: above| below| (?:by|from|in|on)(?: [^, ]+){1,5})?)`;

/** "As the chart below shows, fares have doubled." */
const OPENING_CLAUSE_PATTERN = new RegExp(
  `^((?:(?:And|But|So|However,|Now,) )?)([Aa]s ${CLAUSE}, )(?!and |but |which )`,
);
/** "Fares have doubled, as you can see in Figure 2." */
const CLOSING_CLAUSE_PATTERN = new RegExp(`, as ${CLAUSE}(?=\\.$)`);
/** "(see chart)", "(Table 3)" or "(photos 4 and 5)". The group must name a figure. */
const PARENTHESIS_PATTERN =
  / \(((?:see|(?:as )?shown|siehe|s\.|vgl\.|voir|ver|véase|vedi|veja|zie) [^()]{1,30}|[^\s()]{3,10} (?:S?\d\d?[a-z]?(?:(?:,| and| to) \d\d?[a-z]?){0,3}|above|below))\)/gi;

function removeParentheses(sentence: string, language: string): string {
  if (!sentence.includes('(')) return sentence;
  return sentence.replace(PARENTHESIS_PATTERN, (match, words: string) => {
    const kind = findNamedKind(words, language);
    // "(code 3)" is the number of an error.
    return kind !== 'code' && (kind || findReference(words, language)) ? '' : match;
  });
}

function removeClauses(sentence: string, language: string): string {
  const startsWithClause = sentence.startsWith('As ');
  if (!startsWithClause && !sentence.includes(' as ')) return sentence;

  function replaceClause(match: string, clause: string): string {
    // "As you can see" alone is also a figure of speech.
    const reference = findReference(clause, language);
    return reference?.kind || (reference && /(?:above|below)$/.test(clause)) ? '' : match;
  }

  const text = sentence
    .replace(
      OPENING_CLAUSE_PATTERN,
      (_match, conjunction: string, words: string, clause: string) =>
        conjunction + replaceClause(words, clause),
    )
    .replace(CLOSING_CLAUSE_PATTERN, replaceClause);
  // A name such as "iPhone" keeps its case.
  return startsWithClause && /^[a-z]+\b/.test(text) ? upperFirst(text) : text;
}

/** Removes the clauses that only send the reader to a figure, from sentences complete without them. */
export function removeFigureClauses(
  paragraphs: SpokenParagraph[],
  language: string,
): SpokenParagraph[] {
  return paragraphs.map((paragraph) => ({
    ...paragraph,
    sentences: paragraph.sentences.map((sentence) => {
      const text = removeClauses(removeParentheses(sentence.text, language), language);
      return text === sentence.text ? sentence : { ...sentence, text };
    }),
  }));
}
