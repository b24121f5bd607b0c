import { useConfirmation } from '@/context/DialogContext';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { clearDoNotAdoptFlagMutation, updatePersonMutation, type Person } from '@/services/api';

function createArchiveRequest({ id, updatedAt }: Person, isArchived: boolean) {
  return { path: { id }, body: { updatedAt, isArchived } };
}

export function usePersonActions() {
  const requestConfirmation = useConfirmation();
  const flagRemoval = useSave(clearDoNotAdoptFlagMutation(), { successMessage: t('people.flagRemoved') });
  const restoration = useSave(updatePersonMutation(), { successMessage: t('people.personRestored') });
  const restorePerson = (person: Person) => restoration.save(createArchiveRequest(person, false));
  const archival = useSave(updatePersonMutation(), {
    successMessage: t('people.personArchived'),
    onUndo: restorePerson,
  });

  async function removeFlag({ id, name }: Person) {
    const isConfirmed = await requestConfirmation({
      title: t('people.removeFlagTitle'),
      message: t('people.removeFlagMessage', { name }),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) await flagRemoval.save({ path: { id } });
  }

  return {
    removeFlag,
    restorePerson,
    archivePerson: (person: Person) => archival.save(createArchiveRequest(person, true)),
  };
}
