import { desc, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from './createDatabase';
import { listSpellings } from './listSpellings';
import { articleSearch, insertTokenSeparators } from './searchIndex';

/** A longer query is pasted text, which is already spelled as its author wrote it. */
const MAX_RESPELLED_TERM_COUNT = 12;

/**
 * Converts typed text to an FTS5 expression in which every term is a quoted phrase, so that no
 * input is an operator. The last term also matches as a prefix unless it is one character long.
 */
export function buildMatchExpression(query: string): string {
  const terms = query.split(/[\s"\0]+/).filter((term) => /[\p{L}\p{N}]/u.test(term));
  const groups = terms.map((term, index) => {
    const suffix = index === terms.length - 1 && term.length > 1 ? '*' : '';
    const spellings = index < MAX_RESPELLED_TERM_COUNT ? listSpellings(term) : [term];
    const phrases = spellings.map((spelling) => `"${insertTokenSeparators(spelling)}"${suffix}`);
    return `(${phrases.join(' OR ')})`;
  });
  return groups.join(' AND ');
}

/** FTS5 streams matches in rowid order, so only the most recently stored are sorted by date. */
const MAX_MATCH_COUNT = 2000;

/** Returns a subquery for the ids of the articles that have every term of `query`. */
export function selectMatchIds(database: Database, query: string): SQLWrapper {
  // An empty expression is a syntax error, and an empty phrase matches nothing.
  const expression = buildMatchExpression(query) || '""';
  return database
    .select({ rowid: articleSearch.rowid })
    .from(articleSearch)
    .where(sql`${articleSearch} match ${expression}`)
    .orderBy(desc(articleSearch.rowid))
    .limit(MAX_MATCH_COUNT);
}
