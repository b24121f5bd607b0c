import type { Download } from '../../http/route.ts';
import { createCsvDownload, type CsvCell } from '../../lib/csv.ts';
import type { Period } from '../../lib/periods.ts';
import { CLOSING_OUTCOME_TYPES, INTAKE_TYPES, type IntakeType } from '../animals/animal-enums.ts';
import { SPECIES_LABELS } from '../animals/animal-labels.ts';
import { OUTCOME_LABELS } from '../outcomes/outcome-types.ts';
import type {
  DonationReport,
  OverviewReport,
  ReportQuery,
  ReportSummary,
  SacReport,
  SacRow,
  TimeReport,
} from './reports.schemas.ts';
import type { SacCategory } from './sac-categories.ts';

const REPORTED_OUTCOME_TYPES = CLOSING_OUTCOME_TYPES.filter((type) => type !== 'dead_on_arrival');

const INTAKE_LABELS: Record<IntakeType, string> = {
  stray: 'Stray',
  surrender: 'Surrender',
  transfer_in: 'Transfer in',
  seized: 'Seized',
  born: 'Born',
  adoption_return: 'Adoption return',
  other: 'Other intake',
};

const SAC_LABELS: Record<SacCategory, string> = {
  stray: 'Stray/at large',
  relinquished: 'Relinquished by owner',
  owner_intended_euthanasia_intake: 'Owner-intended euthanasia',
  transferred_in: 'Transferred in',
  impound: 'Impound/seizure',
  other_intake: 'Other',
  adoption: 'Adoption',
  return_to_owner: 'Returned to owner',
  transferred_out: 'Transferred out',
  return_to_field: 'Returned to field',
  died_in_care: 'Died in care',
  lost_in_care: 'Lost in care',
  shelter_euthanasia: 'Shelter euthanasia',
  owner_intended_euthanasia: 'Owner-intended euthanasia',
};

function roundFigure(value: number | null): number | null {
  return value === null ? null : Number(value.toFixed(2));
}

function toPercentage(rate: number | null): number | null {
  return rate === null ? null : roundFigure(rate * 100);
}

const SUMMARY_FIGURES: Record<string, (summary: ReportSummary) => CsvCell> = {
  'In care at the start': (summary) => summary.openingCount,
  Intakes: (summary) => summary.intakeCount,
  Outcomes: (summary) => summary.outcomeCount,
  'In care at the end': (summary) => summary.closingCount,
  'Live outcomes': (summary) => summary.liveOutcomeCount,
  'Live-release rate (%)': (summary) => toPercentage(summary.liveReleaseRate),
  Saved: (summary) => summary.savedCount,
  'Save rate (%)': (summary) => toPercentage(summary.saveRate),
  'Average stay (days)': (summary) => roundFigure(summary.averageStayDays),
  'Median stay (days)': (summary) => summary.medianStayDays,
};

function createReportDownload(
  name: string,
  { startDate, endDate, species }: ReportQuery,
  rows: CsvCell[][],
): Download {
  return createCsvDownload(`${name}-${startDate}-to-${endDate}.csv`, [
    ['From', startDate],
    ['To', endDate],
    ['Species', species ? SPECIES_LABELS[species] : 'All'],
    [],
    ...rows,
  ]);
}

export function createOverviewCsv(
  query: ReportQuery,
  { summary, previous, months }: OverviewReport,
): Download {
  const getCount = (counts: { type: string; count: number }[], type: string) =>
    counts.find((entry) => entry.type === type)?.count ?? 0;
  return createReportDownload('intakes-and-outcomes', query, [
    ['Figure', 'This period', `Period before (${previous.startDate} to ${previous.endDate})`],
    ...Object.entries(SUMMARY_FIGURES).map(([label, getFigure]) => [
      label,
      getFigure(summary),
      getFigure(previous.summary),
    ]),
    [],
    [
      'Month',
      'Intakes',
      ...INTAKE_TYPES.map((type) => INTAKE_LABELS[type]),
      'Outcomes',
      ...REPORTED_OUTCOME_TYPES.map((type) => OUTCOME_LABELS[type]),
    ],
    ...months.map((row) => [
      row.month,
      row.intakeCount,
      ...INTAKE_TYPES.map((type) => getCount(row.intakeTypes, type)),
      row.outcomeCount,
      ...REPORTED_OUTCOME_TYPES.map((type) => getCount(row.outcomeTypes, type)),
    ]),
  ]);
}

export function createTimeCsv(query: ReportQuery, report: TimeReport): Download {
  return createReportDownload('where-the-time-goes', query, [
    ['Workflow step', 'Stays', 'Average days'],
    ...report.steps.map((step) => [step.name, step.stayCount, roundFigure(step.averageDays)]),
    [],
    ['Tasks done', 'Done on time', 'On time (%)'],
    [report.completedTaskCount, report.onTimeTaskCount, toPercentage(report.onTimeRate)],
    [],
    ['Longest current stays', 'Animal ID', 'Species', 'Intake date', 'Days in care'],
    ...report.longestStays.map(({ animal, intakeDate, stayDays }) => [
      animal.displayName,
      animal.shortId,
      SPECIES_LABELS[animal.species],
      intakeDate,
      stayDays,
    ]),
  ]);
}

export function createSacCsv({ month, tables }: SacReport): Download {
  const toCountRow = (label: string, total: number) => ['Count', label, null, null, null, total];
  const toEventRow = (group: string, row: SacRow) => [
    group,
    SAC_LABELS[row.category],
    row.young,
    row.adult,
    row.unknown,
    row.total,
  ];
  return createCsvDownload(`shelter-animals-count-${month}.csv`, [
    ['Month', 'Species', 'Group', 'Category', 'Up to 5 months', 'Adult', 'Age unknown', 'Total'],
    ...tables.flatMap((table) =>
      [
        toCountRow('Beginning count', table.openingCount),
        toCountRow('Beginning count in foster', table.openingFosterCount),
        ...table.intakes.map((row) => toEventRow('Intake', row)),
        ...table.outcomes.map((row) => toEventRow('Outcome', row)),
        toCountRow('Ending count', table.closingCount),
        toCountRow('Ending count in foster', table.closingFosterCount),
      ].map((cells) => [month, SPECIES_LABELS[table.species], ...cells]),
    ),
  ]);
}

export function createDonationCsv(
  { startDate, endDate }: Period,
  report: DonationReport,
  currency: string,
): Download {
  return createCsvDownload(`donations-${startDate}-to-${endDate}.csv`, [
    ['Month', 'Donations', `Amount (${currency})`],
    ...report.months.map((row) => [row.month, row.donationCount, row.totalCents / 100]),
    ['Total', report.donationCount, report.totalCents / 100],
  ]);
}
