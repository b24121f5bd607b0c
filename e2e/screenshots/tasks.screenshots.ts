import { createOrganisation } from '../../dev/test-api';
import { getControl, getVisibleText, openApp, signInToDemoShelter, test } from '../support/app';
import { saveScreenshot } from '../support/screenshots';

test('task lists', async ({ page }) => {
  await openApp(page, await signInToDemoShelter('vet'), '/tasks');
  await saveScreenshot(page, 'tasks/mine');
  await getVisibleText(page, /^Otis · .*Vet staff$/).click();
  await saveScreenshot(page, 'tasks/detail');
  await getControl(page, 'Edit task').click();
  await saveScreenshot(page, 'tasks/edit');
  await page.goto('/tasks?view=everyone');
  await saveScreenshot(page, 'tasks/everyone');
  await getControl(page, 'Done', 'radio').click();
  await saveScreenshot(page, 'tasks/done');
});

test('workflow', async ({ page }) => {
  await openApp(page, await signInToDemoShelter(), '/tasks?view=workflow');
  await saveScreenshot(page, 'tasks/workflow');
  for (const stepTile of await getControl(page, /^(Hold|Medical): /, 'tab').all()) {
    await stepTile.click();
    const stepName = (await stepTile.innerText()).replace(/[^a-z]/gi, '').toLowerCase();
    await saveScreenshot(page, `tasks/workflow-${stepName}`);
  }
  await getControl(page, 'Edit workflow').click();
  await getControl(page, 'Options for Medical').waitFor();
  await saveScreenshot(page, 'tasks/workflow-setup');
  await getControl(page, 'Options for Medical').click();
  await saveScreenshot(page, 'tasks/workflow-step-options');
  await getControl(page, 'Close').click();
  await getControl(page, /^Intake vaccines/).click();
  await getControl(page, 'Save').waitFor();
  await saveScreenshot(page, 'tasks/workflow-template');
});

test('journey and holds', async ({ page }) => {
  const officer = await signInToDemoShelter('officer');
  const { items } = await officer.get('/animals', { search: 'Juno', scope: 'current' });
  await openApp(page, officer, `/animals/${items[0].id}/tasks`);
  await saveScreenshot(page, 'tasks/animal-tasks');
  await page.goto(`/animals/${items[0].id}`);
  await getVisibleText(page, /^Next: /).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'tasks/journey');
  await getControl(page, 'Release Stray hold').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'tasks/holds');
  await getControl(page, 'Release Stray hold').click();
  await saveScreenshot(page, 'tasks/release-hold');
  await getControl(page, 'Close').click();
  await getControl(page, 'Place hold').click();
  await getControl(page, 'Bite quarantine', 'radio').click();
  await saveScreenshot(page, 'tasks/new-hold');
});

test('no tasks', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/tasks');
  await saveScreenshot(page, 'tasks/empty');
  await getControl(page, 'Workflow', 'tab').click();
  await saveScreenshot(page, 'tasks/workflow-empty');
});
