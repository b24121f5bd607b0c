import { CommonActions } from '@react-navigation/native';
import type { IconAction } from '@/components/shared/IconButton';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { useAddTaskAction } from '../useAddTaskAction';
import { TaskList } from './TaskList';
import { WorkflowColumnList } from './WorkflowColumnList';
import { WorkflowStepList } from './WorkflowStepList';

export function TasksScreen() {
  const navigation = useAppNavigation();
  const { isWide, isDesktop } = useLayout();
  const { hasPermission } = usePermissions();
  const requestedView = useRouteParams<'Tasks'>()?.view;
  const addAction = useAddTaskAction();

  const viewOptions = hasPermission('tasks:read') ? toOptions(t('tasks.views', { returnObjects: true })) : [];
  const view = viewOptions.find(({ value }) => value === requestedView)?.value ?? 'mine';
  const WorkflowView = isWide ? WorkflowColumnList : WorkflowStepList;

  const actions: IconAction[] = [];
  if (view === 'workflow' && hasPermission('workflow:configure')) {
    actions.push({
      icon: 'options-outline',
      label: t('workflow.setup.edit'),
      onPress: () => navigation.navigate('WorkflowSetup'),
    });
  }
  if (addAction && !isDesktop) actions.push(addAction);

  return (
    <ScreenScaffold
      title={t('tasks.title')}
      isScrollable={false}
      actions={actions}
      primaryAction={isDesktop ? addAction : undefined}
      headerContent={
        viewOptions.length > 0 && (
          <SegmentedControl
            options={viewOptions}
            value={view}
            onChange={(selectedView) => navigation.dispatch(CommonActions.setParams({ view: selectedView }))}
          />
        )
      }
    >
      {view === 'workflow' ? <WorkflowView /> : <TaskList key={view} scope={view} addAction={addAction} />}
    </ScreenScaffold>
  );
}
