import { getControl, getVisibleText } from '../../../e2e/support/app';
import { createOrganisation } from '../../test-api';
import { defineVideo } from '../support/define-video';

defineVideo(
  {
    id: 'setup',
    sortOrder: 1,
    title: 'Set up your shelter',
    summary: 'Your address, stray hold, kennels and team, straight from the checklist.',
    audience: 'Admins',
    posterStyle: { tone: 'info', illustration: 'cat-ginger' },
  },
  async (recorder, page) => {
    await recorder.openApp(
      await createOrganisation({
        organisationName: 'Oak Hill Animal Rescue',
        name: 'Alex Moreno',
        email: 'alex@oakhill.example',
        timezone: 'America/New_York',
      }),
    );
    await recorder.recordStep('A new shelter starts with a checklist on Home.', async () => {
      recorder.selectPosterFrame();
      await recorder.highlightArea(
        getControl(page, 'Set up your shelter', 'heading'),
        getControl(page, /^Invite your team/),
      );
    });
    await recorder.recordStep('Add your address. It heads every contract and receipt.', async () => {
      await recorder.tapControl(getControl(page, /^Add your address/));
      await recorder.fillField('Address', '18 Acorn Lane, Oak Hill');
    });
    await recorder.recordStep('Enter the stray hold that your local law sets, then save.', async () => {
      await recorder.fillField('Hold period', '5');
      await recorder.tapControl(getControl(page, 'Save'));
    });
    await recorder.recordStep('Next come your kennels. Foster homes only? Skip this one.', async () => {
      await recorder.tapControl(getControl(page, /^Set up your kennels/));
      await recorder.tapControl(getControl(page, 'Add kennels'));
    });
    await recorder.recordStep('Add a whole ward at once. Each kennel gets its own code.', async () => {
      await recorder.fillField('Number of kennels', '12');
      await recorder.fillField('Ward', 'Dog ward');
      await recorder.tapControl(getControl(page, 'Add'));
    });
    await recorder.recordStep('Back on Home, invite your team by email.', async () => {
      await recorder.tapControl(getControl(page, 'Back'));
      await recorder.tapControl(getControl(page, /^Invite your team/));
      await recorder.tapControl(getControl(page, 'Add user'));
      await recorder.fillField('Full name', 'Ivy Lee');
      await recorder.fillField('Email', 'ivy@oakhill.example');
    });
    await recorder.recordStep('Choose a role. It decides what each person can see and do.', async () => {
      await recorder.tapControl(getControl(page, /^Vet staff/, 'radio'));
      await recorder.tapControl(getControl(page, 'Send invitation'));
      await recorder.tapControl(getControl(page, 'Back'));
    });
    await recorder.recordStep(
      'You are ready for your first intake, or to import your old records.',
      async () => {
        await recorder.highlightArea(
          getControl(page, /^Record your first intake/),
          getVisibleText(page, 'Import from a spreadsheet'),
        );
      },
    );
  },
);
