import { ScrollView } from 'react-native';
import { CONDITION_LEVELS, type ConditionLevel } from '../../../domain/hives/hive-condition';
import { useTranslation } from '../../text/use-translation';
import { ChipGroup } from '../../ui/chip';
import { ConditionMark } from '../../ui/hexagon';
import type { HiveOverview } from '../hives/queries';

export type LevelFilter = ConditionLevel | 'all';

interface ConditionFilterProps {
  coloniesByLevel: ReadonlyMap<LevelFilter, HiveOverview[]>;
  value: LevelFilter;
  onChange(value: LevelFilter): void;
}

export function ConditionFilter({ coloniesByLevel, value, onChange }: ConditionFilterProps) {
  const { t } = useTranslation();
  const levelChoices = CONDITION_LEVELS.flatMap((level) => {
    const count = coloniesByLevel.get(level)?.length;
    if (!count) return [];
    return {
      value: level,
      label: t(`apiaries.levels.${level}`, { count }),
      adornment: <ConditionMark level={level} size={20} />,
    };
  });
  return (
    <ScrollView horizontal>
      <ChipGroup<LevelFilter>
        label={t('apiaries.filterByStatus')}
        choices={[{ value: 'all', label: t('apiaries.allHives') }, ...levelChoices]}
        value={value}
        onChange={onChange}
      />
    </ScrollView>
  );
}
