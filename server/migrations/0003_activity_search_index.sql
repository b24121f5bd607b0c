CREATE VIRTUAL TABLE `activity_trigrams` USING fts5(terms, org_key, user_key, content='', tokenize='trigram');
