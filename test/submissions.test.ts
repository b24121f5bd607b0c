import { millisecondsInHour } from 'date-fns/constants';
import { createSubmissionTracker } from '@/services/api/submissions';

afterEach(() => jest.useRealTimers());

it('reuses the key of a failed action for a retry, but not for the same action an hour later', () => {
  jest.useFakeTimers();
  const { startActionSubmission } = createSubmissionTracker();
  const failAction = () => {
    const submission = startActionSubmission({ quantity: 1 });
    submission?.markFailed();
    return submission?.idempotencyKey;
  };
  const firstKey = failAction();
  expect(failAction()).toBe(firstKey);

  jest.advanceTimersByTime(millisecondsInHour);

  expect(failAction()).not.toBe(firstKey);
});
