import { sql } from 'drizzle-orm';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import { articleContents } from '../../schema';

export interface ArticleOpening {
  articleId: number;
  subtitle: string | null;
  /** May end within a tag. */
  html: string;
}

const OPENING_LENGTH = 2000;

/** Lists how the articles begin, in the language that the Reader shows. */
export function listArticleOpenings(database: Database, ids: number[]): Promise<ArticleOpening[]> {
  const { articleId, excerptHtml, fullHtml, subtitle, translatedHtml, translationActive } =
    articleContents;
  const html = sql`coalesce(iif(${translationActive}, ${translatedHtml}, null),
    nullif(${excerptHtml}, ''), ${fullHtml}, '')`;
  // A leading picture's markup can fill the whole opening, but text before a `<p>` must stay.
  const start = sql`iif(${html} like '<fig%' or ${html} like '<div%', max(instr(${html}, '<p>'), 1), 1)`;
  return database
    .select({
      articleId,
      subtitle: sql<string | null>`iif(${translationActive}, null, ${subtitle})`,
      html: sql<string>`substr(${html}, ${start}, ${OPENING_LENGTH})`,
    })
    .from(articleContents)
    .where(isAnyOf(articleId, ids));
}
