import type { RoundAnimal } from '@/services/api';
import { CareCheckBadges, CareChecks } from './CareChecks';
import { DoseStrip } from './DoseStrip';

interface RoundCareProps {
  animal: RoundAnimal;
  isEditable: boolean;
}

/** An animal's doses and routine care for one round. */
export function RoundCare({ animal, isEditable }: RoundCareProps) {
  return (
    <>
      {animal.doses.map((dose) => (
        <DoseStrip key={`${dose.medicationId}${dose.dueAt}`} dose={dose} />
      ))}
      {animal.checks.length > 0 &&
        (isEditable ? <CareChecks animal={animal} /> : <CareCheckBadges checks={animal.checks} />)}
    </>
  );
}
