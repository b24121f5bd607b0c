import type { DateRange } from '@/lib/date-ranges';
import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';
import type { AccountingView } from './accounting-view';

export type AccountingRoutes = {
  Accounting: AccountingView | undefined;
  NewInvoice: { personId?: string } | undefined;
  Invoice: { invoiceId: string };
  EditInvoice: { invoiceId: string };
  Payments: DateRange;
  NewDonation: { personId?: string } | undefined;
  Donation: { donationId: string };
  EditDonation: { donationId: string };
  DonorStatements: undefined;
  ReportDonations: DateRange;
  NewExpense: { animalId?: string } | undefined;
  EditExpense: { expenseId: string };
};

export const accountingScreens: ScreenDefinitions<AccountingRoutes> = {
  Accounting: {
    path: 'accounting',
    component: createLazyScreen(() => import('./containers/AccountingScreen'), 'AccountingScreen'),
    access: 'accounting:read',
  },
  NewInvoice: {
    path: 'invoices/new',
    component: createLazyScreen(() => import('./containers/NewInvoiceScreen'), 'NewInvoiceScreen'),
    access: 'accounting:write',
    isEditor: true,
  },
  Invoice: {
    path: 'invoices/:invoiceId',
    component: createLazyScreen(() => import('./containers/InvoiceScreen'), 'InvoiceScreen'),
    access: ['accounting:read', 'outcomes:write', 'placements:write'],
  },
  EditInvoice: {
    path: 'invoices/:invoiceId/edit',
    component: createLazyScreen(() => import('./containers/EditInvoiceScreen'), 'EditInvoiceScreen'),
    access: 'accounting:write',
    isEditor: true,
  },
  Payments: {
    path: 'accounting/payments/:startDate/:endDate',
    component: createLazyScreen(() => import('./containers/PaymentsScreen'), 'PaymentsScreen'),
    access: 'accounting:read',
  },
  NewDonation: {
    path: 'donations/new',
    component: createLazyScreen(() => import('./containers/NewDonationScreen'), 'NewDonationScreen'),
    access: 'accounting:write',
    isEditor: true,
  },
  Donation: {
    path: 'donations/:donationId',
    component: createLazyScreen(() => import('./containers/DonationScreen'), 'DonationScreen'),
    access: 'accounting:read',
  },
  EditDonation: {
    path: 'donations/:donationId/edit',
    component: createLazyScreen(() => import('./containers/EditDonationScreen'), 'EditDonationScreen'),
    access: 'accounting:write',
    isEditor: true,
  },
  DonorStatements: {
    path: 'donor-statements',
    component: createLazyScreen(() => import('./containers/DonorStatementsScreen'), 'DonorStatementsScreen'),
    access: 'accounting:read',
  },
  ReportDonations: {
    path: 'reports/donations/:startDate/:endDate',
    component: createLazyScreen(() => import('./containers/ReportDonationsScreen'), 'ReportDonationsScreen'),
    access: 'reports:financial',
  },
  NewExpense: {
    path: 'expenses/new',
    component: createLazyScreen(() => import('./containers/NewExpenseScreen'), 'NewExpenseScreen'),
    access: 'accounting:write',
    isEditor: true,
  },
  EditExpense: {
    path: 'expenses/:expenseId/edit',
    component: createLazyScreen(() => import('./containers/EditExpenseScreen'), 'EditExpenseScreen'),
    access: 'accounting:write',
    isEditor: true,
  },
};
