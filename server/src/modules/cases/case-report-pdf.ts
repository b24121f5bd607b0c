import type { OrgContext, RequestContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import type { Download } from '../../http/route.ts';
import { getNow } from '../../lib/dates.ts';
import { formatDate, formatDateTime, formatNumber } from '../../lib/format.ts';
import type { PdfBlock, PdfColumn, PdfField } from '../../pdf/blocks.ts';
import { renderPdfDownload } from '../../pdf/render-pdf.ts';
import { SPECIES_LABELS } from '../animals/animal-labels.ts';
import { HOLD_LABELS } from '../holds/active-holds.ts';
import { listAllMileageEntries } from '../mileage/mileage-views.service.ts';
import { listAllCaseNotes } from './case-notes.service.ts';
import { createFileBlocks } from './case-report-files.ts';
import { toCaseDetail, type CaseDetail } from './case-views.service.ts';
import { cases, type CaseResolution } from './cases.tables.ts';
import { INCIDENT_TYPE_LABELS } from './incident-fields.ts';

const RESOLUTION_LABELS: Record<CaseResolution, string> = {
  corrected: 'Problem corrected',
  warning: 'Warning given',
  citation: 'Citation issued',
  prosecution: 'Prosecuted',
  referred: 'Referred elsewhere',
  unfounded: 'Unfounded',
};

function joinLines(...lines: (string | false | null)[]): string {
  return lines.filter(Boolean).join('\n');
}

function createTableSection(heading: string, columns: PdfColumn[], rows: string[][]): PdfBlock[] {
  if (rows.length === 0) return [];
  return [
    { type: 'heading', text: heading },
    { type: 'table', columns, rows },
  ];
}

function listCaseFields({ organisation }: OrgContext, detail: CaseDetail): PdfField[] {
  const { position, closedDate, resolution } = detail;
  return [
    { label: 'Subject', value: detail.title },
    { label: 'Type', value: INCIDENT_TYPE_LABELS[detail.type] },
    { label: 'Officer', value: detail.officer?.name },
    { label: 'Opened', value: formatDate(organisation, detail.openedDate) },
    { label: 'Status', value: closedDate ? `Closed on ${formatDate(organisation, closedDate)}` : 'Open' },
    { label: 'Result', value: resolution && RESOLUTION_LABELS[resolution] },
    { label: 'Location', value: detail.location },
    {
      label: 'Coordinates',
      value: position && `${position.latitude.toFixed(5)}, ${position.longitude.toFixed(5)}`,
    },
    { label: 'Summary', value: detail.summary },
  ];
}

function createOffenderSection({ offenders }: CaseDetail): PdfBlock[] {
  return createTableSection(
    'Offenders',
    [{ header: 'Name' }, { header: 'Address' }, { header: 'Contact' }],
    offenders.map(({ name, address, phone, email }) => [name, address, joinLines(phone, email)]),
  );
}

function createAnimalSection({ organisation }: OrgContext, { animals }: CaseDetail): PdfBlock[] {
  return createTableSection(
    'Animals',
    [
      { header: 'Animal' },
      { header: 'Description', weight: 1.6 },
      { header: 'Microchip' },
      { header: 'Custody', weight: 1.4 },
    ],
    animals.map((animal) => [
      joinLines(animal.displayName, animal.displayName !== animal.shortId && animal.shortId),
      [SPECIES_LABELS[animal.species], animal.breed, animal.colour].filter(Boolean).join(', '),
      animal.microchip ?? '',
      joinLines(
        animal.intakeDate && `Taken in ${formatDate(organisation, animal.intakeDate)}`,
        animal.holdKind && HOLD_LABELS[animal.holdKind],
      ),
    ]),
  );
}

function createCallSection({ organisation }: OrgContext, { calls }: CaseDetail): PdfBlock[] {
  return createTableSection(
    'Calls',
    [{ header: 'Received', weight: 1.6 }, { header: 'Caller' }, { header: 'Report', weight: 2.6 }],
    calls.map((call) => [
      formatDateTime(organisation, call.receivedAt),
      joinLines(call.callerName || 'Anonymous', call.callerPhone),
      joinLines(call.location, call.description, call.actionTaken && `Action taken: ${call.actionTaken}`),
    ]),
  );
}

function createNoteSection(context: RequestContext, caseId: string): PdfBlock[] {
  const { organisation } = context;
  return createTableSection(
    'Notes',
    [{ header: 'Date and author' }, { header: 'Note', weight: 3.7 }],
    listAllCaseNotes(context, caseId).map((note) => [
      joinLines(formatDate(organisation, note.date), note.authorName),
      joinLines(note.body, note.isEdited && `(Edited ${formatDateTime(organisation, note.updatedAt)})`),
    ]),
  );
}

function createMileageSection(context: OrgContext, { id, distance }: CaseDetail): PdfBlock[] {
  const { organisation } = context;
  return createTableSection(
    `Mileage: ${formatNumber(organisation, distance)} ${organisation.distanceUnit}`,
    [
      { header: 'Date' },
      { header: 'Driver' },
      { header: 'Purpose', weight: 2 },
      { header: 'Distance', weight: 0.6, align: 'right' },
    ],
    listAllMileageEntries(context, { caseId: id }).map((entry) => [
      formatDate(organisation, entry.date),
      entry.driver.name,
      joinLines(entry.purpose, entry.destination),
      `${formatNumber(organisation, entry.distance)} ${entry.distanceUnit}`,
    ]),
  );
}

export async function downloadCaseReport(context: RequestContext, id: string): Promise<Download> {
  const detail = toCaseDetail(context, getRecord(context, cases, id));
  return renderPdfDownload(context, {
    title: `Case report ${detail.number}`,
    subtitle: `Confidential. Prepared by ${context.user.name} on ${formatDateTime(context.organisation, getNow(context))}.`,
    blocks: [
      { type: 'fields', fields: listCaseFields(context, detail) },
      ...createOffenderSection(detail),
      ...createAnimalSection(context, detail),
      ...createCallSection(context, detail),
      ...createNoteSection(context, id),
      ...createMileageSection(context, detail),
      ...(await createFileBlocks(context, id)),
    ],
  });
}
