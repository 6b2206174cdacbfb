import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useWatch } from 'react-hook-form';
import { toCalendarDay } from '../../../domain/calendar-day';
import type { Hive } from '../../../domain/records/registry';
import { HIVE_STATUSES } from '../../../domain/records/tables/hives';
import { useAccount } from '../../data/contexts';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip';
import { ChoiceField } from '../../ui/form/choice-field';
import { DayField } from '../../ui/form/date-field';
import { DeleteButton, FormScreen } from '../../ui/form/form-screen';
import { MoreFields } from '../../ui/form/more-fields';
import { TextField } from '../../ui/form/text-field';
import { useRecordForm } from '../../ui/form/use-record-form';
import { Stack } from '../../ui/layout';
import { type ScreenProps, useAppNavigation } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { loadColonyEndEdits } from '../colonies/event-edits';
import { listHiveTypeChoices, listQueenYearChoices } from './hive-choices';
import { type HiveFormData, loadHiveForm } from './hive-form-data';

function HiveForm({ source, takenNames, canDelete }: HiveFormData) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { store } = useAccount();
  const { record, baseline } = source;
  const today = toCalendarDay(Date.now());
  const endsColony = (nextStatus: Hive['status']) => record?.status === 'active' && nextStatus !== 'active';
  const form = useRecordForm(source, {
    deriveValues: ({ queenYear, queenMark, status, isMerged }) => ({
      queenMark: queenYear === source.baseline.queenYear ? queenMark : null,
      isMerged: isMerged && status === 'dead',
    }),
    findIssues: ({ name }) => (takenNames.hasName(name) ? [{ field: 'name', code: 'nameTaken' }] : []),
    buildRelatedEdits: ({ status, endedOn }, hiveId) =>
      endsColony(status) ? store.runQuery(loadColonyEndEdits, { hiveId, date: endedOn ?? today }) : [],
    getFeedback: ({ status }) => ({ message: t('common.saved'), offersUndo: endsColony(status) }),
  });
  const { control } = form;
  const [status, origin, endedOn] = useWatch({ control, name: ['status', 'origin', 'endedOn'] });
  const usualOrigins = (['swarm', 'split', 'purchase'] as const).map((key) => t(`hives.origins.${key}`));

  /** Also closes the deleted hive's own screen, when the form was opened from it. */
  function closeHiveScreens(): void {
    const { routes, index } = navigation.getState();
    navigation.pop(routes[index - 1]?.name === 'HiveDetail' ? 2 : 1);
  }

  return (
    <FormScreen form={form} title={t(record ? 'hives.edit' : 'hives.newTitle')}>
      <TextField control={control} name="name" label={t('hives.name')} autoCorrect={false} selectTextOnFocus />
      <ChoiceField control={control} name="type" label={t('hives.type')} choices={listHiveTypeChoices(t)} />
      <ChoiceField
        control={control}
        name="queenYear"
        label={t('hives.queenYear')}
        choices={listQueenYearChoices(t, baseline.queenYear)}
      />
      <Stack gap="sm">
        <TextField control={control} name="origin" label={t('hives.origin')} />
        <ChipGroup
          label={t('common.shortcuts')}
          choices={usualOrigins.map((value) => ({ value, label: value }))}
          value={origin}
          onChange={(value) => form.setValue('origin', value)}
        />
      </Stack>
      <MoreFields isInitiallyOpen={record !== null || form.isDraftRestored}>
        <ChoiceField
          control={control}
          name="status"
          label={t('hives.status')}
          choices={HIVE_STATUSES.map((value) => ({ value, label: t(`hiveTerms.statuses.${value}`) }))}
          onEdit={(value) =>
            form.setValue('endedOn', value === 'active' ? null : (endedOn ?? today), { shouldValidate: true })
          }
        />
        {endsColony(status) && <Banner message={t('colonies.endNotice', { name: baseline.name })} />}
        {status !== 'active' && <DayField control={control} name="endedOn" label={t('hives.endedOn')} />}
        <DayField
          control={control}
          name="startedOn"
          label={t('hives.startedOn')}
          shortcuts={[
            { value: today, label: t('common.today') },
            { value: null, label: t('common.unknown') },
          ]}
        />
        <TextField control={control} name="notes" label={t('common.notes')} multiline />
      </MoreFields>
      {!record && (
        <Button
          icon={CopyPlus}
          label={t('hives.series.add')}
          onPress={() => navigation.replace('HiveSeriesForm', { apiaryId: baseline.apiaryId })}
        />
      )}
      {record && canDelete && (
        <DeleteButton
          label={t('hives.delete')}
          message={t('hives.deleted')}
          records={[{ table: 'hives', id: record.id }]}
          onDeleted={closeHiveScreens}
        />
      )}
    </FormScreen>
  );
}

export function HiveFormScreen({ route }: ScreenProps<'HiveForm'>) {
  const data = useStoreSnapshot(loadHiveForm, route.params);
  return data ? <HiveForm {...data} /> : <FallbackScreen result={data} />;
}
