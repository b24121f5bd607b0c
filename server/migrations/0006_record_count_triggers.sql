INSERT INTO `record_counts` (org_id, entity, row_count) SELECT org_id, 'animals', count(*) FROM `animals` GROUP BY org_id;
--> statement-breakpoint
CREATE TRIGGER `animals_count_insert` AFTER INSERT ON `animals` BEGIN
	INSERT INTO record_counts (org_id, entity, row_count) VALUES (new.org_id, 'animals', 1) ON CONFLICT DO UPDATE SET row_count = row_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `animals_count_delete` AFTER DELETE ON `animals` BEGIN
	UPDATE record_counts SET row_count = row_count - 1 WHERE org_id = old.org_id AND entity = 'animals';
END;
--> statement-breakpoint
INSERT INTO `record_counts` (org_id, entity, row_count) SELECT org_id, 'stays', count(*) FROM `stays` GROUP BY org_id;
--> statement-breakpoint
CREATE TRIGGER `stays_count_insert` AFTER INSERT ON `stays` BEGIN
	INSERT INTO record_counts (org_id, entity, row_count) VALUES (new.org_id, 'stays', 1) ON CONFLICT DO UPDATE SET row_count = row_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `stays_count_delete` AFTER DELETE ON `stays` BEGIN
	UPDATE record_counts SET row_count = row_count - 1 WHERE org_id = old.org_id AND entity = 'stays';
END;
--> statement-breakpoint
INSERT INTO `record_counts` (org_id, entity, row_count) SELECT org_id, 'people', count(*) FROM `people` GROUP BY org_id;
--> statement-breakpoint
CREATE TRIGGER `people_count_insert` AFTER INSERT ON `people` BEGIN
	INSERT INTO record_counts (org_id, entity, row_count) VALUES (new.org_id, 'people', 1) ON CONFLICT DO UPDATE SET row_count = row_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `people_count_delete` AFTER DELETE ON `people` BEGIN
	UPDATE record_counts SET row_count = row_count - 1 WHERE org_id = old.org_id AND entity = 'people';
END;
