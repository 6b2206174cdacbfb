import Hexagon from 'lucide-react-native/icons/hexagon';
import { useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from '../../../text/use-translation';
import { CardList } from '../../../ui/card';
import { FieldFrame, type FieldFrameProps } from '../../../ui/form/field-frame';
import { type FieldProps, useField } from '../../../ui/form/use-field';
import { Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { HivePickerSheet } from './hive-picker-sheet';
import { addToSelection, groupByApiary, type PickableHive } from './pickable-hives';
import { GroupHeader, HiveChips, type HiveSelection } from './picker-rows';

const MAX_INLINE_HIVES = 12;
const MAX_HIVES_WITHOUT_HEADER = 3;
const MAX_PREVIEW_NAMES = 8;

interface PickerOptions {
  /** From `loadPickableHives`. The array must be stable between renders, because it is sorted on each change. */
  hives: readonly PickableHive[];
  /** Choosing a hive replaces the previous one. */
  isSingle?: boolean;
}

interface HivePickerProps extends PickerOptions, FieldFrameProps {
  value: readonly string[];
  onChange(hiveIds: string[]): void;
}

function SelectionSummary({ hives, onPress }: { hives: PickableHive[]; onPress(): void }) {
  const { t } = useTranslation();
  const names = hives.slice(0, MAX_PREVIEW_NAMES).map((hive) => hive.name);
  const summary =
    hives.length > 1
      ? {
          title: t('hivePicker.count', { count: hives.length }),
          subtitle: names.join(', ') + (hives.length > names.length ? '…' : ''),
        }
      : { title: hives[0]?.name ?? t('hivePicker.choose'), subtitle: hives[0]?.apiaryName };
  return (
    <CardList>
      <ListRow {...summary} icon={Hexagon} onPress={onPress} />
    </CardList>
  );
}

/** Chooses hives of one owner, by apiary. A few hives show as chips, and more open in a searchable, virtualized sheet. */
export function HivePicker({ hives, isSingle = false, value, onChange, ...frameProps }: HivePickerProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const groups = useMemo(() => groupByApiary(hives), [hives]);
  const selectedIds = new Set(value);
  const selectedHives = groups.flatMap((group) => group.hives.filter((hive) => selectedIds.has(hive.id)));
  const ownerHint = hives.some((hive) => hive.ownerId !== hives[0]?.ownerId) ? t('hivePicker.oneOwner') : undefined;

  function setSelected(changedHives: readonly PickableHive[], isSelected: boolean): void {
    const changedIds = new Set(changedHives.map((hive) => hive.id));
    if (isSingle) {
      onChange([...changedIds]);
      setIsSheetOpen(false);
    } else if (isSelected) onChange(addToSelection(selectedHives, changedHives));
    else onChange(selectedHives.map((hive) => hive.id).filter((hiveId) => !changedIds.has(hiveId)));
  }

  const selection: HiveSelection = { isSingle, selectedIds, setSelected };
  if (hives.length <= MAX_INLINE_HIVES) {
    const hasHeaders = groups.length > 1 || hives.length > MAX_HIVES_WITHOUT_HEADER;
    return (
      <FieldFrame {...frameProps} hint={frameProps.hint ?? (isSingle ? undefined : ownerHint)}>
        {groups.map((group) => (
          <Stack key={group.id} gap="xs">
            {hasHeaders && <GroupHeader group={group} selection={selection} />}
            <HiveChips group={group} selection={selection} />
          </Stack>
        ))}
      </FieldFrame>
    );
  }
  return (
    <FieldFrame {...frameProps}>
      <SelectionSummary hives={selectedHives} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <HivePickerSheet
          title={frameProps.label}
          hint={isSingle ? undefined : ownerHint}
          groups={groups}
          selection={selection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function HivePickerField<Values extends FieldValues>({
  hives,
  isSingle,
  ...fieldProps
}: FieldProps<Values, string[]> & PickerOptions) {
  const { value, setValue, frameProps } = useField<Values, string[]>(fieldProps);
  return <HivePicker {...frameProps} hives={hives} isSingle={isSingle} value={value ?? []} onChange={setValue} />;
}
