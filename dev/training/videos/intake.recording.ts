import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getControl, getVisibleText, signInToDemoShelter } from '../../../e2e/support/app';
import { defineVideo } from '../support/define-video';

const PHOTO_PATH = path.resolve(__dirname, '../../../server/dev/demo/portraits/dog-golden.svg');

const photo = {
  name: 'photo.svg',
  mimeType: 'image/svg+xml',
  // Without a size, the browser rasterises an SVG at 150 pixels high.
  buffer: Buffer.from(readFileSync(PHOTO_PATH, 'utf8').replace('<svg', '<svg width="1080" height="810"')),
};

defineVideo(
  {
    id: 'intake',
    sortOrder: 2,
    title: 'Take in an animal',
    summary: 'From the front door to a kennel, with a photo and the first tasks.',
    audience: 'Front desk and caretakers',
    posterStyle: { tone: 'success', illustration: 'dog-golden' },
  },
  async (recorder, page) => {
    await recorder.openApp(await signInToDemoShelter('staff'));
    await recorder.recordStep('When an animal arrives, tap Add intake on Home.', async () => {
      await recorder.tapControl(getControl(page, 'Add intake'));
    });
    await recorder.recordStep('Take a photo, or choose one from the gallery.', async () => {
      await recorder.chooseFile(getControl(page, 'Gallery'), photo, getControl(page, 'Photo 1'));
    });
    await recorder.recordStep('Choose the species, how they arrived and their sex.', async () => {
      for (const name of ['Dog', 'Stray', 'Female'])
        await recorder.tapControl(getControl(page, name, 'radio'));
      recorder.selectPosterFrame();
    });
    await recorder.recordStep(
      'Scan or type the microchip. You are told if it is already on record.',
      async () => {
        await recorder.fillField('Microchip', '985112007734160');
      },
    );
    await recorder.recordStep(
      'The first free kennel is chosen for you. Tap it to pick another.',
      async () => {
        await recorder.highlightArea(getControl(page, /^Kennel: /));
      },
    );
    await recorder.recordStep('Add what you know, then save. The rest can wait.', async () => {
      await recorder.fillField('Name', 'Waffles');
      await recorder.fillField('Age', '2 years');
      await recorder.tapControl(getControl(page, 'Save intake'));
    });
    await recorder.recordStep('Waffles now has a record and a shelter ID.', async () => {
      await recorder.highlightArea(getControl(page, 'Waffles', 'heading'), getVisibleText(page, /^A-\d+ · /));
    });
    await recorder.recordStep('Her tasks are created for you. The journey shows what is next.', async () => {
      await recorder.highlightArea(
        getControl(page, /^Next: /),
        getControl(page, /^Complete .*Waffles/, 'checkbox'),
      );
    });
  },
);
