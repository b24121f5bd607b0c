import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';

export type CalendarRoutes = {
  Calendar: undefined;
  NewEvent: { date?: string } | undefined;
  Event: { eventId: string };
  EditEvent: { eventId: string };
};

export const calendarScreens: ScreenDefinitions<CalendarRoutes> = {
  Calendar: {
    path: 'calendar',
    component: createLazyScreen(() => import('./containers/CalendarScreen'), 'CalendarScreen'),
    access: 'calendar:read',
  },
  NewEvent: {
    path: 'events/new',
    component: createLazyScreen(() => import('./containers/NewEventScreen'), 'NewEventScreen'),
    access: 'calendar:write',
    isEditor: true,
  },
  Event: {
    path: 'events/:eventId',
    component: createLazyScreen(() => import('./containers/EventScreen'), 'EventScreen'),
    access: 'calendar:read',
  },
  EditEvent: {
    path: 'events/:eventId/edit',
    component: createLazyScreen(() => import('./containers/EditEventScreen'), 'EditEventScreen'),
    access: 'calendar:write',
    isEditor: true,
  },
};
