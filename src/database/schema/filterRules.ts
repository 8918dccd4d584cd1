import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { articles } from './articles';
import { columnTypes } from './columns';
import { feeds } from './feeds';

export const filterRules = sqliteTable('filter_rules', {
  id: columnTypes.id(),
  feedId: integer()
    .notNull()
    .references(() => feeds.id, { onDelete: 'cascade' }),
  field: text({ enum: ['title', 'content', 'author'] }).notNull(),
  op: text({ enum: ['contains', 'notContains', 'regex'] }).notNull(),
  value: text().notNull(),
  action: text({ enum: ['hide', 'markRead'] }).notNull(),
  /** The rule has been applied to its feed's articles up to this id. */
  appliedThroughId: integer().notNull().default(0),
});

/** An article is hidden for as long as it has a row here. */
export const hideRuleMatches = sqliteTable(
  'hide_rule_matches',
  {
    articleId: integer()
      .notNull()
      .references(() => articles.id, { onDelete: 'cascade' }),
    ruleId: integer()
      .notNull()
      .references(() => filterRules.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.articleId, table.ruleId] })],
);

/** Rules mark an article read only once, so it stays unread if the user marks it so again. */
export const markReadRuleMatches = sqliteTable('mark_read_rule_matches', {
  articleId: integer()
    .primaryKey()
    .references(() => articles.id, { onDelete: 'cascade' }),
});
