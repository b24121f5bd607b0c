const MAX_MESSAGE_LENGTH = 300;

/** Returns a bounded description of `error`, for storing in a run's or a message's record. */
export function getErrorMessage(error: unknown): string {
  const message = error instanceof Error ? error.message || error.name : String(error);
  return message.slice(0, MAX_MESSAGE_LENGTH);
}
