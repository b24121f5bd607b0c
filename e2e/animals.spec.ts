import { createColleague, createOrganisation, type TestAccount } from '../dev/test-api';
import {
  expect,
  expectAccessibleScreens,
  fillField,
  getControl,
  getVisibleText,
  openApp,
  signInToDemoShelter,
  test,
} from './support/app';
import { selectFile } from './support/files';

function createAnimal(account: TestAccount, fields: object) {
  return account.post('/animals', { species: 'dog', intakeType: 'surrender', ...fields });
}

test('acceptance 1: a new organisation sees the empty state with "Add intake"', async ({ page }) => {
  await openApp(page, await createOrganisation());

  await getControl(page, 'Animals', 'tab').click();

  await expect(getVisibleText(page, 'No animals yet')).toBeVisible();
  await expect(getControl(page, 'Add intake')).toBeVisible();
});

test('acceptance 2: a second animal is refused by an occupied kennel of capacity 1', async ({ page }) => {
  const admin = await createOrganisation();
  const { items: kennels } = await admin.post('/kennel-batches', { kennelCount: 2 });
  await createAnimal(admin, { name: 'Rook', kennelId: kennels[0].id });
  await createAnimal(admin, { name: 'Juno' });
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

test('acceptance 8: a volunteer has no edit controls and no euthanasia action', async ({ page }) => {
  const admin = await createOrganisation();
  const { id } = await createAnimal(admin, { name: 'Biscuit' });
  await openApp(page, admin, `/animals/${id}`);
  await getControl(page, 'More actions').click();
  await expect(getControl(page, 'Record euthanasia')).toBeVisible();

  await openApp(page, await createColleague(admin, 'volunteer'), `/animals/${id}`);

  await expect(getVisibleText(page, 'Surrendered by the owner')).toBeVisible();
  await expect(getControl(page, /edit|add|move|mark|more actions|euthanasia/i)).toHaveCount(0);
});

test('acceptance 10: an offline edit is refused and the list stays viewable', async ({ page, context }) => {
  const admin = await createOrganisation();
  await createAnimal(admin, { name: 'Biscuit' });
  await openApp(page, admin, '/animals');
  await getControl(page, /^Biscuit/).click();
  await expect(getControl(page, 'Edit profile')).toBeVisible();
  await context.setOffline(true);

  await getControl(page, 'Edit profile').click();
  await fillField(page, 'Name', 'Waffles');
  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, 'No connection, not saved')).toBeVisible();
  await getControl(page, 'Back').click();
  await getControl(page, 'Discard').click();
  await getControl(page, 'Back').click();
  await expect(getControl(page, /^Biscuit/)).toBeVisible();
});

test('a full stray intake with photo and kennel takes 11 taps from Home', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/kennels', { code: 'D1' });
  await openApp(page, await createColleague(admin, 'staff'));

  await getControl(page, 'Add intake').click();
  await selectFile(page, 'Gallery', 'assets/icon.png');
  await getControl(page, 'Dog', 'radio').click();
  await getControl(page, 'Female', 'radio').click();
  await fillField(page, 'Name', 'Juno');
  await fillField(page, 'Age', '3 months');
  await getControl(page, 'Husky', 'radio').click();
  await fillField(page, 'Colour', 'Grey and white');
  await getControl(page, 'Small', 'radio').click();
  await expect(getControl(page, 'Photo 1').or(getControl(page, 'Kennel: D1'))).toHaveCount(2);
  await getControl(page, 'Save intake').click();

  await expect(getVisibleText(page, 'A-0001 · Husky · Female · about 3 months')).toBeVisible();
  await expect(getVisibleText(page, 'D1')).toBeVisible();
  await expect(page.getByAltText('Photo 1 of Juno')).toBeVisible();
});

test('a litter of three is taken in from one form and found by search', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/intake');
  await fillField(page, 'Name', 'Basil');
  await getControl(page, 'Litter', 'tab').click();
  await getControl(page, 'Cat', 'radio').click();
  await getControl(page, 'Add another animal').click();
  await getControl(page, 'Name', 'textbox').last().fill('Sage');

  await getControl(page, 'Save 3 intakes').click();

  await expect(getControl(page, /A-000\d/)).toHaveText([/^Sage/, /^A-0002/, /^Basil/]);
  await fillField(page, 'Name, ID or microchip', 'sag');
  await expect(getControl(page, /A-000\d/)).toHaveText([/^Sage/]);
});

test('the profile, photos and intake facts can be corrected', async ({ page }) => {
  const admin = await createOrganisation();
  const { id } = await createAnimal(admin, { name: 'Biscuit' });
  await openApp(page, admin, `/animals/${id}`);

  await getControl(page, 'Add a photo').click();
  await selectFile(page, 'Gallery', 'assets/icon.png');
  await getControl(page, 'Photo 1').waitFor();
  await fillField(page, 'Age', '2 years');
  await getControl(page, 'Escape risk', 'checkbox').click();
  await getControl(page, 'Save').click();
  await getControl(page, /^Edit the intake of/).click();
  await getControl(page, 'Seized', 'radio').click();
  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, 'Intake corrected')).toBeVisible();
  await expect(getVisibleText(page, 'A-0001 · Dog · about 2 years')).toBeVisible();
  expect(await admin.get(`/animals/${id}`)).toMatchObject({
    warnings: ['Escape risk'],
    photoKeys: [expect.any(String)],
  });
});

test('an admin adds and edits kennels, and cannot go below the number in use', async ({ page }) => {
  const admin = await createOrganisation();
  await openApp(page, admin, '/kennels');
  await getControl(page, 'Add kennels').click();
  await fillField(page, 'Number of kennels', '3');
  await fillField(page, 'Ward', 'Dog ward');
  await getControl(page, 'Add').click();
  await getControl(page, 'Set up kennels').click();
  await getControl(page, 'Edit kennel K1').click();
  await fillField(page, 'Capacity', '2');
  await getControl(page, 'Save').click();
  await expect(getVisibleText(page, 'Holds 2')).toBeVisible();
  await getControl(page, 'Change the number of kennels in Dog ward').click();
  await createAnimal(admin, { kennelId: (await admin.get('/kennels')).items[2].id });

  await fillField(page, 'Number of kennels', '0');
  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, '1 kennel is in use, so you need at least 1')).toBeVisible();
});

test('the animal, intake and kennel screens have no serious accessibility violations', async ({ page }) => {
  const admin = await signInToDemoShelter();
  const { items } = await admin.get('/animals', { search: 'Biscuit', scope: 'current' });

  await expectAccessibleScreens(page, admin, ['/animals', `/animals/${items[0].id}`, '/intake', '/kennels']);
});
