import { useWatch } from 'react-hook-form';
import type { Photo } from '../../../domain/records/registry';
import { useAccount } from '../../data/contexts';
import { getPhotoFileName } from '../../data/photo-file-names';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { InstantField } from '../../ui/form/date-field';
import { DeleteButton } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { PhotoInput } from '../photos/photo-input';
import { FollowUpFields } from './follow-up-fields';
import { ExtraFields, SuggestionFields } from './observation-fields';
import { listFormPhotos, type VisitForm, type VisitFormData } from './use-visit-form';
import { WeatherFields } from './weather-fields';

function VisitPhotoField({ form, storedPhotos }: { form: VisitForm; storedPhotos: Photo[] }) {
  const { photoFiles } = useAccount();
  const [newPhotos, removedPhotoIds] = useWatch({ control: form.control, name: ['newPhotos', 'removedPhotoIds'] });

  function removePhoto(photoId: string): void {
    if (storedPhotos.some((photo) => photo.id === photoId)) {
      form.setValue('removedPhotoIds', [...removedPhotoIds, photoId]);
    } else {
      form.setValue(
        'newPhotos',
        newPhotos.filter((photo) => photo.id !== photoId),
      );
      void photoFiles.deleteFiles([getPhotoFileName(photoId)]);
    }
  }

  return (
    <PhotoInput
      photos={listFormPhotos(storedPhotos, { newPhotos, removedPhotoIds })}
      onAdd={(photo) => form.setValue('newPhotos', [...form.getValues('newPhotos'), photo])}
      onRemove={removePhoto}
    />
  );
}

interface NotesStepProps {
  form: VisitForm;
  data: VisitFormData;
  onFillWeather: (() => void) | null;
  /** Defaults to going back. */
  onDeleted?(): void;
}

export function NotesStep({
  form,
  data: { source, hive, storedPhotos, visitTask },
  onFillWeather,
  onDeleted,
}: NotesStepProps) {
  const { t } = useTranslation();
  return (
    <>
      {visitTask && <Banner message={t('tasks.completedByVisit', { title: visitTask.title })} />}
      {hive.status === 'active' && <SuggestionFields form={form} visitId={source.id} />}
      <TextField control={form.control} name="notes" label={t('common.notes')} multiline />
      <VisitPhotoField form={form} storedPhotos={storedPhotos} />
      <ExtraFields form={form} />
      <FollowUpFields form={form} />
      <WeatherFields form={form} onFill={onFillWeather} />
      <InstantField control={form.control} name="at" label={t('common.date')} />
      {source.record && (
        <DeleteButton
          label={t('visits.delete')}
          message={t('visits.deleted')}
          onDeleted={onDeleted}
          records={[
            { table: 'visits', id: source.record.id },
            ...storedPhotos.map(({ id }) => ({ table: 'photos' as const, id })),
          ]}
        />
      )}
    </>
  );
}
