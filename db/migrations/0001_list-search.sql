ALTER TABLE `list_versions` ADD `etag` text;--> statement-breakpoint
ALTER TABLE `list_versions` ADD `skipped_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `list_values` RENAME COLUMN `search_text` TO `search_label`;--> statement-breakpoint
ALTER TABLE `list_values` ADD `search_code` text DEFAULT '' NOT NULL;--> statement-breakpoint
-- The old text is the folded code, a space and the folded label. Folding can change a length.
UPDATE `list_values` SET (`search_code`, `search_label`) = (
	SELECT
		iif(`version_id` IN (SELECT `id` FROM `list_versions` WHERE `list` LIKE 'lookups/%'),
			trim(substr(`search_label`, 1, gap)), ''),
		trim(substr(`search_label`, gap))
	FROM (SELECT iif(instr(`code`, ' '), length(`code`) + 1, instr(`search_label`, ' ')) AS gap)
);--> statement-breakpoint
-- A class is found by its mask without the placeholders.
UPDATE `list_values` SET `search_code` = (
	WITH RECURSIVE masks(mask, step) AS (
		SELECT coalesce(`expense_class` ->> 'glMask', ''), 0
		UNION ALL
		SELECT substr(mask, 1, instr(mask, '{') - 1) || ' ' || substr(mask, instr(mask, '}') + 1), step + 1
		FROM masks WHERE instr(mask, '{') BETWEEN 1 AND instr(mask, '}')
	)
	SELECT trim(lower(mask)) FROM masks ORDER BY step DESC LIMIT 1
) WHERE json_valid(`expense_class`);--> statement-breakpoint
UPDATE `list_batches` SET `search_text` = `search_text` || ' ' || (
	SELECT coalesce(group_concat(`search_code`, ' '), '') FROM `list_values` WHERE `batch_id` = `list_batches`.`id`
) WHERE `version_id` IN (SELECT `id` FROM `list_versions` WHERE `list` = 'expense-classes');--> statement-breakpoint
-- SQL only comes close to the app's folding, so the next refresh stores each list afresh.
UPDATE `list_versions` SET `digest` = '';--> statement-breakpoint
CREATE INDEX `list_values_exact_code` ON `list_values` (`batch_id`,`search_code`);--> statement-breakpoint
CREATE INDEX `list_values_exact_label` ON `list_values` (`batch_id`,`search_label`);
