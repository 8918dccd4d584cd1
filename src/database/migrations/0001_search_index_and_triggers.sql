CREATE VIRTUAL TABLE `article_search` USING fts5(
	title,
	body,
	tokenize = 'unicode61 remove_diacritics 2',
	prefix = '2 3'
);
--> statement-breakpoint
CREATE TRIGGER `articles_after_delete` AFTER DELETE ON `articles` BEGIN
	DELETE FROM `article_search` WHERE rowid = old.id;
	DELETE FROM `queue_items` WHERE ref_type = 'article' AND ref_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER `episodes_after_delete` AFTER DELETE ON `episodes` BEGIN
	DELETE FROM `queue_items` WHERE ref_type = 'episode' AND ref_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER `summaries_after_delete` AFTER DELETE ON `summaries` BEGIN
	DELETE FROM `queue_items` WHERE ref_type = 'summary' AND ref_id = old.id;
END;
