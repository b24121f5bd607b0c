import { z } from 'zod';
import { addDays } from '../../lib/dates.ts';
import { formatCount, formatDate, formatMoney } from '../../lib/format.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import type { Animal } from '../animals/animals.tables.ts';
import type { Organisation } from '../organisations/organisations.tables.ts';
import type { SignedOutcomeType } from '../outcomes/outcome-types.ts';
import type { Person } from '../people/people.tables.ts';

export const placeholderSchema = z
  .enum([
    'animal_name',
    'animal_details',
    'animal_id',
    'animal_species',
    'animal_breed',
    'animal_sex',
    'animal_colour',
    'animal_birth_date',
    'animal_microchip',
    'person_name',
    'person_details',
    'person_address',
    'person_phone',
    'person_email',
    'organisation_name',
    'organisation_address',
    'organisation_phone',
    'organisation_email',
    'staff_name',
    'date',
    'fee',
    'tax',
    'total',
    'return_period',
    'return_deadline',
  ])
  .meta({ id: 'ContractPlaceholder' });

export type Placeholder = z.output<typeof placeholderSchema>;

type ContractAnimal = Pick<
  Animal,
  'name' | 'shortId' | 'species' | 'breed' | 'sex' | 'colour' | 'estimatedBirthDate' | 'microchip'
>;

/** The values with which a template is filled. */
export interface ContractData {
  organisation: Organisation;
  person: Pick<Person, 'name' | 'address' | 'phone' | 'email'>;
  animals: ContractAnimal[];
  staffName: string;
  date: string;
  feeCents: number;
  taxRatePercent: number;
  taxCents: number;
  returnWindowDays: number | null;
}

const ADOPTION_PLACEHOLDERS: Placeholder[] = ['return_period', 'return_deadline'];
const listFormat = new Intl.ListFormat('en-GB');

export function listPlaceholders(type: SignedOutcomeType): Placeholder[] {
  return placeholderSchema.options.filter(
    (name) => type === 'adoption' || !ADOPTION_PLACEHOLDERS.includes(name),
  );
}

/** "Ink, Ash and A-1044" */
export function formatAnimalNames(animals: Pick<Animal, 'name' | 'shortId'>[]): string {
  return listFormat.format(animals.map(getDisplayName));
}

function joinParts(parts: (string | false | null)[], separator = ', '): string {
  return parts.filter(Boolean).join(separator);
}

function formatAddress(address: string): string {
  return joinParts(address.split(/\s*\n\s*/));
}

function formatSpecies({ species }: ContractAnimal): string {
  return species === 'other' ? 'animal' : species.replace('_', ' ');
}

function describeAnimal(organisation: Organisation, animal: ContractAnimal): string {
  const details = joinParts([
    joinParts([animal.sex !== 'unknown' && animal.sex, formatSpecies(animal)], ' '),
    animal.breed,
    animal.colour,
    animal.estimatedBirthDate && `born about ${formatDate(organisation, animal.estimatedBirthDate)}`,
    animal.microchip && `microchip ${animal.microchip}`,
  ]);
  return `${animal.name ? `${animal.name} (${animal.shortId})` : animal.shortId}: ${details}`;
}

/** Returns the text of each placeholder; null or '' where the records have no value. */
export function getPlaceholderValues(data: ContractData): Record<Placeholder, string | null> {
  const { organisation, person, animals, returnWindowDays } = data;
  const listDistinctValues = (getValue: (animal: ContractAnimal) => string | null) =>
    listFormat.format(new Set(animals.flatMap((animal) => getValue(animal) || [])));

  return {
    animal_name: formatAnimalNames(animals),
    animal_details: animals.map((animal) => describeAnimal(organisation, animal)).join('\n'),
    animal_id: listDistinctValues((animal) => animal.shortId),
    animal_species: listDistinctValues(formatSpecies),
    animal_breed: listDistinctValues((animal) => animal.breed),
    animal_sex: listDistinctValues((animal) => animal.sex),
    animal_colour: listDistinctValues((animal) => animal.colour),
    animal_birth_date: listDistinctValues(
      ({ estimatedBirthDate }) => estimatedBirthDate && formatDate(organisation, estimatedBirthDate),
    ),
    animal_microchip: listDistinctValues((animal) => animal.microchip),
    person_name: person.name,
    person_details: joinParts([person.name, formatAddress(person.address), person.phone, person.email]),
    person_address: formatAddress(person.address),
    person_phone: person.phone,
    person_email: person.email,
    organisation_name: organisation.name,
    organisation_address: formatAddress(organisation.address),
    organisation_phone: organisation.phone,
    organisation_email: organisation.email,
    staff_name: data.staffName,
    date: formatDate(organisation, data.date),
    fee: formatMoney(organisation, data.feeCents),
    tax: formatMoney(organisation, data.taxCents),
    total: formatMoney(organisation, data.feeCents + data.taxCents),
    return_period: returnWindowDays === null ? null : formatCount(returnWindowDays, 'day'),
    return_deadline:
      returnWindowDays === null ? null : formatDate(organisation, addDays(data.date, returnWindowDays)),
  };
}
