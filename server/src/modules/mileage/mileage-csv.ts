import type { OrgContext } from '../../context.ts';
import type { Download } from '../../http/route.ts';
import { createCsvDownload } from '../../lib/csv.ts';
import { listAllMileageEntries } from './mileage-views.service.ts';
import type { MileagePeriod } from './mileage.schemas.ts';

const HEADERS = [
  'Date',
  'Driver',
  'Vehicle',
  'Destination',
  'Purpose',
  'Start reading',
  'End reading',
  'Distance',
  'Unit',
  'Case',
];

export function downloadMileageCsv(context: OrgContext, period: MileagePeriod): Download {
  const rows = listAllMileageEntries(context, period).map((entry) => [
    entry.date,
    entry.driver.name,
    entry.vehicle,
    entry.destination,
    entry.purpose,
    entry.startOdometer,
    entry.endOdometer,
    entry.distance,
    entry.distanceUnit,
    entry.case?.number,
  ]);
  return createCsvDownload(`Mileage ${period.startDate} to ${period.endDate}.csv`, [HEADERS, ...rows]);
}
