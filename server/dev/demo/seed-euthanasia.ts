import { recordCremation } from '../../src/modules/euthanasia/cremations.service.ts';
import { receiveDrugBottle, recordDrugLogEntry } from '../../src/modules/euthanasia/drug-ledger.ts';
import { recordEuthanasia } from '../../src/modules/euthanasia/euthanasia.service.ts';
import { recordIntake } from '../../src/modules/intake/intake.service.ts';
import { DEMO_ACCOUNTS } from './demo-accounts.ts';
import { CAT_COATS, DOG_COATS } from './demo-coats.ts';
import { uploadPortrait } from './demo-photos.ts';
import type { DemoShelter } from './demo-shelter.ts';

const KILOGRAMS_PER_MILLILITRE = 4.5;

const PATIENTS = [
  {
    name: 'Barnaby',
    species: 'dog',
    coat: DOG_COATS.cream,
    kilograms: 31,
    daysAgo: 150,
    reason: 'Advanced bone cancer',
    isOwnerRequested: true,
  },
  {
    name: 'Thistle',
    species: 'cat',
    coat: CAT_COATS.brownTabby,
    kilograms: 3.4,
    daysAgo: 96,
    reason: 'Severe injuries from a road accident',
    isOwnerRequested: false,
  },
  {
    name: 'Sarge',
    species: 'dog',
    coat: DOG_COATS.sable,
    kilograms: 27,
    daysAgo: 41,
    reason: 'Heart failure, no longer responding to treatment',
    isOwnerRequested: false,
  },
  {
    name: 'Mabel',
    species: 'cat',
    coat: CAT_COATS.greyTabby,
    kilograms: 2.9,
    daysAgo: 6,
    reason: 'End-stage kidney failure',
    isOwnerRequested: true,
  },
] as const;

export async function seedEuthanasia({ getContext, getDate }: DemoShelter): Promise<void> {
  const receiveBottle = (drug: string, strength: string, lotNumber: string, receivedQuantity: number) =>
    receiveDrugBottle(getContext('vet', { daysAgo: 180 }), {
      drug,
      strength,
      lotNumber,
      receivedQuantity,
      unit: 'mL',
      supplier: 'North Coast Veterinary Supply',
      receivedDate: getDate(-180),
      expiryDate: getDate(410),
    });
  const pentobarbital = receiveBottle('Pentobarbital sodium', '390 mg/mL', 'PB-22914', 100);
  const sedative = receiveBottle('Ketamine', '100 mg/mL', 'KT-70356', 10);

  for (const [index, { name, species, coat, kilograms, daysAgo, ...fields }] of PATIENTS.entries()) {
    const intakeContext = getContext('staff', { daysAgo: fields.isOwnerRequested ? daysAgo : daysAgo + 3 });
    const animal = recordIntake(intakeContext, {
      name,
      species,
      colour: coat.colour,
      intakeType: 'surrender',
      estimatedBirthDate: getDate(-365 * (11 + index)),
      photoKeys: [await uploadPortrait(intakeContext, coat, index)],
    });
    const quantity = Math.ceil(kilograms / KILOGRAMS_PER_MILLILITRE);
    const waste = species === 'dog' ? { wastedQuantity: 0.5, witness: DEMO_ACCOUNTS.staff.name } : {};
    recordEuthanasia(getContext('vet', { daysAgo, time: '15:30' }), animal.id, {
      ...fields,
      date: getDate(-daysAgo),
      time: '15:10',
      method: 'Intravenous injection',
      animalWeightGrams: kilograms * 1000,
      drugs: [
        { bottleId: sedative.id, quantity: quantity / 2 },
        { bottleId: pentobarbital.id, quantity, ...waste },
      ],
    });
    if (daysAgo < 7) continue;
    recordCremation(getContext('vet', { daysAgo: daysAgo - 4 }), animal.id, {
      date: getDate(4 - daysAgo),
      provider: 'Quiet Meadow Pet Crematory',
      areRemainsReturned: fields.isOwnerRequested,
    });
  }
  recordDrugLogEntry(getContext('vet', { daysAgo: 2 }), pentobarbital.id, {
    kind: 'count',
    date: getDate(-2),
    quantity: 84,
    witness: DEMO_ACCOUNTS.admin.name,
  });
}
