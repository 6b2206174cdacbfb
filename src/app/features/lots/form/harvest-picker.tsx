import Droplet from 'lucide-react-native/icons/droplet';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FlatList, StyleSheet } from 'react-native';
import { joinNames } from '../../../../domain/harvests/register';
import { getGrams, listHarvestApiaryIds } from '../../../../domain/harvests/yields';
import type { AvailableHarvest } from '../../../../domain/lots/proposals';
import { joinDetails } from '../../../../domain/strings';
import { useTranslation } from '../../../text/use-translation';
import { Button } from '../../../ui/button';
import { Checkbox } from '../../../ui/checkbox';
import { FieldFrame } from '../../../ui/form/field-frame';
import { type FieldProps, useField } from '../../../ui/form/use-field';
import { Stack } from '../../../ui/layout';
import { SheetFrame } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/theme';
import { useLotFormatter } from '../use-lot-formatter';
import type { LotFormData } from './lot-form-data';

export function HarvestPickerField<Values extends FieldValues>({
  harvests,
  names,
  ...fieldProps
}: FieldProps<Values, string[]> & Pick<LotFormData, 'harvests' | 'names'>) {
  const { t } = useTranslation();
  const { formatGrams, formatHarvest } = useLotFormatter();
  const { value, setValue, frameProps } = useField<Values, string[]>(fieldProps);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const selectedIds = new Set(value);
  const selectedLabels = new Set(harvests.filter(({ id }) => selectedIds.has(id)).map(formatHarvest));

  function describeHarvest(harvest: AvailableHarvest): string {
    const { remainingGrams } = harvest;
    const remainder =
      remainingGrams > 0 ? t('lots.left', { weight: formatGrams(remainingGrams) }) : t('lots.allInLots');
    const details = [
      harvest.scope === 'hive' && joinNames(harvest.hiveIds, names),
      joinNames(listHarvestApiaryIds(harvest), names),
      formatGrams(getGrams(harvest)),
      remainingGrams < getGrams(harvest) && remainder,
    ];
    return joinDetails(details);
  }

  function setSelected(harvestId: string, isSelected: boolean): void {
    const otherIds = [...selectedIds].filter((id) => id !== harvestId);
    setValue(isSelected ? [...otherIds, harvestId] : otherIds);
  }

  if (harvests.length === 0) return <FieldFrame {...frameProps} hint={t('lots.noHarvests')} />;
  return (
    <FieldFrame {...frameProps}>
      {selectedLabels.size > 0 && <Text>{[...selectedLabels].join('\n')}</Text>}
      <Button icon={Droplet} label={t('lots.chooseHarvests')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <SheetFrame title={frameProps.label} onClose={closeSheet}>
          <FlatList
            data={harvests}
            extraData={value}
            renderItem={({ item }) => (
              <Checkbox
                label={formatHarvest(item)}
                hint={describeHarvest(item)}
                isChecked={selectedIds.has(item.id)}
                onChange={(isChecked) => setSelected(item.id, isChecked)}
              />
            )}
            windowSize={5}
            contentContainerStyle={styles.padded}
          />
          <Stack style={styles.padded}>
            <Button variant="primary" label={t('lots.chooseDone')} onPress={closeSheet} />
          </Stack>
        </SheetFrame>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  padded: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
