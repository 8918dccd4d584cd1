import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { columnTypes } from './columns';
import { feeds, TEXT_SOURCES } from './feeds';

export const articles = sqliteTable(
  'articles',
  {
    id: columnTypes.id(),
    feedId: integer()
      .notNull()
      .references(() => feeds.id, { onDelete: 'cascade' }),
    guid: text().notNull(),
    remoteId: text(),
    title: text().notNull(),
    url: text(),
    /** What the page of a manual article calls its site. */
    siteName: text(),
    author: text(),
    imageUrl: text(),
    publishedAt: columnTypes.timestamp().notNull(),
    fetchedAt: columnTypes.timestamp().notNull(),
    /** Of the full text once it is stored, and of the excerpt until then. */
    wordCount: integer().notNull(),
    // The `TextSize` of the same text.
    characterCount: integer().notNull().default(0),
    sentenceCount: integer().notNull().default(0),
    paragraphCount: integer().notNull().default(0),
    /** Whether the feed's text breaks off, although it is too long for an excerpt. */
    isTruncated: columnTypes.boolean(),
    videoOnly: columnTypes.boolean(),
    extractState: text({ enum: ['pending', 'ok', 'failed'] })
      .notNull()
      .default('pending'),
    /** The API error code of the last failed extraction. */
    extractErrorCode: text(),
    /** Failed extractions that the page caused; an outage of the server is not counted. */
    extractFailureCount: integer().notNull().default(0),
    /** The time of the last failure in `extractFailureCount`. */
    extractFailedAt: columnTypes.timestamp(),
    /** The user's choice for this article, which overrides its feed's. */
    textSource: text({ enum: TEXT_SOURCES }),
    /** Whether the page withholds the rest of its text from non-subscribers. */
    isPaywalled: columnTypes.boolean(),
    /** Whether the text that is shown is only the start of a paywalled article. */
    isPreview: columnTypes.boolean(),
    read: columnTypes.boolean(),
    /** When the article was marked read on this device. */
    readAt: columnTypes.timestamp(),
    saved: columnTypes.boolean(),
    /** Set by a filter rule. */
    hidden: columnTypes.boolean(),
  },
  (table) => [
    uniqueIndex('articles_by_guid').on(table.feedId, table.guid),
    // Covers every list filter, so a page reads only the table rows that it returns.
    index('articles_by_date').on(
      table.publishedAt,
      table.id,
      table.feedId,
      table.hidden,
      table.read,
      table.readAt,
      table.saved,
    ),
    index('articles_by_feed_state').on(table.feedId, table.read, table.hidden),
    index('articles_by_remote_id').on(table.remoteId),
    index('articles_by_url').on(table.url),
  ],
);

/** Separate from `articles`, so that a state change or a scan does not touch the bodies. */
export const articleContents = sqliteTable('article_contents', {
  articleId: integer()
    .primaryKey()
    .references(() => articles.id, { onDelete: 'cascade' }),
  translatedTitle: text(),
  translatedLang: text(),
  /** Google's terms require an attribution beside the output of its engine. */
  translationEngine: text({ enum: ['google', 'apple', 'server'] }),
  /** Whether the Reader and the voice use the translation instead of the original. */
  translationActive: columnTypes.boolean(),
  // The bodies come last, so that a list reads the columns above without traversing them.
  excerptHtml: text().notNull(),
  fullHtml: text(),
  translatedHtml: text(),
  /** The page's text while the feed's is shown, in which case `fullHtml` is null. */
  unusedPageHtml: text(),
  /** Plain text that the feed gives beside `excerptHtml`. */
  subtitle: text(),
});

/** The first character that the Reader showed. Separate, so that scrolling reloads no article query. */
export const readingPositions = sqliteTable('reading_positions', {
  articleId: integer()
    .primaryKey()
    .references(() => articles.id, { onDelete: 'cascade' }),
  blockIndex: integer().notNull(),
  startOffset: integer().notNull(),
});
