CREATE TABLE `idempotency_keys` (
	`scoped_key` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`request_hash` text NOT NULL,
	`response_body` text,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `idempotency_keys_expiry` ON `idempotency_keys` (`expires_at`);--> statement-breakpoint
CREATE TABLE `job_runs` (
	`key` text PRIMARY KEY NOT NULL,
	`due_date` text NOT NULL,
	`attempt_count` integer NOT NULL,
	`next_attempt_at` text
);
--> statement-breakpoint
CREATE TABLE `account_links` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`user_id` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `account_links_user` ON `account_links` (`user_id`);--> statement-breakpoint
CREATE TABLE `animals` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`sequence_number` integer NOT NULL,
	`short_id` text NOT NULL,
	`external_id` text,
	`name` text DEFAULT '' NOT NULL,
	`sort_key` text NOT NULL,
	`status` text NOT NULL,
	`latest_intake_date` text NOT NULL,
	`kennel_id` text,
	`species` text NOT NULL,
	`breed` text DEFAULT '' NOT NULL,
	`colour` text DEFAULT '' NOT NULL,
	`sex` text DEFAULT 'unknown' NOT NULL,
	`size` text,
	`estimated_birth_date` text,
	`microchip` text,
	`sterilised` text DEFAULT 'unknown' NOT NULL,
	`good_with_dogs` text DEFAULT 'unknown' NOT NULL,
	`good_with_cats` text DEFAULT 'unknown' NOT NULL,
	`good_with_children` text DEFAULT 'unknown' NOT NULL,
	`house_trained` text DEFAULT 'unknown' NOT NULL,
	`has_special_needs` integer DEFAULT false NOT NULL,
	`diet` text DEFAULT '' NOT NULL,
	`warnings` text DEFAULT '[]' NOT NULL,
	`adoption_fee_cents` integer,
	`litter_id` text,
	`photo_keys` text DEFAULT '[]' NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`staff_notes` text DEFAULT '' NOT NULL,
	`archived_at` text,
	`search_terms` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`kennel_id`,`org_id`) REFERENCES `kennels`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `animals_sequence` ON `animals` (`org_id`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `animals_status` ON `animals` (`org_id`,`status`,`latest_intake_date`,`sequence_number`,`kennel_id`,`id`,`archived_at`);--> statement-breakpoint
CREATE INDEX `animals_intake` ON `animals` (`org_id`,`latest_intake_date`,`sequence_number`,`species`,`search_terms`);--> statement-breakpoint
CREATE INDEX `animals_name` ON `animals` (`org_id`,`sort_key`,`sequence_number`,`species`,`status`,`search_terms`);--> statement-breakpoint
CREATE INDEX `animals_current_intake` ON `animals` (`org_id`,`latest_intake_date`,`sequence_number`) WHERE status in ('in_care', 'adoptable', 'fostered');--> statement-breakpoint
CREATE INDEX `animals_current_name` ON `animals` (`org_id`,`sort_key`,`sequence_number`) WHERE status in ('in_care', 'adoptable', 'fostered');--> statement-breakpoint
CREATE INDEX `animals_species_birth` ON `animals` (`id`,`species`,`estimated_birth_date`);--> statement-breakpoint
CREATE INDEX `animals_litter` ON `animals` (`litter_id`,`org_id`) WHERE litter_id is not null;--> statement-breakpoint
CREATE INDEX `animals_kennel` ON `animals` (`kennel_id`,`org_id`) WHERE kennel_id is not null;--> statement-breakpoint
CREATE INDEX `animals_microchip` ON `animals` (`microchip`,`org_id`) WHERE microchip is not null;--> statement-breakpoint
CREATE INDEX `animals_external_id` ON `animals` (`org_id`,`external_id`) WHERE external_id is not null;--> statement-breakpoint
CREATE TABLE `stays` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`animal_id` text NOT NULL,
	`intake_type` text NOT NULL,
	`intake_date` text NOT NULL,
	`source_person_id` text,
	`found_location` text DEFAULT '' NOT NULL,
	`previous_status` text,
	`outcome_type` text,
	`outcome_date` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`source_person_id`,`org_id`) REFERENCES `people`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stays_one_open` ON `stays` (`animal_id`) WHERE outcome_date is null and voided_at is null;--> statement-breakpoint
CREATE INDEX `stays_animal` ON `stays` (`animal_id`,`org_id`,`intake_date`);--> statement-breakpoint
CREATE INDEX `stays_source_person` ON `stays` (`org_id`,`source_person_id`,`intake_date`) WHERE source_person_id is not null;--> statement-breakpoint
CREATE INDEX `stays_intake_date` ON `stays` (`org_id`,`intake_date`,`id`,`intake_type`,`outcome_type`,`voided_at`,`animal_id`);--> statement-breakpoint
CREATE INDEX `stays_outcome_date` ON `stays` (`org_id`,`outcome_date`,`id`,`outcome_type`,`intake_date`,`voided_at`,`animal_id`);--> statement-breakpoint
CREATE TABLE `timeline_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`animal_id` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`detail` text DEFAULT '' NOT NULL,
	`date` text NOT NULL,
	`link` text,
	`read_permission` text NOT NULL,
	`user_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `timeline_entries_animal` ON `timeline_entries` (`animal_id`,`org_id`,`date`);--> statement-breakpoint
CREATE TABLE `audit_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`user_id` text,
	`created_at` text NOT NULL,
	`action` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`label` text NOT NULL,
	`search_terms` text DEFAULT '' NOT NULL,
	`changed_fields` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `audit_entries_org` ON `audit_entries` (`org_id`,`created_at`,`id`,`user_id`,`search_terms`);--> statement-breakpoint
CREATE TABLE `backup_runs` (
	`id` integer PRIMARY KEY NOT NULL,
	`trigger` text NOT NULL,
	`status` text NOT NULL,
	`started_at` text NOT NULL,
	`retention_days` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `events` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`title` text NOT NULL,
	`starts_at` text NOT NULL,
	`ends_at` text NOT NULL,
	`location` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`status` text DEFAULT 'planned' NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `events_start` ON `events` (`org_id`,`starts_at`,`id`,`ends_at`);--> statement-breakpoint
CREATE TABLE `calls` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`type` text NOT NULL,
	`location` text DEFAULT '' NOT NULL,
	`position` text,
	`officer_id` text,
	`normalised_location` text NOT NULL,
	`received_at` text NOT NULL,
	`priority` text DEFAULT 'routine' NOT NULL,
	`status` text DEFAULT 'open' NOT NULL,
	`caller_name` text DEFAULT '' NOT NULL,
	`caller_phone` text DEFAULT '' NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`action_taken` text DEFAULT '' NOT NULL,
	`case_id` text,
	`search_terms` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`officer_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`case_id`,`org_id`) REFERENCES `cases`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `calls_received` ON `calls` (`org_id`,`received_at`,`id`,`search_terms`);--> statement-breakpoint
CREATE INDEX `calls_status` ON `calls` (`org_id`,`status`,`received_at`,`id`);--> statement-breakpoint
CREATE INDEX `calls_location` ON `calls` (`org_id`,`normalised_location`,`received_at`);--> statement-breakpoint
CREATE INDEX `calls_case` ON `calls` (`org_id`,`case_id`,`received_at`) WHERE case_id is not null;--> statement-breakpoint
CREATE TABLE `care_entries` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`animal_id` text NOT NULL,
	`user_id` text NOT NULL,
	`kind` text NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`round_key` text,
	`archived_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `care_entries_animal` ON `care_entries` (`animal_id`,`created_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `care_entries_round` ON `care_entries` (`org_id`,`round_key`,`animal_id`,`kind`) WHERE round_key is not null;--> statement-breakpoint
CREATE TABLE `case_animals` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`case_id` text NOT NULL,
	`animal_id` text NOT NULL,
	`stay_id` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`case_id`,`org_id`) REFERENCES `cases`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`stay_id`,`org_id`) REFERENCES `stays`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `case_animals_case` ON `case_animals` (`case_id`,`animal_id`);--> statement-breakpoint
CREATE INDEX `case_animals_animal` ON `case_animals` (`animal_id`);--> statement-breakpoint
CREATE TABLE `case_notes` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`case_id` text NOT NULL,
	`date` text NOT NULL,
	`body` text NOT NULL,
	`author_id` text NOT NULL,
	`archived_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`case_id`,`org_id`) REFERENCES `cases`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`author_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `case_notes_case` ON `case_notes` (`case_id`,`date`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `case_offenders` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`case_id` text NOT NULL,
	`person_id` text NOT NULL,
	`is_tagged_manually` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`case_id`,`org_id`) REFERENCES `cases`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`person_id`,`org_id`) REFERENCES `people`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `case_offenders_case` ON `case_offenders` (`case_id`,`person_id`);--> statement-breakpoint
CREATE INDEX `case_offenders_person` ON `case_offenders` (`person_id`);--> statement-breakpoint
CREATE TABLE `cases` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`type` text NOT NULL,
	`location` text DEFAULT '' NOT NULL,
	`position` text,
	`officer_id` text,
	`sequence_number` integer NOT NULL,
	`number` text NOT NULL,
	`title` text NOT NULL,
	`summary` text DEFAULT '' NOT NULL,
	`status` text DEFAULT 'open' NOT NULL,
	`opened_date` text NOT NULL,
	`closed_date` text,
	`resolution` text,
	`search_terms` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`officer_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `cases_number` ON `cases` (`org_id`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `cases_status` ON `cases` (`org_id`,`status`,`sequence_number`);--> statement-breakpoint
CREATE TABLE `contract_templates` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`body` text NOT NULL,
	`return_window_days` integer,
	`is_default` integer DEFAULT false NOT NULL,
	`archived_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `contract_templates_type` ON `contract_templates` (`org_id`,`type`,`name`,`id`);--> statement-breakpoint
CREATE TABLE `contracts` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`template_id` text NOT NULL,
	`type` text NOT NULL,
	`person_id` text NOT NULL,
	`title` text NOT NULL,
	`return_window_days` integer,
	`fee_cents` integer NOT NULL,
	`tax_rate_percent` real DEFAULT 0 NOT NULL,
	`tax_cents` integer DEFAULT 0 NOT NULL,
	`invoice_id` text,
	`override_reason` text,
	`is_person_role_added` integer DEFAULT false NOT NULL,
	`signer_name` text,
	`has_consented` integer DEFAULT false NOT NULL,
	`signed_at` text,
	`device_signed_at` text,
	`collected_by_id` text,
	`pdf_key` text,
	`pdf_sha256` text,
	`emailed_to` text,
	`body` text NOT NULL,
	`strokes` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`template_id`,`org_id`) REFERENCES `contract_templates`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`person_id`,`org_id`) REFERENCES `people`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`invoice_id`,`org_id`) REFERENCES `invoices`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`collected_by_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `donations` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`sequence_number` integer NOT NULL,
	`number` text NOT NULL,
	`kind` text NOT NULL,
	`person_id` text,
	`date` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`method` text,
	`description` text DEFAULT '' NOT NULL,
	`estimated_value_cents` integer,
	`benefit_description` text DEFAULT '' NOT NULL,
	`benefit_value_cents` integer,
	`notes` text DEFAULT '' NOT NULL,
	`emailed_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`person_id`,`org_id`) REFERENCES `people`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `donations_sequence` ON `donations` (`org_id`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `donations_date` ON `donations` (`org_id`,`date`,`sequence_number`,`voided_at`,`amount_cents`,`person_id`);--> statement-breakpoint
CREATE INDEX `donations_kind` ON `donations` (`org_id`,`kind`,`date`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `donations_person` ON `donations` (`person_id`,`org_id`,`date`,`sequence_number`);--> statement-breakpoint
CREATE TABLE `drug_bottles` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`number` integer NOT NULL,
	`drug` text NOT NULL,
	`strength` text DEFAULT '' NOT NULL,
	`lot_number` text NOT NULL,
	`supplier` text DEFAULT '' NOT NULL,
	`unit` text NOT NULL,
	`received_date` text NOT NULL,
	`expiry_date` text,
	`received_quantity` real NOT NULL,
	`balance` real NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `drug_bottles_number` ON `drug_bottles` (`org_id`,`number`);--> statement-breakpoint
CREATE TABLE `drug_log_entries` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`bottle_id` text NOT NULL,
	`line_number` integer NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`time` text,
	`administered_quantity` real DEFAULT 0 NOT NULL,
	`wasted_quantity` real DEFAULT 0 NOT NULL,
	`quantity_change` real NOT NULL,
	`balance` real NOT NULL,
	`animal_id` text,
	`animal_weight_grams` integer,
	`euthanasia_record_id` text,
	`handled_by` text NOT NULL,
	`witness` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`recorded_by_id` text NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`bottle_id`,`org_id`) REFERENCES `drug_bottles`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`euthanasia_record_id`,`org_id`) REFERENCES `euthanasia_records`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`recorded_by_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `drug_log_entries_line` ON `drug_log_entries` (`bottle_id`,`line_number`);--> statement-breakpoint
CREATE INDEX `drug_log_entries_euthanasia` ON `drug_log_entries` (`euthanasia_record_id`) WHERE euthanasia_record_id is not null;--> statement-breakpoint
CREATE TABLE `cremations` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`animal_id` text NOT NULL,
	`date` text NOT NULL,
	`provider` text NOT NULL,
	`are_remains_returned` integer DEFAULT false NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `cremations_one_per_animal` ON `cremations` (`animal_id`) WHERE voided_at is null;--> statement-breakpoint
CREATE INDEX `cremations_date` ON `cremations` (`org_id`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `cremations_animal` ON `cremations` (`org_id`,`animal_id`,`date`,`id`);--> statement-breakpoint
CREATE TABLE `euthanasia_records` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`animal_id` text NOT NULL,
	`stay_id` text NOT NULL,
	`outcome_id` text NOT NULL,
	`date` text NOT NULL,
	`reason` text NOT NULL,
	`method` text NOT NULL,
	`authorised_by_id` text NOT NULL,
	`performed_by` text NOT NULL,
	`is_owner_requested` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`stay_id`,`org_id`) REFERENCES `stays`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`outcome_id`,`org_id`) REFERENCES `outcomes`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`authorised_by_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `euthanasia_records_outcome` ON `euthanasia_records` (`outcome_id`);--> statement-breakpoint
CREATE INDEX `euthanasia_records_stay` ON `euthanasia_records` (`stay_id`);--> statement-breakpoint
CREATE INDEX `euthanasia_records_date` ON `euthanasia_records` (`org_id`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `euthanasia_records_animal` ON `euthanasia_records` (`org_id`,`animal_id`,`date`,`id`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`vendor` text DEFAULT '' NOT NULL,
	`animal_id` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `expenses_date` ON `expenses` (`org_id`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `expenses_category` ON `expenses` (`org_id`,`category`,`date`,`voided_at`,`amount_cents`);--> statement-breakpoint
CREATE INDEX `expenses_animal` ON `expenses` (`animal_id`,`org_id`,`date`,`id`) WHERE animal_id is not null;--> statement-breakpoint
CREATE TABLE `feed_accounts` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`target` text NOT NULL,
	`encrypted_credentials` text NOT NULL,
	`has_header_row` integer DEFAULT false NOT NULL,
	`is_login_rejected` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `feed_accounts_target` ON `feed_accounts` (`org_id`,`target`);--> statement-breakpoint
CREATE TABLE `feed_breed_mappings` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`target` text NOT NULL,
	`species` text NOT NULL,
	`breed_key` text NOT NULL,
	`site_breed` text NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `feed_breed_mappings_breed` ON `feed_breed_mappings` (`org_id`,`target`,`species`,`breed_key`);--> statement-breakpoint
CREATE TABLE `feed_listings` (
	`photo_token` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`target` text NOT NULL,
	`animal_id` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `feed_listings_animal` ON `feed_listings` (`org_id`,`target`,`animal_id`);--> statement-breakpoint
CREATE TABLE `feed_runs` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`target` text NOT NULL,
	`trigger` text NOT NULL,
	`status` text NOT NULL,
	`animal_count` integer NOT NULL,
	`excluded_count` integer NOT NULL,
	`error` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `feed_runs_created` ON `feed_runs` (`org_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `feed_runs_target` ON `feed_runs` (`org_id`,`target`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `files` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`key` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`content_type` text NOT NULL,
	`size` integer NOT NULL,
	`sha256` text NOT NULL,
	`is_image` integer DEFAULT false NOT NULL,
	`read_permission` text NOT NULL,
	`animal_id` text,
	`person_id` text,
	`case_id` text,
	`folder_id` text,
	`uploaded_by_id` text,
	`search_terms` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`person_id`,`org_id`) REFERENCES `people`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`case_id`,`org_id`) REFERENCES `cases`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`folder_id`,`org_id`) REFERENCES `folders`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`uploaded_by_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `files_key` ON `files` (`key`);--> statement-breakpoint
CREATE INDEX `files_created` ON `files` (`org_id`,`created_at`,`id`,`size`,`search_terms`);--> statement-breakpoint
CREATE INDEX `files_animal` ON `files` (`org_id`,`animal_id`,`created_at`,`id`) WHERE animal_id is not null;--> statement-breakpoint
CREATE INDEX `files_person` ON `files` (`org_id`,`person_id`,`created_at`,`id`) WHERE person_id is not null;--> statement-breakpoint
CREATE INDEX `files_case` ON `files` (`org_id`,`case_id`,`created_at`,`id`) WHERE case_id is not null;--> statement-breakpoint
CREATE INDEX `files_folder` ON `files` (`org_id`,`folder_id`,`created_at`,`id`,`read_permission`) WHERE folder_id is not null;--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`sort_key` text NOT NULL,
	`audience` text NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `folders_sort` ON `folders` (`org_id`,`sort_key`,`id`);--> statement-breakpoint
CREATE TABLE `holds` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`animal_id` text NOT NULL,
	`kind` text NOT NULL,
	`reason` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`status` text DEFAULT 'active' NOT NULL,
	`ended_at` text,
	`release_reason` text,
	`ended_by_stay_id` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`ended_by_stay_id`,`org_id`) REFERENCES `stays`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `holds_animal` ON `holds` (`animal_id`,`org_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `holds_active_animal` ON `holds` (`animal_id`,`org_id`,`end_date`,`kind`) WHERE status = 'active';--> statement-breakpoint
CREATE INDEX `holds_active_end_date` ON `holds` (`org_id`,`end_date`) WHERE status = 'active';--> statement-breakpoint
CREATE TABLE `import_fingerprints` (
	`org_id` text NOT NULL,
	`fingerprint` text NOT NULL,
	`animal_id` text NOT NULL,
	PRIMARY KEY(`org_id`, `fingerprint`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `imports` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`file_name` text NOT NULL,
	`source_key` text NOT NULL,
	`mapping` text NOT NULL,
	`preview` text NOT NULL,
	`row_count` integer NOT NULL,
	`imported_row_count` integer DEFAULT 0 NOT NULL,
	`duplicate_row_count` integer DEFAULT 0 NOT NULL,
	`rejected_row_count` integer DEFAULT 0 NOT NULL,
	`started_at` text,
	`completed_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `imports_created` ON `imports` (`org_id`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `inventory_items` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`sort_key` text NOT NULL,
	`category` text DEFAULT 'other' NOT NULL,
	`unit` text NOT NULL,
	`quantity` real DEFAULT 0 NOT NULL,
	`reorder_at` real NOT NULL,
	`target_quantity` real,
	`is_officer_kit` integer DEFAULT false NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`archived_at` text,
	`search_terms` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `inventory_items_sort` ON `inventory_items` (`org_id`,`sort_key`,`id`);--> statement-breakpoint
CREATE TABLE `stock_movements` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`sequence_number` integer NOT NULL,
	`item_id` text NOT NULL,
	`kind` text NOT NULL,
	`quantity_change` real NOT NULL,
	`quantity_after` real NOT NULL,
	`reason` text DEFAULT '' NOT NULL,
	`animal_id` text,
	`recorded_by_id` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`item_id`,`org_id`) REFERENCES `inventory_items`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`recorded_by_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `stock_movements_item` ON `stock_movements` (`item_id`,`sequence_number`);--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`sequence_number` integer NOT NULL,
	`number` text NOT NULL,
	`status` text NOT NULL,
	`person_id` text NOT NULL,
	`animal_id` text,
	`date` text NOT NULL,
	`due_date` text,
	`lines` text NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`tax_rate_percent` real NOT NULL,
	`subtotal_cents` integer NOT NULL,
	`tax_cents` integer NOT NULL,
	`total_cents` integer NOT NULL,
	`paid_cents` integer DEFAULT 0 NOT NULL,
	`refunded_cents` integer DEFAULT 0 NOT NULL,
	`collect_permission` text,
	`emailed_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`person_id`,`org_id`) REFERENCES `people`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invoices_sequence` ON `invoices` (`org_id`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `invoices_status` ON `invoices` (`org_id`,`status`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `invoices_person` ON `invoices` (`person_id`,`org_id`,`sequence_number`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`invoice_id` text NOT NULL,
	`kind` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`method` text NOT NULL,
	`date` text NOT NULL,
	`reference` text DEFAULT '' NOT NULL,
	`recorded_by_id` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`invoice_id`,`org_id`) REFERENCES `invoices`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`recorded_by_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `payments_invoice` ON `payments` (`invoice_id`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `payments_date` ON `payments` (`org_id`,`date`,`voided_at`,`kind`,`amount_cents`);--> statement-breakpoint
CREATE TABLE `kennels` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`code` text NOT NULL,
	`sort_key` text NOT NULL,
	`ward` text DEFAULT '' NOT NULL,
	`ward_sort_key` text DEFAULT '' NOT NULL,
	`capacity` integer DEFAULT 1 NOT NULL,
	`species` text,
	`archived_at` text,
	`search_terms` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `kennels_code` ON `kennels` (`org_id`,`sort_key`) WHERE archived_at is null;--> statement-breakpoint
CREATE INDEX `kennels_board` ON `kennels` (`org_id`,`ward_sort_key`,`ward`,`sort_key`,`id`);--> statement-breakpoint
CREATE TABLE `licences` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`animal_id` text NOT NULL,
	`owner_id` text,
	`number` text NOT NULL,
	`issue_date` text NOT NULL,
	`expiry_date` text NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`previous_licence_id` text,
	`is_renewed` integer DEFAULT false NOT NULL,
	`search_terms` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`owner_id`,`org_id`) REFERENCES `people`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`previous_licence_id`,`org_id`) REFERENCES `licences`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `licences_current` ON `licences` (`org_id`,`is_renewed`,`expiry_date`,`id`,`animal_id`,`search_terms`) WHERE voided_at is null;--> statement-breakpoint
CREATE INDEX `licences_number` ON `licences` (`org_id`,`number`,`is_renewed`,`expiry_date`) WHERE voided_at is null;--> statement-breakpoint
CREATE INDEX `licences_animal` ON `licences` (`org_id`,`animal_id`,`expiry_date`,`id`);--> statement-breakpoint
CREATE INDEX `licences_owner` ON `licences` (`org_id`,`owner_id`,`issue_date`,`id`) WHERE owner_id is not null;--> statement-breakpoint
CREATE TABLE `lost_reports` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`kind` text NOT NULL,
	`status` text DEFAULT 'open' NOT NULL,
	`date` text NOT NULL,
	`area` text DEFAULT '' NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`species` text NOT NULL,
	`breed` text DEFAULT '' NOT NULL,
	`colour` text DEFAULT '' NOT NULL,
	`sex` text DEFAULT 'unknown' NOT NULL,
	`microchip` text,
	`description` text DEFAULT '' NOT NULL,
	`photo_keys` text DEFAULT '[]' NOT NULL,
	`contact_person_id` text,
	`matched_animal_id` text,
	`resolution` text,
	`search_terms` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`contact_person_id`,`org_id`) REFERENCES `people`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`matched_animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `lost_reports_date` ON `lost_reports` (`org_id`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `lost_reports_status` ON `lost_reports` (`org_id`,`status`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `lost_reports_contact` ON `lost_reports` (`org_id`,`contact_person_id`,`date`,`id`) WHERE contact_person_id is not null;--> statement-breakpoint
CREATE INDEX `lost_reports_animal` ON `lost_reports` (`org_id`,`matched_animal_id`,`status`) WHERE matched_animal_id is not null;--> statement-breakpoint
CREATE TABLE `medical_protocols` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`species` text NOT NULL,
	`product` text NOT NULL,
	`minimum_age_weeks` integer,
	`series_count` integer DEFAULT 1 NOT NULL,
	`series_interval_days` integer,
	`series_end_age_weeks` integer,
	`booster_interval_days` integer,
	`notes` text DEFAULT '' NOT NULL,
	`archived_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `medical_protocols_species` ON `medical_protocols` (`org_id`,`species`,`product`,`id`);--> statement-breakpoint
CREATE TABLE `procedures` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`animal_id` text NOT NULL,
	`vet_visit_id` text,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`date` text NOT NULL,
	`performed_by` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`cost_cents` integer DEFAULT 0 NOT NULL,
	`previous_sterilised` text,
	`archived_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`vet_visit_id`,`org_id`) REFERENCES `vet_visits`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `procedures_animal` ON `procedures` (`animal_id`,`org_id`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `procedures_date` ON `procedures` (`org_id`,`date`,`id`);--> statement-breakpoint
CREATE TABLE `vaccinations` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`animal_id` text NOT NULL,
	`product` text NOT NULL,
	`lot` text DEFAULT '' NOT NULL,
	`date` text NOT NULL,
	`next_due_date` text,
	`given_by` text DEFAULT '' NOT NULL,
	`notified_due_date` text,
	`archived_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `vaccinations_animal` ON `vaccinations` (`animal_id`,`next_due_date`);--> statement-breakpoint
CREATE TABLE `vet_offices` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`sort_key` text NOT NULL,
	`contact` text DEFAULT '' NOT NULL,
	`phone` text,
	`email` text,
	`address` text DEFAULT '' NOT NULL,
	`archived_at` text,
	`search_terms` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `vet_offices_sort` ON `vet_offices` (`org_id`,`sort_key`,`id`);--> statement-breakpoint
CREATE TABLE `vet_visits` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`animal_id` text NOT NULL,
	`vet_office_id` text,
	`starts_at` text NOT NULL,
	`date` text NOT NULL,
	`status` text NOT NULL,
	`reason` text NOT NULL,
	`findings` text DEFAULT '' NOT NULL,
	`cost_cents` integer DEFAULT 0 NOT NULL,
	`cancelled_by_stay_id` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`vet_office_id`,`org_id`) REFERENCES `vet_offices`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`cancelled_by_stay_id`,`org_id`) REFERENCES `stays`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `vet_visits_animal` ON `vet_visits` (`animal_id`,`org_id`,`starts_at`,`id`);--> statement-breakpoint
CREATE INDEX `vet_visits_start` ON `vet_visits` (`org_id`,`starts_at`,`id`);--> statement-breakpoint
CREATE INDEX `vet_visits_cost` ON `vet_visits` (`org_id`,`status`,`date`,`cost_cents`) WHERE cost_cents > 0;--> statement-breakpoint
CREATE INDEX `vet_visits_animal_cost` ON `vet_visits` (`animal_id`,`org_id`,`status`,`date`) WHERE cost_cents > 0;--> statement-breakpoint
CREATE INDEX `vet_visits_status` ON `vet_visits` (`org_id`,`status`,`starts_at`,`id`);--> statement-breakpoint
CREATE TABLE `weights` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`animal_id` text NOT NULL,
	`date` text NOT NULL,
	`grams` integer NOT NULL,
	`archived_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `weights_animal` ON `weights` (`animal_id`,`org_id`,`date`);--> statement-breakpoint
CREATE TABLE `doses` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`medication_id` text NOT NULL,
	`due_at` text NOT NULL,
	`status` text NOT NULL,
	`recorded_at` text NOT NULL,
	`recorded_by_id` text NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`stock_movement_id` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`medication_id`,`org_id`) REFERENCES `medications`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`recorded_by_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`stock_movement_id`,`org_id`) REFERENCES `stock_movements`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `doses_recorded_once` ON `doses` (`org_id`,`due_at`,`medication_id`) WHERE voided_at is null;--> statement-breakpoint
CREATE INDEX `doses_recorded_at` ON `doses` (`org_id`,`recorded_at`);--> statement-breakpoint
CREATE INDEX `doses_medication` ON `doses` (`medication_id`,`due_at`);--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`animal_id` text NOT NULL,
	`drug` text NOT NULL,
	`dose` text NOT NULL,
	`instructions` text DEFAULT '' NOT NULL,
	`every_hours` integer NOT NULL,
	`start_date` text NOT NULL,
	`first_dose_time` text NOT NULL,
	`end_date` text,
	`timezone` text NOT NULL,
	`inventory_item_id` text,
	`quantity_per_dose` real,
	`replacement_id` text,
	`replaced_at` text,
	`stopped_at` text,
	`stop_reason` text DEFAULT '' NOT NULL,
	`stopped_by_stay_id` text,
	`next_due_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`inventory_item_id`,`org_id`) REFERENCES `inventory_items`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`replacement_id`,`org_id`) REFERENCES `medications`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`stopped_by_stay_id`,`org_id`) REFERENCES `stays`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `medications_animal` ON `medications` (`animal_id`,`org_id`,`next_due_at`);--> statement-breakpoint
CREATE INDEX `medications_next_due` ON `medications` (`org_id`,`next_due_at`) WHERE next_due_at is not null;--> statement-breakpoint
CREATE TABLE `outbox_messages` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`channel` text NOT NULL,
	`recipient` text NOT NULL,
	`subject` text NOT NULL,
	`content` text NOT NULL,
	`is_sensitive` integer DEFAULT false NOT NULL,
	`status` text DEFAULT 'pending' NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` text NOT NULL,
	`sent_at` text,
	`last_error` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `outbox_messages_due` ON `outbox_messages` (`org_id`,`channel`,`next_attempt_at`) WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX `outbox_messages_created` ON `outbox_messages` (`org_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `outbox_messages_status` ON `outbox_messages` (`org_id`,`status`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `mileage_entries` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`driver_id` text NOT NULL,
	`case_id` text,
	`date` text NOT NULL,
	`start_odometer` integer NOT NULL,
	`end_odometer` integer NOT NULL,
	`distance_unit` text NOT NULL,
	`purpose` text NOT NULL,
	`destination` text DEFAULT '' NOT NULL,
	`vehicle` text DEFAULT '' NOT NULL,
	`archived_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`driver_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`case_id`,`org_id`) REFERENCES `cases`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `mileage_entries_date` ON `mileage_entries` (`org_id`,`date`,`end_odometer`,`id`);--> statement-breakpoint
CREATE INDEX `mileage_entries_case` ON `mileage_entries` (`org_id`,`case_id`,`date`,`end_odometer`,`id`) WHERE case_id is not null;--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`user_id` text NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`link` text,
	`read_permission` text NOT NULL,
	`replacement_key` text,
	`is_read` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `notifications_inbox` ON `notifications` (`user_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `notifications_unread` ON `notifications` (`user_id`,`is_read`,`created_at`,`id`,`read_permission`);--> statement-breakpoint
CREATE INDEX `notifications_replacement` ON `notifications` (`user_id`,`replacement_key`,`is_read`) WHERE replacement_key is not null;--> statement-breakpoint
CREATE TABLE `organisations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`logo_key` text,
	`address` text DEFAULT '' NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`email` text,
	`country_code` text DEFAULT 'US' NOT NULL,
	`timezone` text NOT NULL,
	`currency` text DEFAULT 'USD' NOT NULL,
	`weight_unit` text DEFAULT 'lb' NOT NULL,
	`distance_unit` text DEFAULT 'mi' NOT NULL,
	`tax_id` text DEFAULT '' NOT NULL,
	`tax_rate_percent` real DEFAULT 0 NOT NULL,
	`tax_status_statement` text DEFAULT '' NOT NULL,
	`stray_hold_days` integer,
	`stray_hold_weekdays` text DEFAULT '[0,1,2,3,4,5,6]' NOT NULL,
	`feed_a_enabled` integer DEFAULT false NOT NULL,
	`feed_b_enabled` integer DEFAULT false NOT NULL,
	`is_setup_dismissed` integer DEFAULT false NOT NULL,
	`plan` text DEFAULT 'monthly' NOT NULL,
	`plan_status` text DEFAULT 'trialing' NOT NULL,
	`past_due_since` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sequences` (
	`org_id` text NOT NULL,
	`name` text NOT NULL,
	`last_value` integer NOT NULL,
	PRIMARY KEY(`org_id`, `name`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `outcomes` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`voided_at` text,
	`void_reason` text,
	`animal_id` text NOT NULL,
	`stay_id` text NOT NULL,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`date` text NOT NULL,
	`person_id` text,
	`contract_id` text,
	`fee_cents` integer DEFAULT 0 NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`is_kept_listed` integer DEFAULT false NOT NULL,
	`end_date` text,
	`vacated_kennel_id` text,
	`recorded_by_id` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`stay_id`,`org_id`) REFERENCES `stays`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`person_id`,`org_id`) REFERENCES `people`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`contract_id`,`org_id`) REFERENCES `contracts`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`vacated_kennel_id`,`org_id`) REFERENCES `kennels`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`recorded_by_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outcomes_one_pending` ON `outcomes` (`animal_id`) WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX `outcomes_status` ON `outcomes` (`org_id`,`status`,`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `outcomes_type` ON `outcomes` (`org_id`,`type`,`status`,`date`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `outcomes_active_foster` ON `outcomes` (`org_id`,`type`,`status`,`end_date`,`date`,`created_at`,`id`) WHERE type = 'foster' and status = 'completed' and end_date is null;--> statement-breakpoint
CREATE INDEX `outcomes_animal` ON `outcomes` (`animal_id`,`org_id`,`status`,`type`,`end_date`);--> statement-breakpoint
CREATE INDEX `outcomes_stay` ON `outcomes` (`stay_id`,`org_id`);--> statement-breakpoint
CREATE INDEX `outcomes_person` ON `outcomes` (`person_id`,`org_id`,`status`,`type`) WHERE person_id is not null;--> statement-breakpoint
CREATE INDEX `outcomes_contract` ON `outcomes` (`contract_id`,`org_id`,`status`) WHERE contract_id is not null;--> statement-breakpoint
CREATE TABLE `people` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`sort_key` text NOT NULL,
	`email` text,
	`phone` text,
	`normalised_phone` text,
	`address` text DEFAULT '' NOT NULL,
	`roles` text DEFAULT '[]' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`is_do_not_adopt` integer DEFAULT false NOT NULL,
	`do_not_adopt_reason` text DEFAULT '' NOT NULL,
	`archived_at` text,
	`search_terms` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `people_sort` ON `people` (`org_id`,`sort_key`,`id`,`roles`,`search_terms`);--> statement-breakpoint
CREATE INDEX `people_search_terms` ON `people` (`id`,`search_terms`);--> statement-breakpoint
CREATE INDEX `people_org` ON `people` (`org_id`);--> statement-breakpoint
CREATE INDEX `people_archived` ON `people` (`org_id`,`sort_key`,`id`,`archived_at`) WHERE archived_at is not null;--> statement-breakpoint
CREATE INDEX `people_do_not_adopt` ON `people` (`org_id`,`is_do_not_adopt`,`sort_key`,`id`) WHERE is_do_not_adopt = 1;--> statement-breakpoint
CREATE INDEX `people_email` ON `people` (`email`,`org_id`) WHERE email is not null;--> statement-breakpoint
CREATE INDEX `people_phone` ON `people` (`normalised_phone`,`org_id`) WHERE normalised_phone is not null;--> statement-breakpoint
CREATE TABLE `dose_reminder_cursors` (
	`org_id` text PRIMARY KEY NOT NULL,
	`reminded_until` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`event_id` text,
	`vet_visit_id` text,
	`remind_minutes` integer NOT NULL,
	`channels` text NOT NULL,
	`recipient_ids` text NOT NULL,
	`sent_at` text,
	`sent_for_starts_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`event_id`,`org_id`) REFERENCES `events`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`vet_visit_id`,`org_id`) REFERENCES `vet_visits`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "reminders_one_entry" CHECK((event_id is null) <> (vet_visit_id is null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reminders_event` ON `reminders` (`event_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `reminders_vet_visit` ON `reminders` (`vet_visit_id`);--> statement-breakpoint
CREATE TABLE `search_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`terms` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `search_entries_record` ON `search_entries` (`record_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`user_id` text NOT NULL,
	`created_at` text NOT NULL,
	`expires_at` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`sequence_number` integer NOT NULL,
	`title` text NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`status` text DEFAULT 'open' NOT NULL,
	`due_at` text NOT NULL,
	`assignee_id` text,
	`role` text,
	`animal_id` text,
	`stay_id` text,
	`step_id` text,
	`kennel_id` text,
	`recurrence` text,
	`recurrence_time` text,
	`previous_task_id` text,
	`completed_at` text,
	`completed_by_id` text,
	`cancelled_by_stay_id` text,
	`is_overdue_notified` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`assignee_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`completed_by_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`stay_id`,`org_id`) REFERENCES `stays`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`cancelled_by_stay_id`,`org_id`) REFERENCES `stays`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`step_id`,`org_id`) REFERENCES `workflow_steps`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`kennel_id`,`org_id`) REFERENCES `kennels`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`previous_task_id`,`org_id`) REFERENCES `tasks`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `tasks_open` ON `tasks` (`org_id`,`due_at`,`sequence_number`,`assignee_id`,`role`,`is_overdue_notified`) WHERE status in ('open', 'in_progress');--> statement-breakpoint
CREATE INDEX `tasks_completed` ON `tasks` (`org_id`,`completed_at`,`sequence_number`,`due_at`,`animal_id`) WHERE completed_at is not null;--> statement-breakpoint
CREATE INDEX `tasks_completed_by` ON `tasks` (`org_id`,`completed_by_id`,`completed_at`,`sequence_number`) WHERE completed_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX `tasks_sequence` ON `tasks` (`org_id`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `tasks_animal` ON `tasks` (`animal_id`,`org_id`,`due_at`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `tasks_kennel` ON `tasks` (`kennel_id`,`org_id`,`status`) WHERE kennel_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX `tasks_previous` ON `tasks` (`previous_task_id`,`org_id`) WHERE previous_task_id is not null;--> statement-breakpoint
CREATE TABLE `watched_videos` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`user_id` text NOT NULL,
	`video_id` text NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `watched_videos_user` ON `watched_videos` (`org_id`,`user_id`,`video_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`email` text NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`phone` text,
	`password_hash` text,
	`is_active` integer DEFAULT true NOT NULL,
	`is_email_enabled` integer DEFAULT true NOT NULL,
	`is_sms_enabled` integer DEFAULT true NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email` ON `users` (`email`);--> statement-breakpoint
CREATE INDEX `users_name` ON `users` (`org_id`,`name`);--> statement-breakpoint
CREATE TABLE `step_periods` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`stay_id` text NOT NULL,
	`step_id` text NOT NULL,
	`entered_at` text NOT NULL,
	`left_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`stay_id`,`org_id`) REFERENCES `stays`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`step_id`,`org_id`) REFERENCES `workflow_steps`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `step_periods_stay` ON `step_periods` (`stay_id`,`org_id`);--> statement-breakpoint
CREATE INDEX `step_periods_step` ON `step_periods` (`org_id`,`left_at`,`step_id`,`entered_at`,`stay_id`);--> statement-breakpoint
CREATE INDEX `step_periods_duration` ON `step_periods` (`step_id`,`left_at`,`entered_at`,`stay_id`) WHERE left_at is not null;--> statement-breakpoint
CREATE TABLE `task_templates` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`step_id` text NOT NULL,
	`title` text NOT NULL,
	`role` text NOT NULL,
	`due_offset_days` integer NOT NULL,
	`species` text DEFAULT '[]' NOT NULL,
	`intake_types` text DEFAULT '[]' NOT NULL,
	`is_skipped_if_sterilised` integer DEFAULT false NOT NULL,
	`sequence_number` integer NOT NULL,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`step_id`,`org_id`) REFERENCES `workflow_steps`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `task_templates_order` ON `task_templates` (`org_id`,`due_offset_days`,`sequence_number`);--> statement-breakpoint
CREATE TABLE `workflow_steps` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`position` integer NOT NULL,
	`is_hold_step` integer DEFAULT false NOT NULL,
	`is_follow_up_step` integer DEFAULT false NOT NULL,
	`archived_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `workflow_steps_position` ON `workflow_steps` (`org_id`,`position`);