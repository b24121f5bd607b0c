CREATE TABLE `status_counts` (
	`org_id` text NOT NULL,
	`entity` text NOT NULL,
	`status` text NOT NULL,
	`row_count` integer NOT NULL,
	PRIMARY KEY(`org_id`, `entity`, `status`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
DROP INDEX `stays_intake_date`;--> statement-breakpoint
DROP INDEX `stays_outcome_date`;--> statement-breakpoint
CREATE INDEX `stays_intake_date` ON `stays` (`org_id`,`intake_date`,`intake_type`,`outcome_type`,`voided_at`,`animal_id`);--> statement-breakpoint
CREATE INDEX `stays_outcome_date` ON `stays` (`org_id`,`outcome_date`,`outcome_type`,`intake_date`,cast(julianday(outcome_date) - julianday(intake_date) as integer),`voided_at`,`animal_id`);--> statement-breakpoint
DROP INDEX `donations_date`;--> statement-breakpoint
DROP INDEX `donations_kind`;--> statement-breakpoint
ALTER TABLE `donations` ADD `search_terms` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `donations_date` ON `donations` (`org_id`,`date`,`sequence_number`,`voided_at`,`amount_cents`,`search_terms`);--> statement-breakpoint
CREATE INDEX `donations_kind` ON `donations` (`org_id`,`kind`,`date`,`sequence_number`,`search_terms`);--> statement-breakpoint
DROP INDEX `invoices_date`;--> statement-breakpoint
DROP INDEX `invoices_status`;--> statement-breakpoint
ALTER TABLE `invoices` ADD `search_terms` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `invoices_date` ON `invoices` (`org_id`,`date`,`sequence_number`,`search_terms`);--> statement-breakpoint
CREATE INDEX `invoices_status` ON `invoices` (`org_id`,`status`,`date`,`sequence_number`,`search_terms`);--> statement-breakpoint
DROP INDEX `lost_reports_status`;--> statement-breakpoint
CREATE INDEX `lost_reports_status` ON `lost_reports` (`org_id`,`status`,`date`,`id`,`kind`,`species`,`microchip`);--> statement-breakpoint
DROP INDEX `doses_medication`;--> statement-breakpoint
CREATE INDEX `doses_medication` ON `doses` (`medication_id`,`due_at`,`recorded_at`);--> statement-breakpoint
DROP INDEX `mileage_entries_date`;--> statement-breakpoint
CREATE INDEX `mileage_entries_date` ON `mileage_entries` (`org_id`,`date`,`end_odometer`,`id`,`start_odometer`,`distance_unit`,`archived_at`);--> statement-breakpoint
DROP INDEX `step_periods_duration`;--> statement-breakpoint
ALTER TABLE `step_periods` ADD `previous_left_at` text;--> statement-breakpoint
CREATE INDEX `step_periods_duration` ON `step_periods` (`step_id`,`left_at`,julianday(left_at) - julianday(entered_at),`previous_left_at`,`stay_id`) WHERE left_at is not null;--> statement-breakpoint
ALTER TABLE `animals` ADD `earliest_vaccination_due_date` text;--> statement-breakpoint
CREATE INDEX `animals_current_traits` ON `animals` (`org_id`,`species`,`latest_intake_date`,`sequence_number`,`id`,`microchip`,`name`,`breed`,`colour`,`sex`,`status`) WHERE status in ('in_care', 'adoptable', 'fostered');--> statement-breakpoint
CREATE INDEX `animals_on_site` ON `animals` (`org_id`,`id`,`kennel_id`,`status`,`archived_at`,`short_id`,`name`,`species`,photo_keys ->> 0) WHERE +status in ('in_care', 'adoptable') and archived_at is null;--> statement-breakpoint
CREATE INDEX `animals_vaccination_due` ON `animals` (`org_id`,`earliest_vaccination_due_date`,`id`,`status`,`archived_at`) WHERE status in ('in_care', 'adoptable', 'fostered') and earliest_vaccination_due_date is not null;--> statement-breakpoint
CREATE INDEX `care_entries_notes` ON `care_entries` (`animal_id`,`org_id`,`created_at`) WHERE notes <> '';--> statement-breakpoint
CREATE INDEX `tasks_open_owner` ON `tasks` (`org_id`,case when "assignee_id" is null then "role" else "assignee_id" end,`due_at`,`assignee_id`,`role`,`status`) WHERE status in ('open', 'in_progress');--> statement-breakpoint
UPDATE `step_periods` SET previous_left_at = (
	SELECT earlier.left_at FROM `step_periods` earlier
	WHERE earlier.stay_id = step_periods.stay_id AND earlier.step_id = step_periods.step_id AND earlier.rowid < step_periods.rowid
	ORDER BY earlier.rowid DESC LIMIT 1
);--> statement-breakpoint
UPDATE `invoices` SET search_terms = coalesce((SELECT search_terms FROM people WHERE people.id = invoices.person_id), '');--> statement-breakpoint
CREATE TRIGGER `invoices_terms_insert` AFTER INSERT ON `invoices` BEGIN
	UPDATE invoices SET search_terms = coalesce((SELECT search_terms FROM people WHERE people.id = new.person_id), '') WHERE rowid = new.rowid;
END;--> statement-breakpoint
CREATE TRIGGER `invoices_terms_update` AFTER UPDATE OF person_id ON `invoices` BEGIN
	UPDATE invoices SET search_terms = coalesce((SELECT search_terms FROM people WHERE people.id = new.person_id), '') WHERE rowid = new.rowid;
END;--> statement-breakpoint
UPDATE `donations` SET search_terms = coalesce((SELECT search_terms FROM people WHERE people.id = donations.person_id), '');--> statement-breakpoint
CREATE TRIGGER `donations_terms_insert` AFTER INSERT ON `donations` BEGIN
	UPDATE donations SET search_terms = coalesce((SELECT search_terms FROM people WHERE people.id = new.person_id), '') WHERE rowid = new.rowid;
END;--> statement-breakpoint
CREATE TRIGGER `donations_terms_update` AFTER UPDATE OF person_id ON `donations` BEGIN
	UPDATE donations SET search_terms = coalesce((SELECT search_terms FROM people WHERE people.id = new.person_id), '') WHERE rowid = new.rowid;
END;--> statement-breakpoint
CREATE TRIGGER `people_terms_update` AFTER UPDATE OF search_terms ON `people` BEGIN
	UPDATE invoices SET search_terms = new.search_terms WHERE person_id = new.id;
	UPDATE donations SET search_terms = new.search_terms WHERE person_id = new.id;
END;--> statement-breakpoint
UPDATE `animals` SET earliest_vaccination_due_date = (SELECT min(next_due_date) FROM vaccinations WHERE animal_id = animals.id);--> statement-breakpoint
CREATE TRIGGER `vaccinations_due_insert` AFTER INSERT ON `vaccinations` BEGIN
	UPDATE animals SET earliest_vaccination_due_date = (SELECT min(next_due_date) FROM vaccinations WHERE animal_id = new.animal_id) WHERE id = new.animal_id;
END;--> statement-breakpoint
CREATE TRIGGER `vaccinations_due_update` AFTER UPDATE OF next_due_date, animal_id ON `vaccinations` BEGIN
	UPDATE animals SET earliest_vaccination_due_date = (SELECT min(next_due_date) FROM vaccinations WHERE animal_id = new.animal_id) WHERE id = new.animal_id;
END;--> statement-breakpoint
INSERT INTO `status_counts` (org_id, entity, status, row_count) SELECT org_id, 'animals', status, count(*) FROM `animals` GROUP BY org_id, status;--> statement-breakpoint
CREATE TRIGGER `animals_status_count_insert` AFTER INSERT ON `animals` BEGIN
	INSERT INTO status_counts (org_id, entity, status, row_count) VALUES (new.org_id, 'animals', new.status, 1) ON CONFLICT DO UPDATE SET row_count = row_count + 1;
END;--> statement-breakpoint
CREATE TRIGGER `animals_status_count_update` AFTER UPDATE OF status ON `animals` BEGIN
	UPDATE status_counts SET row_count = row_count - 1 WHERE org_id = old.org_id AND entity = 'animals' AND status = old.status;
	INSERT INTO status_counts (org_id, entity, status, row_count) VALUES (new.org_id, 'animals', new.status, 1) ON CONFLICT DO UPDATE SET row_count = row_count + 1;
END;--> statement-breakpoint
CREATE TRIGGER `animals_status_count_delete` AFTER DELETE ON `animals` BEGIN
	UPDATE status_counts SET row_count = row_count - 1 WHERE org_id = old.org_id AND entity = 'animals' AND status = old.status;
END;--> statement-breakpoint
INSERT INTO `status_counts` (org_id, entity, status, row_count) SELECT org_id, 'tasks', status, count(*) FROM `tasks` GROUP BY org_id, status;--> statement-breakpoint
CREATE TRIGGER `tasks_status_count_insert` AFTER INSERT ON `tasks` BEGIN
	INSERT INTO status_counts (org_id, entity, status, row_count) VALUES (new.org_id, 'tasks', new.status, 1) ON CONFLICT DO UPDATE SET row_count = row_count + 1;
END;--> statement-breakpoint
CREATE TRIGGER `tasks_status_count_update` AFTER UPDATE OF status ON `tasks` BEGIN
	UPDATE status_counts SET row_count = row_count - 1 WHERE org_id = old.org_id AND entity = 'tasks' AND status = old.status;
	INSERT INTO status_counts (org_id, entity, status, row_count) VALUES (new.org_id, 'tasks', new.status, 1) ON CONFLICT DO UPDATE SET row_count = row_count + 1;
END;--> statement-breakpoint
CREATE TRIGGER `tasks_status_count_delete` AFTER DELETE ON `tasks` BEGIN
	UPDATE status_counts SET row_count = row_count - 1 WHERE org_id = old.org_id AND entity = 'tasks' AND status = old.status;
END;
