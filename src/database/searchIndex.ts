import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { UNSPACED_CHARACTER_PATTERN } from '../utils/countWords';

/** An FTS5 table, created by a hand-written migration. `rowid` is the article's id. */
export const articleSearch = sqliteTable('article_search', {
  rowid: integer().notNull(),
  title: text().notNull(),
  body: text().notNull(),
});

/** U+2063 INVISIBLE SEPARATOR, at which SQLite's tokenizer splits. */
const TOKEN_SEPARATOR = '\u2063';

/** Makes each Chinese or Japanese character a token, because those scripts have no spaces. */
export function insertTokenSeparators(source: string): string {
  return source.replace(UNSPACED_CHARACTER_PATTERN, `${TOKEN_SEPARATOR}$&${TOKEN_SEPARATOR}`);
}

export function removeTokenSeparators(indexedText: string): string {
  return indexedText.replaceAll(TOKEN_SEPARATOR, '');
}

/**
 * Converts typed text to an FTS5 expression in which every term is a quoted phrase, so that no
 * input is an operator. The last term also matches as a prefix unless it is one character long.
 */
export function buildMatchExpression(query: string): string {
  const terms = query.split(/[\s"\0]+/).filter((term) => /[\p{L}\p{N}]/u.test(term));
  const phrases = terms.map((term, index) => {
    const isPrefix = index === terms.length - 1 && term.length > 1;
    return `"${insertTokenSeparators(term)}"${isPrefix ? '*' : ''}`;
  });
  return phrases.join(' ');
}
