import { createAnimal, createLitter, createStay, type Animal } from '@/services/api';
import { uploadPhotos } from '@/services/api/photo-uploads';
import type { IntakeFormOutput } from './intake-form';

export interface IntakeRequest {
  values: IntakeFormOutput;
  kennelId: string | null;
  isLitter: boolean;
  returningAnimal: Animal | undefined;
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
      colour: member.colour || undefined,
      kennelId: member.kennel?.id,
      photoKeys: await uploadPhotos(member.photos),
    })),
  );
  return (await createLitter({ body: { ...fields, kennelId, members: memberBodies }, headers })).data;
}

/** New photos go before the stored ones, because they show the animal as it is now. */
async function sendReintake({ values, kennelId, headers }: IntakeRequest, animal: Animal) {
  const { intakeType, intakeDate, foundLocation, sourcePersonId, isDeadOnArrival, photos } = values;
  const photoKeys = [...(await uploadPhotos(photos)), ...animal.photoKeys];
  const profile = photos.length > 0 ? { photoKeys } : undefined;
  const body = { intakeType, intakeDate, foundLocation, sourcePersonId, isDeadOnArrival, kennelId, profile };
  return (await createStay({ path: { id: animal.id }, body, headers })).data;
}

/** Uploads the form's photos, then records the intake. Resolves to the new animal, litter or stay. */
export async function sendIntake(request: IntakeRequest) {
  if (request.returningAnimal) return sendReintake(request, request.returningAnimal);
  return request.isLitter ? sendLitter(request) : sendNewAnimal(request);
}
