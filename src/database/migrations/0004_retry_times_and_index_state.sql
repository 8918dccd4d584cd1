CREATE TABLE `search_index_states` (
	`id` integer PRIMARY KEY NOT NULL,
	`optimized_deletion_count` integer DEFAULT 0 NOT NULL,
	`excerpts_indexed_through_id` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE `articles` ADD `extract_failed_at` integer;--> statement-breakpoint
ALTER TABLE `feeds` ADD `next_refresh_at` integer;--> statement-breakpoint
ALTER TABLE `feeds` ADD `failure_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `offline_saves` ADD `attempted_at` integer;