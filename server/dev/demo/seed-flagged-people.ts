import { createPerson, setDoNotAdoptFlag } from '../../src/modules/people/people.service.ts';
import type { DemoShelter } from './demo-shelter.ts';

/** Runs after the seeds that choose adopters and fosters at random. */
export function seedFlaggedPeople({ getContext }: DemoShelter): void {
  const context = getContext('coordinator', { daysAgo: 75 });
  const { id } = createPerson(context, { name: 'Dale Corbin', phone: '(530) 555-0198' });
  setDoNotAdoptFlag(context, id, 'A partner rescue reported that he sold an adopted puppy online.');
}
