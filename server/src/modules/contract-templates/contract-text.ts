import { z } from 'zod';
import { formatMoney } from '../../lib/format.ts';
import type { SignedOutcomeType } from '../outcomes/outcome-types.ts';
import { getPlaceholderValues, listPlaceholders, type ContractData } from './placeholders.ts';

const PLACEHOLDER_PATTERN = /\{\{([^{}]*)\}\}/g;
/** Also matches a placeholder with missing closing braces, so that it is reported. */
const PLACEHOLDER_CANDIDATE_PATTERN = /\{\{([^{}]*)\}\}|\{\{\w*\}?/g;
const HEADING_PREFIX = '# ';
const MISSING_VALUE = 'not recorded';

export const contractBlockSchema = z
  .object({ type: z.enum(['heading', 'paragraph']), text: z.string() })
  .meta({ id: 'ContractBlock' });

export type ContractBlock = z.output<typeof contractBlockSchema>;

/** Returns the placeholders in `body`, as typed, that a contract of `type` cannot fill. */
export function findUnknownPlaceholders(body: string, type: SignedOutcomeType): string[] {
  const knownNames = new Set<string>(listPlaceholders(type));
  const unknownMatches = [...body.matchAll(PLACEHOLDER_CANDIDATE_PATTERN)].filter(
    ([, name = '']) => !knownNames.has(name.trim()),
  );
  return [...new Set(unknownMatches.map(([placeholder]) => placeholder))];
}

function formatAmountSection({ organisation, feeCents, taxCents, taxRatePercent }: ContractData): string {
  const breakdown = [
    `Fee: ${formatMoney(organisation, feeCents)}`,
    `Tax (${taxRatePercent}%): ${formatMoney(organisation, taxCents)}`,
  ];
  return [
    `${HEADING_PREFIX}Amount to pay`,
    ...(taxCents > 0 ? breakdown : []),
    `Total to pay: ${formatMoney(organisation, feeCents + taxCents)}`,
  ].join('\n');
}

/** Keeps `value` from ending a paragraph or starting a heading in `parseContractBlocks`. */
function escapeMarkup(value: string): string {
  return value.replace(/\s*\n\s*/g, '\n').replace(/^# /gm, '#\u00A0');
}

/** Fills the placeholders of `templateBody`. A fee is always appended, so no template can omit the total. */
export function fillTemplate(templateBody: string, data: ContractData): string {
  const values = new Map(Object.entries(getPlaceholderValues(data)));
  const text = templateBody.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) =>
    values.has(name.trim()) ? escapeMarkup(values.get(name.trim()) || MISSING_VALUE) : placeholder,
  );
  return data.feeCents > 0 ? `${text}\n\n${formatAmountSection(data)}` : text;
}

/** A line that starts with "# " is a heading, and an empty line ends a paragraph. */
export function parseContractBlocks(body: string): ContractBlock[] {
  return body
    .replace(/^# .*$/gm, '\n$&\n')
    .split(/\n\s*\n/)
    .map((text) => text.trim())
    .filter(Boolean)
    .map((text) =>
      text.startsWith(HEADING_PREFIX)
        ? { type: 'heading', text: text.slice(HEADING_PREFIX.length) }
        : { type: 'paragraph', text },
    );
}
