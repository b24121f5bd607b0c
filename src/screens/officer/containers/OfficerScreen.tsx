import type { IconAction } from '@/components/shared/IconButton';
import { useAddActionProps } from '@/components/shared/inventory/useAddActionProps';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { CallsTab } from './CallsTab';
import { CasesTab } from './CasesTab';
import { MileageTab } from './MileageTab';
import { OfficerKitList } from './OfficerKitList';

export function OfficerScreen() {
  const params = useRouteParams<'Officer'>();
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const tabOptions = toOptions(t('officer.tabs', { returnObjects: true }));
  const activeTab = tabOptions.find(({ value }) => value === params?.tab)?.value ?? 'calls';

  const addActions = {
    calls: { label: t('calls.logCall'), onPress: () => navigation.navigate('NewCall') },
    cases: { label: t('cases.newCase'), onPress: () => navigation.navigate('NewCase') },
    mileage: { label: t('mileage.addTrip'), onPress: () => navigation.navigate('NewMileageEntry') },
    kit: {
      label: t('inventory.kit.addItem'),
      onPress: () => navigation.navigate('NewInventoryItem', { filter: 'officer_kit' }),
    },
  };
  const addAction: IconAction | undefined = canWrite('cases:write')
    ? { ...addActions[activeTab], icon: 'add' }
    : undefined;
  const addActionProps = useAddActionProps(addAction, activeTab === 'kit');

  return (
    <ScreenScaffold
      title={t('officer.title')}
      isScrollable={false}
      {...addActionProps}
      headerContent={
        <SegmentedControl
          options={tabOptions}
          value={activeTab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      }
    >
      {activeTab === 'calls' && <CallsTab addAction={addAction} />}
      {activeTab === 'cases' && <CasesTab addAction={addAction} />}
      {activeTab === 'mileage' && <MileageTab addAction={addAction} />}
      {activeTab === 'kit' && <OfficerKitList addAction={addAction} />}
    </ScreenScaffold>
  );
}
