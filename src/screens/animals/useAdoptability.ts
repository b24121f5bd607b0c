import { useConfirmation } from '@/context/DialogContext';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { setAdoptabilityMutation, type Animal } from '@/services/api';

const MAX_LISTED_TASK_COUNT = 4;

function formatTaskList(titles: string[]): string {
  const lines = titles.slice(0, MAX_LISTED_TASK_COUNT).map((title) => `• ${title}`);
  const unlistedCount = titles.length - lines.length;
  if (unlistedCount > 0) lines.push(t('animals.moreOpenTasks', { count: unlistedCount }));
  return lines.join('\n');
}

export function useAdoptability() {
  const requestConfirmation = useConfirmation();
  const { save: saveUndo } = useSave(setAdoptabilityMutation());
  const { save, isSaving } = useSave(setAdoptabilityMutation(), {
    successMessage: ({ displayName: name }, { body }) =>
      t(body.isAdoptable ? 'animals.markedAdoptable' : 'animals.markedNotAdoptable', { name }),
    onUndo: (_, { path, body }) => saveUndo({ path, body: { isAdoptable: !body.isAdoptable } }),
  });

  /** Open tasks warn before an animal becomes adoptable; they do not block it. */
  async function setAdoptability(
    { id, displayName: name, openTaskTitles = [] }: Animal,
    isAdoptable: boolean,
  ) {
    if (isAdoptable && openTaskTitles.length > 0) {
      const isConfirmed = await requestConfirmation({
        title: t('animals.openTasksTitle', { name, count: openTaskTitles.length }),
        message: formatTaskList(openTaskTitles),
        confirmLabel: t('animals.markAnyway'),
      });
      if (!isConfirmed) return;
    }
    await save({ path: { id }, body: { isAdoptable } });
  }

  return { setAdoptability, isSaving };
}
