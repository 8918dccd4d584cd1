ALTER TABLE `feeds` ADD `is_renamed` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `feeds` ADD `voice` text;--> statement-breakpoint
ALTER TABLE `feeds` ADD `voice_language` text;--> statement-breakpoint
ALTER TABLE `feeds` ADD `voice_speed` real;