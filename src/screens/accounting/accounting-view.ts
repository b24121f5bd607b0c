import type { ExpenseCategory, InvoiceFilter } from '@/services/api';

/** The tab of the Accounting screen, and the filter of that tab. */
export interface AccountingView {
  tab?: 'overview' | 'invoices' | 'donations' | 'expenses';
  status?: InvoiceFilter;
  category?: ExpenseCategory;
}

export interface AccountingTabProps {
  view: AccountingView;
  onChangeView: (view: AccountingView) => void;
  /** Undefined for a user who cannot write. */
  onAdd: (() => void) | undefined;
}
