import { z } from 'zod';
import { calendarEntrySchema } from '../calendar/calendar.schemas.ts';
import { notificationSchema } from '../notifications/notifications.schemas.ts';
import { roundsProgressSchema } from '../rounds/rounds.schemas.ts';
import { taskSchema, taskScopeSchema } from '../tasks/tasks.schemas.ts';

/** A figure is absent when the user may not open its module, or when it has no value yet. */
export const moduleFiguresSchema = z
  .object({
    pendingOutcomeCount: z.int(),
    personCount: z.int(),
    openLostReportCount: z.int(),
    listedAnimalCount: z.int(),
    remainingRoundsCount: z.int(),
    todayVetVisitCount: z.int(),
    todayEventCount: z.int(),
    expiringLicenceCount: z.int(),
    openCallCount: z.int(),
    openCaseCount: z.int(),
    unpaidInvoiceCount: z.int(),
    lowStockCount: z.int(),
    liveReleasePercent: z.int(),
    sharedFileCount: z.int(),
    activeUserCount: z.int(),
  })
  .partial()
  .meta({ id: 'ModuleFigures' });

const setupItemSchema = z
  .object({ name: z.enum(['details', 'kennels', 'strayHold', 'team', 'firstIntake']), isDone: z.boolean() })
  .meta({ id: 'SetupItem' });

/** An optional field is absent when the user lacks the permission for it. */
export const dashboardSchema = z
  .object({
    animals: z.object({ currentCount: z.int(), adoptableCount: z.int(), fosteredCount: z.int() }),
    kennels: z.object({ kennelCount: z.int(), occupiedCount: z.int() }).optional(),
    /** Present only in an organisation without kennels. */
    fosterHomeCount: z.int().optional(),
    rounds: roundsProgressSchema.optional(),
    /** The first open tasks that are overdue or due today, and how many there are. */
    tasks: z.object({ scope: taskScopeSchema, items: z.array(taskSchema), dueCount: z.int() }),
    agenda: z.array(calendarEntrySchema),
    alerts: z.array(notificationSchema),
    unreadCount: z.int(),
    figures: moduleFiguresSchema,
    /** Empty once the checklist is complete or dismissed. */
    setup: z.array(setupItemSchema).optional(),
  })
  .meta({ id: 'Dashboard' });

export type ModuleFigures = z.output<typeof moduleFiguresSchema>;
export type SetupItem = z.output<typeof setupItemSchema>;
export type Dashboard = z.output<typeof dashboardSchema>;
