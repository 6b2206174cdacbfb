import { useWatch } from 'react-hook-form';
import type { InventoryItem } from '../../../domain/inventory/stock';
import type { Apiary } from '../../../domain/records/registry';
import { INVENTORY_CATEGORIES, INVENTORY_CONDITIONS } from '../../../domain/records/tables/inventory-items';
import { sortByName } from '../../../domain/strings';
import { type FormSource, loadFormSource } from '../../data/form-source';
import type { Reader } from '../../data/reader';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/form/choice-field';
import { DeleteButton, FormScreen } from '../../ui/form/form-screen';
import { NumberField } from '../../ui/form/number-field';
import { SelectField, toChoices } from '../../ui/form/select-field';
import { TextField } from '../../ui/form/text-field';
import { useRecordForm } from '../../ui/form/use-record-form';
import { Row, Stack } from '../../ui/layout';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';

const QUANTITY_STEPS = { '−10': -10, '−1': -1, '+1': 1, '+10': 10 };

interface ItemFormData {
  source: FormSource<'inventory_items'>;
  apiaries: Apiary[];
}

async function loadItemForm(reader: Reader, id: string | undefined): Promise<ItemFormData | null> {
  const source = await loadFormSource(reader, 'inventory_items', { id, defaults: { category: 'body', quantity: 1 } });
  const ownApiaries = await reader.listWithDeleted('apiaries', { ownerId: reader.userId });
  const apiaries = ownApiaries.filter((apiary) => !apiary.deleted || apiary.id === source?.baseline.apiaryId);
  return source && { source, apiaries: sortByName(apiaries) };
}

function ItemForm({ source, apiaries }: ItemFormData) {
  const { t } = useTranslation();
  const getDefaultName = (category: InventoryItem['category']) =>
    category === 'other' ? '' : t(`inventory.categories.${category}`);
  const form = useRecordForm(source, {
    deriveValues: ({ name, category }) => ({ name: name.trim() || getDefaultName(category) }),
  });
  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  const stepQuantity = (step: number) =>
    form.setValue('quantity', Math.max(0, (form.getValues('quantity') || 0) + step), { shouldValidate: true });

  return (
    <FormScreen form={form} title={t(source.record ? 'inventory.edit' : 'inventory.newTitle')}>
      <ChoiceField
        control={control}
        name="category"
        label={t('inventory.category')}
        choices={INVENTORY_CATEGORIES.map((value) => ({ value, label: t(`inventory.categories.${value}`) }))}
      />
      <TextField control={control} name="name" label={t('common.name')} placeholder={getDefaultName(category)} />
      <Stack gap="sm">
        <NumberField control={control} name="quantity" label={t('inventory.quantity')} keyboard="integer" />
        <Row wraps>
          {Object.entries(QUANTITY_STEPS).map(([label, step]) => (
            <Button key={label} fills label={label} onPress={() => stepQuantity(step)} />
          ))}
        </Row>
      </Stack>
      <ChoiceField
        control={control}
        name="condition"
        label={t('inventory.condition')}
        choices={INVENTORY_CONDITIONS.map((value) => ({ value, label: t(`inventory.conditions.${value}`) }))}
      />
      <SelectField
        control={control}
        name="apiaryId"
        label={t('inventory.location')}
        choices={toChoices(apiaries, t('inventory.storage'))}
      />
      {source.record && (
        <DeleteButton
          label={t('inventory.delete')}
          message={t('inventory.deleted')}
          records={[{ table: 'inventory_items', id: source.record.id }]}
        />
      )}
    </FormScreen>
  );
}

export function ItemFormScreen({ route }: ScreenProps<'InventoryItemForm'>) {
  const data = useStoreSnapshot(loadItemForm, route.params?.id);
  return data ? <ItemForm {...data} /> : <FallbackScreen result={data} />;
}
