-- Approximates normaliseText, except for accents. indexRecord replaces a row's terms when it is next saved.
UPDATE `expenses` SET search_terms = replace(replace(replace(replace(lower(' ' || description || ' ' || vendor || ' ' || category), '''', ''), '’', ''), '-', ''), '.', '');
--> statement-breakpoint
INSERT INTO `search_entries` (org_id, entity, record_id, terms) SELECT org_id, 'expenses', id, search_terms FROM `expenses`;
--> statement-breakpoint
UPDATE `vet_visits` SET search_terms = replace(replace(replace(replace(lower(' ' || reason), '''', ''), '’', ''), '-', ''), '.', '');
--> statement-breakpoint
INSERT INTO `search_entries` (org_id, entity, record_id, terms) SELECT org_id, 'vet_visits', id, search_terms FROM `vet_visits`;
--> statement-breakpoint
UPDATE `procedures` SET search_terms = replace(replace(replace(replace(lower(' ' || name || ' ' || performed_by), '''', ''), '’', ''), '-', ''), '.', '');
--> statement-breakpoint
INSERT INTO `search_entries` (org_id, entity, record_id, terms) SELECT org_id, 'procedures', id, search_terms FROM `procedures`;
