import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { CalendarDay } from '../../../domain/calendar-day';
import { isCalendarDay, toCalendarDay } from '../../../domain/calendar-day';
import { sortNewestFirst } from '../../../domain/harvests/register';
import type { VarroaThresholds } from '../../../domain/health/varroa';
import { inferVarroaPhase } from '../../../domain/health/varroa';
import type { VarroaCount } from '../../../domain/records/registry';
import { VARROA_METHODS, VARROA_PHASES } from '../../../domain/records/tables/varroa-counts';
import type { FormSource } from '../../data/form-source';
import { loadFormSource } from '../../data/form-source';
import { loadProfile } from '../../data/profile';
import type { Reader } from '../../data/reader';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Card } from '../../ui/card';
import { ChoiceField } from '../../ui/form/choice-field';
import { DayField } from '../../ui/form/date-field';
import { DeleteButton, FormScreen } from '../../ui/form/form-screen';
import { NumberField } from '../../ui/form/number-field';
import { TextField } from '../../ui/form/text-field';
import { useRecordForm } from '../../ui/form/use-record-form';
import { FieldPair } from '../../ui/layout';
import type { RouteParams, ScreenProps } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { VarroaRate } from './varroa-rate';

const USUAL_BEE_COUNT = 300;

interface CountFormData {
  source: FormSource<'varroa_counts'>;
  hiveName: string;
  thresholds: VarroaThresholds;
  inferPhase(day: CalendarDay): VarroaCount['phase'];
}

async function loadCountForm(
  reader: Reader,
  { id, hiveId = '' }: RouteParams['VarroaCountForm'] = {},
): Promise<CountFormData | null> {
  const date = toCalendarDay(Date.now());
  const [lastCount] = sortNewestFirst(await reader.listRecords('varroa_counts', { hiveId }));
  const source = await loadFormSource(reader, 'varroa_counts', {
    id,
    defaults: { hiveId, date, method: lastCount?.method ?? 'naturalFall', beeCount: USUAL_BEE_COUNT },
  });
  const hive = source && (await reader.findRecord('hives', source.baseline.hiveId));
  if (!source || !hive) return null;

  const [apiary, treatments, thresholds] = await Promise.all([
    reader.findRecord('apiaries', hive.apiaryId),
    reader.listRecords('treatments', { hiveId: hive.id }),
    loadProfile(reader),
  ]);
  const inferPhase = (day: CalendarDay) => inferVarroaPhase(day, treatments, apiary?.lat ?? null);
  const baseline = id ? source.baseline : { ...source.baseline, phase: inferPhase(date) };
  return { source: { ...source, baseline }, hiveName: hive.name, thresholds, inferPhase };
}

function CountEditor({ source, hiveName, thresholds, inferPhase }: CountFormData) {
  const { t } = useTranslation();
  const { record } = source;
  const form = useRecordForm(source, {
    deriveValues: ({ method }) => (method === 'naturalFall' ? { beeCount: null } : { dayCount: null }),
  });
  const { control } = form;
  const [method, miteCount, beeCount, dayCount, phase] = useWatch({
    control,
    name: ['method', 'miteCount', 'beeCount', 'dayCount', 'phase'],
  });
  const count = { method, miteCount, beeCount, dayCount, phase };
  const divisorName = method === 'naturalFall' ? 'dayCount' : 'beeCount';
  const hasRate = Number.isInteger(miteCount) && miteCount >= 0 && Number(count[divisorName]) > 0;
  const [isPhaseChosen, setIsPhaseChosen] = useState(record !== null);

  return (
    <FormScreen form={form} title={t('recordTypes.varroa_counts')} subtitle={hiveName}>
      <ChoiceField
        control={control}
        name="method"
        label={t('varroa.method')}
        choices={VARROA_METHODS.map((value) => ({ value, label: t(`healthTerms.varroaMethods.${value}`) }))}
      />
      <FieldPair>
        <NumberField control={control} name="miteCount" keyboard="integer" label={t('varroa.miteCount')} />
        <NumberField
          key={divisorName}
          control={control}
          name={divisorName}
          keyboard="integer"
          label={t(`varroa.${divisorName}`)}
        />
      </FieldPair>
      {hasRate && (
        <Card>
          <VarroaRate count={count} thresholds={thresholds} />
        </Card>
      )}
      <DayField
        control={control}
        name="date"
        label={t('common.date')}
        onEdit={(day) => !isPhaseChosen && day && isCalendarDay(day) && form.setValue('phase', inferPhase(day))}
      />
      <ChoiceField
        control={control}
        name="phase"
        label={t('varroa.phase')}
        hint={t('varroa.phaseHint')}
        choices={VARROA_PHASES.map((value) => ({ value, label: t(`healthTerms.varroaPhases.${value}`) }))}
        onEdit={() => setIsPhaseChosen(true)}
      />
      <TextField control={control} name="notes" label={t('common.notes')} multiline />
      {record && (
        <DeleteButton
          label={t('varroa.delete')}
          message={t('varroa.deleted')}
          records={[{ table: 'varroa_counts', id: record.id }]}
        />
      )}
    </FormScreen>
  );
}

export function CountFormScreen({ route }: ScreenProps<'VarroaCountForm'>) {
  const data = useStoreSnapshot(loadCountForm, route.params);
  return data ? <CountEditor {...data} /> : <FallbackScreen result={data} />;
}
