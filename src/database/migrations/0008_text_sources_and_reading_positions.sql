CREATE TABLE `reading_positions` (
	`article_id` integer PRIMARY KEY NOT NULL,
	`block_index` integer NOT NULL,
	`start_offset` integer NOT NULL,
	FOREIGN KEY (`article_id`) REFERENCES `articles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `article_contents` ADD `unused_page_html` text;--> statement-breakpoint
ALTER TABLE `article_contents` ADD `subtitle` text;--> statement-breakpoint
ALTER TABLE `articles` ADD `text_source` text;--> statement-breakpoint
ALTER TABLE `articles` ADD `is_paywalled` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `articles` ADD `is_preview` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `feeds` ADD `text_source` text;