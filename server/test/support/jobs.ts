import { createScheduler } from '../../src/jobs/scheduler.ts';
import type { TestClient } from './test-client.ts';

/** Runs the jobs due at `instant` on a new scheduler, so that each call is also a server restart. */
export function runJobsAt({ server }: TestClient, instant: string): Promise<void> {
  server.clock.setTime(instant);
  return createScheduler(server).runDueJobs();
}
