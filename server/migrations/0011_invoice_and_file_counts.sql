ALTER TABLE `folders` ADD `file_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE `folders` SET file_count = (SELECT count(*) FROM `files` WHERE files.org_id = folders.org_id AND files.folder_id = folders.id);--> statement-breakpoint
CREATE TRIGGER `files_folder_count_insert` AFTER INSERT ON `files` BEGIN
	UPDATE folders SET file_count = file_count + 1 WHERE id = new.folder_id;
END;--> statement-breakpoint
CREATE TRIGGER `files_folder_count_update` AFTER UPDATE OF folder_id ON `files` BEGIN
	UPDATE folders SET file_count = file_count - 1 WHERE id = old.folder_id;
	UPDATE folders SET file_count = file_count + 1 WHERE id = new.folder_id;
END;--> statement-breakpoint
CREATE TRIGGER `files_folder_count_delete` AFTER DELETE ON `files` BEGIN
	UPDATE folders SET file_count = file_count - 1 WHERE id = old.folder_id;
END;--> statement-breakpoint
INSERT INTO `status_counts` (org_id, entity, status, row_count) SELECT org_id, 'invoices', status, count(*) FROM `invoices` GROUP BY org_id, status;--> statement-breakpoint
CREATE TRIGGER `invoices_status_count_insert` AFTER INSERT ON `invoices` BEGIN
	INSERT INTO status_counts (org_id, entity, status, row_count) VALUES (new.org_id, 'invoices', new.status, 1) ON CONFLICT DO UPDATE SET row_count = row_count + 1;
END;--> statement-breakpoint
CREATE TRIGGER `invoices_status_count_update` AFTER UPDATE OF status ON `invoices` BEGIN
	UPDATE status_counts SET row_count = row_count - 1 WHERE org_id = old.org_id AND entity = 'invoices' AND status = old.status;
	INSERT INTO status_counts (org_id, entity, status, row_count) VALUES (new.org_id, 'invoices', new.status, 1) ON CONFLICT DO UPDATE SET row_count = row_count + 1;
END;--> statement-breakpoint
CREATE TRIGGER `invoices_status_count_delete` AFTER DELETE ON `invoices` BEGIN
	UPDATE status_counts SET row_count = row_count - 1 WHERE org_id = old.org_id AND entity = 'invoices' AND status = old.status;
END;
