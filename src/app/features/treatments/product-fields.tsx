import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { findUsualProduct } from '../../../domain/health/treatment-products';
import { useStoreQuery } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Select } from '../../ui/form/select-field';
import { setFormValues } from '../../ui/form/set-form-values';
import { useAddedRecord } from '../../ui/form/use-added-record';
import { useFormatter } from '../../ui/formatter';
import { Stack } from '../../ui/layout';
import { useAppNavigation } from '../../ui/navigation';
import { ProductNameField } from './product-name-field';
import { listPurchases } from './queries';
import type { TreatmentForm } from './treatment-form-data';
import { findPlannedEnd, pickProductFields } from './treatment-form-data';

interface ProductFieldsProps {
  form: TreatmentForm;
  /** Purchases belong to the user's own account, so another owner's hives cannot use them. */
  canUsePurchases: boolean;
}

export function ProductFields({ form, canUsePurchases }: ProductFieldsProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const navigation = useAppNavigation();
  const { control } = form;
  const [product, purchaseId, startOn] = useWatch({ control, name: ['product', 'purchaseId', 'startOn'] });
  const purchases = (useStoreQuery(listPurchases) ?? []).filter(
    ({ id, disposedOn }) => canUsePurchases && (id === purchaseId || !disposedOn || disposedOn > startOn),
  );
  const purchase = purchases.find(({ id }) => id === purchaseId);

  function setProduct(name: string): void {
    const usualProduct = findUsualProduct(name);
    setFormValues(form, { product: name, purchaseId: null });
    // The substance, the unit and the duration of the previous product must not stay with another one.
    if (usualProduct === findUsualProduct(product)) return;
    setFormValues(form, {
      substance: usualProduct?.substance ?? null,
      doseUnit: usualProduct?.doseUnit ?? null,
      plannedEndOn: usualProduct ? findPlannedEnd(startOn, usualProduct.dayCounts[0]) : null,
    });
  }

  function selectPurchase(id: string | null): void {
    const selected = purchases.find((candidate) => candidate.id === id);
    setProduct(selected?.product ?? '');
    setFormValues(
      form,
      selected ? { ...pickProductFields(selected), purchaseId: id } : { substance: null, batch: '', supplier: '' },
    );
  }

  const watchNewPurchase = useAddedRecord(purchases, selectPurchase);
  function addPurchase(): void {
    watchNewPurchase();
    navigation.navigate('PurchaseForm');
  }

  return (
    <>
      {purchases.length > 0 && (
        <Select
          label={t('treatments.fromPurchase')}
          choices={[
            ...purchases.map(({ id, product: name, batch, purchasedOn }) => ({
              value: id,
              label: `${name} · ${batch || formatDay(purchasedOn)}`,
            })),
            { value: null, label: t('treatments.otherProduct') },
          ]}
          value={purchase?.id ?? null}
          onChange={(id) => id !== (purchase?.id ?? null) && selectPurchase(id)}
        />
      )}
      {purchase?.expiresOn && purchase.expiresOn < startOn ? (
        <Banner tone="amber" message={t('treatments.expired', { date: formatDay(purchase.expiresOn) })} />
      ) : null}
      {!purchase && (
        <Stack gap="sm">
          <ProductNameField control={control} name="product" onEdit={setProduct} />
          {canUsePurchases && <Button variant="plain" icon={Plus} label={t('purchases.add')} onPress={addPurchase} />}
        </Stack>
      )}
    </>
  );
}
