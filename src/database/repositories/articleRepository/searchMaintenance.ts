import { and, gt, isNotNull, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';
import { convertHtmlToText } from '../../../utils/convertHtmlToText';
import { isAnyOf } from '../../conditions';
import type { Database } from '../../createDatabase';
import { articleContents, articles, searchIndexStates } from '../../schema';
import { articleSearch, updateSearchEntry } from '../../searchIndex';
import { getMaxArticleId } from './arrivals';

type IndexState = typeof searchIndexStates.$inferSelect;

const INITIAL_STATE: IndexState = { id: 1, optimizedDeletionCount: 0, excerptsIndexedThroughId: 0 };
/** FTS5 keeps a deleted article's entries, and a marker for each, until its segments are merged. */
const MAX_DELETED_SHARE = 0.2;
/** Other queries run between two steps, and between two batches. */
const PAGES_PER_MERGE_STEP = 200;
const EXCERPT_BATCH_SIZE = 25;

/** Completes the index of an earlier release, and optimizes it after enough deletions. */
export async function maintainSearchIndex(database: Database): Promise<void> {
  await indexMissingExcerpts(database);
  const state = await getState(database);
  // Ids are consecutive and never reused, so each missing one is a deletion.
  const articleCount = await database.$count(articles);
  const deletionCount = (await getMaxArticleId(database)) - articleCount;
  if (Math.abs(deletionCount - state.optimizedDeletionCount) > articleCount * MAX_DELETED_SHARE) {
    await mergeSegments(database);
    await updateState(database, { optimizedDeletionCount: deletionCount });
  }
}

async function getState(database: Database): Promise<IndexState> {
  return (await database.select().from(searchIndexStates).get()) ?? INITIAL_STATE;
}

async function updateState(database: Database, changes: Partial<IndexState>): Promise<void> {
  await database
    .insert(searchIndexStates)
    .values({ ...INITIAL_STATE, ...changes })
    .onConflictDoUpdate({ target: searchIndexStates.id, set: changes });
}

/** Database version 3, and so its backups, indexed a full text in place of the excerpt. */
export async function indexMissingExcerpts(database: Database): Promise<void> {
  const { excerptsIndexedThroughId } = await getState(database);
  const maxId = await getMaxArticleId(database);
  if (maxId <= excerptsIndexedThroughId) return;

  const { articleId, excerptHtml, fullHtml } = articleContents;
  const rows = await database
    .select({ articleId })
    .from(articleContents)
    .where(and(gt(articleId, excerptsIndexedThroughId), isNotNull(fullHtml)));
  const ids = rows.map((row) => row.articleId);
  for (const batchIds of chunk(ids, EXCERPT_BATCH_SIZE)) {
    await database.transaction(async (transaction) => {
      const contents = await transaction
        .select({ articleId, excerptHtml })
        .from(articleContents)
        .where(isAnyOf(articleId, batchIds));
      for (const content of contents) {
        const excerptText = convertHtmlToText(content.excerptHtml);
        await updateSearchEntry(transaction, content.articleId, { excerptText });
      }
    });
  }
  await updateState(database, { excerptsIndexedThroughId: maxId });
}

/**
 * FTS5's `optimize` in steps: a negative page count starts a merge of all segments, a positive one
 * continues it, and a step that changes fewer than two rows had nothing left to merge.
 */
async function mergeSegments(database: Database): Promise<void> {
  let changedRowCount = await runMergeStep(database, -PAGES_PER_MERGE_STEP);
  while (changedRowCount >= 2) {
    changedRowCount = await runMergeStep(database, PAGES_PER_MERGE_STEP);
  }
}

function runMergeStep(database: Database, pageCount: number): Promise<number> {
  return database.transaction(async (transaction) => {
    const [startCount] = await transaction.get<[number]>(sql`select total_changes()`);
    await transaction.run(
      sql`insert into ${articleSearch} (${articleSearch}, rank) values ('merge', ${pageCount})`,
    );
    const [endCount] = await transaction.get<[number]>(sql`select total_changes()`);
    return endCount - startCount;
  });
}
