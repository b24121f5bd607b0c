import { and, eq, type SQL } from 'drizzle-orm';
import type { RequestContext } from '../../context.ts';
import { createTenantValues } from '../../db/insert-row.ts';
import { CATALOGUE, getCatalogueEntry } from './catalogue.ts';
import { watchedVideos } from './training.tables.ts';

function isWatchedByUser({ orgId, userId }: RequestContext): SQL | undefined {
  return and(eq(watchedVideos.orgId, orgId), eq(watchedVideos.userId, userId));
}

export function listTrainingVideos(context: RequestContext) {
  const watchedVideoIds = context.db
    .select({ videoId: watchedVideos.videoId })
    .from(watchedVideos)
    .where(isWatchedByUser(context))
    .all()
    .map((row) => row.videoId);
  return CATALOGUE.map((entry) => ({ ...entry, isWatched: watchedVideoIds.includes(entry.id) }));
}

/** Writes no audit entry: the state is personal and is not a shelter record. */
export function setVideoWatched(context: RequestContext, videoId: string, isWatched: boolean): void {
  const { db, userId } = context;
  const entry = getCatalogueEntry(videoId);
  if (isWatched) {
    db.insert(watchedVideos)
      .values({ ...createTenantValues(context), userId, videoId: entry.id })
      .onConflictDoNothing()
      .run();
  } else {
    db.delete(watchedVideos)
      .where(and(isWatchedByUser(context), eq(watchedVideos.videoId, entry.id)))
      .run();
  }
}
