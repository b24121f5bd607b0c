import { and, eq } from 'drizzle-orm';
import { deliverDueMessages } from '../../src/jobs/outbox-delivery.ts';
import { getNow, toInstant } from '../../src/lib/dates.ts';
import { createEvent, updateEvent } from '../../src/modules/calendar/events.service.ts';
import { vetVisits } from '../../src/modules/medical/medical.tables.ts';
import { CHANNELS } from '../../src/modules/messages/messages.tables.ts';
import { sendDueEntryReminders } from '../../src/modules/reminders/entry-reminders.ts';
import { saveReminder } from '../../src/modules/reminders/reminders.service.ts';
import type { Role } from '../../src/modules/users/users.tables.ts';
import { createAdjustableClock } from '../fakes/adjustable-clock.ts';
import { createRecordingMailer, createRecordingSmsSender } from '../fakes/message-recorder.ts';
import type { DemoShelter } from './demo-shelter.ts';

interface DemoEvent {
  title: string;
  dayOffsets: number[];
  times: [start: string, end: string];
  location: string;
  /** The number of days after the first on which the event ends. */
  extraDayCount?: number;
  notes?: string;
  remindMinutes?: number;
  isCancelled?: boolean;
}

const DEMO_EVENTS: DemoEvent[] = [
  {
    title: 'Team meeting',
    dayOffsets: [-21, -14, -7, 0, 7, 14, 21, 28],
    times: ['08:30', '09:00'],
    location: 'Break room',
  },
  {
    title: 'Volunteer orientation',
    dayOffsets: [-13, 0, 15],
    times: ['17:30', '19:00'],
    location: 'Training room',
    notes: 'Six people have signed up. Print the handling guides and set out name badges.',
    remindMinutes: 30,
  },
  {
    title: 'Listing photo session',
    dayOffsets: [-9, 0, 12],
    times: ['13:00', '14:30'],
    location: 'Play yard',
  },
  {
    title: 'Food delivery',
    dayOffsets: [-11, 3, 17],
    times: ['09:00', '09:30'],
    location: 'Loading bay',
    remindMinutes: 60,
  },
  {
    title: 'Dog training class',
    dayOffsets: [-6, 1, 8, 22],
    times: ['16:00', '17:00'],
    location: 'Play yard',
    remindMinutes: 1440,
  },
  {
    title: 'School visit',
    dayOffsets: [4],
    times: ['10:00', '11:30'],
    location: 'Cedar Elementary',
    isCancelled: true,
  },
  {
    title: 'Adoption fair',
    dayOffsets: [9],
    extraDayCount: 1,
    times: ['10:00', '16:00'],
    location: 'Riverside Park',
    notes: 'Bring eight crates, the gazebo and the tablet for contracts.',
    remindMinutes: 1440,
  },
  {
    title: 'Microchip clinic',
    dayOffsets: [-3, 19],
    times: ['11:00', '15:00'],
    location: 'Front lobby',
    remindMinutes: 1440,
  },
  {
    title: 'Board meeting',
    dayOffsets: [-5, 25],
    times: ['18:00', '19:30'],
    location: 'Town library',
    remindMinutes: 120,
  },
];

/** Sends each past reminder at its due time, to recorders that are discarded, which fills the message log. */
async function sendPastReminders(shelter: DemoShelter, dueInstants: string[]): Promise<void> {
  const context = {
    ...shelter.getContext('admin'),
    mailer: createRecordingMailer([]),
    smsSender: createRecordingSmsSender([]),
  };
  for (const dueAt of dueInstants.filter((instant) => instant <= getNow(context)).sort()) {
    const pastContext = { ...context, clock: createAdjustableClock(dueAt) };
    sendDueEntryReminders(pastContext);
    for (const channel of CHANNELS) await deliverDueMessages(pastContext, channel);
  }
}

export async function seedCalendar(shelter: DemoShelter): Promise<void> {
  const context = shelter.getContext('admin', { daysAgo: 8 });
  const dueInstants: string[] = [];
  const { timezone } = context.organisation;
  const listUserIds = (roles: Role[]) => roles.map((role) => shelter.getContext(role).userId);
  const recipientIds = listUserIds(['admin', 'staff', 'coordinator']);

  for (const { dayOffsets, times, extraDayCount = 0, remindMinutes, isCancelled, ...fields } of DEMO_EVENTS) {
    for (const dayOffset of dayOffsets) {
      const startsAt = toInstant(shelter.getDate(dayOffset), times[0], timezone);
      const { id, updatedAt, reminderDueAt } = createEvent(context, {
        ...fields,
        startsAt,
        endsAt: toInstant(shelter.getDate(dayOffset + extraDayCount), times[1], timezone),
        remindMinutes: startsAt > getNow(context) ? remindMinutes : null,
        channels: ['email', 'sms'],
        recipientIds,
      });
      if (reminderDueAt) dueInstants.push(reminderDueAt);
      if (isCancelled) updateEvent(context, id, { updatedAt, status: 'cancelled' });
    }
  }

  await sendPastReminders(shelter, dueInstants);

  const plannedVisits = context.db
    .select({ id: vetVisits.id })
    .from(vetVisits)
    .where(and(eq(vetVisits.orgId, context.orgId), eq(vetVisits.status, 'planned')))
    .all();
  for (const { id } of plannedVisits) {
    saveReminder(shelter.getContext('vet'), vetVisits, id, {
      remindMinutes: 60,
      channels: ['email'],
      recipientIds: listUserIds(['vet', 'staff']),
    });
  }
}
