import type { StayPeriod } from '../rows/parse-stay.ts';

/** Sorts after every date. */
const OPEN_END_DATE = '9999-12-31';

type Intake = Pick<StayPeriod, 'intakeDate' | 'intakeType'>;
type Outcome = Pick<StayPeriod, 'outcomeDate' | 'outcomeType'>;

export function getEndDate(stay: StayPeriod): string {
  return stay.outcomeDate ?? OPEN_END_DATE;
}

export function hasSameIntake(first: Intake, second: Intake): boolean {
  return first.intakeDate === second.intakeDate && first.intakeType === second.intakeType;
}

export function hasSameOutcome(first: Outcome, second: Outcome): boolean {
  return first.outcomeDate === second.outcomeDate && first.outcomeType === second.outcomeType;
}

export function isSameStay(first: StayPeriod, second: StayPeriod): boolean {
  return hasSameIntake(first, second) && hasSameOutcome(first, second);
}

export function areOverlapping(first: StayPeriod, second: StayPeriod): boolean {
  return first.intakeDate < getEndDate(second) && second.intakeDate < getEndDate(first);
}
