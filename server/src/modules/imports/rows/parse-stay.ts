import type { ClosingOutcomeType, IntakeType } from '../../animals/animal-enums.ts';
import type { Stay } from '../../animals/animals.tables.ts';
import type { PersonRole } from '../../people/people.tables.ts';
import { isAmbiguousDate, parseDateReadings } from '../mapping/parse-date.ts';
import { parseContact, type ParsedPerson } from './parse-person.ts';
import { parseProfile, type ParsedProfile } from './parse-profile.ts';
import { isScientificNotation, RowRejection, type RowParser } from './row-parser.ts';

const MAX_ID_LENGTH = 100;
const MAX_LOCATION_LENGTH = 200;
/** A numeric ID to which a spreadsheet has added digit grouping or a decimal zero. */
const FORMATTED_INTEGER = /^(\d+|[1-9]\d{0,2}(?:[,. ]\d{3})+)(?:[.,]0)?$/;
const DATE_LABELS = { intakeDate: 'Intake date', outcomeDate: 'Outcome date', deceasedDate: 'Date of death' };
const RECIPIENT_ROLES: Partial<Record<ClosingOutcomeType, PersonRole>> = {
  adoption: 'adopter',
  rescue: 'rescue_partner',
  return_to_owner: 'owner',
};

export type StayPeriod = Pick<Stay, 'intakeDate' | 'intakeType' | 'outcomeDate' | 'outcomeType'>;

export interface ParsedStay extends StayPeriod {
  externalId: string | null;
  profile: ParsedProfile;
  foundLocation: string;
  outcomeNotes: string;
  sourcePerson: ParsedPerson | null;
  recipient: ParsedPerson | null;
}

export interface ParsedOutcome extends Pick<ParsedStay, 'outcomeNotes' | 'recipient'> {
  externalId: string;
  outcomeDate: string;
  outcomeType: ClosingOutcomeType;
}

function parseRequiredDate(parser: RowParser, field: keyof typeof DATE_LABELS): string {
  const text = parser.readText(field);
  const date = parser.readDate(field);
  if (date && date <= parser.today) return date;
  if (date) throw new RowRejection(`${DATE_LABELS[field]} is in the future`, text);
  if (isAmbiguousDate(parseDateReadings(text)))
    throw new RowRejection('The order of day and month is not chosen', text);
  throw new RowRejection(`${DATE_LABELS[field]} is ${text ? 'not readable' : 'missing'}`, text);
}

function parseExternalId(parser: RowParser): string | null {
  const text = parser.readText('externalId');
  if (isScientificNotation(text)) throw new RowRejection('Animal ID was rounded by a spreadsheet', text);
  if (text.length > MAX_ID_LENGTH) throw new RowRejection('Animal ID is too long', text);
  const externalId = text.normalize('NFKC').toUpperCase();
  return (FORMATTED_INTEGER.exec(externalId)?.[1]?.replace(/\D/g, '') ?? externalId) || null;
}

function parseIntakeType(parser: RowParser): IntakeType {
  if (parser.readChoice('wasTransferredIn') === 'yes') return 'transfer_in';
  const intakeType = parser.readRequiredChoice('intakeType');
  if (intakeType === 'excluded') throw new RowRejection('Not a shelter stay', parser.readText('intakeType'));
  return intakeType;
}

function parseOutcome(parser: RowParser): Pick<Stay, 'outcomeType' | 'outcomeDate'> {
  const outcomeType = parser.readChoice('outcomeType') ?? 'in_care';
  const hasDeceasedDate = parser.readText('deceasedDate') !== '';
  if (outcomeType === 'excluded')
    throw new RowRejection('Not a shelter stay', parser.readText('outcomeType'));
  if (outcomeType !== 'in_care') {
    const dateField = hasDeceasedDate && !parser.readText('outcomeDate') ? 'deceasedDate' : 'outcomeDate';
    return { outcomeType, outcomeDate: parseRequiredDate(parser, dateField) };
  }
  if (hasDeceasedDate) {
    return {
      outcomeType: parser.readRequiredChoice('wasEuthanised') === 'yes' ? 'euthanasia' : 'died_in_care',
      outcomeDate: parseRequiredDate(parser, 'deceasedDate'),
    };
  }
  if (parser.readChoice('isInCare') === 'no')
    throw new RowRejection('The animal is not in care, but the row has no outcome');
  return { outcomeType: null, outcomeDate: null };
}

function parseRecipient(parser: RowParser, outcomeType: ClosingOutcomeType | null): ParsedPerson | null {
  const role = outcomeType && RECIPIENT_ROLES[outcomeType];
  if (!role) return null;
  const name =
    outcomeType === 'rescue' && parser.readText('recipientOrganisation')
      ? 'recipientOrganisation'
      : 'recipientName';
  return parseContact(
    parser,
    { name, email: 'recipientEmail', phone: 'recipientPhone', address: 'recipientAddress' },
    [role],
  );
}

export function parseOutcomeRow(parser: RowParser): ParsedOutcome {
  const outcomeDate = parseRequiredDate(parser, 'outcomeDate');
  const { outcomeType } = parseOutcome(parser);
  if (!outcomeType)
    throw new RowRejection('This outcome does not end a stay', parser.readText('outcomeType'));
  const externalId = parseExternalId(parser);
  if (!externalId) throw new RowRejection('No animal ID, so the intake cannot be found');
  return {
    externalId,
    outcomeDate,
    outcomeType,
    outcomeNotes: parser.readNotes('outcomeNotes'),
    recipient: parseRecipient(parser, outcomeType),
  };
}

export function parseStayRow(parser: RowParser): ParsedStay {
  const intakeDate = parseRequiredDate(parser, 'intakeDate');
  const intakeType = parseIntakeType(parser);
  const { outcomeType, outcomeDate } = parseOutcome(parser);
  if (outcomeDate && outcomeDate < intakeDate) {
    throw new RowRejection('Outcome date is before the intake date', parser.readText('outcomeDate'));
  }
  return {
    externalId: parseExternalId(parser),
    profile: parseProfile(parser, intakeDate),
    intakeDate,
    intakeType,
    outcomeDate,
    outcomeType,
    foundLocation: parser.readJoinedText('foundLocation', ', ', MAX_LOCATION_LENGTH),
    outcomeNotes: parser.readNotes('outcomeNotes'),
    sourcePerson: parseContact(
      parser,
      { name: 'sourceName', email: 'sourceEmail', phone: 'sourcePhone', address: 'sourceAddress' },
      intakeType === 'surrender' ? ['owner'] : [],
    ),
    recipient: parseRecipient(parser, outcomeType),
  };
}
