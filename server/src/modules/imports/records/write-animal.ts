import type { OrgContext } from '../../../context.ts';
import { insertRow } from '../../../db/insert-row.ts';
import { updateRecord } from '../../../db/records.ts';
import type { AnimalStatus } from '../../animals/animal-enums.ts';
import { getOutcomeStatus } from '../../animals/animal-status.ts';
import { insertAnimalRecord } from '../../animals/animals.service.ts';
import { animals, stays } from '../../animals/animals.tables.ts';
import { listValidStays } from '../../animals/stays.service.ts';
import { importFingerprints } from '../fingerprints.tables.ts';
import type { ParsedProfile } from '../rows/parse-profile.ts';
import type { StayPeriod } from '../rows/parse-stay.ts';
import type { AnimalIdentity } from './find-stored-animal.ts';

export function getStatusAfter(stay: StayPeriod): AnimalStatus {
  return stay.outcomeType ? getOutcomeStatus(stay.outcomeType) : 'in_care';
}

export function insertImportedAnimal(
  context: OrgContext,
  identity: AnimalIdentity,
  profile: ParsedProfile,
  latestStay: StayPeriod,
): string {
  const animal = insertAnimalRecord(context, {
    ...profile,
    externalId: 'externalId' in identity ? identity.externalId : null,
    status: getStatusAfter(latestStay),
    latestIntakeDate: latestStay.intakeDate,
  });
  if ('fingerprint' in identity)
    insertRow(context.db, importFingerprints, { ...identity, orgId: context.orgId, animalId: animal.id });
  return animal.id;
}

/** Updates what a stored animal derives from its latest stays, after the stays `importedStayIds` were written. */
export function refreshStoredAnimal(context: OrgContext, animalId: string, importedStayIds: string[]): void {
  const [latestStay, previousStay] = importedStayIds.length > 0 ? listValidStays(context, animalId) : [];
  if (!latestStay) return;
  if (previousStay)
    updateRecord(context, stays, latestStay.id, { previousStatus: getStatusAfter(previousStay) });
  if (!importedStayIds.includes(latestStay.id)) return;
  updateRecord(context, animals, animalId, {
    status: getStatusAfter(latestStay),
    latestIntakeDate: latestStay.intakeDate,
    archivedAt: null,
  });
}
