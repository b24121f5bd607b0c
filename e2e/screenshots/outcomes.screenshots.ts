import { createOrganisation } from '../../dev/test-api';
import { completeOutcome, startOutcome } from '../../dev/test-outcomes';
import { expect, getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';
import { drawSignature, signContract } from '../support/signing';

test('outcome lists', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/outcomes');
  await saveScreenshot(page, 'outcomes/list-pending');
  await getControl(page, /^In foster/, 'tab').click();
  await saveScreenshot(page, 'outcomes/list-fosters');
  await getControl(page, 'Completed', 'tab').click();
  await saveScreenshot(page, 'outcomes/list-completed');
  await getControl(page, 'Start an outcome').click();
  await saveScreenshot(page, 'outcomes/list-start');
});

test('outcome details', async ({ page }) => {
  const admin = await signInToDemoShelter();
  for (const [view, type] of [
    ['pending', 'adoption'],
    ['fostering', 'foster'],
    ['completed', 'adoption'],
  ]) {
    const [outcome] = (await admin.get('/outcomes', { view, type })).items;
    await openApp(page, admin, `/outcomes/${outcome.id}`);
    await saveScreenshot(page, `outcomes/detail-${view}`);
  }
  const [foster] = (await admin.get('/outcomes', { view: 'fostering' })).items;
  await page.goto(`/animals/${foster.animal.id}?tab=outcomes`);
  await getControl(page, 'Void the latest outcome').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'outcomes/animal-tab');
  await getControl(page, 'Profile', 'tab').click();
  await getControl(page, 'End foster').click();
  await saveScreenshot(page, 'outcomes/end-foster');
});

test('outcome forms', async ({ page }) => {
  const admin = await signInToDemoShelter();
  const [animal] = (await admin.get('/animals', { search: 'Marble', status: 'adoptable' })).items;
  for (const type of ['adoption', 'foster', 'died_in_care']) {
    await openApp(page, admin, `/animals/${animal.id}/outcomes/${type}`);
    await saveScreenshot(page, `outcomes/form-${type}`);
  }
});

test('signing', async ({ page }) => {
  const admin = await signInToDemoShelter();
  const [pending] = (await admin.get('/outcomes', { view: 'pending' })).items;
  await openApp(page, admin, `/outcomes/${pending.id}/sign`);
  await saveScreenshot(page, 'outcomes/signing-contract');
  await getControl(page, 'Continue to signature').click();
  await getControl(page, 'Sign and complete adoption').click();
  await saveScreenshot(page, 'outcomes/signing-invalid');
  await getControl(page, 'I agree to sign electronically.', 'checkbox').click();
  await drawSignature(page);
  await saveScreenshot(page, 'outcomes/signing-signature');

  const [adoption] = (await admin.get('/outcomes', { view: 'completed', type: 'adoption' })).items;
  await page.goto(`/outcomes/${adoption.id}/sign`);
  await saveScreenshot(page, 'outcomes/signing-locked');
  await getControl(page, 'Staff: continue').click();
  await saveScreenshot(page, 'outcomes/signing-complete-paid');
});

test('held signature', async ({ page, context }) => {
  const admin = await createOrganisation();
  const outcome = await startOutcome(admin, { feeCents: 8500 });
  await openApp(page, admin, `/outcomes/${outcome.id}/sign`);
  await expect(getControl(page, 'Continue to signature')).toBeVisible();
  await context.setOffline(true);
  await signContract(page);
  await saveScreenshot(page, 'outcomes/held-offline');
  await getControl(page, 'Done').click();
  await getControl(page, 'Staff: continue').click();
  await admin.post(`/animals/${outcome.animal.id}/holds`, {
    kind: 'medical',
    reason: 'Coughing',
  });
  await context.setOffline(false);
  await expect(getVisibleText(page, 'Signature not accepted')).toBeVisible();
  await saveScreenshot(page, 'outcomes/held-banner');
  await getControl(page, 'Review').click();
  await saveScreenshot(page, 'outcomes/held-refused');
});

test('completion', async ({ page }) => {
  const admin = await createOrganisation();
  await openApp(page, admin, `/outcomes/${(await completeOutcome(admin, { feeCents: 8500 })).id}/sign`);
  await saveScreenshot(page, 'outcomes/signing-complete');
  await getControl(page, 'Done').click();
  await saveScreenshot(page, 'outcomes/signing-hand-back');
});

test('no outcomes', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/outcomes');
  await saveScreenshot(page, 'outcomes/list-empty');
});

test('adoption return', async ({ page }) => {
  const admin = await createOrganisation();
  const { animal, contract } = await completeOutcome(admin, { feeCents: 8500 });
  await admin.post(`/invoices/${contract.invoiceId}/payments`, { amountCents: 8500, method: 'card' });
  await openApp(page, admin, `/animals/${animal.id}/adoption-return`);
  await saveScreenshot(page, 'outcomes/return');
  await getControl(page, 'Bring back into care').click();
  await saveScreenshot(page, 'outcomes/return-refund');
});

test('contract templates', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/admin/contract-templates');
  await saveScreenshot(page, 'outcomes/templates');
  await getControl(page, /Adoption agreement/).click();
  await saveScreenshot(page, 'outcomes/templates-editor');
  const previewTab = getControl(page, 'Preview', 'tab');
  if (await previewTab.isVisible()) {
    await previewTab.click();
    await saveScreenshot(page, 'outcomes/templates-preview');
  }
  await getControl(page, 'Insert placeholder').click();
  await saveScreenshot(page, 'outcomes/templates-placeholders');
});
