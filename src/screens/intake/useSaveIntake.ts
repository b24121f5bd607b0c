import { useState } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { FormHandle } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { sendIntake } from './send-intake';

/** Saves an intake and opens its result. `fullKennelId` is set after a `kennel_full` refusal. */
export function useSaveIntake(form: FormHandle) {
  const navigation = useAppNavigation();
  const [fullKennelId, setFullKennelId] = useState<string | null>(null);

  function openAnimal(animalId: string) {
    const previousParams = navigation.getState().routes.at(-2)?.params;
    const isOpenBelow =
      previousParams && 'animalId' in previousParams && previousParams.animalId === animalId;
    if (isOpenBelow) navigation.goBack();
    else navigation.replace('Animal', { animalId });
  }

  const { save, isSaving } = useSave(
    { mutationFn: sendIntake },
    {
      form,
      successMessage: (result) =>
        'animals' in result ? t('intake.litterSaved', { count: result.animals.length }) : t('intake.saved'),
      onSuccess(result, { values: { seizure } }) {
        if (seizure) navigation.popTo('Case', { caseId: seizure.caseId });
        else if ('animals' in result)
          navigation.popTo('Tabs', { screen: 'Animals', params: { view: 'current' } });
        else openAnimal('animalId' in result ? result.animalId : result.id);
      },
      onRefusal: { kennel_full: (error) => setFullKennelId(String(error.details?.kennelId)) },
    },
  );
  return { save, isSaving, fullKennelId, dismissRefusal: () => setFullKennelId(null) };
}
