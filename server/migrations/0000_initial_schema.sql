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
CREATE TABLE `animals` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`sequence_number` integer NOT NULL,
	`short_id` text NOT NULL,
	`external_id` text,
	`name` text DEFAULT '' NOT NULL,
	`status` text NOT NULL,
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
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`kennel_id`,`org_id`) REFERENCES `kennels`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `animals_sequence` ON `animals` (`org_id`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `animals_status` ON `animals` (`org_id`,`status`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `animals_kennel` ON `animals` (`kennel_id`,`org_id`) WHERE kennel_id is not null;--> statement-breakpoint
CREATE INDEX `animals_microchip` ON `animals` (`org_id`,`microchip`) WHERE microchip is not null;--> statement-breakpoint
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
CREATE INDEX `stays_intake_date` ON `stays` (`org_id`,`intake_date`);--> statement-breakpoint
CREATE INDEX `stays_outcome_date` ON `stays` (`org_id`,`outcome_date`);--> statement-breakpoint
CREATE TABLE `audit_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`org_id` text NOT NULL,
	`user_id` text,
	`created_at` text NOT NULL,
	`action` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`label` text NOT NULL,
	`changed_fields` text NOT NULL,
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `audit_entries_org` ON `audit_entries` (`org_id`);--> statement-breakpoint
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
	`uploaded_by_id` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`animal_id`,`org_id`) REFERENCES `animals`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`person_id`,`org_id`) REFERENCES `people`(`id`,`org_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`uploaded_by_id`,`org_id`) REFERENCES `users`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `files_key` ON `files` (`key`);--> statement-breakpoint
CREATE INDEX `files_created` ON `files` (`org_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `files_animal` ON `files` (`org_id`,`animal_id`,`created_at`,`id`) WHERE animal_id is not null;--> statement-breakpoint
CREATE INDEX `files_person` ON `files` (`org_id`,`person_id`,`created_at`,`id`) WHERE person_id is not null;--> statement-breakpoint
CREATE TABLE `kennels` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`code` text NOT NULL,
	`sort_key` text NOT NULL,
	`ward` text DEFAULT '' NOT NULL,
	`capacity` integer DEFAULT 1 NOT NULL,
	`archived_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `kennels_code` ON `kennels` (`org_id`,`code`) WHERE archived_at is null;--> statement-breakpoint
CREATE INDEX `kennels_board` ON `kennels` (`org_id`,`ward`,`sort_key`);--> statement-breakpoint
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
CREATE INDEX `notifications_unread` ON `notifications` (`user_id`,`is_read`,`created_at`);--> statement-breakpoint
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
CREATE TABLE `people` (
	`id` text NOT NULL,
	`org_id` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`sort_key` text NOT NULL,
	`email` text,
	`phone` text,
	`address` text DEFAULT '' NOT NULL,
	`roles` text DEFAULT '[]' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`is_do_not_adopt` integer DEFAULT false NOT NULL,
	`do_not_adopt_reason` text DEFAULT '' NOT NULL,
	`archived_at` text,
	PRIMARY KEY(`id`, `org_id`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `people_sort` ON `people` (`org_id`,`sort_key`,`id`);--> statement-breakpoint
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
CREATE INDEX `users_name` ON `users` (`org_id`,`name`);