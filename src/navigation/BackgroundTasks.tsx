import { useHeldSignatureSender } from '@/hooks/useHeldSignatures';
import { useLocalReminders } from '@/hooks/useLocalReminders';

/** Runs the work that continues on every screen while a user is signed in. */
export function BackgroundTasks() {
  useHeldSignatureSender();
  useLocalReminders();
  return null;
}
