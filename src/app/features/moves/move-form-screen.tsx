import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { planMoves } from '../../../domain/hives/move-plan';
import type { Apiary } from '../../../domain/records/registry';
import { useAccount } from '../../data/contexts';
import { useStoreQuery, useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { InstantField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { SelectField } from '../../ui/form/select-field';
import { useAddedRecord } from '../../ui/form/use-added-record';
import { useDraftForm } from '../../ui/form/use-draft-form';
import { useStableIds } from '../../ui/form/use-stable-ids';
import { Stack } from '../../ui/layout';
import { type ScreenProps, useAppNavigation } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { HivePickerField } from '../hives/picker/hive-picker';
import { listDestinations, loadMoveEdits } from './move-edits';
import { findMoveIssues, listNewMoves, loadMoveForm, type MoveFormData, type MoveValues } from './move-form-data';
import { NameClashFields } from './name-clash-fields';

function MoveForm({ data, destinations }: { data: MoveFormData; destinations: Apiary[] }) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const navigation = useAppNavigation();
  const getStableId = useStableIds();
  const { hives, history } = data;
  // A draft may name an apiary that has since been deleted.
  const findDestination = ({ toApiaryId }: MoveValues) => destinations.find((apiary) => apiary.id === toApiaryId);
  const listMoves = (values: MoveValues) => listNewMoves(data, values, getStableId);
  const form = useDraftForm<MoveValues>({
    ...data,
    findIssues: (values) =>
      findMoveIssues(history, { ...values, toApiaryId: findDestination(values)?.id ?? null }, listMoves(values)),
    buildEdits: (values) => store.runQuery(loadMoveEdits, listMoves(values), values.typedNames),
    getFeedback: (values) => ({
      message: t('moves.saved', { count: listMoves(values).length, apiary: findDestination(values)?.name }),
      offersUndo: true,
    }),
  });
  const { control } = form;
  const [hiveIds, toApiaryId, at, typedNames] = useWatch({
    control,
    name: ['hiveIds', 'toApiaryId', 'at', 'typedNames'],
  });
  const moves = listMoves({ hiveIds, toApiaryId, at, typedNames });
  const { arrivals, clashes } = planMoves(history, moves, typedNames);
  const skippedCount = moves.length > 0 ? hiveIds.length - moves.length : 0;
  const backDatedCount = moves.length - arrivals.length;
  const choices = destinations
    .filter(({ id }) => id === toApiaryId || hives.some((hive) => history.getApiaryIdAt(hive, at) !== id))
    .map(({ id, name }) => ({ value: id, label: name }));
  const [firstHive] = hives;
  const watchNewApiary = useAddedRecord(destinations, (apiaryId) => form.setValue('toApiaryId', apiaryId));

  function addApiary(): void {
    watchNewApiary();
    navigation.navigate('ApiaryForm', { afterSave: 'back' });
  }

  return (
    <FormScreen
      form={form}
      title={t(hives.length > 1 ? 'moves.moveHives' : 'moves.moveHive')}
      subtitle={
        hives.length > 1
          ? [...new Set(hives.map((hive) => hive.apiaryName))].join(', ')
          : `${firstHive.name} · ${firstHive.apiaryName}`
      }
      saveLabel={moves.length > 0 ? t('moves.save', { count: moves.length }) : undefined}
    >
      {(hives.length > 1 || !hiveIds.includes(firstHive.id)) && (
        <HivePickerField control={control} name="hiveIds" label={t('hivePicker.hives')} hives={hives} />
      )}
      <Stack gap="xs">
        <SelectField control={control} name="toApiaryId" label={t('moves.destination')} choices={choices} />
        {firstHive.ownerId === store.userId && (
          <Button variant="plain" icon={Plus} label={t('moves.addApiary')} onPress={addApiary} />
        )}
      </Stack>
      <NameClashFields control={control} name="typedNames" clashes={clashes} />
      <InstantField control={control} name="at" label={t('common.date')} />
      {skippedCount > 0 && <Banner message={t('moves.skipped', { count: skippedCount })} />}
      {backDatedCount > 0 && <Banner message={t('moves.backDated', { count: backDatedCount })} />}
    </FormScreen>
  );
}

export function MoveFormScreen({ route }: ScreenProps<'MoveForm'>) {
  const data = useStoreSnapshot(loadMoveForm, route.params);
  // Live, so that an apiary added from the form is offered.
  const destinations = useStoreQuery(listDestinations, data?.hives[0].id ?? '');
  return data ? <MoveForm data={data} destinations={destinations ?? []} /> : <FallbackScreen result={data} />;
}
