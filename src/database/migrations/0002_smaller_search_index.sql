CREATE VIRTUAL TABLE `new_article_search` USING fts5(
	title,
	body,
	tokenize = 'unicode61 remove_diacritics 2',
	prefix = '2',
	columnsize = 0
);
--> statement-breakpoint
INSERT INTO `new_article_search` (`new_article_search`, rank) VALUES ('automerge', 16);
--> statement-breakpoint
INSERT INTO `new_article_search` (rowid, title, body) SELECT rowid, title, body FROM `article_search`;
--> statement-breakpoint
DROP TRIGGER `articles_after_delete`;
--> statement-breakpoint
DROP TABLE `article_search`;
--> statement-breakpoint
ALTER TABLE `new_article_search` RENAME TO `article_search`;
--> statement-breakpoint
CREATE TRIGGER `articles_after_delete` AFTER DELETE ON `articles` BEGIN
	DELETE FROM `article_search` WHERE rowid = old.id;
	DELETE FROM `queue_items` WHERE ref_type = 'article' AND ref_id = old.id;
END;
