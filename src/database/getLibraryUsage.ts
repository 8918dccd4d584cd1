import { sql } from 'drizzle-orm';
import type { Database } from './createDatabase';
import { articles } from './schema';

export async function getLibraryUsage(
  database: Database,
): Promise<{ articleCount: number; byteCount: number }> {
  const [byteCount] = await database.get<[number]>(
    sql`select page_count * page_size from pragma_page_count, pragma_page_size`,
  );
  return { articleCount: await database.$count(articles), byteCount };
}
