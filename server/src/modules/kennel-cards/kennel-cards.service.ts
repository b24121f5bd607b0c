import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { BusinessRuleError } from '../../http/errors.ts';
import type { Download } from '../../http/route.ts';
import { createPdfDownload } from '../../pdf/render-pdf.ts';
import { animals, type Animal } from '../animals/animals.tables.ts';
import { isActiveKennel, isInWard } from '../kennels/kennels.service.ts';
import { kennels } from '../kennels/kennels.tables.ts';
import { renderKennelCardsPdf } from './kennel-cards-pdf.ts';

/** Bounds the memory of one document, which holds every photo until it is sent. */
const MAX_CARD_COUNT = 500;

async function createDownload(context: OrgContext, title: string, cardAnimals: Animal[]): Promise<Download> {
  return createPdfDownload(title, await renderKennelCardsPdf(context, title, cardAnimals));
}

export function downloadAnimalCard(context: OrgContext, animalId: string): Promise<Download> {
  const animal = getRecord(context, animals, animalId);
  return createDownload(context, `Kennel card ${animal.shortId}`, [animal]);
}

export function downloadWardCards(context: OrgContext, ward: string): Promise<Download> {
  const occupants = context.db
    .select({ animal: animals })
    .from(kennels)
    .innerJoin(animals, eq(animals.kennelId, kennels.id))
    .where(and(isActiveKennel(context), isInWard(ward)))
    .orderBy(kennels.sortKey, animals.sequenceNumber)
    .limit(MAX_CARD_COUNT + 1)
    .all()
    .map((row) => row.animal);
  if (occupants.length === 0) throw new BusinessRuleError('ward_empty', 'There are no animals in this ward.');
  if (occupants.length > MAX_CARD_COUNT) {
    throw new BusinessRuleError(
      'too_many_cards',
      `One file holds up to ${MAX_CARD_COUNT} cards. Split this ward to print them.`,
    );
  }
  return createDownload(context, `Kennel cards ${ward}`.trim(), occupants);
}
