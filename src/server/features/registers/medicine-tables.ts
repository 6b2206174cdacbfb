import { indexById } from '../../../domain/collections';
import { getWithdrawalEnd } from '../../../domain/health/harvest-conflicts';
import type { Treatment, TreatmentPurchase } from '../../../domain/records/registry';
import { healthTerms } from '../../../domain/text/health-terms';
import type { PdfTable } from '../../pdf/table-layout';
import { mergeHiveRecords } from './hive-entries';
import type { RegisterFormatter } from './register-formatter';

const PRINTED_TREATMENT_FIELDS = [
  'apiaryId',
  'startOn',
  'endOn',
  'product',
  'substance',
  'batch',
  'dose',
  'doseUnit',
  'withdrawalDays',
  'purchaseId',
  'supplier',
  'vet',
  'prescription',
  'notes',
] as const;

const joinTexts = (texts: (string | null | undefined)[], separator: string) => texts.filter(Boolean).join(separator);

function formatProduct(
  { product, substance }: Pick<Treatment, 'product' | 'substance'>,
  { language }: RegisterFormatter,
): string {
  return substance && substance !== 'other' ? `${product} (${healthTerms[language].substances[substance]})` : product;
}

/** The law asks for the period even when it is zero. */
function formatWithdrawal(
  treatment: Pick<Treatment, 'endOn' | 'withdrawalDays'>,
  { text, formatDay }: RegisterFormatter,
): string {
  const { withdrawalDays } = treatment;
  if (withdrawalDays === null) return text.notRecorded;
  const lastDay = withdrawalDays > 0 ? getWithdrawalEnd(treatment) : null;
  return joinTexts([text.formatDayCount(withdrawalDays), lastDay && text.formatLastDay(formatDay(lastDay))], '\n');
}

export function buildTreatmentTable(
  treatments: (Treatment & { apiaryId: string })[],
  purchases: TreatmentPurchase[],
  formatter: RegisterFormatter,
): PdfTable {
  const { text, formatDay, formatDetail, formatQuantity } = formatter;
  const purchasesById = indexById(purchases);
  return {
    title: text.treatments,
    columns: [
      { title: text.start, width: 9 },
      { title: text.end, width: 9 },
      { title: text.apiary, width: 18 },
      { title: text.hives, width: 13 },
      { title: text.product, width: 18 },
      { title: text.withdrawal, width: 13 },
      { title: text.perHive, width: 10, isNumeric: true },
      { title: text.total, width: 10, isNumeric: true },
    ],
    rows: mergeHiveRecords(treatments, PRINTED_TREATMENT_FIELDS).map(({ values, hiveIds }) => {
      const hives = formatter.formatHives(hiveIds);
      const purchase = purchasesById.get(values.purchaseId ?? '');
      const references = [
        formatDetail(text.batch, values.batch),
        formatDetail(text.supplier, joinTexts([values.supplier, purchase?.supplierAddress], ', ')),
        formatDetail(text.proofOfPurchase, purchase?.proofOfPurchase ?? ''),
        formatDetail(text.vet, values.vet),
        formatDetail(text.prescription, values.prescription),
      ];
      return {
        cells: [
          formatDay(values.startOn),
          formatDay(values.endOn) || text.running,
          formatter.formatApiaries([values.apiaryId]),
          hives.cell,
          formatProduct(values, formatter),
          formatWithdrawal(values, formatter),
          formatQuantity(values.dose, values.doseUnit),
          formatQuantity(values.dose === null ? null : values.dose * hiveIds.length, values.doseUnit),
        ],
        details: [hives.detail, joinTexts(references, ' · '), formatDetail(text.notes, values.notes)],
      };
    }),
  };
}

export function buildPurchaseTable(purchases: TreatmentPurchase[], formatter: RegisterFormatter): PdfTable {
  const { text, formatDay, formatDetail, formatQuantity } = formatter;
  return {
    title: text.purchases,
    columns: [
      { title: text.date, width: 9 },
      { title: text.product, width: 20 },
      { title: text.batch, width: 11 },
      { title: text.supplier, width: 28 },
      { title: text.proofOfPurchase, width: 13 },
      { title: text.expiry, width: 9 },
      { title: text.quantity, width: 10, isNumeric: true },
    ],
    rows: purchases.map((purchase) => {
      const { quantityUnit } = purchase;
      const disposal = [
        formatDay(purchase.disposedOn),
        formatQuantity(purchase.disposedQuantity, quantityUnit),
        purchase.disposalMethod,
      ];
      return {
        cells: [
          formatDay(purchase.purchasedOn),
          formatProduct(purchase, formatter),
          purchase.batch,
          joinTexts([purchase.supplier, purchase.supplierAddress], '\n'),
          purchase.proofOfPurchase,
          formatDay(purchase.expiresOn),
          formatQuantity(purchase.quantity, quantityUnit),
        ],
        details: [formatDetail(text.disposal, joinTexts(disposal, ', ')), formatDetail(text.notes, purchase.notes)],
      };
    }),
  };
}
