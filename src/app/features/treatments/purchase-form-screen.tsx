import type { Control } from 'react-hook-form';
import { useWatch } from 'react-hook-form';
import { toCalendarDay } from '../../../domain/calendar-day';
import { findUsualProduct } from '../../../domain/health/treatment-products';
import type { RecordValues, Treatment } from '../../../domain/records/registry';
import { PURCHASE_UNITS } from '../../../domain/records/tables/treatment-purchases';
import type { AnyEdit } from '../../../domain/sync/merge';
import { useAccount } from '../../data/contexts';
import type { FormSource } from '../../data/form-source';
import { loadFormSource } from '../../data/form-source';
import type { Reader } from '../../data/reader';
import { useStoreQuery, useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Section } from '../../ui/card';
import { ChoiceField } from '../../ui/form/choice-field';
import { DayField } from '../../ui/form/date-field';
import { DeleteButton, FormScreen } from '../../ui/form/form-screen';
import { MoreFields } from '../../ui/form/more-fields';
import { NumberField } from '../../ui/form/number-field';
import { SelectField } from '../../ui/form/select-field';
import { setFormValues } from '../../ui/form/set-form-values';
import { TextField } from '../../ui/form/text-field';
import type { DraftForm } from '../../ui/form/use-draft-form';
import { useRecordForm } from '../../ui/form/use-record-form';
import type { RouteParams, ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { ProductNameField } from './product-name-field';
import { listPurchases } from './queries';
import { loadRemovalTaskEdits } from './treatment-edits';
import { listSubstanceChoices, pickProductFields } from './treatment-form-data';

type PurchaseValues = RecordValues<'treatment_purchases'>;

async function loadPurchaseForm(reader: Reader, { id }: RouteParams['PurchaseForm'] = {}) {
  const [latest] = await listPurchases(reader);
  const defaults = {
    purchasedOn: toCalendarDay(Date.now()),
    supplier: latest?.supplier,
    supplierAddress: latest?.supplierAddress,
  };
  return loadFormSource(reader, 'treatment_purchases', { id, defaults });
}

function listUses(reader: Reader, purchaseId: string): Promise<Treatment[]> {
  return reader.listRecords('treatments', { purchaseId });
}

/** A purchase that treatments use stays, because the medicine register prints its proof and its supplier. */
function DeletePurchaseButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const uses = useStoreQuery(listUses, id);
  if (!uses) return null;
  if (uses.length > 0) return <Banner message={t('purchases.inUse', { count: uses.length })} />;
  return (
    <DeleteButton
      label={t('purchases.delete')}
      message={t('purchases.deleted')}
      records={[{ table: 'treatment_purchases', id }]}
    />
  );
}

function DisposalFields({ control }: { control: Control<PurchaseValues> }) {
  const { t } = useTranslation();
  const shortcuts = [
    { value: null, label: t('purchases.notDisposed') },
    { value: toCalendarDay(Date.now()), label: t('common.today') },
  ];
  return (
    <Section title={t('purchases.leftovers')}>
      <DayField control={control} name="disposedOn" label={t('purchases.disposedOn')} shortcuts={shortcuts} />
      <NumberField control={control} name="disposedQuantity" label={t('purchases.disposedQuantity')} />
      <TextField control={control} name="disposalMethod" label={t('purchases.disposalMethod')} />
    </Section>
  );
}

function PurchaseEditor({ source }: { source: FormSource<'treatment_purchases'> }) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { record } = source;

  /** A correction reaches the copies that treatments hold. */
  async function buildRelatedEdits(values: PurchaseValues, purchaseId: string): Promise<AnyEdit[]> {
    const fields = pickProductFields(values);
    const treatments = record ? await store.runQuery(listUses, purchaseId) : [];
    const changes = treatments.map((previous) => ({ previous, next: { ...previous, ...fields } }));
    return [
      ...treatments.map(({ id }): AnyEdit => ({ table: 'treatments', id, fields })),
      ...(await store.runQuery(loadRemovalTaskEdits, changes, t)),
    ];
  }

  const form: DraftForm<PurchaseValues> = useRecordForm(source, { buildRelatedEdits });
  const { control } = form;
  const product = useWatch({ control, name: 'product' });

  function setProduct(name: string): void {
    const usualProduct = findUsualProduct(name);
    setFormValues(form, {
      product: name,
      ...(usualProduct !== findUsualProduct(product) && { substance: usualProduct?.substance ?? null }),
    });
  }

  return (
    <FormScreen form={form} title={t('recordTypes.treatment_purchases')}>
      <ProductNameField control={control} name="product" onEdit={setProduct} />
      <SelectField
        control={control}
        name="substance"
        label={t('treatments.substance')}
        choices={listSubstanceChoices(t)}
      />
      <TextField control={control} name="batch" label={t('treatments.batch')} autoCorrect={false} />
      <NumberField control={control} name="quantity" label={t('purchases.quantity')} />
      <ChoiceField
        control={control}
        name="quantityUnit"
        label={t('treatments.unit')}
        choices={PURCHASE_UNITS.map((value) => ({ value, label: t(`healthTerms.units.${value}`) }))}
      />
      <DayField control={control} name="purchasedOn" label={t('purchases.purchasedOn')} />
      <DayField
        control={control}
        name="expiresOn"
        label={t('purchases.expiresOn')}
        shortcuts={[{ value: null, label: t('common.unknown') }]}
      />
      <TextField control={control} name="supplier" label={t('treatments.supplier')} />
      <TextField control={control} name="supplierAddress" label={t('purchases.supplierAddress')} />
      <TextField control={control} name="proofOfPurchase" label={t('purchases.proof')} autoCorrect={false} />
      <MoreFields isInitiallyOpen={record !== null || form.isDraftRestored}>
        <TextField control={control} name="notes" label={t('common.notes')} multiline />
        <DisposalFields control={control} />
      </MoreFields>
      {record && <DeletePurchaseButton id={record.id} />}
    </FormScreen>
  );
}

export function PurchaseFormScreen({ route }: ScreenProps<'PurchaseForm'>) {
  const source = useStoreSnapshot(loadPurchaseForm, route.params);
  return source ? <PurchaseEditor source={source} /> : <FallbackScreen result={source} />;
}
