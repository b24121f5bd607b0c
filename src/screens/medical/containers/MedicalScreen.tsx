import { useState } from 'react';
import type { IconAction } from '@/components/shared/IconButton';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { MedicalDueList } from './MedicalDueList';
import { VetOfficeList } from './VetOfficeList';
import { VetOfficeSheet } from './VetOfficeSheet';
import { VetVisitList } from './VetVisitList';

export function MedicalScreen() {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const [view, setView] = useState<'due' | 'visits' | 'offices'>('due');
  const [isAddingOffice, setIsAddingOffice] = useState(false);
  const addAction: IconAction =
    view === 'offices'
      ? { icon: 'add', label: t('medical.offices.add'), onPress: () => setIsAddingOffice(true) }
      : { icon: 'add', label: t('medical.visits.add'), onPress: () => navigation.navigate('NewVetVisit') };
  const primaryAction = canWrite('veterinary:write') ? addAction : undefined;

  return (
    <ScreenScaffold
      title={t('medical.title')}
      isScrollable={false}
      actions={[
        {
          icon: 'settings-outline',
          label: t('medical.protocols.title'),
          onPress: () => navigation.navigate('MedicalProtocols'),
        },
      ]}
      primaryAction={primaryAction}
      headerContent={
        <SegmentedControl
          options={toOptions(t('medical.views', { returnObjects: true }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'due' && <MedicalDueList addAction={primaryAction} />}
      {view === 'visits' && <VetVisitList addAction={primaryAction} />}
      {view === 'offices' && <VetOfficeList addAction={primaryAction} />}
      {isAddingOffice && <VetOfficeSheet onClose={() => setIsAddingOffice(false)} />}
    </ScreenScaffold>
  );
}
