CREATE TABLE `retention_checkpoints` (
	`recorded_at` integer PRIMARY KEY NOT NULL,
	`last_article_id` integer NOT NULL
);
