import Pill from 'lucide-react-native/icons/pill';
import { useWatch } from 'react-hook-form';
import type { CalendarDay } from '../../../domain/calendar-day';
import { toCalendarDay } from '../../../domain/calendar-day';
import { groupByKey } from '../../../domain/collections';
import type { Fields } from '../../../domain/records/declaration';
import { findFutureDateIssues } from '../../../domain/records/future-dates';
import type { Treatment } from '../../../domain/records/registry';
import { findFieldIssues } from '../../../domain/records/validation';
import { joinDetails } from '../../../domain/strings';
import { useAccount } from '../../data/contexts';
import type { Reader } from '../../data/reader';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { EmptyState } from '../../ui/empty-state';
import { DayField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { SelectField, toChoices } from '../../ui/form/select-field';
import { useDraftForm } from '../../ui/form/use-draft-form';
import type { ScreenProps } from '../../ui/navigation';
import { FallbackScreen, Screen } from '../../ui/screen';
import type { HiveTarget, HiveTargetParams } from '../bulk/hive-target';
import { describeHiveTarget, loadHiveTarget } from '../bulk/hive-target';
import { HivePickerField } from '../hives/picker/hive-picker';
import { listRunningTreatments } from './queries';
import { loadTreatmentEndEdits } from './treatment-edits';

const END_FIELDS = { endOn: { kind: 'day', required: true } } as const satisfies Fields;

interface EndValues {
  hiveIds: string[];
  /** Null ends every product. */
  product: string | null;
  endOn: CalendarDay;
}

interface EndFormData {
  /** Reduced to the hives in which a treatment runs. */
  target: HiveTarget;
  treatments: Treatment[];
}

async function loadEndForm(reader: Reader, params: HiveTargetParams = {}): Promise<EndFormData | null> {
  const [target, runningTreatments] = await Promise.all([
    loadHiveTarget(reader, params),
    listRunningTreatments(reader),
  ]);
  if (!target) return null;
  const treatmentsByHive = groupByKey(runningTreatments, ({ hiveId }) => hiveId);
  const hives = target.hives.filter(({ id }) => treatmentsByHive.has(id));
  return {
    target: {
      hives,
      hiveIds: target.hiveIds.filter((id) => treatmentsByHive.has(id)),
      isFixed: target.isFixed && hives.length === 1,
    },
    treatments: hives.flatMap(({ id }) => treatmentsByHive.get(id) ?? []),
  };
}

function EndEditor({ target, treatments }: EndFormData) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const products = [...new Set(treatments.map(({ product }) => product))];

  function listChosenTreatments({ hiveIds, product }: Omit<EndValues, 'endOn'>): Treatment[] {
    const chosenIds = new Set(hiveIds);
    return treatments.filter(
      (treatment) => chosenIds.has(treatment.hiveId) && (product === null || treatment.product === product),
    );
  }
  const countHives = (values: Omit<EndValues, 'endOn'>) =>
    new Set(listChosenTreatments(values).map(({ hiveId }) => hiveId)).size;

  const form = useDraftForm<EndValues>({
    draftKey: 'treatments.end',
    // Nothing is typed here, and a restored choice of hives would replace the one that the user has just made.
    draft: undefined,
    automaticFields: ['hiveIds', 'product', 'endOn'],
    baseline: { hiveIds: target.hiveIds, product: null, endOn: toCalendarDay(Date.now()) },
    findIssues(values) {
      const chosenTreatments = listChosenTreatments(values);
      const issues = [
        ...findFieldIssues(END_FIELDS, values),
        ...findFutureDateIssues('treatments', { endOn: values.endOn }),
      ];
      if (chosenTreatments.length === 0) issues.push({ field: 'hiveIds', code: 'noHiveChosen' });
      if (chosenTreatments.some(({ startOn }) => values.endOn < startOn))
        issues.push({ field: 'endOn', code: 'endBeforeStart' });
      return issues;
    },
    buildEdits: (values) => store.runQuery(loadTreatmentEndEdits, listChosenTreatments(values), values.endOn),
    getFeedback: (values) => ({ message: t('treatments.ended', { count: countHives(values) }), offersUndo: true }),
  });
  const { control } = form;
  const [hiveIds, product] = useWatch({ control, name: ['hiveIds', 'product'] });

  return (
    <FormScreen
      form={form}
      title={t('treatments.end')}
      subtitle={joinDetails([products.length === 1 && products[0], describeHiveTarget(t, target)])}
      saveLabel={target.isFixed ? undefined : t('treatments.endOnHives', { count: countHives({ hiveIds, product }) })}
    >
      {products.length > 1 && (
        <SelectField
          control={control}
          name="product"
          label={t('treatments.product')}
          choices={toChoices(
            products.map((name) => ({ id: name, name })),
            t('treatments.allProducts'),
          )}
        />
      )}
      {!target.isFixed && (
        <HivePickerField control={control} name="hiveIds" label={t('hivePicker.hives')} hives={target.hives} />
      )}
      <DayField control={control} name="endOn" label={t('treatments.endOn')} />
    </FormScreen>
  );
}

export function TreatmentEndScreen({ route }: ScreenProps<'TreatmentEndForm'>) {
  const { t } = useTranslation();
  const data = useStoreSnapshot(loadEndForm, route.params);
  if (!data) return <FallbackScreen result={data} />;
  if (data.treatments.length > 0) return <EndEditor {...data} />;
  return (
    <Screen title={t('treatments.end')}>
      <EmptyState icon={Pill} title={t('treatments.noneRunning')} message={t('treatments.noneRunningMessage')} />
    </Screen>
  );
}
