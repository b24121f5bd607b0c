import { getControl, getVisibleText, signInToDemoShelter } from '../../../e2e/support/app';
import { SIGNATURE_STROKE } from '../../test-outcomes';
import { defineVideo } from '../support/define-video';

defineVideo(
  {
    id: 'adoption',
    sortOrder: 5,
    title: 'Complete an adoption',
    summary: 'Choose the adopter, sign on the phone and record the payment.',
    audience: 'Adoption coordinators',
    posterStyle: { tone: 'danger', illustration: 'cat-calico' },
  },
  async (recorder, page) => {
    const coordinator = await signInToDemoShelter('coordinator');
    await coordinator.post('/people', {
      name: 'Sam Rivera',
      email: 'sam.rivera@mail.example',
      phone: '(707) 555-0164',
      address: '26 Alder Street\nWillow Creek, CA 95573',
    });
    await recorder.openApp(coordinator);
    await recorder.recordStep('Find the animal who is going home.', async () => {
      await recorder.tapControl(getControl(page, 'Animals', 'tab'));
      await recorder.fillField('Name, ID or microchip', 'Marble');
      await recorder.tapControl(getControl(page, /^Marble.*Adoptable/));
    });
    await recorder.recordStep('Tap Start adoption. It appears once an animal is adoptable.', async () => {
      await recorder.tapControl(getControl(page, 'Start adoption'));
    });
    await recorder.recordStep('Choose the adopter, or add them as a new person.', async () => {
      await recorder.tapControl(getControl(page, /^Adopter:/));
      await recorder.fillField('Name, email or phone', 'Sam Riv');
      await recorder.tapControl(getControl(page, /Sam Rivera/));
    });
    await recorder.recordStep('Check the fee, then continue to the contract.', async () => {
      await recorder.tapControl(getControl(page, 'Continue to contract'));
    });
    await recorder.recordStep('Hand over the phone. The adopter reads the filled-in contract.', async () => {
      await recorder.highlightArea(
        getControl(page, 'Amount to pay', 'heading'),
        getVisibleText(page, /Total to pay/),
      );
      await recorder.tapControl(getControl(page, 'Continue to signature'));
    });
    await recorder.recordStep('They sign with a finger. Nothing is final until they do.', async () => {
      await recorder.drawStroke(getControl(page, /^Signature pad/, 'img'), SIGNATURE_STROKE);
      await recorder.tapControl(getControl(page, 'I agree to sign electronically.', 'checkbox'));
      await recorder.tapControl(getControl(page, 'Sign and complete adoption'));
    });
    await recorder.recordStep('Marble is adopted! Take the phone back and record the payment.', async () => {
      recorder.selectPosterFrame();
      await recorder.tapControl(getControl(page, 'Record payment'));
      await recorder.tapControl(getControl(page, 'Staff: continue'));
      await recorder.tapControl(getControl(page, 'Cash', 'radio'));
      await recorder.tapControl(getControl(page, 'Save'));
    });
    await recorder.recordStep(
      'The contract is filed and emailed, and the kennel is free again.',
      async () => {
        await recorder.highlightArea(
          getVisibleText(page, 'Contract signed'),
          getVisibleText(page, /^Cleaning task/),
        );
      },
    );
  },
);
