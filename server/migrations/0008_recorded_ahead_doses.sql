DROP INDEX `medications_next_due`;--> statement-breakpoint
ALTER TABLE `medications` ADD `recorded_ahead_instants` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
UPDATE `medications` SET recorded_ahead_instants = (
	SELECT json_group_array(due_at ORDER BY due_at) FROM `doses`
	WHERE medication_id = medications.id AND due_at > medications.next_due_at AND voided_at IS NULL
) WHERE next_due_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX `medications_next_due` ON `medications` (`org_id`,`next_due_at`,`every_hours`,`first_dose_time`,`end_date`,`timezone`,`replaced_at`,`recorded_ahead_instants`,`start_date`,`id`,`animal_id`) WHERE next_due_at is not null;