import { getControl, signInToDemoShelter } from '../../../e2e/support/app';
import { defineVideo } from '../support/define-video';

const TRIP_DISTANCE = 14;

defineVideo(
  {
    id: 'officer',
    sortOrder: 6,
    title: 'Calls, cases and mileage',
    summary: 'Log a call in the field, turn it into a case and record the trip.',
    audience: 'Humane officers',
    posterStyle: { tone: 'info', illustration: 'dog-red' },
  },
  async (recorder, page) => {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: 40.93952, longitude: -123.63144 });
    await recorder.openApp(await signInToDemoShelter('officer'));
    await recorder.recordStep('Open Officer cases from More to see the open calls.', async () => {
      await recorder.tapControl(getControl(page, 'More', 'tab'));
      await recorder.tapControl(getControl(page, /^Officer cases/));
      recorder.selectPosterFrame();
    });
    await recorder.recordStep('Tap Log call and choose what it is about.', async () => {
      await recorder.tapControl(getControl(page, 'Log call'));
      await recorder.tapControl(getControl(page, 'Cruelty or neglect', 'radio'));
    });
    await recorder.recordStep('Type the address. On the scene, add your position too.', async () => {
      await recorder.fillField('Location', '52 Ferry Road');
      await recorder.tapControl(getControl(page, 'Use my location'));
      await recorder.tapControl(getControl(page, 'Save call'));
    });
    await recorder.recordStep('Resolve a simple call here, or open a case to investigate.', async () => {
      await recorder.tapControl(getControl(page, 'Add to case'));
      await recorder.tapControl(getControl(page, /^Open a new case/));
    });
    await recorder.recordStep(
      'Take in a seized animal from its case, and it gets a court hold.',
      async () => {
        await recorder.highlightArea(getControl(page, 'Take in animal'));
      },
    );
    await recorder.recordStep('Write up each visit. Your notes go into the case report.', async () => {
      await recorder.tapControl(getControl(page, 'Add note'));
      await recorder.fillField('Note', 'One dog in the yard with no water.');
      await recorder.tapControl(getControl(page, 'Save'));
    });
    await recorder.recordStep('Add the trip. It starts from your last odometer reading.', async () => {
      await recorder.tapControl(getControl(page, 'Mileage', 'tab'));
      await recorder.tapControl(getControl(page, 'Add trip'));
      const startReading = await getControl(page, 'Start reading', 'textbox').inputValue();
      await recorder.fillField('End reading', String(Number(startReading) + TRIP_DISTANCE));
      await recorder.tapControl(getControl(page, 'Save trip'));
    });
    await recorder.recordStep('The case report puts everything into one PDF.', async () => {
      await recorder.highlightArea(getControl(page, 'Case report'));
    });
  },
);
