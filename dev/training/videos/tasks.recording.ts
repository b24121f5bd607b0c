import { getControl, signInToDemoShelter } from '../../../e2e/support/app';
import { defineVideo } from '../support/define-video';

defineVideo(
  {
    id: 'tasks',
    sortOrder: 4,
    title: 'Tasks and workflow',
    summary: 'Tick off your day, hand out work and see where each animal is waiting.',
    audience: 'Everyone',
    posterStyle: { tone: 'tertiary', illustration: 'rabbit-fawn' },
  },
  async (recorder, page) => {
    await recorder.openApp(await signInToDemoShelter('staff'));
    await recorder.recordStep('Tasks lists the work for you and your role, overdue first.', async () => {
      await recorder.tapControl(getControl(page, 'Tasks', 'tab'));
      recorder.selectPosterFrame();
    });
    await recorder.recordStep('Tap the circle when a task is done. Undo brings it back.', async () => {
      await recorder.tapControl(getControl(page, /^Complete /, 'checkbox').first());
      await recorder.highlightArea(getControl(page, 'Undo'));
    });
    await recorder.recordStep('Everyone shows the whole team’s tasks.', async () => {
      await recorder.tapControl(getControl(page, 'Everyone', 'tab'));
    });
    await recorder.recordStep('Tap the plus to add a task of your own.', async () => {
      await recorder.tapControl(getControl(page, 'Add task'));
      await recorder.fillField('What needs doing?', 'Restock the cat litter');
    });
    await recorder.recordStep('Assign it to a colleague and save. They get a notification.', async () => {
      await recorder.tapControl(getControl(page, /^Assigned to: /));
      await recorder.tapControl(getControl(page, /^Jamie Chen/, 'radio'));
      await recorder.tapControl(getControl(page, 'Save task'));
    });
    await recorder.recordStep('Workflow counts the animals at each step of their stay.', async () => {
      await recorder.tapControl(getControl(page, 'Workflow', 'tab'));
      await recorder.highlightArea(getControl(page, /^Intake: /, 'tab'), getControl(page, /^Ready: /, 'tab'));
    });
    await recorder.recordStep('Tap a step to see who has waited longest, and for what.', async () => {
      await recorder.tapControl(getControl(page, /^Medical: /, 'tab'));
    });
    await recorder.recordStep(
      'When a step’s tasks are done, the animal moves to the next step.',
      async () => {
        await recorder.tapControl(getControl(page, /^Otis/));
        await recorder.highlightArea(getControl(page, 'Journey', 'heading'), getControl(page, /^Next: /));
      },
    );
  },
);
