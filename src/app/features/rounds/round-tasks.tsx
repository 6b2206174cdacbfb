import { StyleSheet, View } from 'react-native';
import type { Task } from '../../../domain/records/registry';
import { useStoreQuery } from '../../data/use-store-query';
import { Checkbox } from '../../ui/checkbox';
import { Row } from '../../ui/layout';
import { SPACE } from '../../ui/theme';
import { useSetTaskStatus } from '../tasks/use-set-task-status';
import { listRoundTasks } from './round-step';

interface RoundTasksProps {
  hiveId: string;
  roundStartedAt: number;
  /** Shown in the first frame, before the live query resolves. */
  initialTasks: Task[];
}

export function RoundTasks({ hiveId, roundStartedAt, initialTasks }: RoundTasksProps) {
  // The Undo bar would cover the answers, and clearing the checkbox does the same.
  const setTaskStatus = useSetTaskStatus({ isQuiet: true });
  const tasks = useStoreQuery(listRoundTasks, hiveId, roundStartedAt) ?? initialTasks;
  if (tasks.length === 0) return null;
  return (
    <Row wraps gap="none" style={styles.list}>
      {tasks.map((task) => (
        <View key={task.id} style={styles.task}>
          <Checkbox
            label={task.title}
            isChecked={task.status === 'done'}
            onChange={(isDone) => setTaskStatus([task], isDone ? 'done' : 'open')}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { columnGap: SPACE.lg, paddingHorizontal: SPACE.xs },
  task: { flexGrow: 1, flexBasis: 150 },
});
