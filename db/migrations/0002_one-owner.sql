CREATE TABLE `deliveries` (
	`account_id` integer NOT NULL,
	`report_id` text NOT NULL,
	`server_doc_id` text,
	`day` text,
	`count` integer,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `known_files` (
	`file_name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `picks` (
	`account_id` integer NOT NULL,
	`list` text NOT NULL,
	`code` text NOT NULL,
	`label` text NOT NULL,
	`picked_at` integer NOT NULL,
	PRIMARY KEY(`account_id`, `list`, `code`),
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
DROP INDEX `drafts_account_id_unique`;--> statement-breakpoint
ALTER TABLE `draft_receipts` ADD `digest` text;--> statement-breakpoint
ALTER TABLE `expenses` ADD `server_doc_id` text;--> statement-breakpoint
ALTER TABLE `receipts` ADD `digest` text;--> statement-breakpoint
ALTER TABLE `reports` DROP COLUMN `status`;--> statement-breakpoint
INSERT INTO `known_files` SELECT `file_name` FROM `receipts` UNION SELECT `file_name` FROM `draft_receipts`;--> statement-breakpoint
-- How many expenses a begun document already has is not known.
INSERT INTO `deliveries` (`account_id`, `report_id`, `server_doc_id`)
SELECT `account_id`, `id`, `server_doc_id` FROM `reports` WHERE `server_doc_id` IS NOT NULL;--> statement-breakpoint
-- Sentences become codes. Of an expense that the server has, only a receipt can have failed.
UPDATE `expenses` SET `upload_error` = json_patch(
	CASE
		WHEN `upload_error` = 'server unavailable' THEN json_object('code', 'unavailable')
		WHEN `upload_error` GLOB 'receipt [0-9]* is missing from this device: retake it'
			THEN json_object('code', 'photoMissing', 'receipt', CAST(substr(`upload_error`, 9) AS integer))
		WHEN `upload_error` GLOB 'refused with status [0-9][0-9][0-9]'
			THEN json_object('code', 'refused', 'status', CAST(substr(`upload_error`, 21) AS integer))
		ELSE json_object('code', 'refused', 'words', `upload_error`)
	END,
	iif(`server_copy` = 'stored' AND `upload_error` NOT GLOB 'receipt [0-9]* is missing *',
		json_object('receipt', (SELECT min(`position`) FROM `receipts`
			WHERE `expense_id` = `expenses`.`id` AND `remote_key` IS NULL)),
		'{}')
) WHERE `upload_error` IS NOT NULL;--> statement-breakpoint
-- The names of the values in use, while their lists still have them.
WITH pickers(account_id, fields) AS (
	SELECT `id`, `defaults` FROM `accounts` WHERE json_valid(`defaults`)
	UNION SELECT `account_id`, `form` FROM `drafts` WHERE json_valid(`form`)
	UNION SELECT `account_id`, json_object('cardId', `card_id`, 'customerId', `customer_id`, 'glValues', json(`gl_values`))
		FROM `expenses` JOIN `reports` ON `reports`.`id` = `report_id` WHERE json_valid(`gl_values`)
), used(account_id, list, code) AS (
	SELECT account_id, 'cards', fields ->> 'cardId' FROM pickers
	UNION SELECT account_id, 'customers', fields ->> 'customerId' FROM pickers
	UNION SELECT account_id, 'lookups/' || replace(key, ' ', '%20'), value FROM pickers, json_each(fields, '$.glValues')
)
INSERT OR IGNORE INTO `picks`
SELECT used.account_id, used.list, used.code, `list_values`.`label`, 0 FROM used
JOIN `list_versions` ON `list_versions`.`account_id` = used.account_id AND `list_versions`.`list` = used.list
	AND `refreshed_at` IS NOT NULL
JOIN `list_values` ON `version_id` = `list_versions`.`id` AND `list_values`.`code` = used.code;
