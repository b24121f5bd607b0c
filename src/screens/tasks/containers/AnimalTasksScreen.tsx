import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getAnimalOptions } from '@/services/api';
import { useAddTaskAction } from '../useAddTaskAction';
import { TaskList } from './TaskList';

export function AnimalTasksScreen() {
  const { animalId } = useRouteParams<'AnimalTasks'>();
  const animal = useApiQuery(getAnimalOptions({ path: { id: animalId } })).data;
  const addAction = useAddTaskAction(animalId);
  return (
    <ScreenScaffold
      title={t('tasks.title')}
      subtitle={animal?.displayName}
      isNarrow
      isScrollable={false}
      primaryAction={addAction}
    >
      <TaskList scope="everyone" animalId={animalId} />
    </ScreenScaffold>
  );
}
