import { View } from 'react-native';
import { getDisplayStatus } from '../../../../domain/hives/hive-condition';
import { useTranslation } from '../../../text/use-translation';
import { Checkbox } from '../../../ui/checkbox';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import type { ApiaryGroup, PickableHive } from './pickable-hives';

export interface HiveSelection {
  isSingle: boolean;
  selectedIds: ReadonlySet<string>;
  setSelected(hives: readonly PickableHive[], isSelected: boolean): void;
}

interface GroupProps {
  group: Omit<ApiaryGroup, 'id'>;
  selection: HiveSelection;
}

/** Selects or clears the hives of `group`. With a single choice, it is only their heading. */
export function GroupHeader({ group: { name, hives }, selection }: GroupProps) {
  const { t } = useTranslation();
  if (selection.isSingle) {
    return (
      <Text variant="label" color="muted" style={{ paddingVertical: SPACE.sm }}>
        {name}
      </Text>
    );
  }
  const selectedHives = hives.filter((hive) => selection.selectedIds.has(hive.id));
  const ownerHives = hives.filter((hive) => hive.ownerId === selectedHives[0]?.ownerId);
  return (
    <Checkbox
      label={name}
      hint={t('hivePicker.selectedOf', { selected: selectedHives.length, total: hives.length })}
      isChecked={selectedHives.length > 0 && selectedHives.length === ownerHives.length}
      onChange={(isChecked) => selection.setSelected(hives, isChecked)}
    />
  );
}

interface HiveProps {
  hive: PickableHive;
  selection: HiveSelection;
}

function HiveChip({ hive, selection }: HiveProps) {
  const { t } = useTranslation();
  const isSelected = selection.selectedIds.has(hive.id);
  return (
    <Chip
      role={selection.isSingle ? 'radio' : 'checkbox'}
      label={
        hive.status === 'active' ? hive.name : `${hive.name} · ${t(`hiveTerms.statuses.${getDisplayStatus(hive)}`)}`
      }
      isSelected={isSelected}
      onPress={() => selection.setSelected([hive], !isSelected)}
    />
  );
}

export function HiveChips({ group, selection }: GroupProps) {
  return (
    <Row wraps role={selection.isSingle ? 'radiogroup' : 'group'} aria-label={group.name}>
      {group.hives.map((hive) => (
        <HiveChip key={hive.id} hive={hive} selection={selection} />
      ))}
    </Row>
  );
}

export const GRID_COLUMN_COUNT = 2;

/** One line of the virtualized grid: up to `GRID_COLUMN_COUNT` hives of equal width. */
export function HiveGridRow({ hives, selection }: { hives: readonly PickableHive[]; selection: HiveSelection }) {
  return (
    <Row gap="none" style={{ marginHorizontal: -SPACE.xs }}>
      {hives.map((hive) => (
        <View key={hive.id} style={{ width: `${100 / GRID_COLUMN_COUNT}%`, padding: SPACE.xs }}>
          <HiveChip hive={hive} selection={selection} />
        </View>
      ))}
    </Row>
  );
}
