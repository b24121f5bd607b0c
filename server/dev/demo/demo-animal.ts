import type { IntakeInput } from '../../src/modules/intake/intake.schemas.ts';
import type { Coat } from './demo-coats.ts';

export interface DemoAnimal extends Omit<IntakeInput, 'species'> {
  coat: Coat;
  ageMonths: number;
  daysInCare: number;
  /** Omitted for an animal that `seedOutcomes` places in a foster home. */
  kennelCode?: string;
  photoCount?: number;
  /** Animals with the same value are littermates. */
  litter?: string;
}
