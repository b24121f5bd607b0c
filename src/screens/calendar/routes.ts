import { lazy } from 'react';
import type { ScreenDefinitions } from '@/navigation/screen-definition';

export type CalendarRoutes = {
  Calendar: undefined;
  NewEvent: { date?: string } | undefined;
  Event: { eventId: string };
  EditEvent: { eventId: string };
};

export const calendarScreens: ScreenDefinitions<CalendarRoutes> = {
  Calendar: {
    path: 'calendar',
    component: lazy(async () => ({ default: (await import('./containers/CalendarScreen')).CalendarScreen })),
    access: 'calendar:read',
  },
  NewEvent: {
    path: 'events/new',
    component: lazy(async () => ({ default: (await import('./containers/NewEventScreen')).NewEventScreen })),
    access: 'calendar:write',
    isEditor: true,
  },
  Event: {
    path: 'events/:eventId',
    component: lazy(async () => ({ default: (await import('./containers/EventScreen')).EventScreen })),
    access: 'calendar:read',
  },
  EditEvent: {
    path: 'events/:eventId/edit',
    component: lazy(async () => ({
      default: (await import('./containers/EditEventScreen')).EditEventScreen,
    })),
    access: 'calendar:write',
    isEditor: true,
  },
};
