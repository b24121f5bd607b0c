import { daysInYear } from 'date-fns/constants';
import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { runInTransaction } from '../../db/connection.ts';
import { insertRecord } from '../../db/records.ts';
import { createKeyset } from '../../http/pagination.ts';
import {
  FeedLoginRejectedError,
  MissingFeedAccountError,
  type FeedTarget,
  type Listing,
} from '../../integrations/listing-feeds/listing-feed.ts';
import { countDaysBetween, getToday } from '../../lib/dates.ts';
import { getErrorMessage } from '../../lib/error-message.ts';
import { createKeyedLock } from '../../lib/keyed-lock.ts';
import { resolveNotifications } from '../notifications/notifications.service.ts';
import { loadFeedAccount, markLoginRejected } from './feed-accounts.service.ts';
import { listCandidateProfiles, type CandidateProfile } from './feed-candidates.ts';
import { createSiteRules, type SiteRules } from './feed-eligibility.ts';
import type { ListFeedRunsQuery } from './feeds.schemas.ts';
import { feedRuns, type FeedRun } from './feeds.tables.ts';
import { createPhotoUrlIssuer, revokeUnlistedPhotoTokens } from './listing-photos.ts';

export interface UploadResult extends Pick<
  FeedRun,
  'target' | 'status' | 'animalCount' | 'excludedCount' | 'error'
> {
  /** True for a failure that another attempt may not repeat. */
  isRetryable: boolean;
}

const runExclusively = createKeyedLock();

function buildListings(context: OrgContext, rules: SiteRules, eligible: CandidateProfile[]): Listing[] {
  const today = getToday(context);
  const issuePhotoUrls = createPhotoUrlIssuer(context, rules.target);
  return eligible.map((candidate) => ({
    ...candidate,
    mappedBreed: rules.getMappedBreed(candidate),
    listingId: `A${candidate.sequenceNumber}`,
    ageYears: candidate.estimatedBirthDate
      ? countDaysBetween(candidate.estimatedBirthDate, today) / daysInYear
      : null,
    photoUrls: issuePhotoUrls(candidate),
  }));
}

function describeFailure(siteName: string, error: unknown): Pick<UploadResult, 'error' | 'isRetryable'> {
  if (error instanceof MissingFeedAccountError) {
    return { error: `Add your ${siteName} FTP login first.`, isRetryable: false };
  }
  if (error instanceof FeedLoginRejectedError) {
    return { error: `The ${siteName} FTP login did not work. Enter it again to resume.`, isRetryable: false };
  }
  return { error: `The file did not reach ${siteName}: ${getErrorMessage(error)}`, isRetryable: true };
}

async function buildAndUpload(context: OrgContext, target: FeedTarget): Promise<UploadResult> {
  const feed = context.listingFeeds[target];
  const rules = createSiteRules(context, target);
  const candidates = listCandidateProfiles(context);
  const eligible = candidates.filter((candidate) => rules.listReasons(candidate).length === 0);
  const excludedCount = candidates.length - eligible.length;
  const listings = runInTransaction(context.db, () => buildListings(context, rules, eligible));
  try {
    await feed.upload(listings, loadFeedAccount(context, target));
  } catch (error) {
    if (error instanceof FeedLoginRejectedError)
      runInTransaction(context.db, () => markLoginRejected(context, target));
    return { target, status: 'failed', animalCount: 0, excludedCount, ...describeFailure(feed.name, error) };
  }
  revokeUnlistedPhotoTokens(
    context,
    target,
    eligible.map(({ id }) => id),
  );
  return {
    target,
    status: 'ok',
    animalCount: listings.length,
    excludedCount,
    error: null,
    isRetryable: false,
  };
}

/** Uploads the organisation's current listings. Uploads to one account run one at a time: they write the same file. */
export function uploadFeed(context: OrgContext, target: FeedTarget): Promise<UploadResult> {
  return runExclusively(`${context.orgId}:${target}`, () => buildAndUpload(context, target));
}

export function getFailureNotificationKey(target: FeedTarget): string {
  return `feed_failed:${target}`;
}

export function recordFeedRun(
  context: OrgContext,
  { isRetryable, ...result }: UploadResult,
  trigger: FeedRun['trigger'],
): FeedRun {
  if (result.status === 'ok') resolveNotifications(context, getFailureNotificationKey(result.target));
  return insertRecord(context, feedRuns, { ...result, trigger });
}

export function listFeedRuns(context: OrgContext, query: ListFeedRunsQuery & { status?: FeedRun['status'] }) {
  const keyset = createKeyset(query, 'desc', [feedRuns.createdAt, feedRuns.id]);
  const rows = context.db
    .select({ run: feedRuns, cursor: keyset.cursor })
    .from(feedRuns)
    .where(
      and(
        eq(feedRuns.orgId, context.orgId),
        query.target && eq(feedRuns.target, query.target),
        query.status && eq(feedRuns.status, query.status),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
    .all();
  return keyset.toPage(rows, (row) => row.run);
}
