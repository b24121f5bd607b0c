CREATE TABLE `record_counts` (
	`org_id` text NOT NULL,
	`entity` text NOT NULL,
	`row_count` integer NOT NULL,
	PRIMARY KEY(`org_id`, `entity`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `import_pending_intakes` (
	`org_id` text NOT NULL,
	`animal_id` text NOT NULL,
	`intake_date` text NOT NULL,
	`intake_type` text NOT NULL,
	`found_location` text NOT NULL,
	`source_person_id` text,
	PRIMARY KEY(`animal_id`, `intake_date`, `intake_type`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`source_person_id`,`org_id`) REFERENCES `people`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `search_scopes` (
	`id` integer PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`entity` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `search_scopes_entity` ON `search_scopes` (`org_id`,`entity`);--> statement-breakpoint
DROP INDEX `files_created`;--> statement-breakpoint
ALTER TABLE `files` ADD `unreferenced_since` text;--> statement-breakpoint
CREATE INDEX `files_kind` ON `files` (`org_id`,`kind`,`created_at`,`size`);--> statement-breakpoint
CREATE INDEX `files_listed` ON `files` (`org_id`,`created_at`,`id`,`read_permission`,`search_terms`) WHERE kind <> 'photo';--> statement-breakpoint
DROP INDEX `people_org`;--> statement-breakpoint
DROP INDEX `animals_species_birth`;--> statement-breakpoint
DROP INDEX `animals_kennel`;--> statement-breakpoint
CREATE INDEX `animals_housed` ON `animals` (`org_id`,`kennel_id`) WHERE kennel_id is not null;--> statement-breakpoint
CREATE INDEX `animals_listing` ON `animals` (`org_id`,`species`,`breed`,`size`,sex <> 'unknown',estimated_birth_date is not null,photo_keys <> '[]',description <> '',`status`,`id`,`sequence_number`) WHERE +status in ('adoptable', 'fostered') and archived_at is null;--> statement-breakpoint
CREATE INDEX `animals_species_birth` ON `animals` (`id`,`species`,`estimated_birth_date`,`status`,`archived_at`);--> statement-breakpoint
CREATE INDEX `animals_kennel` ON `animals` (`kennel_id`,`org_id`,`id`) WHERE kennel_id is not null;--> statement-breakpoint
DROP INDEX `audit_entries_org`;--> statement-breakpoint
CREATE INDEX `audit_entries_org` ON `audit_entries` (`org_id`);--> statement-breakpoint
ALTER TABLE `audit_entries` DROP COLUMN `search_terms`;--> statement-breakpoint
DROP INDEX `events_start`;--> statement-breakpoint
CREATE INDEX `events_start` ON `events` (`org_id`,`starts_at`,`id`,`ends_at`,`status`,`title`);--> statement-breakpoint
DROP INDEX `care_entries_round`;--> statement-breakpoint
CREATE UNIQUE INDEX `care_entries_round` ON `care_entries` (`org_id`,`round_key`,`kind`,`animal_id`) WHERE round_key is not null;--> statement-breakpoint
DROP INDEX `expenses_date`;--> statement-breakpoint
ALTER TABLE `expenses` ADD `search_terms` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `expenses_date` ON `expenses` (`org_id`,`date`,`search_terms`);--> statement-breakpoint
DROP INDEX `invoices_status`;--> statement-breakpoint
CREATE INDEX `invoices_date` ON `invoices` (`org_id`,`date`,`sequence_number`,`person_id`);--> statement-breakpoint
CREATE INDEX `invoices_status` ON `invoices` (`org_id`,`status`,`date`,`sequence_number`,`person_id`);--> statement-breakpoint
DROP INDEX `kennels_board`;--> statement-breakpoint
CREATE INDEX `kennels_board` ON `kennels` (`org_id`,`ward_sort_key`,`ward`,`sort_key`,`id`,`archived_at`,`code`,`capacity`,`species`);--> statement-breakpoint
DROP INDEX `procedures_date`;--> statement-breakpoint
ALTER TABLE `procedures` ADD `search_terms` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `procedures_date` ON `procedures` (`org_id`,`date`,`id`,`search_terms`);--> statement-breakpoint
DROP INDEX `vaccinations_animal`;--> statement-breakpoint
CREATE INDEX `vaccinations_animal` ON `vaccinations` (`animal_id`,`next_due_date`,`product`,`date`,`archived_at`);--> statement-breakpoint
DROP INDEX `vet_visits_cost`;--> statement-breakpoint
ALTER TABLE `vet_visits` ADD `search_terms` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `vet_visits_cost` ON `vet_visits` (`org_id`,`status`,`date`,`cost_cents`,`vet_office_id`,`search_terms`) WHERE cost_cents > 0;--> statement-breakpoint
DROP INDEX `doses_recorded_at`;--> statement-breakpoint
CREATE INDEX `doses_recorded_at` ON `doses` (`org_id`,`recorded_at`,`due_at`);--> statement-breakpoint
DROP INDEX `medications_next_due`;--> statement-breakpoint
CREATE INDEX `medications_next_due` ON `medications` (`org_id`,`next_due_at`,`every_hours`,`first_dose_time`,`end_date`,`timezone`,`replaced_at`,`start_date`,`id`,`animal_id`) WHERE next_due_at is not null;--> statement-breakpoint
DROP INDEX `outcomes_active_foster`;--> statement-breakpoint
CREATE INDEX `outcomes_active_foster` ON `outcomes` (`org_id`,`type`,`status`,`end_date`,`date`,`created_at`,`id`,`person_id`) WHERE type = 'foster' and status = 'completed' and end_date is null;--> statement-breakpoint
DROP INDEX `tasks_open`;--> statement-breakpoint
CREATE INDEX `tasks_open` ON `tasks` (`org_id`,`due_at`,`sequence_number`,`assignee_id`,`role`,`is_overdue_notified`,`status`) WHERE status in ('open', 'in_progress');--> statement-breakpoint
DROP INDEX `step_periods_duration`;--> statement-breakpoint
CREATE INDEX `step_periods_duration` ON `step_periods` (`step_id`,`left_at`,julianday(left_at) - julianday(entered_at),`stay_id`) WHERE left_at is not null;--> statement-breakpoint
CREATE INDEX `donations_year` ON `donations` (`org_id`,cast(date as integer),`voided_at`,`person_id`,`amount_cents`);--> statement-breakpoint
CREATE INDEX `inventory_items_low_stock` ON `inventory_items` (`org_id`,`sort_key`,`id`) WHERE archived_at is null and quantity <= reorder_at;--> statement-breakpoint
CREATE INDEX `reminders_lead_time` ON `reminders` (`org_id`,`remind_minutes`);