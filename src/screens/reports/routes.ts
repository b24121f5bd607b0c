import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';
import type { ReportFilters, StaySelection } from './report-filters';

export type ReportsRoutes = {
  Reports: undefined;
  ReportStays: ReportFilters & StaySelection;
  TimeReport: ReportFilters | undefined;
  SacReport: undefined;
};

export const reportsScreens: ScreenDefinitions<ReportsRoutes> = {
  Reports: {
    path: 'reports',
    component: createLazyScreen(() => import('./containers/ReportsScreen'), 'ReportsScreen'),
    access: 'reports:animals',
  },
  ReportStays: {
    path: 'reports/stays/:measure/:startDate/:endDate',
    component: createLazyScreen(() => import('./containers/ReportStaysScreen'), 'ReportStaysScreen'),
    access: 'reports:animals',
  },
  TimeReport: {
    path: 'reports/time',
    component: createLazyScreen(() => import('./containers/TimeReportScreen'), 'TimeReportScreen'),
    access: 'reports:animals',
  },
  SacReport: {
    path: 'reports/shelter-animals-count',
    component: createLazyScreen(() => import('./containers/SacReportScreen'), 'SacReportScreen'),
    access: 'reports:animals',
  },
};
