import { lazy } from 'react';
import type { DateRange } from '@/lib/date-ranges';
import type { ScreenDefinitions } from '@/navigation/screen-definition';
import type { ReportFilters, StaySelection } from './report-filters';

export type ReportsRoutes = {
  Reports: undefined;
  ReportStays: ReportFilters & StaySelection;
  ReportDonations: DateRange;
  TimeReport: ReportFilters | undefined;
  SacReport: undefined;
};

export const reportsScreens: ScreenDefinitions<ReportsRoutes> = {
  Reports: {
    path: 'reports',
    component: lazy(async () => ({ default: (await import('./containers/ReportsScreen')).ReportsScreen })),
    access: 'reports:animals',
  },
  ReportStays: {
    path: 'reports/stays/:measure/:startDate/:endDate',
    component: lazy(async () => ({
      default: (await import('./containers/ReportStaysScreen')).ReportStaysScreen,
    })),
    access: 'reports:animals',
  },
  ReportDonations: {
    path: 'reports/donations/:startDate/:endDate',
    component: lazy(async () => ({
      default: (await import('./containers/ReportDonationsScreen')).ReportDonationsScreen,
    })),
    access: 'reports:financial',
  },
  TimeReport: {
    path: 'reports/time',
    component: lazy(async () => ({
      default: (await import('./containers/TimeReportScreen')).TimeReportScreen,
    })),
    access: 'reports:animals',
  },
  SacReport: {
    path: 'reports/shelter-animals-count',
    component: lazy(async () => ({
      default: (await import('./containers/SacReportScreen')).SacReportScreen,
    })),
    access: 'reports:animals',
  },
};
