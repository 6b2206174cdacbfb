import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { ValidationIssue } from '../../../domain/records/declaration';
import type { AnyEdit } from '../../../domain/sync/merge';
import { useAccount } from '../../data/contexts';
import { completeDraft, type Draft, saveDraft } from '../../data/drafts';
import type { Batch } from '../../data/local/local-database';
import { createSerialTask } from '../../data/serial-task';
import { useAppNavigation } from '../navigation';
import { type SaveFeedback, useSaveEdits } from '../use-save-edits';
import { useValidatedForm } from './use-validated-form';

export interface DraftFormOptions<Values> {
  draftKey: string;
  draft: Draft<NoInfer<Values>> | undefined;
  baseline: Values;
  /** The draft of a stored record holds only the changed fields. That of a new record holds all, its date included. */
  isStoredRecord?: boolean;
  /** Fields that the app fills in. A change to them alone makes no draft. */
  automaticFields?: (keyof Values)[];
  findIssues(values: Values): ValidationIssue[];
  buildEdits(values: Values): AnyEdit[] | Promise<AnyEdit[]>;
  /** Adds device-only writes to the transaction that saves the edits. */
  extendBatch?(batch: Batch): void;
  getFeedback(values: Values): SaveFeedback;
  /** Defaults to going back. */
  onSaved?(values: Values): void;
  onDiscard?(values: Values): void;
}

interface SubmitOptions<Values> {
  onInvalid?(): void;
  /** Replaces the form's `onSaved` for this submission. */
  onSaved?(values: Values): void;
}

export interface DraftForm<Values extends FieldValues> extends UseFormReturn<Values> {
  isDraftRestored: boolean;
  discardDraft(): void;
  submitForm(options?: SubmitOptions<Values>): Promise<void>;
}

export function pickChangedValues<Values extends object>(baseline: Values, values: Values): Partial<Values> {
  const isChanged = ([name, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(baseline[name as keyof Values]);
  return Object.fromEntries(Object.entries(values).filter(isChanged)) as Partial<Values>;
}

/** A form that stores a draft at every change, and saves once however many times Save is pressed. */
export function useDraftForm<Values extends FieldValues>(options: DraftFormOptions<Values>): DraftForm<Values> {
  const { draftKey, draft, baseline, automaticFields = [] } = options;
  const { store } = useAccount();
  const navigation = useAppNavigation();
  const saveEdits = useSaveEdits();
  const form = useValidatedForm<Values>({ ...baseline, ...draft?.values }, options.findIssues);
  const [isDraftRestored, setIsDraftRestored] = useState(Boolean(draft));
  const rejectedChangeId = isDraftRestored ? draft?.rejectedChangeId : undefined;
  // Stays true after a successful save, while the screen animates out.
  const isSaving = useRef(false);

  const storeDraft = useEffectEvent(async () => {
    if (isSaving.current) return;
    const changedValues = pickChangedValues(baseline, form.getValues());
    const hasUserInput = Object.keys(changedValues).some((name) => !automaticFields.includes(name));
    const values = options.isStoredRecord ? changedValues : form.getValues();
    await saveDraft(store, draftKey, hasUserInput ? { values, rejectedChangeId } : null);
  });

  const { subscribe } = form;
  useEffect(() => {
    const requestDraftSave = createSerialTask(() => storeDraft());
    // A draft that cannot be stored is still on screen, and Save reports the storage failure.
    return subscribe({ formState: { values: true }, callback: () => void requestDraftSave().catch(console.error) });
  }, [subscribe]);

  async function saveValues(values: Values, onSaved = options.onSaved): Promise<void> {
    const edits = await options.buildEdits(values);
    if (isSaving.current) return;
    isSaving.current = true;
    const isSaved = await saveEdits(edits, options.getFeedback(values), (batch) => {
      completeDraft(batch, draftKey, rejectedChangeId);
      options.extendBatch?.(batch);
    });
    if (!isSaved) isSaving.current = false;
    else if (onSaved) onSaved(values);
    else navigation.goBack();
  }

  function discardDraft(): void {
    options.onDiscard?.(form.getValues());
    setIsDraftRestored(false);
    form.reset(baseline);
  }

  return {
    ...form,
    isDraftRestored,
    discardDraft,
    submitForm: (submitOptions) =>
      form.handleSubmit((values) => saveValues(values, submitOptions?.onSaved), submitOptions?.onInvalid)(),
  };
}
