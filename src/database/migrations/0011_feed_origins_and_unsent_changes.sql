ALTER TABLE `feeds` ADD `is_from_account` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `feeds` ADD `unmatched_since` integer;--> statement-breakpoint
ALTER TABLE `pending_unsubscriptions` ADD `unsent_changes` text;--> statement-breakpoint
UPDATE `feeds` SET `is_from_account` = true
WHERE `account_id` IS NOT NULL AND `kind` <> 'podcast' AND `content_hash` IS NULL
  AND `id` NOT IN (SELECT `feed_id` FROM `articles` WHERE `guid` NOT LIKE 'sync:%');--> statement-breakpoint
UPDATE `feeds` SET `unmatched_since` = 0
WHERE `remote_id` IS NOT NULL
  AND `id` IN (SELECT `feed_id` FROM `articles` WHERE `remote_id` IS NULL);
