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
  waitUntilLoaded,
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

test('a litter of three is taken in from one form', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/intake');
  await fillField(page, 'Name', 'Basil');
  await getControl(page, 'Litter', 'tab').click();
  await getControl(page, 'Cat', 'radio').click();
  await getControl(page, 'Add another animal').click();
  await getControl(page, 'Name', 'textbox').last().fill('Sage');

  await getControl(page, 'Save 3 intakes').click();

  await expect(getControl(page, /A-000\d/)).toHaveText([/^Sage/, /^A-0002/, /^Basil/]);
});

test('the profile shows an added photo, age and warning', async ({ page }) => {
  const admin = await createOrganisation();
  const { id } = await createAnimal(admin, { name: 'Biscuit' });
  await openApp(page, admin, `/animals/${id}`);
  await getControl(page, 'Add a photo').click();
  await selectFile(page, 'Gallery', 'assets/icon.png');
  await getControl(page, 'Photo 1').waitFor();
  await fillField(page, 'Age', '2 years');
  await getControl(page, 'Escape risk', 'checkbox').click();

  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, 'A-0001 · Dog · about 2 years')).toBeVisible();
  await expect(getVisibleText(page, 'Escape risk')).toBeVisible();
  await expect(page.getByAltText('Photo 1 of Biscuit')).toBeVisible();
});

test('a corrected intake appears on the timeline', async ({ page }) => {
  const admin = await createOrganisation();
  const { id } = await createAnimal(admin, { name: 'Biscuit' });
  await openApp(page, admin, `/animals/${id}`);
  await getControl(page, /^Edit the intake of/).click();
  await getControl(page, 'Seized', 'radio').click();

  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, 'Intake corrected')).toBeVisible();
});

for (const width of [390, 1440]) {
  test(`at ${width} pt, no request of the animal screen waits for the animal`, async ({ page }) => {
    const admin = await createOrganisation();
    const members = [{ name: 'Ink' }, { name: 'Ash' }];
    const litter = await admin.post('/litters', { species: 'cat', intakeType: 'born', members });
    const animalPath = `/animals/${litter.animals[0].id}`;
    const laterUrls: string[] = [];
    const timelineResponse = page.waitForResponse(/\/timeline/);
    await page.route(`**/api${animalPath}`, async (route) => {
      await timelineResponse;
      page.on('request', (request) => laterUrls.push(request.url()));
      await route.continue();
    });
    await page.setViewportSize({ width, height: 900 });

    await openApp(page, admin, animalPath);

    await expect(getControl(page, /^Ash/)).toBeVisible();
    await waitUntilLoaded(page);
    expect(laterUrls.filter((url) => /\/api\/.*animal/.test(url))).toEqual([]);
  });
}

test('the animal, intake and kennel screens have no serious accessibility violations', async ({ page }) => {
  const admin = await signInToDemoShelter();
  const { items } = await admin.get('/animals', { search: 'Biscuit', scope: 'current' });

  await expectAccessibleScreens(page, admin, ['/animals', `/animals/${items[0].id}`, '/intake', '/kennels']);
});
