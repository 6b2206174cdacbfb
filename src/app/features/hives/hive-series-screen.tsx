import { useWatch } from 'react-hook-form';
import { findSeriesIssues, type HiveSeries, listSeriesNames } from '../../../domain/hives/hive-series';
import type { Hive } from '../../../domain/records/registry';
import { type Draft, findDraft } from '../../data/drafts';
import type { Reader } from '../../data/reader';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { ChoiceField } from '../../ui/form/choice-field';
import { FormScreen } from '../../ui/form/form-screen';
import { NumberField } from '../../ui/form/number-field';
import { TextField } from '../../ui/form/text-field';
import { useDraftForm } from '../../ui/form/use-draft-form';
import { useStableIds } from '../../ui/form/use-stable-ids';
import { FieldPair } from '../../ui/layout';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { listHiveTypeChoices, listQueenYearChoices } from './hive-choices';
import { type HiveFormData, loadHiveForm } from './hive-form-data';

const DEFAULT_SERIES_LENGTH = 10;

type SeriesValues = HiveSeries & Pick<Hive, 'type' | 'queenYear'>;

interface SeriesFormData extends HiveFormData {
  draftKey: string;
  draft: Draft<SeriesValues> | undefined;
}

async function loadSeriesForm(reader: Reader, apiaryId: string): Promise<SeriesFormData | null> {
  const hiveForm = await loadHiveForm(reader, { apiaryId });
  const draftKey = `hiveSeries.${apiaryId}`;
  return hiveForm && { ...hiveForm, draftKey, draft: await findDraft(reader, draftKey) };
}

function HiveSeriesForm({ source, takenNames, draftKey, draft }: SeriesFormData) {
  const { t } = useTranslation();
  const getStableId = useStableIds();
  const { apiaryId, name: nextName, type } = source.baseline;
  const [, suggestedPrefix = '', digits = '1'] = /^(.*?)(\d+)$/.exec(nextName) ?? [];
  const form = useDraftForm<SeriesValues>({
    draftKey,
    draft,
    baseline: {
      prefix: suggestedPrefix,
      firstNumber: Number(digits),
      lastNumber: Number(digits) + DEFAULT_SERIES_LENGTH - 1,
      type,
      queenYear: null,
    },
    findIssues: (values) => findSeriesIssues(values, takenNames),
    buildEdits: (values) =>
      listSeriesNames(values).map((name) => ({
        table: 'hives',
        id: getStableId(name),
        fields: { apiaryId, name, type: values.type, queenYear: values.queenYear },
      })),
    getFeedback: (values) => ({
      message: t('hives.series.added', { count: listSeriesNames(values).length }),
      offersUndo: true,
    }),
  });
  const { control } = form;
  const [prefix, firstNumber, lastNumber] = useWatch({ control, name: ['prefix', 'firstNumber', 'lastNumber'] });
  const series = { prefix, firstNumber, lastNumber };
  const names = findSeriesIssues(series, takenNames).length === 0 ? listSeriesNames(series) : [];
  const saveLabel = t('hives.series.save', { count: names.length, first: names[0], last: names[names.length - 1] });

  return (
    <FormScreen form={form} title={t('hives.series.add')} saveLabel={names.length > 0 ? saveLabel : t('common.add')}>
      <FieldPair>
        <NumberField control={control} name="firstNumber" label={t('hives.series.firstNumber')} keyboard="integer" />
        <NumberField control={control} name="lastNumber" label={t('hives.series.lastNumber')} keyboard="integer" />
      </FieldPair>
      <TextField control={control} name="prefix" label={t('hives.series.prefix')} autoCorrect={false} />
      <ChoiceField control={control} name="type" label={t('hives.type')} choices={listHiveTypeChoices(t)} />
      <ChoiceField
        control={control}
        name="queenYear"
        label={t('hives.queenYear')}
        choices={listQueenYearChoices(t, null)}
      />
    </FormScreen>
  );
}

export function HiveSeriesScreen({ route }: ScreenProps<'HiveSeriesForm'>) {
  const data = useStoreSnapshot(loadSeriesForm, route.params.apiaryId);
  return data ? <HiveSeriesForm {...data} /> : <FallbackScreen result={data} />;
}
