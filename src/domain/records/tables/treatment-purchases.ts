import { LINE_FIELD, NAME_FIELD, NOTES_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';

export const ACTIVE_SUBSTANCES = [
  'amitraz',
  'oxalicAcid',
  'formicAcid',
  'thymol',
  'tauFluvalinate',
  'flumethrin',
  'other',
] as const;
export const DOSE_UNITS = ['strips', 'trays', 'tablets', 'ml', 'g'] as const;
export const PURCHASE_UNITS = ['packs', ...DOSE_UNITS] as const;

/** A treatment holds a copy of these fields of its purchase, because members of a hive cannot read purchases. */
export const PRODUCT_FIELDS = {
  product: { ...NAME_FIELD, searchable: true },
  substance: { kind: 'enum', values: ACTIVE_SUBSTANCES },
  batch: { ...LINE_FIELD, searchable: true },
  supplier: LINE_FIELD,
} as const;

const QUANTITY_FIELD = { kind: 'decimal', min: 0, max: 1_000_000 } as const;

export const treatmentPurchases = declareRecord({
  scope: 'account',
  since: 2,
  fields: {
    ...PRODUCT_FIELDS,
    supplierAddress: LINE_FIELD,
    // The number of the invoice or of the receipt.
    proofOfPurchase: LINE_FIELD,
    purchasedOn: { kind: 'day', required: true, pastOnly: true },
    quantity: QUANTITY_FIELD,
    // Applies to `quantity` and to `disposedQuantity`.
    quantityUnit: { kind: 'enum', values: PURCHASE_UNITS, default: 'packs' },
    expiresOn: { kind: 'day' },
    disposedOn: { kind: 'day', pastOnly: true },
    disposedQuantity: QUANTITY_FIELD,
    disposalMethod: LINE_FIELD,
    notes: NOTES_FIELD,
  },
});
