import { millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'expo-crypto';

/** After a failed action, the same action counts as a retry for this long, and later as a new one. */
const ACTION_RETRY_WINDOW_MS = 5 * millisecondsInMinute;

interface Attempt {
  idempotencyKey: string;
  /** Undefined while the request is in progress. */
  failureTime?: number;
}

/** Of any write. Each refreshes the screen, which then shows whether an earlier action took effect. */
let lastSuccessTime = 0;

/**
 * Issues idempotency keys. A retry reuses the key of the failed attempt, which the server may have saved.
 * Starting a submission that is already in progress returns undefined.
 */
export function createSubmissionTracker() {
  const attempts = new Map<string, Attempt>();

  function startSubmission(id: string, minFailureTime: number) {
    const previous = attempts.get(id);
    if (previous && previous.failureTime === undefined) return undefined;
    const isRetry = previous?.failureTime !== undefined && previous.failureTime > minFailureTime;
    const idempotencyKey = isRetry ? previous.idempotencyKey : randomUUID();
    attempts.set(id, { idempotencyKey });
    return {
      idempotencyKey,
      markSaved() {
        attempts.delete(id);
        lastSuccessTime = Date.now();
      },
      markFailed() {
        attempts.set(id, { idempotencyKey, failureTime: Date.now() });
      },
    };
  }

  return {
    /** A form keeps its key until it is saved, even if it is edited between attempts. */
    startFormSubmission: () => startSubmission('form', 0),
    startActionSubmission: (variables: unknown) =>
      startSubmission(
        JSON.stringify(variables),
        Math.max(lastSuccessTime, Date.now() - ACTION_RETRY_WINDOW_MS),
      ),
  };
}
