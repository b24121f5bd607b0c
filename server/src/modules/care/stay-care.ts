import type { OrgContext } from '../../context.ts';
import type { Stay } from '../animals/animals.tables.ts';
import { cancelStayVetVisits, restoreStayVetVisits } from '../medical/stay-vet-visits.ts';
import { resumeStayMedications, stopStayMedications } from '../medications/medication-state.ts';

/** Stops the animal's medications and cancels its upcoming vet visits when `stay` closes or is voided. */
export function stopAnimalCare(context: OrgContext, stay: Pick<Stay, 'id' | 'animalId'>): void {
  stopStayMedications(context, stay);
  cancelStayVetVisits(context, stay);
}

/** Reverses `stopAnimalCare` when `stay` reopens. */
export function resumeAnimalCare(context: OrgContext, stay: Pick<Stay, 'id' | 'animalId'>): void {
  resumeStayMedications(context, stay);
  restoreStayVetVisits(context, stay);
}
