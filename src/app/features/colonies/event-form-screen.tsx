import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import { isEndEvent } from '../../../domain/health/colony-life';
import { findFutureDateIssues } from '../../../domain/records/future-dates';
import type { ColonyEvent } from '../../../domain/records/registry';
import { findRecordIssues } from '../../../domain/records/validation';
import { useAccount } from '../../data/contexts';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/form/choice-field';
import { DayField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { setFormValues } from '../../ui/form/set-form-values';
import { TextField } from '../../ui/form/text-field';
import { pickChangedValues, useDraftForm } from '../../ui/form/use-draft-form';
import { useStableIds } from '../../ui/form/use-stable-ids';
import type { ScreenProps } from '../../ui/navigation';
import { useAppNavigation } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { useSaveEdits } from '../../ui/use-save-edits';
import {
  buildColonyStartEdits,
  deriveEvent,
  findEventIssues,
  loadEventDeletionEdits,
  loadEventEffects,
  loadRestockEdits,
  startsColony,
} from './event-edits';
import { EventFields } from './event-fields';
import type { EventFormData, EventValues } from './event-form-data';
import { loadEventForm } from './event-form-data';

function DeleteEventButton({ event }: { event: ColonyEvent }) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const navigation = useAppNavigation();
  const saveEdits = useSaveEdits();

  async function deleteEvent(): Promise<void> {
    const edits = await store.runQuery(loadEventDeletionEdits, event);
    if ((await saveEdits(edits, { message: t('colonies.deleted'), offersUndo: true })) && navigation.isFocused())
      navigation.goBack();
  }

  return <Button variant="danger" icon={Trash} label={t('colonies.delete')} onPress={deleteEvent} />;
}

function EventEditor({ data }: { data: EventFormData }) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const getStableId = useStableIds();
  const { source, subject, kinds } = data;
  const { record, baseline } = source;
  const toEvent = (values: EventValues) => deriveEvent(data, values, getStableId('hive'));

  const form = useDraftForm<EventValues>({
    ...source,
    baseline: { ...baseline, ...data.inputs },
    isStoredRecord: record !== null,
    automaticFields: ['kind'],
    findIssues: (values) => [
      ...findRecordIssues('colony_events', toEvent(values)),
      ...findFutureDateIssues('colony_events', values, record),
      ...findEventIssues(data, values),
    ],
    async buildEdits(values) {
      const event = toEvent(values);
      const origin = t(`healthTerms.eventKinds.${event.kind}`);
      return [
        // A new hive comes first, because its event takes its owner.
        ...(startsColony(data, event.kind) ? buildColonyStartEdits(data, event, values, origin) : []),
        {
          table: 'colony_events',
          id: source.id ?? getStableId('event'),
          fields: record ? pickChangedValues(baseline, event) : event,
        },
        ...(startsColony(data, event.kind)
          ? await store.runQuery(loadRestockEdits, event.hiveId, getStableId('death'))
          : []),
        ...(await store.runQuery(loadEventEffects, event, record)),
      ];
    },
    getFeedback: (values) => ({
      message: t('common.labelledValue', {
        label: t('common.saved'),
        value: t(`healthTerms.eventKinds.${values.kind}`),
      }),
      // Undo would delete the new hive, which only its owner may do.
      offersUndo: data.apiaries[0]?.ownerId === store.userId || !startsColony(data, values.kind),
    }),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  return (
    <FormScreen
      form={form}
      title={t(kinds.length > 1 ? 'recordTypes.colony_events' : `healthTerms.eventKinds.${kind}`)}
      subtitle={subject?.name}
    >
      {kinds.length > 1 && (
        <ChoiceField
          control={control}
          name="kind"
          label={t('colonies.kind')}
          choices={kinds.map((value) => ({ value, label: t(`healthTerms.eventKinds.${value}`) }))}
          onEdit={() => setFormValues(form, { relatedHiveId: null, destinationHiveId: null, takesQueen: false })}
        />
      )}
      {!record && isEndEvent(kind) && <Banner message={t('colonies.endNotice', { name: subject?.name })} />}
      <EventFields form={form} data={data} />
      <DayField control={control} name="date" label={t('common.date')} />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
      {record && <DeleteEventButton event={record} />}
    </FormScreen>
  );
}

export function EventFormScreen({ route }: ScreenProps<'ColonyEventForm'>) {
  const data = useStoreSnapshot(loadEventForm, route.params);
  return data ? <EventEditor data={data} /> : <FallbackScreen result={data} />;
}
