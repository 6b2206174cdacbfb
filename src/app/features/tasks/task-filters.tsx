import X from 'lucide-react-native/icons/x';
import { TASK_TYPES } from '../../../domain/records/tables/tasks';
import { sortByName } from '../../../domain/strings';
import { indexUserNames } from '../../../domain/tasks/assignees';
import { DEFAULT_TASK_FILTER, STATUS_FILTERS, type TaskFilter } from '../../../domain/tasks/task-groups';
import { useAccount } from '../../data/contexts';
import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import type { Choice } from '../../ui/chip';
import { Select, toChoices } from '../../ui/form/select-field';
import { Row, Stack } from '../../ui/layout';

interface FilterProps {
  filter: TaskFilter;
  onChange(filter: TaskFilter): void;
}

async function loadFilterOptions(reader: Reader) {
  const [apiaries, shares] = await Promise.all([
    reader.listRecords('apiaries'),
    reader.listRecords('shares', { status: 'accepted', role: 'editor' }),
  ]);
  return { apiaries: sortByName(apiaries), users: [...indexUserNames(shares)] };
}

function useFilterFields(): { name: keyof TaskFilter; label: string; choices: Choice<string | null>[] }[] {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { apiaries = [], users = [] } = useStoreQuery(loadFilterOptions) ?? {};
  const anyChoice = { value: null, label: t('tasks.filters.any') };
  return [
    {
      name: 'status',
      label: t('tasks.status'),
      choices: STATUS_FILTERS.map((value) => ({ value, label: t(`tasks.groups.${value}`) })),
    },
    {
      name: 'type',
      label: t('tasks.type'),
      choices: [anyChoice, ...TASK_TYPES.map((value) => ({ value, label: t(`tasks.types.${value}`) }))],
    },
    {
      name: 'apiaryId',
      label: t('recordTypes.apiaries'),
      choices: toChoices(apiaries, anyChoice.label),
    },
    {
      name: 'assigneeId',
      label: t('tasks.assignee'),
      choices: [anyChoice, ...users.map(([id, name]) => ({ value: id, label: id === user.id ? t('tasks.me') : name }))],
    },
  ];
}

export function TaskFilterFields({ filter, onChange }: FilterProps) {
  const fields = useFilterFields().filter(({ choices }) => choices.length > 1);
  return (
    <Stack gap="lg">
      {fields.map(({ name, ...field }) => (
        <Select
          key={name}
          {...field}
          value={filter[name]}
          onChange={(value) => onChange({ ...filter, [name]: value })}
        />
      ))}
    </Stack>
  );
}

/** One button for each filter that differs from the default, which it restores. */
export function ActiveTaskFilters({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  const activeFields = useFilterFields().filter(({ name }) => filter[name] !== DEFAULT_TASK_FILTER[name]);
  if (activeFields.length === 0) return null;
  return (
    <Row wraps>
      {activeFields.map(({ name, label, choices }) => {
        const valueLabel = choices.find((choice) => choice.value === filter[name])?.label ?? label;
        return (
          <Button
            key={name}
            variant="tinted"
            icon={X}
            label={valueLabel}
            accessibleLabel={t('tasks.filters.remove', { name: valueLabel })}
            onPress={() => onChange({ ...filter, [name]: DEFAULT_TASK_FILTER[name] })}
          />
        );
      })}
    </Row>
  );
}
