import { useState } from 'react';
import { ActionSheet } from '@/components/shared/ActionSheet';
import { Button } from '@/components/shared/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createCaseFromCallMutation, type Call, type CaseReference } from '@/services/api';
import { useCallUpdate } from '../useCallUpdate';
import { CasePickerSheet } from './CasePickerSheet';
import { ResolveCallSheet } from './ResolveCallSheet';

/** The footer buttons of a call's screen, with their sheets. */
export function CallActions({ call }: { call: Call }) {
  const navigation = useAppNavigation();
  const [activeSheet, setActiveSheet] = useState<'resolve' | 'caseMenu' | 'casePicker'>();
  const closeSheet = () => setActiveSheet(undefined);
  const linking = useCallUpdate(call, t('calls.addedToCase'));
  const conversion = useSave(createCaseFromCallMutation(), {
    successMessage: ({ number }) => t('cases.caseOpened', { number }),
    onSuccess: ({ id }) => navigation.replace('Case', { caseId: id }),
  });

  function linkCase({ id }: CaseReference) {
    closeSheet();
    void linking.save({ caseId: id });
  }

  return (
    <>
      {!call.case && (
        <Button
          label={t('calls.addToCase')}
          variant="secondary"
          isBusy={conversion.isSaving || linking.isSaving}
          isFlexible
          onPress={() => setActiveSheet('caseMenu')}
        />
      )}
      {call.status === 'open' && (
        <Button label={t('calls.resolve')} isFlexible onPress={() => setActiveSheet('resolve')} />
      )}
      {activeSheet === 'resolve' && <ResolveCallSheet call={call} onClose={closeSheet} />}
      {activeSheet === 'casePicker' && (
        <CasePickerSheet title={t('calls.joinCase')} status="open" onSelect={linkCase} onClose={closeSheet} />
      )}
      {activeSheet === 'caseMenu' && (
        <ActionSheet
          title={t('calls.addToCase')}
          onClose={closeSheet}
          actions={[
            {
              icon: 'shield-outline',
              label: t('calls.openNewCase'),
              description: t('calls.openNewCaseDescription'),
              onPress: () => conversion.save({ path: { id: call.id } }),
            },
            {
              icon: 'git-merge-outline',
              tone: 'tertiary',
              label: t('calls.joinCase'),
              description: t('calls.joinCaseDescription'),
              onPress: () => setActiveSheet('casePicker'),
            },
          ]}
        />
      )}
    </>
  );
}
