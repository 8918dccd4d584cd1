import { eq, getTableName, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { UNSPACED_CHARACTER_PATTERN } from '../utils/countWords';
import { cachePreparedQuery } from './cachePreparedQuery';
import { cachePreparedUpdate } from './cachePreparedUpdate';
import type { Database } from './createDatabase';

/** An FTS5 table, created by a hand-written migration. `rowid` is the article's id. */
export const articleSearch = sqliteTable('article_search', {
  rowid: integer().notNull(),
  title: text().notNull(),
  body: text().notNull(),
});

/** The more segments FTS5 merges at once, the less often it rewrites each, and the more a search reads. */
const MERGE_SEGMENT_COUNT = 16;
const REBUILD_MERGE_SEGMENT_COUNT = 64;

/** Replaces the index with the entries that `insertEntries` adds. */
export async function rebuildSearchIndex(
  database: Database,
  insertEntries: () => Promise<void>,
): Promise<void> {
  const [createStatement] = await database.get<[string]>(
    sql`select sql from sqlite_schema where name = ${getTableName(articleSearch)}`,
  );
  // A DELETE would tokenize every row again.
  await database.run(sql`drop table ${articleSearch}`);
  await database.run(sql.raw(createStatement));
  await setOption(database, 'crisismerge', REBUILD_MERGE_SEGMENT_COUNT);
  await setOption(database, 'automerge', 0);
  await insertEntries();
  await setOption(database, 'automerge', MERGE_SEGMENT_COUNT);
}

async function setOption(database: Database, name: string, value: number): Promise<void> {
  // A driver may bind a number as a real, which FTS5 rejects.
  await database.run(
    sql`insert into ${articleSearch} (${articleSearch}, rank) values (${name}, cast(${value} as integer))`,
  );
}

/** U+2063 INVISIBLE SEPARATOR, at which SQLite's tokenizer splits. */
const TOKEN_SEPARATOR = '\u2063';

/** Makes each Chinese or Japanese character a token, because those scripts have no spaces. */
export function insertTokenSeparators(source: string): string {
  return source.replace(UNSPACED_CHARACTER_PATTERN, `${TOKEN_SEPARATOR}$&${TOKEN_SEPARATOR}`);
}

export function removeTokenSeparators(indexedText: string): string {
  return indexedText.replaceAll(TOKEN_SEPARATOR, '');
}

/** In `body`, precedes the feed's excerpt, which stays searchable after the full text replaces it. */
const EXCERPT_DELIMITER = '\n\f\n';

/** Returns the article's own text, given the value of `articleSearch.body`. */
export function readBodyText(indexedBody: string): string {
  return removeTokenSeparators(indexedBody.split(EXCERPT_DELIMITER, 1).join(''));
}

const prepareBodyQuery = cachePreparedQuery((database) =>
  database
    .select({ body: articleSearch.body })
    .from(articleSearch)
    .where(eq(articleSearch.rowid, sql.placeholder('articleId')))
    .prepare(),
);
const updateSearchRow = cachePreparedUpdate(articleSearch, articleSearch.rowid);

/** An omitted `title` or `bodyText` keeps its indexed value. */
export async function updateSearchEntry(
  database: Database,
  articleId: number,
  entry: { title?: string; bodyText?: string; excerptText: string },
): Promise<void> {
  const stored = await prepareBodyQuery(database).get({ articleId });
  if (!stored) return;
  const { title, excerptText, bodyText = readBodyText(stored.body) } = entry;
  const parts = bodyText.includes(excerptText) ? [bodyText] : [bodyText, excerptText];
  const body = insertTokenSeparators(parts.join(EXCERPT_DELIMITER));
  if (title === undefined && body === stored.body) return;
  await updateSearchRow(database, articleId, {
    title: title && insertTokenSeparators(title),
    body,
  });
}
