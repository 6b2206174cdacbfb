import { View } from 'react-native';
import Svg from 'react-native-svg';
import { groupByKey } from '../../../domain/collections';
import { CONDITION_LEVELS } from '../../../domain/hives/hive-condition';
import { useTranslation } from '../../text/use-translation';
import { ConditionPaths } from '../../ui/hexagon';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { HiveOverview } from '../hives/queries';

const CELL_WIDTH = 23;
const ROW_HEIGHT = 20;
const CELL_MARGIN = 12;
const CELLS_PER_ROW = 12;
const MAX_CELL_COUNT = 3 * CELLS_PER_ROW;

function getCellCenter(index: number): [x: number, y: number] {
  const rowIndex = Math.floor(index / CELLS_PER_ROW);
  const columnOffset = (index % CELLS_PER_ROW) + (rowIndex % 2) / 2;
  return [CELL_WIDTH / 2 + columnOffset * CELL_WIDTH, CELL_MARGIN + rowIndex * ROW_HEIGHT];
}

/** One hexagon per living colony, most severe first, with the counts in words. A large apiary shows the first rows. */
export function ConditionStrip({ hives }: { hives: HiveOverview[] }) {
  const { t } = useTranslation();
  const hivesByLevel = groupColoniesByLevel(hives);
  const counts = CONDITION_LEVELS.map((level) => ({ level, count: hivesByLevel.get(level)?.length ?? 0 })).filter(
    ({ count }) => count > 0,
  );
  const cells = counts
    .flatMap(({ level, count }) => Array.from({ length: count }, () => level))
    .slice(0, MAX_CELL_COUNT)
    .map((level, index) => ({ level, center: getCellCenter(index) }));
  if (cells.length === 0) return null;

  return (
    <Stack gap="sm">
      <View aria-hidden>
        <Svg width={(CELLS_PER_ROW + 0.5) * CELL_WIDTH} height={getCellCenter(cells.length - 1)[1] + CELL_MARGIN}>
          {[...groupByKey(cells, (cell) => cell.level)].map(([level, levelCells]) => (
            <ConditionPaths key={level} level={level} centers={levelCells.map((cell) => cell.center)} />
          ))}
        </Svg>
      </View>
      <Text variant="caption" color="muted">
        {counts.map(({ level, count }) => t(`apiaries.levels.${level}`, { count })).join(' · ')}
      </Text>
    </Stack>
  );
}

export function countColonies(hives: HiveOverview[]): number {
  return hives.filter(({ hive }) => hive.status === 'active').length;
}

export function groupColoniesByLevel(hives: HiveOverview[]) {
  return groupByKey(
    hives.filter(({ hive }) => hive.status === 'active'),
    ({ condition }) => condition.level,
  );
}
