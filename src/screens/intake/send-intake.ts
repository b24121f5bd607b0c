import { createAnimal, createLitter, createStay } from '@/services/api';
import { uploadPhotos } from '@/services/api/photo-uploads';
import type { IntakeFormOutput } from './intake-form';

interface IntakeRequest {
  values: IntakeFormOutput;
  kennelId: string | null;
  isLitter: boolean;
  /** Empty for an animal that has no record yet. */
  returningAnimalId: string;
  headers?: Record<string, string>;
}

async function sendNewAnimal({
  values: { photos, members, kennel, ...fields },
  kennelId,
  headers,
}: IntakeRequest) {
  const body = { ...fields, kennelId, photoKeys: await uploadPhotos(photos) };
  return (await createAnimal({ body, headers })).data;
}

async function sendLitter({
  values: { photos, members, kennel, name, microchip, ...fields },
  kennelId,
  headers,
}: IntakeRequest) {
  const memberBodies = await Promise.all(
    members.map(async (member) => ({
      name: member.name,
      sex: member.sex,
      microchip: member.microchip,
      colour: member.colour || undefined,
      kennelId: member.kennel?.id,
      photoKeys: await uploadPhotos(member.photos),
    })),
  );
  return (await createLitter({ body: { ...fields, kennelId, members: memberBodies }, headers })).data;
}

async function sendReintake({ values, kennelId, returningAnimalId, headers }: IntakeRequest) {
  const { intakeType, intakeDate, foundLocation, sourcePersonId, isDeadOnArrival } = values;
  const photoKeys = await uploadPhotos(values.photos);
  const body = {
    intakeType,
    intakeDate,
    foundLocation,
    sourcePersonId,
    isDeadOnArrival,
    seizure: values.seizure,
    kennelId,
    photoKeys,
  };
  return (await createStay({ path: { id: returningAnimalId }, body, headers })).data;
}

/** Uploads the form's photos, then records the intake. Resolves to the new animal, litter or stay. */
export async function sendIntake(request: IntakeRequest) {
  if (request.returningAnimalId) return sendReintake(request);
  return request.isLitter ? sendLitter(request) : sendNewAnimal(request);
}
