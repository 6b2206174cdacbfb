import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';
import type { HiveHistory } from '../../../domain/hives/hive-history';
import type { HiveMove } from '../../../domain/hives/hive-location';
import { planMoves } from '../../../domain/hives/move-plan';
import { MAX_INSTANT } from '../../../domain/time';
import { useAccount } from '../../data/contexts';
import { type FormSource, loadFormSource } from '../../data/form-source';
import { loadHiveHistory } from '../../data/hive-history';
import type { Reader } from '../../data/reader';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import type { Choice } from '../../ui/chip';
import { InstantField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { SelectField } from '../../ui/form/select-field';
import { useRecordForm } from '../../ui/form/use-record-form';
import { type ScreenProps, useAppNavigation } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { useSaveEdits } from '../../ui/use-save-edits';
import { listDestinations, loadMoveEdits } from './move-edits';
import { findClashIssues, NameClashFields, type RenameValues } from './name-clash-fields';

interface MoveEditData {
  source: FormSource<'moves'>;
  move: HiveMove;
  history: HiveHistory;
  choices: Choice<string>[];
}

async function loadMoveEditForm(reader: Reader, id: string): Promise<MoveEditData | null> {
  const source = await loadFormSource(reader, 'moves', { id });
  if (!source) return null;
  const move = source.record ?? { ...source.baseline, id, createdAt: MAX_INSTANT, deleted: false };
  const [history, storedDestination, destinations] = await Promise.all([
    loadHiveHistory(reader),
    reader.listWithDeleted('apiaries', { id: move.toApiaryId }),
    listDestinations(reader, move.hiveId),
  ]);
  const otherDestinations = destinations.filter((apiary) => ![move.fromApiaryId, move.toApiaryId].includes(apiary.id));
  const choices = [...storedDestination, ...otherDestinations].map((apiary) => ({
    value: apiary.id,
    label: apiary.name,
  }));
  return { source, move, history, choices };
}

function MoveEditForm({ source, move, history, choices }: MoveEditData) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const navigation = useAppNavigation();
  const saveEdits = useSaveEdits();
  const listClashes = ({ typedNames, ...changes }: Partial<HiveMove> & RenameValues) =>
    planMoves(history, [{ ...move, ...changes }], typedNames).clashes;
  const form = useRecordForm<'moves', RenameValues>(source, {
    extraValues: { typedNames: {} },
    findIssues: (values) => findClashIssues(listClashes(values)),
    buildRelatedEdits: ({ typedNames, ...changes }) =>
      store.runQuery(loadMoveEdits, [{ ...move, ...changes }], typedNames),
  });
  const { control } = form;
  const [toApiaryId, at, typedNames] = useWatch({ control, name: ['toApiaryId', 'at', 'typedNames'] });

  async function deleteMove(): Promise<void> {
    const edits = await store.runQuery(loadMoveEdits, [{ ...move, deleted: true }]);
    const isSaved = await saveEdits(edits, { message: t('moves.deleted'), offersUndo: true });
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }

  return (
    <FormScreen form={form} title={t('moves.edit')} subtitle={history.hivesById.get(move.hiveId)?.name}>
      <SelectField control={control} name="toApiaryId" label={t('moves.destination')} choices={choices} />
      <InstantField control={control} name="at" label={t('common.date')} />
      <NameClashFields control={control} name="typedNames" clashes={listClashes({ toApiaryId, at, typedNames })} />
      {source.record && <Button variant="danger" icon={Trash} label={t('moves.delete')} onPress={deleteMove} />}
    </FormScreen>
  );
}

export function MoveEditScreen({ route }: ScreenProps<'MoveEditForm'>) {
  const data = useStoreSnapshot(loadMoveEditForm, route.params.id);
  return data ? <MoveEditForm {...data} /> : <FallbackScreen result={data} />;
}
