import type { OrgContext } from '../../context.ts';
import type { Animal } from '../animals/animals.tables.ts';
import { formatAnimalNames } from '../contract-templates/placeholders.ts';
import { enqueueEmail } from '../messages/outbox.service.ts';
import type { Person } from '../people/people.tables.ts';
import type { Contract } from './contracts.tables.ts';

interface SignedCopy {
  contract: Contract;
  person: Person;
  animals: Animal[];
  pdfKey: string;
}

/** Queues the signed contract, with the medical histories for an adopter. Returns the address, or null if nothing was queued. */
export function enqueueSignedCopy(
  context: OrgContext,
  { contract, person, animals, pdfKey }: SignedCopy,
): string | null {
  if (!person.email) return null;
  const names = formatAnimalNames(animals);
  const isAdoption = contract.type === 'adoption';
  const medicalHistories = animals.map(({ id }) => ({ type: 'medical_history' as const, animalId: id }));
  const isQueued = enqueueEmail(context, {
    to: person.email,
    subject: isAdoption ? `Welcome home, ${names}` : `Your signed agreement for ${names}`,
    paragraphs: [
      `Hello ${person.name},`,
      isAdoption
        ? `Thank you for giving ${names} a home. Your signed agreement and the medical history are attached. Please take the history to your first vet visit.`
        : `Thank you. Your signed agreement for ${names} is attached, to keep for your records.`,
      `If you have any questions, everyone at ${context.organisation.name} is glad to help.`,
    ],
    attachments: [{ type: 'file', key: pdfKey }, ...(isAdoption ? medicalHistories : [])],
  });
  return isQueued ? person.email : null;
}
