import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable, TabDefinition } from '../../ui/navigation';

interface TaskRouteParams {
  TaskDetail: { id: string };
  /** `id` is any task of the group. */
  TaskGroup: { id: string };
  /** `hiveId`, `apiaryId` and `day` are the defaults of a new task. */
  TaskForm: { id?: string; hiveId?: string; apiaryId?: string; day?: string } | undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends TaskRouteParams {}
  }
}

export const tasksTab: TabDefinition = {
  name: 'Tasks',
  path: 'tasks',
  labelKey: 'tasks.title',
  icon: CalendarCheck,
  screen: createLazyComponent(async () => (await import('./tasks-screen')).TasksScreen),
};

export const taskRoutes: RouteTable<TaskRouteParams> = {
  TaskDetail: {
    path: 'tasks/:id',
    screen: createLazyComponent(async () => (await import('./task-screen')).TaskScreen),
  },
  TaskGroup: {
    path: 'tasks/:id/group',
    screen: createLazyComponent(async () => (await import('./task-group-screen')).TaskGroupScreen),
  },
  TaskForm: {
    path: 'tasks/edit',
    editsTable: 'tasks',
    screen: createLazyComponent(async () => (await import('./task-form-screen')).TaskFormScreen),
  },
};
