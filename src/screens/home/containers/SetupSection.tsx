import { useState } from 'react';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { updateOrganisationMutation, type SetupItem } from '@/services/api';
import { SetupChecklist } from '../components/SetupChecklist';
import { StrayHoldSheet } from './StrayHoldSheet';

const ITEM_ROUTES = {
  details: 'OrganisationSettings',
  kennels: 'KennelSetup',
  team: 'Users',
  firstIntake: 'Intake',
} as const;

export function SetupSection({ items }: { items: SetupItem[] }) {
  const navigation = useAppNavigation();
  const { organisation } = useSession();
  const [isStrayHoldOpen, setIsStrayHoldOpen] = useState(false);
  const restoration = useSave(updateOrganisationMutation());
  const dismissal = useSave(updateOrganisationMutation(), {
    successMessage: t('home.setup.dismissed'),
    onUndo: ({ updatedAt }) => restoration.save({ body: { isSetupDismissed: false, updatedAt } }),
  });

  return (
    <>
      <SetupChecklist
        items={items}
        onOpenItem={(name) =>
          name === 'strayHold' ? setIsStrayHoldOpen(true) : navigation.navigate(ITEM_ROUTES[name])
        }
        onImport={() => navigation.navigate('Import')}
        onDismiss={() =>
          dismissal.save({ body: { isSetupDismissed: true, updatedAt: organisation.updatedAt } })
        }
      />
      {isStrayHoldOpen && <StrayHoldSheet onClose={() => setIsStrayHoldOpen(false)} />}
    </>
  );
}
