import { useState } from 'react';
import { Button } from '@/components/shared/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { cancelOutcomeMutation, type Outcome, type OutcomeAction } from '@/services/api';
import { EndFosterSheet } from './EndFosterSheet';

export const BUTTON_ACTIONS: OutcomeAction[] = ['cancel', 'sign', 'end_foster', 'adopt', 'record_return'];

/** One footer button for each of the outcome's actions that is in BUTTON_ACTIONS. */
export function OutcomeButtons({ outcome }: { outcome: Outcome }) {
  const navigation = useAppNavigation();
  const [isEndingFoster, setIsEndingFoster] = useState(false);
  const cancellation = useSave(cancelOutcomeMutation(), {
    confirmation: {
      title: t('outcomes.cancellation.title'),
      message: t('outcomes.cancellation.message'),
      confirmLabel: t('outcomes.cancellation.confirm'),
      cancelLabel: t('outcomes.cancellation.keep'),
      isDestructive: true,
    },
    successMessage: t('outcomes.cancellation.done'),
  });
  const { id, actions } = outcome;
  const animalId = outcome.animal.id;

  return (
    <>
      {actions.includes('cancel') && (
        <Button
          label={t('outcomes.cancellation.action')}
          variant="danger"
          isBusy={cancellation.isSaving}
          isFlexible
          onPress={() => cancellation.save({ path: { id } })}
        />
      )}
      {actions.includes('sign') && (
        <Button
          label={t('outcomes.detail.collectSignature')}
          isFlexible
          onPress={() => navigation.navigate('SignContract', { outcomeId: id })}
        />
      )}
      {actions.includes('end_foster') && (
        <Button
          label={t('outcomes.foster.end')}
          variant="secondary"
          isFlexible
          onPress={() => setIsEndingFoster(true)}
        />
      )}
      {actions.includes('adopt') && (
        <Button
          label={t('outcomes.detail.adoptFromFoster')}
          isFlexible
          onPress={() => navigation.navigate('NewOutcome', { animalId, type: 'adoption' })}
        />
      )}
      {actions.includes('record_return') && (
        <Button
          label={t('outcomes.adoptionReturn.action')}
          variant="secondary"
          isFlexible
          onPress={() => navigation.navigate('AdoptionReturn', { animalId })}
        />
      )}
      {isEndingFoster && <EndFosterSheet foster={outcome} onClose={() => setIsEndingFoster(false)} />}
    </>
  );
}
