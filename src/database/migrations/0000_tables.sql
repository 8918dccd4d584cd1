CREATE TABLE `article_contents` (
	`article_id` integer PRIMARY KEY NOT NULL,
	`translated_title` text,
	`translated_lang` text,
	`translation_engine` text,
	`translation_active` integer DEFAULT false NOT NULL,
	`excerpt_html` text NOT NULL,
	`full_html` text,
	`translated_html` text,
	FOREIGN KEY (`article_id`) REFERENCES `articles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `articles` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`feed_id` integer NOT NULL,
	`guid` text NOT NULL,
	`remote_id` text,
	`title` text NOT NULL,
	`url` text,
	`author` text,
	`image_url` text,
	`published_at` integer NOT NULL,
	`fetched_at` integer NOT NULL,
	`word_count` integer NOT NULL,
	`video_only` integer DEFAULT false NOT NULL,
	`extract_state` text DEFAULT 'pending' NOT NULL,
	`extract_error_code` text,
	`extract_failure_count` integer DEFAULT 0 NOT NULL,
	`read` integer DEFAULT false NOT NULL,
	`read_at` integer,
	`saved` integer DEFAULT false NOT NULL,
	`hidden` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`feed_id`) REFERENCES `feeds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `articles_by_guid` ON `articles` (`feed_id`,`guid`);--> statement-breakpoint
CREATE INDEX `articles_by_date` ON `articles` (`published_at`,`id`,`feed_id`,`hidden`,`read`,`read_at`,`saved`);--> statement-breakpoint
CREATE INDEX `articles_by_feed_state` ON `articles` (`feed_id`,`read`,`hidden`);--> statement-breakpoint
CREATE INDEX `articles_by_remote_id` ON `articles` (`remote_id`);--> statement-breakpoint
CREATE INDEX `articles_by_url` ON `articles` (`url`);--> statement-breakpoint
CREATE TABLE `entitlements` (
	`id` integer PRIMARY KEY NOT NULL,
	`tier` text NOT NULL,
	`expires_at` integer
);
--> statement-breakpoint
CREATE TABLE `feeds` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`url` text NOT NULL,
	`site_url` text,
	`image_url` text,
	`description` text,
	`language` text,
	`folder_id` integer,
	`subscribed` integer DEFAULT true NOT NULL,
	`account_id` integer,
	`remote_id` text,
	`notify` integer DEFAULT true NOT NULL,
	`show_headlines` integer DEFAULT true NOT NULL,
	`translate_all` integer DEFAULT false NOT NULL,
	`offline_save` integer DEFAULT false NOT NULL,
	`last_fetched` integer,
	`etag` text,
	`last_modified` text,
	`content_hash` text,
	`retry_after` integer,
	`error_code` text,
	`failing_since` integer,
	`pruned_through` integer,
	FOREIGN KEY (`folder_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`account_id`) REFERENCES `sync_accounts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `feeds_url_unique` ON `feeds` (`url`);--> statement-breakpoint
CREATE TABLE `folders` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`sort` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pruned_articles` (
	`feed_id` integer NOT NULL,
	`guid` text NOT NULL,
	`url` text,
	`title` text NOT NULL,
	PRIMARY KEY(`feed_id`, `guid`),
	FOREIGN KEY (`feed_id`) REFERENCES `feeds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `filter_rules` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`feed_id` integer NOT NULL,
	`field` text NOT NULL,
	`op` text NOT NULL,
	`value` text NOT NULL,
	`action` text NOT NULL,
	`applied_through_id` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`feed_id`) REFERENCES `feeds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `hide_rule_matches` (
	`article_id` integer NOT NULL,
	`rule_id` integer NOT NULL,
	PRIMARY KEY(`article_id`, `rule_id`),
	FOREIGN KEY (`article_id`) REFERENCES `articles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`rule_id`) REFERENCES `filter_rules`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `mark_read_rule_matches` (
	`article_id` integer PRIMARY KEY NOT NULL,
	FOREIGN KEY (`article_id`) REFERENCES `articles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `offline_saves` (
	`article_id` integer PRIMARY KEY NOT NULL,
	`complete` integer DEFAULT false NOT NULL,
	`attempt_count` integer NOT NULL,
	FOREIGN KEY (`article_id`) REFERENCES `articles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pending_restores` (
	`manifest` text NOT NULL,
	`secret_refs` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `episode_downloads` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`episode_id` integer NOT NULL,
	`file_name` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`allows_mobile_data` integer DEFAULT false NOT NULL,
	`was_played` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`episode_id`) REFERENCES `episodes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `episode_downloads_episodeId_unique` ON `episode_downloads` (`episode_id`);--> statement-breakpoint
CREATE TABLE `episodes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`feed_id` integer NOT NULL,
	`guid` text NOT NULL,
	`title` text NOT NULL,
	`audio_url` text NOT NULL,
	`image_url` text,
	`published_at` integer NOT NULL,
	`duration_sec` integer,
	`position_sec` integer DEFAULT 0 NOT NULL,
	`played` integer DEFAULT false NOT NULL,
	`last_played_at` integer,
	`chapters_url` text,
	`chapters` text,
	`notes_html` text NOT NULL,
	FOREIGN KEY (`feed_id`) REFERENCES `feeds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `episodes_by_guid` ON `episodes` (`feed_id`,`guid`);--> statement-breakpoint
CREATE INDEX `episodes_by_date` ON `episodes` (`feed_id`,`published_at`);--> statement-breakpoint
CREATE INDEX `episodes_by_last_play` ON `episodes` (`last_played_at`);--> statement-breakpoint
CREATE TABLE `show_prefs` (
	`feed_id` integer PRIMARY KEY NOT NULL,
	`speed` real DEFAULT 1 NOT NULL,
	`oldest_first` integer DEFAULT false NOT NULL,
	`queued_through` integer,
	FOREIGN KEY (`feed_id`) REFERENCES `feeds`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `narration_positions` (
	`queue_item_id` integer PRIMARY KEY NOT NULL,
	`utterance_index` integer NOT NULL,
	`utterance_text` text NOT NULL,
	`position_sec` integer NOT NULL,
	FOREIGN KEY (`queue_item_id`) REFERENCES `queue_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `queue_items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`ref_type` text NOT NULL,
	`ref_id` integer NOT NULL,
	`order` integer NOT NULL,
	`state` text DEFAULT 'queued' NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `queue_items_by_ref` ON `queue_items` (`ref_type`,`ref_id`);--> statement-breakpoint
CREATE TABLE `summaries` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`scope` text NOT NULL,
	`article_ids` text NOT NULL,
	`provider` text NOT NULL,
	`model` text NOT NULL,
	`title` text NOT NULL,
	`text` text NOT NULL,
	`saved` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `downloaded_items` (
	`account_id` integer NOT NULL,
	`remote_id` text NOT NULL,
	`remote_feed_id` text NOT NULL,
	PRIMARY KEY(`account_id`, `remote_id`),
	FOREIGN KEY (`account_id`) REFERENCES `sync_accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `outbox_changes` (
	`article_id` integer NOT NULL,
	`field` text NOT NULL,
	`value` integer DEFAULT false NOT NULL,
	`changed_at` integer NOT NULL,
	PRIMARY KEY(`article_id`, `field`),
	FOREIGN KEY (`article_id`) REFERENCES `articles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pending_subscriptions` (
	`feed_id` integer PRIMARY KEY NOT NULL,
	`account_id` integer NOT NULL,
	FOREIGN KEY (`feed_id`) REFERENCES `feeds`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`account_id`) REFERENCES `sync_accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pending_unsubscriptions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`account_id` integer NOT NULL,
	`remote_id` text,
	`feed_url` text NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `sync_accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sync_snapshots` (
	`account_id` integer PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `sync_accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sync_accounts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`server_url` text,
	`username` text NOT NULL,
	`secret_ref` text NOT NULL,
	`last_sync` integer,
	`status` text DEFAULT 'ok' NOT NULL,
	`error_code` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_accounts_secretRef_unique` ON `sync_accounts` (`secret_ref`);--> statement-breakpoint
CREATE TABLE `article_tags` (
	`article_id` integer NOT NULL,
	`tag_id` integer NOT NULL,
	PRIMARY KEY(`article_id`, `tag_id`),
	FOREIGN KEY (`article_id`) REFERENCES `articles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tag_id`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `article_tags_by_tag` ON `article_tags` (`tag_id`,`article_id`);--> statement-breakpoint
CREATE TABLE `tags` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_name_unique` ON `tags` (`name`);