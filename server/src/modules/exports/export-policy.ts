// A table is exported only when it is listed here. A test fails while a table is in neither list.

export const EXPORTED_TABLES = [
  'animals',
  'audit_entries',
  'calls',
  'care_entries',
  'case_animals',
  'case_notes',
  'case_offenders',
  'cases',
  'contract_templates',
  'contracts',
  'cremations',
  'donations',
  'donor_statement_emails',
  'doses',
  'drug_bottles',
  'drug_log_entries',
  'euthanasia_records',
  'events',
  'expenses',
  'feed_breed_mappings',
  'feed_runs',
  'files',
  'folders',
  'holds',
  'import_pending_intakes',
  'imports',
  'inventory_items',
  'invoices',
  'kennels',
  'licences',
  'lost_reports',
  'medical_protocols',
  'medications',
  'mileage_entries',
  'notifications',
  'organisations',
  'outbox_messages',
  'outcomes',
  'payments',
  'people',
  'procedures',
  'reminders',
  'stays',
  'step_periods',
  'stock_movements',
  'task_templates',
  'tasks',
  'timeline_entries',
  'users',
  'vaccinations',
  'vet_offices',
  'vet_visits',
  'watched_videos',
  'weights',
  'workflow_steps',
];

export const WITHHELD_TABLES = [
  // Secrets
  'account_links',
  'feed_accounts',
  'feed_listings',
  'idempotency_keys',
  'sessions',
  // Internal state and derived data
  'backup_runs',
  'dose_reminder_cursors',
  'import_fingerprints',
  'job_runs',
  'record_counts',
  'search_entries',
  'search_scopes',
  'sequences',
  'status_counts',
];

const WITHHELD_COLUMNS = ['outbox_messages.content'];
const DERIVED_COLUMN_NAMES = [
  'org_id',
  'sort_key',
  'ward_sort_key',
  'search_terms',
  'normalised_phone',
  'recorded_ahead_instants',
  'previous_left_at',
  'earliest_vaccination_due_date',
  'file_count',
];

/** Also withholds a secret column that is later added to an exported table. */
const SECRET_COLUMN_PATTERN = /password|secret|token|credential|encrypted|api_key|_hash$/;

export function isExportedColumn(tableName: string, columnName: string): boolean {
  return (
    !SECRET_COLUMN_PATTERN.test(columnName) &&
    !DERIVED_COLUMN_NAMES.includes(columnName) &&
    !WITHHELD_COLUMNS.includes(`${tableName}.${columnName}`)
  );
}
