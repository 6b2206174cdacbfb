import { toCalendarDay } from '../../../domain/calendar-day';
import type { SuggestionKind } from '../../../domain/health/suggestions';
import { buildSuggestedTaskEdit } from '../../../domain/health/suggestions';
import { MAX_PHOTOS_PER_VISIT } from '../../../domain/limits';
import type { Apiary, Hive, Photo, RecordValues, Task } from '../../../domain/records/registry';
import type { AnyEdit } from '../../../domain/sync/merge';
import {
  buildFollowUpEdits,
  createFollowUpValues,
  type FollowUpValues,
  findFollowUpIssues,
} from '../../../domain/tasks/follow-up';
import { ANSWER_NAMES, type VisitSummary } from '../../../domain/visits/visit-summary';
import { isBlankWeather } from '../../../domain/weather';
import { useAccount } from '../../data/contexts';
import { type FormSource, loadFormSource } from '../../data/form-source';
import { getPhotoFileName } from '../../data/photo-file-names';
import type { Reader } from '../../data/reader';
import { loadTaskStatusEdits } from '../../data/task-status';
import { loadVisitSummaries } from '../../data/visit-summaries';
import { useTranslation } from '../../text/use-translation';
import type { DraftForm } from '../../ui/form/use-draft-form';
import { type RecordFormOptions, useRecordForm } from '../../ui/form/use-record-form';
import { useStableIds } from '../../ui/form/use-stable-ids';
import type { RouteParams } from '../../ui/navigation';
import type { NewPhoto } from '../photos/photo-input';
import type { DisplayedPhoto } from '../photos/use-photo-uri';
import { listOpenSuggestions } from '../suggestions/queries';
import { useSuggestionText } from '../suggestions/use-suggestion-text';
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
  /** The open visit task of this hive that the form was opened from. */
  visitTask: Task | null;
}

interface VisitExtraValues extends FollowUpValues {
  stepIndex: number;
  acceptedSuggestionKinds: SuggestionKind[];
  newPhotos: NewPhoto[];
  removedPhotoIds: string[];
  /** The hour for which the weather was filled in automatically. */
  weatherFilledFor: number | null;
  /** Weather that the user typed, or that a stored visit holds, is never replaced automatically. */
  isWeatherManual: boolean;
}

export type VisitValues = RecordValues<'visits'> & VisitExtraValues;
export type VisitForm = DraftForm<VisitValues>;
type VisitSaveOptions = Pick<RecordFormOptions<'visits', VisitExtraValues>, 'extendBatch' | 'getFeedback' | 'onSaved'>;

export async function loadVisitForm(
  reader: Reader,
  { id, hiveId = '', step, taskId }: RouteParams['VisitForm'] = {},
): Promise<VisitFormData | null> {
  const source = await loadFormSource(reader, 'visits', { id, defaults: { hiveId, at: Date.now() } });
  const hive = source && (await reader.findRecord('hives', source.baseline.hiveId));
  if (!source || !hive) return null;

  const [apiary, summaries, photos, [visitTask = null]] = await Promise.all([
    reader.findRecord('apiaries', hive.apiaryId),
    loadVisitSummaries(reader, id ? [] : [hive]),
    id ? listHivePhotos(reader, hive.id) : [],
    taskId ? reader.listRecords('tasks', { id: taskId, hiveId: hive.id, type: 'visit', status: 'open' }) : [],
  ]);
  return {
    source,
    hive,
    apiary,
    visitTask,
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

export function useVisitForm(
  { source, storedPhotos, initialStepIndex, visitTask }: VisitFormData,
  saveOptions: VisitSaveOptions = {},
): VisitForm {
  const { t } = useTranslation();
  const { store, photoFiles } = useAccount();
  const getStableId = useStableIds();
  const getSuggestionText = useSuggestionText();

  async function buildSuggestionEdits(values: VisitValues, id: string): Promise<AnyEdit[]> {
    const { hiveId, acceptedSuggestionKinds } = values;
    if (acceptedSuggestionKinds.length === 0) return [];
    const suggestions = await store.runQuery(listOpenSuggestions, hiveId, toCalendarDay(Date.now()), { ...values, id });
    return suggestions
      .filter(({ kind }) => acceptedSuggestionKinds.includes(kind))
      .map((suggestion) => {
        const { title, reason } = getSuggestionText(suggestion);
        return buildSuggestedTaskEdit(suggestion, { title, notes: reason, status: 'open' });
      });
  }

  async function buildRelatedEdits(values: VisitValues, visitId: string): Promise<AnyEdit[]> {
    const defaultTitle = t(`tasks.followUp.titles.${values.followUpType}`);
    return [
      ...buildPhotoEdits(values, visitId),
      ...buildFollowUpEdits(values, { id: getStableId('followUp'), hiveId: values.hiveId, defaultTitle }),
      ...(await buildSuggestionEdits(values, visitId)),
      ...(visitTask ? await store.runQuery(loadTaskStatusEdits, [visitTask.id], 'done') : []),
    ];
  }

  return useRecordForm<'visits', VisitExtraValues>(source, {
    extraValues: {
      ...createFollowUpValues(toCalendarDay(Date.now())),
      stepIndex: initialStepIndex,
      acceptedSuggestionKinds: [],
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
    findIssues: findFollowUpIssues,
    buildRelatedEdits,
    getFeedback: () => ({ message: t('visits.saved') }),
    onDiscard: ({ newPhotos }) => void photoFiles.deleteFiles(newPhotos.map((photo) => getPhotoFileName(photo.id))),
    ...saveOptions,
  });
}
