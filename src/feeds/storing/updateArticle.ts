import type { Database } from '../../database/createDatabase';
import {
  type KnownArticle,
  type NewArticle,
  reviseArticle,
  updateArticleSource,
} from '../../database/repositories/articleRepository';
import { rewindFilterRules } from '../../database/repositories/filterRuleRepository';
import { convertHtmlToText } from '../../utils/convertHtmlToText';

/** A change of markup or address alone does not outdate the full text or the translation. */
export async function updateArticle(
  database: Database,
  feedId: number,
  { id, title, html }: KnownArticle,
  article: NewArticle,
): Promise<void> {
  const isRevised = article.title !== title || article.bodyText !== convertHtmlToText(html);
  if (isRevised) await reviseArticle(database, id, article);
  else await updateArticleSource(database, id, article);
  await rewindFilterRules(database, feedId, id);
}
