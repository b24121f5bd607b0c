import type { OrgContext } from '../../context.ts';
import { formatCount } from '../../lib/format.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import type { Animal } from '../animals/animals.tables.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { listRolesWithPermission } from '../users/permissions.ts';
import { listActiveUsers } from '../users/users.service.ts';
import { rankReportsForAnimal } from './match-queries.ts';

const reasonListFormat = new Intl.ListFormat('en-GB');

/** Sends one alert, linked to the best match, when open reports fit `animal`. Call it after its stay is opened. */
export function alertLostReportMatches(context: OrgContext, animal: Animal): void {
  const [bestMatch, ...otherMatches] = rankReportsForAnimal(context, animal);
  if (!bestMatch) return;

  const { report, reasons, strength } = bestMatch;
  const displayName = getDisplayName(animal);
  const summary =
    strength === 'microchip'
      ? `Microchip matches a ${report.kind} report`
      : `A ${report.kind} report matches on ${reasonListFormat.format(reasons)}`;
  notifyUsers(context, listActiveUsers(context, listRolesWithPermission('lostReports:write')), {
    kind: 'lost_report_match',
    title: report.kind === 'lost' ? `Possible owner for ${displayName}` : `Possible finder of ${displayName}`,
    body:
      otherMatches.length > 0
        ? `${summary}, and ${formatCount(otherMatches.length, 'other')} may fit`
        : summary,
    link: { type: 'lost_report', id: report.id },
    readPermission: 'lostReports:read',
  });
}
