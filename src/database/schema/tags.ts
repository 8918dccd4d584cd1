import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { articles } from './articles';
import { columnTypes } from './columns';

export const tags = sqliteTable('tags', {
  id: columnTypes.id(),
  name: text().notNull().unique(),
  color: text().notNull(),
});

export const articleTags = sqliteTable(
  'article_tags',
  {
    articleId: integer()
      .notNull()
      .references(() => articles.id, { onDelete: 'cascade' }),
    tagId: integer()
      .notNull()
      .references(() => tags.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.articleId, table.tagId] }),
    index('article_tags_by_tag').on(table.tagId, table.articleId),
  ],
);
