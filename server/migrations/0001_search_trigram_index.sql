CREATE VIRTUAL TABLE `search_trigrams` USING fts5(terms, content='search_entries', content_rowid='id', tokenize='trigram');
--> statement-breakpoint
CREATE TRIGGER `search_entries_insert` AFTER INSERT ON `search_entries` BEGIN
	INSERT INTO search_trigrams(rowid, terms) VALUES (new.id, new.terms);
END;
--> statement-breakpoint
CREATE TRIGGER `search_entries_delete` AFTER DELETE ON `search_entries` BEGIN
	INSERT INTO search_trigrams(search_trigrams, rowid, terms) VALUES ('delete', old.id, old.terms);
END;
--> statement-breakpoint
CREATE TRIGGER `search_entries_update` AFTER UPDATE ON `search_entries` WHEN old.terms <> new.terms BEGIN
	INSERT INTO search_trigrams(search_trigrams, rowid, terms) VALUES ('delete', old.id, old.terms);
	INSERT INTO search_trigrams(rowid, terms) VALUES (new.id, new.terms);
END;
