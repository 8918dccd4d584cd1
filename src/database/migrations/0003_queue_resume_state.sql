ALTER TABLE `narration_positions` ADD `paragraph_index` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `queue_items` ADD `skipped_unread` integer DEFAULT false NOT NULL;