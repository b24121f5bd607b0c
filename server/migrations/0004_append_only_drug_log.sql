CREATE TRIGGER `drug_log_entries_no_update` BEFORE UPDATE ON `drug_log_entries` BEGIN
  SELECT RAISE(ABORT, 'drug_log_entries is append-only');
END;
--> statement-breakpoint
CREATE TRIGGER `drug_log_entries_no_delete` BEFORE DELETE ON `drug_log_entries` BEGIN
  SELECT RAISE(ABORT, 'drug_log_entries is append-only');
END;
