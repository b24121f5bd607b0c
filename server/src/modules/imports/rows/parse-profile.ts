import { addDays } from '../../../lib/dates.ts';
import { normaliseMicrochip } from '../../animals/animals.service.ts';
import type { Animal } from '../../animals/animals.tables.ts';
import type { ChoiceTarget } from '../mapping/import-fields.ts';
import { parseAgeDays } from '../mapping/parse-age.ts';
import { isScientificNotation, type RowParser } from './row-parser.ts';

const MAX_TEXT_LENGTH = 100;

export type ParsedProfile = Pick<
  Animal,
  | 'name'
  | 'species'
  | 'breed'
  | 'colour'
  | 'sex'
  | 'sterilised'
  | 'size'
  | 'estimatedBirthDate'
  | 'microchip'
  | 'description'
  | 'staffNotes'
>;

const SEX_ATTRIBUTES: Record<ChoiceTarget<'sex'>, Pick<Animal, 'sex' | 'sterilised'>> = {
  male: { sex: 'male', sterilised: 'unknown' },
  female: { sex: 'female', sterilised: 'unknown' },
  neutered_male: { sex: 'male', sterilised: 'yes' },
  spayed_female: { sex: 'female', sterilised: 'yes' },
  intact_male: { sex: 'male', sterilised: 'no' },
  intact_female: { sex: 'female', sterilised: 'no' },
  unknown: { sex: 'unknown', sterilised: 'unknown' },
};

function parseMicrochip(parser: RowParser): string | null {
  const text = parser.readText('microchip').replace(/\.0+$/, '');
  if (!text) return null;
  // Saved again as a number, 9.85E+14 becomes 985000000000000.
  if (isScientificNotation(text) || /^\d{6}0{9}$/.test(text)) {
    return parser.addNote('Microchip was rounded by a spreadsheet, so it is left out', text);
  }
  const microchip = normaliseMicrochip(text) ?? '';
  return /^(?=.*\d).{5,40}$/.test(microchip)
    ? microchip
    : parser.addNote('Microchip is not a chip number, so it is left out', text);
}

function estimateBirthDate(
  parser: RowParser,
  field: 'intakeAge' | 'currentAge',
  referenceDate: string,
): string | null {
  const cell = parser.readCell(field);
  if (!cell) return null;
  const ageDays = parseAgeDays(cell.text, cell.header);
  return ageDays === null
    ? parser.addNote('Age has no unit or is not readable, so it is left out', cell.text)
    : addDays(referenceDate, -ageDays);
}

function parseBirthDate(parser: RowParser, intakeDate: string): string | null {
  const text = parser.readText('birthDate');
  if (!text)
    return (
      estimateBirthDate(parser, 'intakeAge', intakeDate) ??
      estimateBirthDate(parser, 'currentAge', parser.today)
    );
  const date = parser.readDate('birthDate');
  return date && date <= parser.today
    ? date
    : parser.addNote('Birth date is not a past date, so it is left out', text);
}

export function parseProfile(parser: RowParser, intakeDate: string): ParsedProfile {
  const { sex, sterilised: impliedSterilised } = SEX_ATTRIBUTES[parser.readChoice('sex') ?? 'unknown'];
  const sterilised = parser.readChoice('sterilised') ?? 'unknown';
  const size = parser.readChoice('size') ?? 'unknown';
  return {
    name: parser.readJoinedText('name', ' ', MAX_TEXT_LENGTH),
    species: parser.readRequiredChoice('species'),
    breed: parser.readJoinedText('breed', ' / ', MAX_TEXT_LENGTH),
    colour: parser.readJoinedText('colour', ' / ', MAX_TEXT_LENGTH),
    sex,
    sterilised: sterilised === 'unknown' ? impliedSterilised : sterilised,
    size: size === 'unknown' ? null : size,
    estimatedBirthDate: parseBirthDate(parser, intakeDate),
    microchip: parseMicrochip(parser),
    description: parser.readNotes('description'),
    staffNotes: parser.readNotes('staffNotes'),
  };
}

/** Takes each field from the last of the profiles that has a value for it. */
export function mergeProfiles(earlierProfile: ParsedProfile, laterProfile: ParsedProfile): ParsedProfile {
  const knownEntries = Object.entries(laterProfile).filter(([, value]) => value && value !== 'unknown');
  return { ...earlierProfile, ...Object.fromEntries(knownEntries) };
}
