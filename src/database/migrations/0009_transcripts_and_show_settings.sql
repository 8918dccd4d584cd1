CREATE TABLE `episode_transcripts` (
	`episode_id` integer PRIMARY KEY NOT NULL,
	`url` text NOT NULL,
	`paragraphs` text NOT NULL,
	FOREIGN KEY (`episode_id`) REFERENCES `episodes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `feeds` ADD `alias_url_key` text;--> statement-breakpoint
ALTER TABLE `episode_downloads` ADD `is_automatic` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `episode_downloads` ADD `failure_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `episode_downloads` ADD `failed_at` integer;--> statement-breakpoint
ALTER TABLE `episodes` ADD `transcript_url` text;--> statement-breakpoint
ALTER TABLE `episodes` ADD `awaits_queueing` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `episodes` ADD `is_download_declined` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `episodes_by_played` ON `episodes` (`feed_id`,`played`,`published_at`);--> statement-breakpoint
CREATE INDEX `episodes_started` ON `episodes` (`published_at`) WHERE position_sec > 0;--> statement-breakpoint
CREATE INDEX `episodes_to_queue` ON `episodes` (`published_at`) WHERE awaits_queueing;--> statement-breakpoint
ALTER TABLE `show_prefs` ADD `skip_start_sec` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `show_prefs` ADD `skip_end_sec` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `show_prefs` ADD `download_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
-- An unchanged show must be parsed again, for its transcripts, its text posts and a new address.
UPDATE `feeds` SET `etag` = NULL, `last_modified` = NULL, `content_hash` = NULL WHERE `kind` = 'podcast';
