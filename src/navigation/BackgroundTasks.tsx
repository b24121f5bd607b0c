/** Runs the work that continues on every screen while a user is signed in. */
export function BackgroundTasks() {
  return null;
}
