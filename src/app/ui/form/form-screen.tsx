import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import type { RecordKey } from '../../../domain/records/registry';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../banner';
import { Button } from '../button';
import { Screen, type ScreenFrameProps } from '../screen';
import { Text } from '../text';
import { UndoBarHiddenContext } from '../undo-bar';
import { useDeleteRecords } from '../use-delete-records';
import type { DraftForm } from './use-draft-form';

interface FormScreenProps<Values extends FieldValues> extends ScreenFrameProps {
  form: DraftForm<Values>;
  /** The label of the default footer's button. */
  saveLabel?: string;
}

/** Reports an invalid field that may be scrolled out of view. */
function InvalidFormNotice<Values extends FieldValues>({ form }: { form: DraftForm<Values> }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="label" color="redText" isCentered>
      {t('common.checkFields')}
    </Text>
  );
}

export function RestoredDraftBanner<Values extends FieldValues>({ form }: { form: DraftForm<Values> }) {
  const { t } = useTranslation();
  if (!form.isDraftRestored) return null;
  return (
    <Banner
      message={t('common.draftRestored')}
      action={<Button variant="plain" label={t('common.discardDraft')} onPress={form.discardDraft} />}
    />
  );
}

export function FormScreen<Values extends FieldValues>({
  form,
  saveLabel,
  footer,
  children,
  ...frameProps
}: PropsWithChildren<FormScreenProps<Values>>) {
  const { t } = useTranslation();
  return (
    // In French, Undo and Cancel are one word: beside Save, Undo would read as the way to leave this form.
    <UndoBarHiddenContext value>
      <Screen
        {...frameProps}
        footer={
          <>
            <InvalidFormNotice form={form} />
            {footer ?? <Button variant="primary" label={saveLabel ?? t('common.save')} onPress={form.submitForm} />}
          </>
        }
      >
        <RestoredDraftBanner form={form} />
        {children}
      </Screen>
    </UndoBarHiddenContext>
  );
}

interface DeleteButtonProps {
  label: string;
  /** Shown beside Undo. */
  message: string;
  records: RecordKey[];
  /** Defaults to going back. */
  onDeleted?(): void;
}

export function DeleteButton({ label, message, records, onDeleted }: DeleteButtonProps) {
  const deleteRecords = useDeleteRecords();
  return (
    <Button variant="danger" icon={Trash} label={label} onPress={() => deleteRecords(records, message, onDeleted)} />
  );
}
