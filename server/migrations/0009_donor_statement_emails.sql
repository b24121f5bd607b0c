CREATE TABLE `donor_statement_emails` (
	`org_id` text NOT NULL,
	`person_id` text NOT NULL,
	`year` integer NOT NULL,
	`emailed_at` text NOT NULL,
	PRIMARY KEY(`person_id`, `year`),
	FOREIGN KEY (`org_id`) REFERENCES `organisations`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`person_id`,`org_id`) REFERENCES `people`(`id`,`org_id`) ON UPDATE no action ON DELETE no action
);
