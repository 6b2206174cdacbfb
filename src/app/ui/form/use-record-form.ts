import type { ValidationIssue } from '../../../domain/records/declaration';
import { findFutureDateIssues } from '../../../domain/records/future-dates';
import type { RecordValues, TableName } from '../../../domain/records/registry';
import { createValues } from '../../../domain/records/row';
import { findRecordIssues } from '../../../domain/records/validation';
import type { AnyEdit } from '../../../domain/sync/merge';
import type { Draft } from '../../data/drafts';
import type { FormSource } from '../../data/form-source';
import type { Batch } from '../../data/local/local-database';
import { useTranslation } from '../../text/use-translation';
import { type DraftForm, type DraftFormOptions, pickChangedValues, useDraftForm } from './use-draft-form';
import { useStableIds } from './use-stable-ids';

export interface RecordFormOptions<Table extends TableName, Extra, Values = RecordValues<Table> & NoInfer<Extra>>
  extends Partial<Pick<DraftFormOptions<Values>, 'automaticFields' | 'getFeedback' | 'onDiscard'>> {
  /** Initial values of inputs that are not fields of the record. The draft holds them too. */
  extraValues?: Extra;
  /** Computes fields of the record from the inputs. */
  deriveValues?(values: Values): Partial<RecordValues<Table>>;
  /** Rules beyond the record's declaration, such as those that involve other records. */
  findIssues?(values: Values): ValidationIssue[];
  /** Further edits for the same transaction. */
  buildRelatedEdits?(values: Values, recordId: string): AnyEdit[] | Promise<AnyEdit[]>;
  extendBatch?(batch: Batch, recordId: string): void;
  /** Defaults to going back. */
  onSaved?(recordId: string, values: Values): void;
}

/** The form of one record, validated by its declaration. An edit saves only the fields that the user changed. */
export function useRecordForm<Table extends TableName, Extra extends object = object>(
  source: FormSource<Table>,
  options: RecordFormOptions<Table, Extra> = {},
): DraftForm<RecordValues<Table> & Extra> {
  type Values = RecordValues<Table> & Extra;
  const { t } = useTranslation();
  const getStableId = useStableIds();
  const { table, record, baseline } = source;
  const { onSaved } = options;
  const recordId = source.id ?? getStableId(table);
  const toRecordValues = (values: Values) =>
    createValues<Table>(table, { ...values, ...options.deriveValues?.(values) });

  return useDraftForm<Values>({
    getFeedback: () => ({ message: t('common.saved') }),
    ...options,
    draftKey: source.draftKey,
    draft: source.draft as Draft<Values> | undefined,
    baseline: { ...baseline, ...options.extraValues } as Values,
    isStoredRecord: record !== null,
    findIssues: (values) => [
      ...findRecordIssues(table, toRecordValues(values)),
      ...findFutureDateIssues(table, toRecordValues(values), record),
      ...(options.findIssues?.(values) ?? []),
    ],
    async buildEdits(values) {
      const fields = record ? pickChangedValues(baseline, toRecordValues(values)) : toRecordValues(values);
      const relatedEdits = (await options.buildRelatedEdits?.(values, recordId)) ?? [];
      return [{ table, id: recordId, fields, fallbackFields: baseline } as AnyEdit, ...relatedEdits];
    },
    extendBatch: (batch) => options.extendBatch?.(batch, recordId),
    onSaved: onSaved && ((values) => onSaved(recordId, values)),
  });
}
