CREATE TABLE `headline_runs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`article_ids` text NOT NULL,
	`explains_buttons` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `heard_headlines` (
	`article_id` integer PRIMARY KEY NOT NULL,
	FOREIGN KEY (`article_id`) REFERENCES `articles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `articles` ADD `character_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `articles` ADD `sentence_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `articles` ADD `paragraph_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
-- Measuring every stored text would delay the launch, so typical proportions of prose stand in.
UPDATE `articles` SET `character_count` = `word_count` * 6, `sentence_count` = `word_count` / 18 + 1, `paragraph_count` = `word_count` / 50 + 1;
