import { emailSchema } from '../../../http/schemas.ts';
import type { Person } from '../../people/people.tables.ts';
import type { ImportField } from '../mapping/import-fields.ts';
import { isScientificNotation, RowRejection, type RowParser } from './row-parser.ts';

const MAX_NAME_LENGTH = 200;
const MAX_PHONE_LENGTH = 40;
const MAX_ADDRESS_LENGTH = 500;

export type ParsedPerson = Pick<
  Person,
  'name' | 'email' | 'phone' | 'address' | 'roles' | 'notes' | 'isDoNotAdopt'
>;
type ContactFields = Record<'name' | 'email' | 'phone' | 'address', ImportField>;

function parseEmail(parser: RowParser, field: ImportField): string | null {
  const text = parser.readText(field);
  if (!text) return null;
  return (
    emailSchema.safeParse(text).data ?? parser.addNote('Email address is not valid, so it is left out', text)
  );
}

function parsePhone(parser: RowParser, field: ImportField): string | null {
  const text = parser.readText(field);
  if (!text) return null;
  const isValid = text.length <= MAX_PHONE_LENGTH && /\d/.test(text) && !isScientificNotation(text);
  return isValid ? text : parser.addNote('Phone number is not readable, so it is left out', text);
}

/** Returns null when the row has no name in `fields`. */
export function parseContact(
  parser: RowParser,
  fields: ContactFields,
  roles: Person['roles'],
): ParsedPerson | null {
  const name = parser.readJoinedText(fields.name, ' ', MAX_NAME_LENGTH);
  if (!/\p{L}/u.test(name)) return null;
  return {
    name,
    email: parseEmail(parser, fields.email),
    phone: parsePhone(parser, fields.phone),
    address: parser.readJoinedText(fields.address, ', ', MAX_ADDRESS_LENGTH),
    roles,
    notes: '',
    isDoNotAdopt: false,
  };
}

export function parsePersonRow(parser: RowParser): ParsedPerson {
  const roles = new Set(parser.readChoices('roles').filter((role) => role !== 'none'));
  const person = parseContact(parser, { name: 'name', email: 'email', phone: 'phone', address: 'address' }, [
    ...roles,
  ]);
  if (!person) throw new RowRejection('No name');
  if (/^(?:grand |sub)?totals?\b[\s:\d]*$/i.test(person.name))
    throw new RowRejection('This is a totals row', person.name);
  return {
    ...person,
    notes: parser.readNotes('notes'),
    isDoNotAdopt: parser.readChoice('isDoNotAdopt') === 'yes',
  };
}
