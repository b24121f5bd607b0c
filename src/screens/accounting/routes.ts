import { lazy } from 'react';
import type { ScreenDefinitions } from '@/navigation/screen-definition';
import type { AccountingView } from './accounting-view';

export type AccountingRoutes = {
  Accounting: AccountingView | undefined;
  NewInvoice: { personId?: string } | undefined;
  Invoice: { invoiceId: string };
  EditInvoice: { invoiceId: string };
  NewDonation: { personId?: string } | undefined;
  Donation: { donationId: string };
  EditDonation: { donationId: string };
  DonorStatements: undefined;
  NewExpense: { animalId?: string } | undefined;
  EditExpense: { expenseId: string };
};

export const accountingScreens: ScreenDefinitions<AccountingRoutes> = {
  Accounting: {
    path: 'accounting',
    component: lazy(async () => ({
      default: (await import('./containers/AccountingScreen')).AccountingScreen,
    })),
    access: 'accounting:read',
  },
  NewInvoice: {
    path: 'invoices/new',
    component: lazy(async () => ({
      default: (await import('./containers/NewInvoiceScreen')).NewInvoiceScreen,
    })),
    access: 'accounting:write',
    isEditor: true,
  },
  Invoice: {
    path: 'invoices/:invoiceId',
    component: lazy(async () => ({ default: (await import('./containers/InvoiceScreen')).InvoiceScreen })),
    access: ['accounting:read', 'outcomes:write', 'placements:write'],
  },
  EditInvoice: {
    path: 'invoices/:invoiceId/edit',
    component: lazy(async () => ({
      default: (await import('./containers/EditInvoiceScreen')).EditInvoiceScreen,
    })),
    access: 'accounting:write',
    isEditor: true,
  },
  NewDonation: {
    path: 'donations/new',
    component: lazy(async () => ({
      default: (await import('./containers/NewDonationScreen')).NewDonationScreen,
    })),
    access: 'accounting:write',
    isEditor: true,
  },
  Donation: {
    path: 'donations/:donationId',
    component: lazy(async () => ({ default: (await import('./containers/DonationScreen')).DonationScreen })),
    access: 'accounting:read',
  },
  EditDonation: {
    path: 'donations/:donationId/edit',
    component: lazy(async () => ({
      default: (await import('./containers/EditDonationScreen')).EditDonationScreen,
    })),
    access: 'accounting:write',
    isEditor: true,
  },
  DonorStatements: {
    path: 'donor-statements',
    component: lazy(async () => ({
      default: (await import('./containers/DonorStatementsScreen')).DonorStatementsScreen,
    })),
    access: 'accounting:read',
  },
  NewExpense: {
    path: 'expenses/new',
    component: lazy(async () => ({
      default: (await import('./containers/NewExpenseScreen')).NewExpenseScreen,
    })),
    access: 'accounting:write',
    isEditor: true,
  },
  EditExpense: {
    path: 'expenses/:expenseId/edit',
    component: lazy(async () => ({
      default: (await import('./containers/EditExpenseScreen')).EditExpenseScreen,
    })),
    access: 'accounting:write',
    isEditor: true,
  },
};
