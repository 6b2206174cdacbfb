import { GROUP_FIELD, LINE_FIELD, NOTES_FIELD, PARENT_HIVE_FIELD } from '../common-fields';
import { declareRecord } from '../declaration';
import { DOSE_UNITS, PRODUCT_FIELDS } from './treatment-purchases';

/** One record per treated hive. */
export const treatments = declareRecord({
  scope: 'hiveChild',
  since: 2,
  fields: {
    hiveId: PARENT_HIVE_FIELD,
    groupId: GROUP_FIELD,
    purchaseId: { kind: 'id', parent: 'treatment_purchases' },
    ...PRODUCT_FIELDS,
    // Per hive.
    dose: { kind: 'decimal', min: 0.001, max: 100_000, stampGroup: 'dose' },
    doseUnit: { kind: 'enum', values: DOSE_UNITS, stampGroup: 'dose' },
    startOn: { kind: 'day', required: true, stampGroup: 'period', pastOnly: true },
    plannedEndOn: { kind: 'day', stampGroup: 'period' },
    // Null while the product is in the hive. A single application ends on `startOn`.
    endOn: { kind: 'day', indexed: true, pastOnly: true },
    // Null is "not recorded", which a register must tell apart from zero.
    withdrawalDays: { kind: 'integer', min: 0, max: 3650 },
    // Whether honey supers were on the hive. Null is "not recorded".
    hasSupers: { kind: 'boolean' },
    // The name and contact details of the prescribing vet.
    vet: LINE_FIELD,
    prescription: LINE_FIELD,
    notes: NOTES_FIELD,
  },
  findIssue({ dose, doseUnit, startOn, plannedEndOn, endOn }) {
    if (dose !== null && doseUnit === null) return { field: 'doseUnit', code: 'required' };
    if (plannedEndOn && plannedEndOn < startOn) return { field: 'plannedEndOn', code: 'endBeforeStart' };
    return endOn && endOn < startOn ? { field: 'endOn', code: 'endBeforeStart' } : null;
  },
});
