INSERT INTO `search_scopes` (org_id, entity) SELECT DISTINCT org_id, entity FROM `search_entries`;
--> statement-breakpoint
UPDATE `search_entries` SET id = search_entries.id + (search_scopes.id << 32) FROM `search_scopes`
WHERE search_scopes.org_id = search_entries.org_id AND search_scopes.entity = search_entries.entity;
--> statement-breakpoint
INSERT INTO search_trigrams(search_trigrams) VALUES ('rebuild');
