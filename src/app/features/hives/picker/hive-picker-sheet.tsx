import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useTranslation } from '../../../text/use-translation';
import { Button } from '../../../ui/button';
import { TextBox } from '../../../ui/form/text-box';
import { Stack } from '../../../ui/layout';
import { SheetFrame } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { type ApiaryGroup, filterGroups, type PickableHive } from './pickable-hives';
import { GRID_COLUMN_COUNT, GroupHeader, HiveGridRow, type HiveSelection } from './picker-rows';

type PickerRow = { key: string; group: ApiaryGroup } | { key: string; hives: PickableHive[] };

function listGroupRows(group: ApiaryGroup): PickerRow[] {
  const gridRows = Array.from({ length: Math.ceil(group.hives.length / GRID_COLUMN_COUNT) }, (_, index) => ({
    key: `${group.id}.${index}`,
    hives: group.hives.slice(index * GRID_COLUMN_COUNT, (index + 1) * GRID_COLUMN_COUNT),
  }));
  return [{ key: group.id, group }, ...gridRows];
}

interface HivePickerSheetProps {
  title: string;
  hint: string | undefined;
  groups: readonly ApiaryGroup[];
  selection: HiveSelection;
  onClose(): void;
}

export function HivePickerSheet({ title, hint, groups, selection, onClose }: HivePickerSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => filterGroups(groups, searchText), [groups, searchText]);
  const rows = useMemo(() => matches.flatMap(listGroupRows), [matches]);
  const allMatches = { name: t('hivePicker.selectAll'), hives: matches.flatMap((group) => group.hives) };
  return (
    <SheetFrame title={title} onClose={onClose}>
      <FlatList
        data={rows}
        extraData={selection}
        renderItem={({ item }) =>
          'group' in item ? (
            <GroupHeader group={item.group} selection={selection} />
          ) : (
            <HiveGridRow hives={item.hives} selection={selection} />
          )
        }
        ListHeaderComponent={
          <Stack gap="sm">
            <TextBox
              label={t('hivePicker.search')}
              hint={hint}
              autoCorrect={false}
              value={searchText}
              onChangeText={setSearchText}
            />
            {!selection.isSingle && matches.length > 1 && <GroupHeader group={allMatches} selection={selection} />}
          </Stack>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<Text color="muted">{t('hivePicker.noMatch')}</Text>}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.padded}
      />
      {!selection.isSingle && (
        <Stack style={styles.padded}>
          <Button
            variant="primary"
            label={t('hivePicker.done', { total: selection.selectedIds.size })}
            onPress={onClose}
          />
        </Stack>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  // A fixed basis keeps the search box still while the matches change.
  list: { flexBasis: 640, flexShrink: 1 },
  header: { marginBottom: SPACE.sm },
  padded: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
