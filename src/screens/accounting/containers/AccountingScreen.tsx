import { useState } from 'react';
import { ActionSheet } from '@/components/shared/ActionSheet';
import type { IconAction } from '@/components/shared/IconButton';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateRange } from '@/hooks/useDateRange';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import type { AccountingView } from '../accounting-view';
import { DonationsTab } from './DonationsTab';
import { ExpensesTab } from './ExpensesTab';
import { InvoicesTab } from './InvoicesTab';
import { OverviewTab } from './OverviewTab';

export function AccountingScreen() {
  const view = useRouteParams<'Accounting'>() ?? {};
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const [range, setRange] = useDateRange('sixMonths');
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);

  const tabOptions = toOptions(t('accounting.tabs', { returnObjects: true }));
  const activeTab = tabOptions.find(({ value }) => value === view.tab)?.value ?? 'overview';
  const changeView = ({ tab, status, kind, category, startDate, endDate }: AccountingView) =>
    navigation.setParams({ tab, status, kind, category, startDate, endDate });

  const addActions = {
    overview: { label: t('common.add'), onPress: () => setIsAddMenuOpen(true) },
    invoices: { label: t('invoices.newInvoice'), onPress: () => navigation.navigate('NewInvoice') },
    donations: { label: t('donations.addDonation'), onPress: () => navigation.navigate('NewDonation') },
    expenses: { label: t('expenses.addExpense'), onPress: () => navigation.navigate('NewExpense') },
  };
  const addAction: IconAction | undefined = canWrite('accounting:write')
    ? { ...addActions[activeTab], icon: 'add' }
    : undefined;
  const tabProps = { view, onChangeView: changeView, addAction };

  return (
    <ScreenScaffold
      title={t('accounting.title')}
      isScrollable={activeTab === 'overview'}
      primaryAction={addAction}
      headerContent={
        <SegmentedControl options={tabOptions} value={activeTab} onChange={(tab) => changeView({ tab })} />
      }
    >
      {activeTab === 'overview' && <OverviewTab {...tabProps} range={range} onChangeRange={setRange} />}
      {activeTab === 'invoices' && <InvoicesTab {...tabProps} />}
      {activeTab === 'donations' && <DonationsTab {...tabProps} />}
      {activeTab === 'expenses' && <ExpensesTab {...tabProps} />}
      {isAddMenuOpen && (
        <ActionSheet
          title={t('accounting.addTitle')}
          onClose={() => setIsAddMenuOpen(false)}
          actions={[
            {
              ...addActions.invoices,
              icon: 'receipt-outline',
              tone: 'info',
              description: t('invoices.newDescription'),
            },
            {
              ...addActions.donations,
              icon: 'gift-outline',
              tone: 'tertiary',
              description: t('donations.newDescription'),
            },
            {
              ...addActions.expenses,
              icon: 'cart-outline',
              tone: 'warning',
              description: t('expenses.newDescription'),
            },
          ]}
        />
      )}
    </ScreenScaffold>
  );
}
