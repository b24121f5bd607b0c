import type { ValueMapping } from '../imports.schemas.ts';
import { memoise } from '../../../lib/memoise.ts';
import type { SheetRow } from '../sheets/stream-rows.ts';
import type { FieldReader } from './field-reader.ts';
import {
  listChoiceFields,
  toValueKey,
  type ChoiceField,
  type ChoiceTarget,
  type RecordType,
} from './import-fields.ts';
import { splitSynonyms, VALUE_SYNONYMS } from './synonyms.ts';

/** These bound memory and the response when a free-text column is mapped to a choice field by mistake. */
const MAX_COUNTED_VALUE_COUNT = 1000;
const MAX_LISTED_VALUE_COUNT = 100;

function createLookupKeyBuilder(): (field: string, text: string) => string {
  const getValueKey = memoise(toValueKey);
  return (field, text) => `${field}:${getValueKey(text)}`;
}

function indexSynonyms(): Map<string, ChoiceTarget> {
  const toLookupKey = createLookupKeyBuilder();
  return new Map(
    Object.entries(VALUE_SYNONYMS).flatMap(([field, synonymsByTarget]) =>
      Object.entries(synonymsByTarget).flatMap(([target, synonyms]) =>
        [target, ...splitSynonyms(synonyms)].map((synonym) => [
          toLookupKey(field, synonym),
          target as ChoiceTarget,
        ]),
      ),
    ),
  );
}

const TARGETS_BY_SYNONYM = indexSynonyms();

/** Returns a function that finds the target of a source value in `overrides`, then in the synonym table. */
export function createTargetResolver(overrides: ValueMapping[]) {
  const toLookupKey = createLookupKeyBuilder();
  const overriddenTargets = new Map(
    overrides.map(({ field, source, target }) => [toLookupKey(field, source), target]),
  );

  return function resolveTarget<Field extends ChoiceField>(
    field: Field,
    { header, text }: { header: string; text: string },
  ) {
    const key = toLookupKey(field, text);
    const target = overriddenTargets.has(key)
      ? overriddenTargets.get(key)
      : (TARGETS_BY_SYNONYM.get(toLookupKey(field, `${header} ${text}`)) ?? TARGETS_BY_SYNONYM.get(key));
    return (target ?? null) as ChoiceTarget<Field> | null;
  };
}

/** Collects the distinct source values of every choice field, with their targets and row counts. */
export function createValueCollector(recordType: RecordType, reader: FieldReader, overrides: ValueMapping[]) {
  const toLookupKey = createLookupKeyBuilder();
  const resolveTarget = createTargetResolver(overrides);
  const collections = listChoiceFields(recordType).map((field) => ({
    field,
    valuesByKey: new Map<string, ValueMapping & { rowCount: number }>(),
  }));

  return {
    addRow(row: SheetRow): void {
      for (const { field, valuesByKey } of collections) {
        for (const cell of reader.listSourceValues(row, field)) {
          const key = toLookupKey(field, cell.text);
          const value = valuesByKey.get(key);
          if (value) value.rowCount++;
          else if (valuesByKey.size < MAX_COUNTED_VALUE_COUNT)
            valuesByKey.set(key, {
              field,
              source: cell.text,
              target: resolveTarget(field, cell),
              rowCount: 1,
            });
        }
      }
    },
    listValues: () =>
      collections.flatMap(({ valuesByKey }) =>
        [...valuesByKey.values()]
          .sort((first, second) => second.rowCount - first.rowCount)
          .slice(0, MAX_LISTED_VALUE_COUNT),
      ),
  };
}
