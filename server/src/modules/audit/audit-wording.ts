/** Columns derived from another column, whose change tells a reader nothing more. */
const DERIVED_FIELDS = ['sortKey', 'wardSortKey', 'normalisedPhone', 'normalisedLocation', 'readPermission'];

/** Turns a table name into a singular noun: "care_entries" becomes "care entry". */
export function describeEntity(tableName: string): string {
  if (tableName === 'people') return 'person';
  return tableName.replace(/ies$/, 'y').replace(/s$/, '').replaceAll('_', ' ');
}

/** Turns a column name into words: "adoptionFeeCents" becomes ["adoption fee"], and a derived column becomes []. */
export function describeField(fieldName: string): string[] {
  if (DERIVED_FIELDS.includes(fieldName)) return [];
  const name = fieldName
    .replace(/^(is|has)(?=[A-Z])|(Ids?|Cents|Hash|Thousandths|E164|At)$/g, '')
    .replace(/Key(s?)$/, '$1');
  return [name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`).trim()];
}
