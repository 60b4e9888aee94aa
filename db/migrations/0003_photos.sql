CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` integer NOT NULL,
	`expense_id` text NOT NULL,
	`fingerprint` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`source_file` text,
	`whole_file` text,
	`whole` text,
	`scan` text,
	`tries` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `photos_expense` ON `photos` (`expense_id`);--> statement-breakpoint
ALTER TABLE `draft_receipts` ADD `photo_id` text;--> statement-breakpoint
ALTER TABLE `draft_receipts` ADD `part` text;--> statement-breakpoint
ALTER TABLE `drafts` ADD `is_unfinished` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `drafts` ADD `reading` text;--> statement-breakpoint
ALTER TABLE `receipts` ADD `photo_id` text;--> statement-breakpoint
ALTER TABLE `receipts` ADD `part` text;