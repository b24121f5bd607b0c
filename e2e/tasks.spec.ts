import { createColleague, createOrganisation } from '../dev/test-api';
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

const STRAY_BIRD = { name: 'Kiwi', species: 'bird', intakeType: 'stray' };

test('a task added for a volunteer reaches their inbox and is completed from it', async ({ page }) => {
  const admin = await createOrganisation();
  const volunteer = await createColleague(admin, 'volunteer');
  await openApp(page, admin, '/tasks/new');
  await fillField(page, 'What needs doing?', 'Wash bowls');
  await getControl(page, /^Assigned to: /).click();
  await getControl(page, /^Test volunteer/, 'radio').click();
  await getControl(page, 'Save task').click();
  await expect(getVisibleText(page, 'Task added')).toBeVisible();

  await openApp(page, volunteer);
  await getControl(page, 'Notifications, 1 unread').click();
  await getControl(page, /^New task: Wash bowls/).click();
  await getControl(page, 'Mark done').click();

  await expect(getControl(page, 'Reopen')).toBeVisible();
  await expect(getControl(page, 'Edit task')).toHaveCount(0);
});

test('completing the next task on the Journey card moves the animal to the next step', async ({ page }) => {
  const admin = await createOrganisation();
  await admin.post('/animals', STRAY_BIRD);
  await openApp(page, admin, '/tasks?view=workflow');
  await getControl(page, /^Kiwi/).click();

  await getControl(page, 'Complete Intake check and weight · Kiwi', 'checkbox').click();
  await expect(getVisibleText(page, 'Next: Check lost reports')).toBeVisible();
  await getControl(page, 'Back').click();

  await expect(getControl(page, 'Hold: 1', 'tab')).toBeVisible();
});

test('a step is added to the workflow and moved earlier', async ({ page }) => {
  await openApp(page, await createOrganisation(), '/admin/workflow');

  await getControl(page, 'Add step').click();
  await fillField(page, 'Step name', 'Grooming');
  await getControl(page, 'Save').click();
  await getControl(page, 'Options for Grooming').click();
  await getControl(page, 'Move earlier').click();

  await expect(getControl(page, /^(Grooming|Medical)$/, 'heading')).toHaveText(['Grooming', 'Medical']);
});

test('a task added to the workflow is created by the next intake', async ({ page }) => {
  const admin = await createOrganisation();
  await openApp(page, admin, '/admin/workflow');
  await getControl(page, 'Add a task to Medical').click();
  await fillField(page, 'What needs doing?', 'Trim claws');
  await getControl(page, 'Bird', 'checkbox').click();
  await getControl(page, 'Save').click();
  await expect(getControl(page, /^Trim claws/)).toBeVisible();

  await admin.post('/animals', STRAY_BIRD);

  expect((await admin.get('/tasks')).items).toContainEqual(
    expect.objectContaining({ title: 'Trim claws', workflowStep: 'Medical' }),
  );
});

test('a workflow column requests further animals only when it is scrolled to its end', async ({ page }) => {
  const admin = await createOrganisation();
  for (let index = 1; index <= 14; index++)
    await admin.post('/animals', { ...STRAY_BIRD, name: `Kiwi ${index}` });
  await page.setViewportSize({ width: 1440, height: 900 });
  await openApp(page, admin, '/tasks?view=workflow');
  await getVisibleText(page, 'Kiwi 1').hover();
  expect((await page.requests()).filter((request) => request.url().includes('/api/workflow'))).toHaveLength(
    1,
  );

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getVisibleText(page, 'Kiwi 14')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a hold is placed, and released with a reason', async ({ page }) => {
  const admin = await createOrganisation();
  const animal = await admin.post('/animals', STRAY_BIRD);
  await openApp(page, admin, `/animals/${animal.id}`);
  await getControl(page, 'Place hold').click();
  await getControl(page, 'Court hold', 'radio').click();
  await fillField(page, 'Reason', 'Evidence');
  await getControl(page, 'Save').click();

  await getControl(page, 'Release Court hold').click();
  await fillField(page, 'Reason', 'Case dismissed');
  await getControl(page, 'Release hold').click();

  await expect(getVisibleText(page, 'Released: Case dismissed')).toBeVisible();
});

test('the desktop top bar searches while typing and opens a result', async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await openApp(page, await signInToDemoShelter());
  const searchBox = page.getByRole('banner').getByRole('searchbox');

  await searchBox.fill('marb');
  await expect(getVisibleText(page, 'Results for “marb”')).toBeVisible();
  await expect(searchBox).toBeFocused();
  await getControl(page, /^Marble/).click();

  await expect(page).toHaveURL(/\/animals\//);
  await expect(searchBox).toHaveValue('');
});

test('Home, Tasks, More, the inbox and search have no serious accessibility violations', async ({ page }) => {
  const admin = await signInToDemoShelter();
  await expectAccessibleScreens(page, admin, [
    '/',
    '/tasks?view=everyone',
    '/tasks?view=workflow',
    '/more',
    '/notifications',
    '/search?search=ma',
  ]);
});
