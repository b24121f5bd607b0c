import { getControl, getVisibleText, signInToDemoShelter } from '../../../e2e/support/app';
import { defineVideo } from '../support/define-video';

defineVideo(
  {
    id: 'rounds',
    sortOrder: 3,
    title: 'Rounds and medication',
    summary: 'Feed, clean and give doses kennel by kennel, and tell the vet what you notice.',
    audience: 'Caretakers and vet staff',
    posterStyle: { tone: 'warning', illustration: 'dog-beagle' },
  },
  async (recorder, page) => {
    await recorder.openApp(await signInToDemoShelter('staff'));
    await recorder.recordStep('Open the morning or evening rounds from Home.', async () => {
      await recorder.tapControl(getControl(page, /^(Start|Continue) rounds/));
    });
    await recorder.recordStep('Choose your ward. Each animal shows its diet and warnings.', async () => {
      await recorder.tapControl(getControl(page, /^Dog ward/, 'radio'));
      recorder.selectPosterFrame();
    });
    await recorder.recordStep('Tick as you go. Colleagues see it on their own phones.', async () => {
      await recorder.tapControl(getControl(page, 'Fed: Juno', 'checkbox'));
      await recorder.tapControl(getControl(page, 'Cleaned: Juno', 'checkbox'));
    });
    await recorder.recordStep('Tap Give to record a dose, with your name and the time.', async () => {
      await recorder.tapControl(getControl(page, /^Give Amoxicillin.* to Biscuit/));
      await recorder.highlightArea(getControl(page, /^Amoxicillin/));
    });
    await recorder.recordStep('Noticed something? Send a concern, and the vet gets a task.', async () => {
      await recorder.tapControl(getControl(page, 'Add a note or concern for Biscuit'));
      await recorder.tapControl(getControl(page, 'Concern for the vet', 'radio'));
      await recorder.fillField('What did you notice?', 'Licking his sore paw');
      await recorder.tapControl(getControl(page, 'Send to the vet'));
    });
    await recorder.recordStep('Fed everyone? One tap marks the rest of the ward.', async () => {
      await recorder.tapControl(getControl(page, 'Mark the rest of Dog ward fed'));
    });
    await recorder.recordStep('Doses lists all the medication in this round.', async () => {
      await recorder.tapControl(getControl(page, /^Doses/, 'radio'));
    });
    await recorder.recordStep('If a dose was skipped or refused, tap its name and say so.', async () => {
      await recorder.tapControl(getControl(page, /^Eye ointment/));
      await recorder.tapControl(getControl(page, 'Refused', 'radio'));
      await recorder.tapControl(getControl(page, 'Record dose'));
    });
    await recorder.recordStep('The top of the screen shows how much of the round is left.', async () => {
      await recorder.highlightArea(
        getVisibleText(page, /^\d+ of \d+ animals$/),
        getVisibleText(page, /^\w+ doses? due$/),
      );
    });
  },
);
