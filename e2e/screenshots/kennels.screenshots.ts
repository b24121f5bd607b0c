import { createOrganisation } from '../../dev/test-api';
import { SIGNATURE_STROKE } from '../../dev/test-outcomes';
import { getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('kennel board', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/kennels');
  await saveScreenshot(page, 'kennels/board');
  await getControl(page, /^Kennel C1,/).click();
  await saveScreenshot(page, 'kennels/occupants');
  await getControl(page, 'Move an animal in').click();
  await saveScreenshot(page, 'kennels/choose-animal');
  await page.getByRole('dialog').getByText('Smudge').click();
  await getVisibleText(page, 'Free nearby').waitFor();
  await saveScreenshot(page, 'kennels/full');
  await getControl(page, 'Cancel').click();
  await getControl(page, /^Kennel C1,/).click();
  await getControl(page, 'Move Ink').click();
  await saveScreenshot(page, 'kennels/choose-kennel');
});

test('kennel set-up', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/kennels/setup');
  await saveScreenshot(page, 'kennels/setup');
  await getControl(page, 'Edit kennel C9').click();
  await saveScreenshot(page, 'kennels/setup-edit');
  await getControl(page, 'Close').click();
  await getControl(page, 'Add kennels').click();
  await saveScreenshot(page, 'kennels/setup-add');
});

test('no kennels', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/kennels');
  await saveScreenshot(page, 'kennels/empty');
});

test('foster homes', async ({ page }) => {
  const admin = await createOrganisation();
  const createCat = (name: string) => admin.post('/animals', { species: 'cat', intakeType: 'born', name });
  const homes = { 'Aisha Nguyễn': ['Ink', 'Ash', 'Smudge'], 'Sam Rivera': ['Marble'] };
  for (const [signerName, animalNames] of Object.entries(homes)) {
    const { id: personId } = await admin.post('/people', { name: signerName });
    const [animalId, ...additionalAnimalIds] = (await Promise.all(animalNames.map(createCat))).map(
      ({ id }) => id,
    );
    const { contract } = await admin.post('/outcomes', {
      type: 'foster',
      personId,
      animalId,
      additionalAnimalIds,
    });
    await admin.post(`/contracts/${contract.id}/signature`, {
      signerName,
      hasConsented: true,
      strokes: [SIGNATURE_STROKE],
    });
  }
  await createCat('Hazel');
  await openApp(page, admin, '/kennels');
  await saveScreenshot(page, 'kennels/foster-homes');
});
