-- A run of headlines leaves the queue with its last article. `instr` spares most deletions the JSON parse.
CREATE TRIGGER `headline_articles_after_delete` AFTER DELETE ON `articles`
WHEN EXISTS (SELECT 1 FROM `headline_runs` WHERE instr(article_ids, old.id) > 0) BEGIN
	DELETE FROM `queue_items` WHERE ref_type = 'headlines' AND NOT EXISTS (
		SELECT 1 FROM `headline_runs`, json_each(`headline_runs`.article_ids) AS `entry`
		WHERE `headline_runs`.id = ref_id AND EXISTS (SELECT 1 FROM `articles` WHERE `articles`.id = `entry`.value)
	);
END;
