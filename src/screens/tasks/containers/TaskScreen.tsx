import { useState } from 'react';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useTaskActions } from '@/hooks/useTaskActions';
import { t } from '@/i18n';
import { getTaskOptions, type Task } from '@/services/api';
import { TaskStatusButtons } from '../components/TaskStatusButtons';
import { TaskSummary } from '../components/TaskSummary';
import { TaskNotesSheet } from './TaskNotesSheet';

function TaskDetail({ task }: { task: Task }) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const { setStatus, pendingStatus, claimTask, isClaiming } = useTaskActions(task);
  const [isEditingNotes, setIsEditingNotes] = useState(false);
  const canEdit = canWrite('tasks:write');
  const canUpdate = task.canUpdate && canWrite('tasks:own');

  const summary = (
    <>
      <TaskSummary task={task} />
      {task.canClaim && canWrite('tasks:own') && (
        <ListGroup>
          <ListRow
            title={t('tasks.unclaimedTitle')}
            subtitle={t('tasks.unclaimedMessage')}
            leading={<IconTile icon="hand-left-outline" tone="warning" />}
            control={
              <Button
                label={t('tasks.claim')}
                variant="secondary"
                size="small"
                isBusy={isClaiming}
                onPress={claimTask}
              />
            }
          />
        </ListGroup>
      )}
    </>
  );

  const details = (
    <>
      <Section
        title={t('common.notes')}
        action={
          canUpdate
            ? {
                label: t(task.notes ? 'tasks.editNotes' : 'tasks.addNotes'),
                onPress: () => setIsEditingNotes(true),
              }
            : undefined
        }
      >
        <Card>
          <AppText selectable color={task.notes ? 'text' : 'textMuted'}>
            {task.notes || t('tasks.noNotes')}
          </AppText>
        </Card>
      </Section>
      {canEdit && task.dueGroup && (
        <Button
          label={t('tasks.removeTask')}
          icon="trash-outline"
          variant="text"
          size="small"
          isBusy={pendingStatus === 'cancelled'}
          onPress={() => setStatus('cancelled')}
        />
      )}
    </>
  );

  return (
    <ScreenScaffold
      title={t('tasks.task')}
      actions={
        canEdit
          ? [
              {
                icon: 'create-outline',
                label: t('tasks.editTask'),
                onPress: () => navigation.navigate('EditTask', { taskId: task.id }),
              },
            ]
          : []
      }
      footer={
        canUpdate && (
          <TaskStatusButtons status={task.status} pendingStatus={pendingStatus} onChange={setStatus} />
        )
      }
    >
      <SplitColumns first={summary} second={details} />
      {isEditingNotes && <TaskNotesSheet task={task} onClose={() => setIsEditingNotes(false)} />}
    </ScreenScaffold>
  );
}

export function TaskScreen() {
  const { taskId } = useRouteParams<'Task'>();
  const query = useApiQuery(getTaskOptions({ path: { id: taskId } }));
  return (
    <QueryScreen title={t('tasks.task')} query={query}>
      {(task) => <TaskDetail task={task} />}
    </QueryScreen>
  );
}
