import { useLocalReminders } from '@/hooks/useLocalReminders';
import { useQueuedSignatureSender } from '@/hooks/useQueuedSignatureSender';

/** Runs the work that continues on every screen while a user is signed in. */
export function BackgroundTasks({ canOpenRecords }: { canOpenRecords: boolean }) {
  useQueuedSignatureSender();
  useLocalReminders(canOpenRecords);
  return null;
}
