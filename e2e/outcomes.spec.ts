import { createOrganisation } from '../dev/test-api';
import { completeOutcome, createAdoptionRecords, startOutcome } from '../dev/test-outcomes';
import {
  expect,
  fillField,
  findAccessibilityViolations,
  getControl,
  getVisibleText,
  openApp,
  test,
} from './support/app';
import { drawSignature, signContract } from './support/signing';

test('acceptance 3: an adoption without a signature leaves the animal adoptable', async ({ page }) => {
  const admin = await createOrganisation();
  const { animal } = await createAdoptionRecords(admin);
  await openApp(page, admin, `/animals/${animal.id}`);
  for (const name of [
    'Start adoption',
    /^Adopter:/,
    /Sam Rivera/,
    'Continue to contract',
    'Continue to signature',
  ]) {
    await getControl(page, name).click();
  }

  await getControl(page, 'Sign and complete adoption').click();

  await expect(getVisibleText(page, 'Draw your signature in the box')).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await getControl(page, 'Back').click();
  await page.goBack();
  await getControl(page, 'Staff: leave unsigned').click();
  await expect(getVisibleText(page, 'Waiting for a signature')).toBeVisible();
  await expect(getVisibleText(page, 'Adoptable')).toBeVisible();
  expect((await admin.get(`/animals/${animal.id}`)).status).toBe('adoptable');
});

test('acceptance 4: nine taps and a signature adopt the animal, free its kennel and file the PDF', async ({
  page,
}) => {
  const admin = await createOrganisation();
  const { kennel } = await createAdoptionRecords(admin, { adoptionFeeCents: 8500 });
  await openApp(page, admin);

  await getControl(page, 'Animals', 'tab').tap();
  for (const name of [
    /^Marble.*Adoptable/,
    'Start adoption',
    /^Adopter:/,
    /Sam Rivera/,
    'Continue to contract',
  ]) {
    await getControl(page, name).tap();
  }
  await expect(getVisibleText(page, 'Total to pay: $85.00')).toBeVisible();
  await signContract(page);

  for (const text of [
    'Marble is going home',
    'Going-home pack on its way',
    'Kennel C2 is free',
    'Record payment',
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await getControl(page, 'Done').tap();
  await getControl(page, 'Staff: continue').tap();
  await expect(getVisibleText(page, 'Adopted')).toBeVisible();
  await getControl(page, 'Files', 'tab').tap();
  await expect(getVisibleText(page, 'Adoption agreement - Marble.pdf')).toBeVisible();
  expect((await admin.get(`/kennels/${kennel.id}`)).occupants).toEqual([]);
});

test('a vertical stroke from the edge draws its whole length and scrolls nothing on a short screen', async ({
  page,
}) => {
  const admin = await createOrganisation();
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, admin, `/outcomes/${(await startOutcome(admin)).id}/sign`);
  await getControl(page, 'Continue to signature').click();
  const summaryBox = await getVisibleText(page, 'Adoption of Marble').boundingBox();

  await drawSignature(
    page,
    Array.from({ length: 16 }, (_, index) => ({ x: 0.5, y: 0.95 - index * 0.06 })),
  );

  const strokeBox = await getControl(page, 'Signature pad', 'img').locator('path').boundingBox();
  expect(strokeBox?.height).toBeGreaterThan(90);
  expect(await getVisibleText(page, 'Adoption of Marble').boundingBox()).toEqual(summaryBox);
});

test('one signature fosters a litter', async ({ page }) => {
  const admin = await createOrganisation();
  const person = await admin.post('/people', { name: 'Sam Rivera' });
  const litter = await admin.post('/litters', {
    species: 'cat',
    intakeType: 'born',
    members: [{ name: 'Ink' }, { name: 'Ash' }],
  });
  await openApp(page, admin, `/animals/${litter.animals[0].id}/outcomes/foster?personId=${person.id}`);

  await getControl(page, 'Add littermate').click();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await getControl(page, 'Continue to contract').click();
  await signContract(page);
  await expect(getVisibleText(page, '2 animals have a foster home')).toBeVisible();
});

test('ending a foster brings the animal back into care', async ({ page }) => {
  const admin = await createOrganisation();
  await completeOutcome(admin, { type: 'foster' });
  await openApp(page, admin, '/outcomes?view=fostering');
  expect(await findAccessibilityViolations(page)).toEqual([]);

  for (const name of [/^Marble/, 'End foster', 'Bring back into care']) await getControl(page, name).click();

  await expect(getVisibleText(page, 'Marble is back in your care')).toBeVisible();
});

test('a transfer suggests rescue partners, and a search finds anyone', async ({ page }) => {
  const admin = await createOrganisation();
  const { animal } = await createAdoptionRecords(admin);
  await admin.post('/people', { name: 'Valley Cat Rescue', roles: ['rescue_partner'] });
  await openApp(page, admin, `/animals/${animal.id}/outcomes/rescue`);

  await getControl(page, /^Rescue partner:/).click();

  await expect(getControl(page, /Valley Cat Rescue/)).toBeVisible();
  await expect(getControl(page, /Sam Rivera/)).toBeHidden();
  await fillField(page, 'Name, email or phone', 'Sam');
  await expect(getControl(page, /Sam Rivera/)).toBeVisible();
});

test('a return within the contract period offers a refund', async ({ page }) => {
  const admin = await createOrganisation();
  const { id, animal, contract } = await completeOutcome(admin, { feeCents: 8500 });
  await admin.post(`/invoices/${contract.invoiceId}/payments`, { amountCents: 8500, method: 'card' });
  await openApp(page, admin, `/outcomes/${id}`);
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await getControl(page, 'Record a return').click();
  await getControl(page, 'Bring back into care').click();
  await getControl(page, 'Record refund').click();
  await getControl(page, 'Save').click();

  await expect(getVisibleText(page, 'Refund of $85.00 recorded')).toBeVisible();
  expect(await admin.get(`/animals/${animal.id}`)).toMatchObject({
    status: 'in_care',
    intakeType: 'adoption_return',
  });
});

test('an admin voids a loss that was recorded by mistake', async ({ page }) => {
  const admin = await createOrganisation();
  const { animal } = await createAdoptionRecords(admin);
  await openApp(page, admin, `/animals/${animal.id}?tab=outcomes`);
  for (const name of ['More actions', /ost in care/, 'Record as missing', 'Record'])
    await getControl(page, name).click();
  await expect(getVisibleText(page, 'Missing')).toBeVisible();

  await getControl(page, 'Void the latest outcome').click();
  await fillField(page, 'Reason', 'Wrong cat');
  await getControl(page, 'Void outcome').click();

  await expect(getVisibleText(page, 'In care')).toBeVisible();
});

test('an admin voids an intake that was entered twice', async ({ page }) => {
  const admin = await createOrganisation();
  const { animal } = await createAdoptionRecords(admin);
  await openApp(page, admin, `/animals/${animal.id}?tab=outcomes`);

  await getControl(page, 'Void a mistaken intake').click();
  await fillField(page, 'Reason', 'Entered twice');
  await getControl(page, 'Void intake').click();

  await expect(getVisibleText(page, 'Voided')).toBeVisible();
});

test('a new default template is used for the next contract', async ({ page }) => {
  const admin = await createOrganisation();
  await page.setViewportSize({ width: 1440, height: 900 });
  await openApp(page, admin, '/admin/contract-templates');
  await getControl(page, 'Add a template: Return to owner').click();
  await fillField(page, 'Title', 'Short reclaim form');
  await fillField(page, 'Contract text', 'I collected {{pet}}.');
  await expect(getVisibleText(page, 'We cannot fill these in')).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await fillField(page, 'Contract text', 'I collected {{animal_name}}.');
  await getControl(page, 'Use by default', 'switch').click();
  await getControl(page, 'Save').click();
  await expect(getVisibleText(page, 'Template saved')).toBeVisible();

  await page.goto(`/outcomes/${(await startOutcome(admin, { type: 'return_to_owner' })).id}/sign`);
  await expect(getVisibleText(page, 'I collected Marble.')).toBeVisible();
});

test('a desktop signer sees no sidebar and signs with the mouse', async ({ page }) => {
  const admin = await createOrganisation();
  await page.setViewportSize({ width: 1440, height: 900 });
  await openApp(page, admin, `/outcomes/${(await startOutcome(admin, { type: 'rescue' })).id}`);
  await expect(page.getByRole('navigation')).toBeVisible();
  await getControl(page, 'Sign now').click();
  await getControl(page, 'Continue to signature').click();
  await expect(page.getByRole('navigation')).toHaveCount(0);

  await fillField(page, 'Your full name', 'Ольга Петрова');
  const pad = getControl(page, 'Signature pad', 'img');
  await pad.dragTo(pad, { sourcePosition: { x: 40, y: 100 }, targetPosition: { x: 300, y: 40 } });
  await getControl(page, 'I agree to sign electronically.', 'checkbox').click();
  await getControl(page, 'Sign and complete transfer').click();

  await expect(getVisibleText(page, 'Marble has a rescue place')).toBeVisible();
});
