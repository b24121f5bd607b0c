import type { OrgContext } from '../../context.ts';
import { addTimelineEntry, type TimelineEntryInput } from '../animals/timeline.service.ts';

export function addMedicalTimelineEntry(
  context: OrgContext,
  entry: Omit<TimelineEntryInput, 'kind' | 'readPermission'>,
): void {
  addTimelineEntry(context, { ...entry, kind: 'medical', readPermission: 'medical:read' });
}
