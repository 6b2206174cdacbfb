import { useTranslation } from 'react-i18next';
import { MAX_PHOTOS_PER_VISIT } from '../../../domain/limits';
import type { Apiary, Hive, Photo, RecordValues } from '../../../domain/records/registry';
import type { AnyEdit } from '../../../domain/sync/merge';
import { ANSWER_NAMES, type VisitSummary } from '../../../domain/visits/visit-summary';
import { isBlankWeather } from '../../../domain/weather';
import { useAccount } from '../../data/contexts';
import { type FormSource, loadFormSource } from '../../data/form-source';
import { getPhotoFileName } from '../../data/photo-file-names';
import type { Reader } from '../../data/reader';
import { loadVisitSummaries } from '../../data/visit-summaries';
import type { DraftForm } from '../../ui/form/use-draft-form';
import { useRecordForm } from '../../ui/form/use-record-form';
import type { RouteParams } from '../../ui/navigation';
import type { NewPhoto } from '../photos/photo-input';
import type { DisplayedPhoto } from '../photos/use-photo-uri';
import { listHivePhotos, sortVisitPhotos } from './visit-photos';

/** The step after the questions: notes, photos, weather and date. */
export const NOTES_STEP_INDEX = ANSWER_NAMES.length;

export interface VisitFormData {
  source: FormSource<'visits'>;
  hive: Hive;
  apiary: Apiary | null;
  /** Null when a stored visit is edited. */
  previousAnswers: VisitSummary | null;
  storedPhotos: Photo[];
  initialStepIndex: number;
}

interface VisitExtraValues {
  stepIndex: number;
  newPhotos: NewPhoto[];
  removedPhotoIds: string[];
  /** The hour for which the weather was filled in automatically. */
  weatherFilledFor: number | null;
  /** Weather that the user typed, or that a stored visit holds, is never replaced automatically. */
  isWeatherManual: boolean;
}

export type VisitValues = RecordValues<'visits'> & VisitExtraValues;
export type VisitForm = DraftForm<VisitValues>;

export async function loadVisitForm(
  reader: Reader,
  { id, hiveId = '', step }: RouteParams['VisitForm'] = {},
): Promise<VisitFormData | null> {
  const source = await loadFormSource(reader, 'visits', { id, defaults: { hiveId, at: Date.now() } });
  const hive = source && (await reader.findRecord('hives', source.baseline.hiveId));
  if (!source || !hive) return null;

  const [apiary, summaries, photos] = await Promise.all([
    reader.findRecord('apiaries', hive.apiaryId),
    loadVisitSummaries(reader, id ? [] : [hive.id]),
    id ? listHivePhotos(reader, hive.id) : [],
  ]);
  return {
    source,
    hive,
    apiary,
    previousAnswers: summaries.get(hive.id) ?? null,
    storedPhotos: sortVisitPhotos(
      source.baseline,
      photos.filter((photo) => photo.visitId === id),
    ),
    initialStepIndex: id || step === 'notes' ? NOTES_STEP_INDEX : 0,
  };
}

export function listFormPhotos(
  storedPhotos: Photo[],
  values: Pick<VisitValues, 'newPhotos' | 'removedPhotoIds'>,
): DisplayedPhoto[] {
  return [...storedPhotos.filter((photo) => !values.removedPhotoIds.includes(photo.id)), ...values.newPhotos];
}

function buildPhotoEdits({ hiveId, newPhotos, removedPhotoIds }: VisitValues, visitId: string): AnyEdit[] {
  return [
    ...newPhotos.map(
      ({ id, width, height }): AnyEdit => ({ table: 'photos', id, fields: { visitId, hiveId, width, height } }),
    ),
    ...removedPhotoIds.map((id): AnyEdit => ({ table: 'photos', id, fields: { deleted: true } })),
  ];
}

export function useVisitForm({ source, storedPhotos, initialStepIndex }: VisitFormData): VisitForm {
  const { t } = useTranslation();
  const { photoFiles } = useAccount();
  return useRecordForm<'visits', VisitExtraValues>(source, {
    extraValues: {
      stepIndex: initialStepIndex,
      newPhotos: [],
      removedPhotoIds: [],
      weatherFilledFor: null,
      isWeatherManual: source.id !== undefined,
    },
    automaticFields: ['stepIndex', 'weatherFilledFor', ...(source.id ? [] : (['weather'] as const))],
    deriveValues: (values) => ({
      weather: isBlankWeather(values.weather) ? null : values.weather,
      // Photos added on two devices can together exceed the limit. All of them still show.
      photoIds: listFormPhotos(storedPhotos, values)
        .slice(0, MAX_PHOTOS_PER_VISIT)
        .map((photo) => photo.id),
    }),
    buildRelatedEdits: buildPhotoEdits,
    getFeedback: () => ({ message: t('visits.saved') }),
    onDiscard: ({ newPhotos }) => void photoFiles.deleteFiles(newPhotos.map((photo) => getPhotoFileName(photo.id))),
  });
}
