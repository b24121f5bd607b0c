import { createLazyScreen, type ScreenDefinitions } from '@/navigation/screen-definition';
import { AnimalTasksScreen } from './containers/AnimalTasksScreen';
import { EditTaskScreen } from './containers/EditTaskScreen';
import { NewTaskScreen } from './containers/NewTaskScreen';
import { TaskScreen } from './containers/TaskScreen';
import { TasksScreen } from './containers/TasksScreen';

export type TaskRoutes = {
  Tasks: { view?: 'mine' | 'everyone' | 'workflow' } | undefined;
  NewTask: { animalId?: string } | undefined;
  Task: { taskId: string };
  EditTask: { taskId: string };
  AnimalTasks: { animalId: string };
  WorkflowSetup: undefined;
  NewTaskTemplate: { stepId: string };
  EditTaskTemplate: { templateId: string };
};

export const taskScreens: ScreenDefinitions<TaskRoutes> = {
  Tasks: { path: 'tasks', component: TasksScreen, access: 'tasks:own' },
  NewTask: { path: 'tasks/new', component: NewTaskScreen, access: 'tasks:write', isEditor: true },
  Task: { path: 'tasks/:taskId', component: TaskScreen, access: 'tasks:own' },
  EditTask: { path: 'tasks/:taskId/edit', component: EditTaskScreen, access: 'tasks:write', isEditor: true },
  AnimalTasks: { path: 'animals/:animalId/tasks', component: AnimalTasksScreen, access: 'tasks:read' },
  WorkflowSetup: {
    path: 'admin/workflow',
    component: createLazyScreen(() => import('./containers/WorkflowSetupScreen'), 'WorkflowSetupScreen'),
    access: 'workflow:configure',
  },
  NewTaskTemplate: {
    path: 'admin/workflow/steps/:stepId/new-task',
    component: createLazyScreen(() => import('./containers/NewTaskTemplateScreen'), 'NewTaskTemplateScreen'),
    access: 'workflow:configure',
    isEditor: true,
  },
  EditTaskTemplate: {
    path: 'admin/workflow/tasks/:templateId',
    component: createLazyScreen(
      () => import('./containers/EditTaskTemplateScreen'),
      'EditTaskTemplateScreen',
    ),
    access: 'workflow:configure',
    isEditor: true,
  },
};
