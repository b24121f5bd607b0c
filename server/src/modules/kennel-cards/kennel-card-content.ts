import { parseISO } from 'date-fns/parseISO';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { getToday } from '../../lib/dates.ts';
import { formatDate } from '../../lib/format.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import type { Animal } from '../animals/animals.tables.ts';
import { listActiveHolds } from '../holds/active-holds.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { SEX_LABELS, SPECIES_LABELS, TRI_STATE_LABELS } from '../animals/animal-labels.ts';

/** The text of one card. Visitors read it, so it has no staff notes, hold reason, person or whole microchip. */
export interface KennelCardContent {
  name: string;
  subtitle: string;
  kennelCode: string;
  availability: string;
  facts: { label: string; value: string }[];
  diet: string;
  warnings: string;
  description: string;
  url: string;
}

function describeAvailability(context: OrgContext, animal: Animal): string {
  if (listActiveHolds(context, animal.id).length > 0) return 'On hold';
  return animal.status === 'adoptable' ? 'Ready for adoption' : '';
}

function describeAge(birthDate: string | null, today: string): string {
  if (!birthDate) return 'Unknown';
  if (birthDate >= today) return 'Newborn';
  // date-fns corrects for the server's daylight saving, so it needs the local midnights that parseISO returns.
  return `About ${formatDistanceStrict(parseISO(today), parseISO(birthDate), { roundingMethod: 'floor' })}`;
}

function listFacts(context: OrgContext, animal: Animal): KennelCardContent['facts'] {
  const { estimatedBirthDate, latestIntakeDate } = animal;
  return [
    { label: 'Sex', value: SEX_LABELS[animal.sex] },
    { label: 'Age', value: describeAge(estimatedBirthDate, getToday(context)) },
    { label: 'Colour', value: animal.colour || 'Unknown' },
    { label: 'Arrived', value: latestIntakeDate ? formatDate(context.organisation, latestIntakeDate) : '–' },
    { label: 'Sterilised', value: TRI_STATE_LABELS[animal.sterilised] },
    {
      label: 'Microchip',
      value: animal.microchip ? `Ends in ${animal.microchip.slice(-4)}` : 'None recorded',
    },
    { label: 'Good with dogs', value: TRI_STATE_LABELS[animal.goodWithDogs] },
    { label: 'Good with cats', value: TRI_STATE_LABELS[animal.goodWithCats] },
    { label: 'Good with children', value: TRI_STATE_LABELS[animal.goodWithChildren] },
  ];
}

export function getKennelCardContent(context: OrgContext, animal: Animal): KennelCardContent {
  return {
    name: getDisplayName(animal),
    subtitle: [animal.shortId, SPECIES_LABELS[animal.species], animal.breed].filter(Boolean).join(' · '),
    kennelCode: animal.kennelId ? getRecord(context, kennels, animal.kennelId).code : '',
    availability: describeAvailability(context, animal),
    facts: listFacts(context, animal),
    diet: animal.diet,
    warnings: animal.warnings.join(' · '),
    description: animal.description,
    url: `${context.publicUrl}/animals/${animal.id}`,
  };
}
