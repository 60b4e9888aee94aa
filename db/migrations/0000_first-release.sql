CREATE TABLE `accounts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`server_url` text NOT NULL,
	`user_id` text NOT NULL,
	`username` text NOT NULL,
	`signed_in_at` integer NOT NULL,
	`currency` text NOT NULL,
	`currency_set_by_server` integer NOT NULL,
	`defaults` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `accounts_identity` ON `accounts` (`server_url`,`user_id`);--> statement-breakpoint
CREATE TABLE `draft_receipts` (
	`id` text PRIMARY KEY NOT NULL,
	`expense_id` text NOT NULL,
	`position` integer NOT NULL,
	`file_name` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`send_tried` integer NOT NULL,
	`remote_key` text,
	FOREIGN KEY (`expense_id`) REFERENCES `drafts`(`expense_id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "draft_receipts_count" CHECK("draft_receipts"."position" between 1 and 10),
	CONSTRAINT "draft_receipts_size" CHECK("draft_receipts"."size_bytes" between 1 and 2000000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `draft_receipts_file_name_unique` ON `draft_receipts` (`file_name`);--> statement-breakpoint
CREATE UNIQUE INDEX `draft_receipts_order` ON `draft_receipts` (`expense_id`,`position`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`expense_id` text PRIMARY KEY NOT NULL,
	`account_id` integer NOT NULL,
	`form` text NOT NULL,
	`opened_form` text NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `drafts_account_id_unique` ON `drafts` (`account_id`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`report_id` text NOT NULL,
	`position` integer NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`class_id` text NOT NULL,
	`class_name` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`currency` text NOT NULL,
	`quantity` text,
	`rate` text,
	`note` text NOT NULL,
	`card_id` text,
	`customer_id` text,
	`gl_values` text NOT NULL,
	`upload_status` text DEFAULT 'pending' NOT NULL,
	`upload_error` text,
	`server_copy` text DEFAULT 'none' NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON UPDATE cascade ON DELETE no action,
	CONSTRAINT "expenses_amount" CHECK("expenses"."amount_cents" between 1 and 99999999),
	CONSTRAINT "expenses_uploaded_only_when_stored" CHECK("expenses"."upload_status" <> 'uploaded' or "expenses"."server_copy" = 'stored')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `expenses_order` ON `expenses` (`report_id`,`position`);--> statement-breakpoint
CREATE TABLE `list_batches` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`version_id` integer NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`version_id`) REFERENCES `list_versions`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `list_batches_version` ON `list_batches` (`version_id`);--> statement-breakpoint
CREATE TABLE `list_values` (
	`id` integer PRIMARY KEY NOT NULL,
	`version_id` integer NOT NULL,
	`batch_id` integer NOT NULL,
	`search_text` text NOT NULL,
	`code` text NOT NULL,
	`label` text NOT NULL,
	`expense_class` text,
	FOREIGN KEY (`batch_id`) REFERENCES `list_batches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `list_values_batch` ON `list_values` (`batch_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `list_values_code` ON `list_values` (`version_id`,`code`);--> statement-breakpoint
CREATE TABLE `list_versions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`account_id` integer NOT NULL,
	`list` text NOT NULL,
	`digest` text NOT NULL,
	`refreshed_at` integer,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `receipts` (
	`id` text PRIMARY KEY NOT NULL,
	`expense_id` text NOT NULL,
	`position` integer NOT NULL,
	`file_name` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`send_tried` integer NOT NULL,
	`remote_key` text,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "receipts_count" CHECK("receipts"."position" between 1 and 10),
	CONSTRAINT "receipts_size" CHECK("receipts"."size_bytes" between 1 and 2000000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `receipts_file_name_unique` ON `receipts` (`file_name`);--> statement-breakpoint
CREATE UNIQUE INDEX `receipts_order` ON `receipts` (`expense_id`,`position`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` integer NOT NULL,
	`trip_description` text DEFAULT '' NOT NULL,
	`sent_description` text,
	`created_at` integer NOT NULL,
	`status` text DEFAULT 'draft' NOT NULL,
	`server_doc_id` text,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reports_account_id_unique` ON `reports` (`account_id`);