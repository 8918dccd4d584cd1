import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { columnTypes } from './columns';
import { feeds } from './feeds';

export interface Chapter {
  title: string;
  startSec: number;
}

export const episodes = sqliteTable(
  'episodes',
  {
    id: columnTypes.id(),
    feedId: integer()
      .notNull()
      .references(() => feeds.id, { onDelete: 'cascade' }),
    guid: text().notNull(),
    title: text().notNull(),
    audioUrl: text().notNull(),
    imageUrl: text(),
    publishedAt: columnTypes.timestamp().notNull(),
    durationSec: integer(),
    positionSec: integer().notNull().default(0),
    played: columnTypes.boolean(),
    chaptersUrl: text(),
    chapters: text({ mode: 'json' }).$type<Chapter[]>(),
    notesHtml: text().notNull(),
  },
  (table) => [
    uniqueIndex('episodes_by_guid').on(table.feedId, table.guid),
    index('episodes_by_date').on(table.feedId, table.publishedAt),
  ],
);

export const showPrefs = sqliteTable('show_prefs', {
  feedId: integer()
    .primaryKey()
    .references(() => feeds.id, { onDelete: 'cascade' }),
  speed: real().notNull().default(1),
});
