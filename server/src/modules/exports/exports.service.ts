import { count, eq, sql } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { getRecordCount } from '../../db/record-counts.ts';
import type { Download } from '../../http/route.ts';
import { getToday } from '../../lib/dates.ts';
import { files } from '../files/files.tables.ts';
import { generateExportEntries } from './export-entries.ts';
import { createZipStream } from './zip-stream.ts';

function getArchiveName(context: OrgContext): string {
  return `tailstead-export-${getToday(context)}.zip`;
}

export function getExportSummary(context: OrgContext) {
  const fileTotals = context.db
    .select({ fileCount: count(), fileBytes: sql<number>`coalesce(sum(${files.size}), 0)` })
    .from(files)
    .where(eq(files.orgId, context.orgId))
    .get();
  return {
    archiveName: getArchiveName(context),
    animalCount: getRecordCount(context, 'animals'),
    stayCount: getRecordCount(context, 'stays'),
    personCount: getRecordCount(context, 'people'),
    ...(fileTotals ?? { fileCount: 0, fileBytes: 0 }),
  };
}

export function downloadExportArchive(context: OrgContext): Download {
  return {
    fileName: getArchiveName(context),
    contentType: 'application/zip',
    content: createZipStream(generateExportEntries(context)),
  };
}
