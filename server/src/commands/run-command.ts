/** Runs an entry point. On failure it prints the error's message, without a stack trace, and exits with code 1. */
export async function runCommand(operation: () => Promise<void>): Promise<void> {
  try {
    await operation();
  } catch (error) {
    for (let cause = error; cause instanceof Error; cause = cause.cause) console.error(cause.message);
    process.exit(1);
  }
}
