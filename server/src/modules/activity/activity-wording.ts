/** Columns that only change along with another column, and are omitted from the activity log. */
const DERIVED_FIELDS = [
  'sortKey',
  'wardSortKey',
  'normalisedPhone',
  'normalisedLocation',
  'readPermission',
  'cancelledByStayId',
  'endedByStayId',
  'isPersonRoleAdded',
  'pdfKey',
  'pdfSha256',
  'previousSterilised',
  'completedById',
  'unreferencedSince',
];

const ENTITY_NAMES: Record<string, string> = {
  people: 'person',
  case_animals: 'linked animal',
  case_offenders: 'offender',
  feed_accounts: 'listing site login',
  feed_breed_mappings: 'listing site breed name',
  feed_runs: 'listing site upload',
  medical_protocols: 'vaccination schedule',
  mileage_entries: 'trip',
  outbox_messages: 'message',
};

const FIELD_NAMES: Record<string, string> = {
  encryptedCredentials: 'username or password',
  feedAEnabled: 'Petfinder updates',
  feedBEnabled: 'Adopt-a-Pet updates',
  hasConsented: 'consent',
  paidCents: 'amount paid',
  refundedCents: 'amount refunded',
  strokes: 'signature',
  taxId: 'tax ID',
  taxRatePercent: 'tax rate',
};

/** Turns a table name into a singular noun: "care_entries" becomes "care entry". */
export function describeEntity(tableName: string): string {
  return ENTITY_NAMES[tableName] ?? tableName.replace(/ies$/, 'y').replace(/s$/, '').replaceAll('_', ' ');
}

/** Turns a column name into words: "adoptionFeeCents" becomes ["adoption fee"], and a derived column becomes []. */
export function describeField(fieldName: string): string[] {
  if (DERIVED_FIELDS.includes(fieldName)) return [];
  const name = fieldName
    .replace(/^(is|are|has)(?=[A-Z])|(Ids?|Cents|Hash|Thousandths|E164|At)$/g, '')
    .replace(/Key(s?)$/, '$1');
  return [FIELD_NAMES[fieldName] ?? name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`).trim()];
}
