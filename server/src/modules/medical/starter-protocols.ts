import type { OrgContext } from '../../context.ts';
import { insertRecord, type RecordValues } from '../../db/records.ts';
import { medicalProtocols } from './medical.tables.ts';

const RABIES = {
  product: 'Rabies',
  minimumAgeWeeks: 12,
  boosterIntervalDays: 365,
  notes: 'Before release. Check local law and the product label.',
};
const DEWORMING = {
  product: 'Roundworm and hookworm',
  minimumAgeWeeks: 2,
  seriesCount: 2,
  seriesIntervalDays: 14,
};
const HEARTWORM = { product: 'Heartworm preventive', minimumAgeWeeks: 8, boosterIntervalDays: 30 };
const COCCIDIA = {
  product: 'Coccidia',
  notes: 'For the young, where it is common. Repeat as the vet directs.',
};
const CORE_VACCINE_SERIES = {
  minimumAgeWeeks: 4,
  seriesCount: 2,
  seriesIntervalDays: 14,
  seriesEndAgeWeeks: 20,
};

const STARTER_PROTOCOLS: RecordValues<typeof medicalProtocols>[] = [
  { species: 'dog', product: 'DAPP', ...CORE_VACCINE_SERIES },
  { species: 'dog', product: 'Bordetella', minimumAgeWeeks: 3, notes: 'Intranasal, with parainfluenza.' },
  { species: 'dog', product: 'Leptospira', minimumAgeWeeks: 12, seriesCount: 2, seriesIntervalDays: 21 },
  { species: 'dog', product: 'Fleas and ticks', minimumAgeWeeks: 8, boosterIntervalDays: 30 },
  { species: 'dog', ...DEWORMING, seriesEndAgeWeeks: 16 },
  { species: 'cat', ...DEWORMING },
  { species: 'cat', product: 'FVRCP', ...CORE_VACCINE_SERIES, notes: 'Use with caution in pregnancy.' },
  ...(['dog', 'cat'] as const).flatMap((species) =>
    [RABIES, HEARTWORM, COCCIDIA].map((protocol) => ({ species, ...protocol })),
  ),
];

export function createStarterProtocols(context: OrgContext): void {
  for (const protocol of STARTER_PROTOCOLS) insertRecord(context, medicalProtocols, protocol);
}
