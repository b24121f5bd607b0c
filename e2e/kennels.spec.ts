import { createColleague, createOrganisation } from '../dev/test-api';
import { expect, fillField, getControl, getVisibleText, openApp, test } from './support/app';
import { signContract } from './support/signing';

const DOG = { species: 'dog', intakeType: 'surrender' };

test('acceptance 2: a second animal is refused by an occupied kennel of capacity 1', async ({ page }) => {
  const admin = await createOrganisation();
  const { items: kennels } = await admin.post('/kennel-batches', { kennelCount: 2 });
  await admin.post('/animals', { ...DOG, name: 'Rook', kennelId: kennels[0].id });
  await admin.post('/animals', { ...DOG, name: 'Juno' });
  await openApp(page, admin, '/kennels');

  await getControl(page, /^Kennel K1,/).click();
  await getControl(page, 'Move an animal in').click();
  await getControl(page, /^Juno/).click();

  await expect(getControl(page, 'Kennel full', 'dialog')).toContainText(
    'K1 holds one animal, and Rook is in it.',
  );
  await getControl(page, 'Move here: K2').click();
  await expect(getControl(page, 'Kennel K2, 1 of 1: Juno')).toBeVisible();
  await getControl(page, 'Undo').click();
  await expect(getControl(page, 'Kennel K2, 0 of 1: Free')).toBeVisible();
});

test('an admin adds a ward and edits one of its kennels', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/kennels');
  await getControl(page, 'Add kennels').click();
  await fillField(page, 'Number of kennels', '3');
  await fillField(page, 'Ward', 'Dog ward');
  await getControl(page, 'Add').click();
  await getControl(page, 'Set up kennels').click();
  await getControl(page, 'Edit kennel K1').click();
  await fillField(page, 'Capacity', '2');

  await getControl(page, 'Save').click();

  await expect(getControl(page, /^Edit kennel/)).toHaveText([/Holds 2/, /Holds 1/, /Holds 1/]);
});

test('without kennels, the Kennels tab places an animal and lists its foster home', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/animals', { ...DOG, name: 'Juno' });
  await admin.post('/people', { name: 'Sam Rivera', roles: ['foster'] });
  await openApp(page, await createColleague(admin, 'coordinator'), '/kennels');
  for (const name of ['Start foster', /^Juno/, /^Foster carer:/, /Sam Rivera/, 'Continue to contract']) {
    await getControl(page, name).click();
  }

  await signContract(page);
  await getControl(page, 'Done').click();
  await getControl(page, 'Staff: continue').click();

  await expect(getControl(page, 'Sam Rivera', 'heading')).toBeVisible();
  await expect(getVisibleText(page, '1 of 1 in foster')).toBeVisible();
});
