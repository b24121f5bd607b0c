import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { getToday } from '../../lib/dates.ts';
import { formatDate } from '../../lib/format.ts';
import type { PdfField } from '../../pdf/blocks.ts';
import { renderPdfDownload } from '../../pdf/render-pdf.ts';
import { SEX_LABELS, SPECIES_LABELS } from '../animals/animal-labels.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import { animals, type Animal } from '../animals/animals.tables.ts';
import { createHistorySections } from './medical-history-sections.ts';

const STERILISED_LABELS = { yes: 'Yes', no: 'No', unknown: 'Not known' };

function listIdentityFields({ organisation }: OrgContext, animal: Animal): PdfField[] {
  return [
    { label: 'Shelter ID', value: animal.shortId },
    { label: 'Species', value: SPECIES_LABELS[animal.species] },
    { label: 'Breed', value: animal.breed },
    { label: 'Colour', value: animal.colour },
    { label: 'Sex', value: SEX_LABELS[animal.sex] },
    { label: 'Spayed or neutered', value: STERILISED_LABELS[animal.sterilised] },
    {
      label: 'Born (estimated)',
      value: animal.estimatedBirthDate && formatDate(organisation, animal.estimatedBirthDate),
    },
    { label: 'Microchip', value: animal.microchip },
  ];
}

export function renderMedicalHistoryPdf(context: OrgContext, animalId: string) {
  const animal = getRecord(context, animals, animalId);
  return renderPdfDownload(context, {
    title: `Medical history of ${getDisplayName(animal)}`,
    subtitle: `As of ${formatDate(context.organisation, getToday(context))}. Please show this record to your vet.`,
    blocks: [
      { type: 'fields', fields: listIdentityFields(context, animal) },
      ...createHistorySections(context, animalId),
    ],
  });
}
