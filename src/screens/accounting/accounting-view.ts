import type { IconAction } from '@/components/shared/IconButton';
import type { DateRange } from '@/lib/date-ranges';
import type { DonationKind, ExpenseCategory, InvoiceFilter } from '@/services/api';

/** The tab of the Accounting screen, and the filters of that tab. */
export interface AccountingView extends Partial<DateRange> {
  tab?: 'overview' | 'invoices' | 'donations' | 'expenses';
  status?: InvoiceFilter;
  kind?: DonationKind;
  category?: ExpenseCategory;
}

export interface AccountingTabProps {
  view: AccountingView;
  /** Replaces the whole view, so an omitted filter is cleared. */
  onChangeView: (view: AccountingView) => void;
  /** Undefined for a user who cannot write. */
  addAction: IconAction | undefined;
}
