import { useWatch } from 'react-hook-form';
import { groupByKey, indexById } from '../../../domain/collections';
import { getQueenColor } from '../../../domain/hives/queen-color';
import type { Hive } from '../../../domain/records/registry';
import { DEATH_CAUSES, QUEEN_MARKS } from '../../../domain/records/tables/colony-events';
import { useTranslation } from '../../text/use-translation';
import { CheckboxField, ChoiceField } from '../../ui/form/choice-field';
import { SelectField, toChoices } from '../../ui/form/select-field';
import { TextField } from '../../ui/form/text-field';
import { listHiveTypeChoices, listQueenYearChoices } from '../hives/hive-choices';
import { MarkDot } from '../hives/queen-mark';
import { startsColony } from './event-edits';
import type { EventForm, EventFormData } from './event-form-data';
import { canCreateHiveIn } from './event-form-data';

interface EventFieldsProps {
  form: EventForm;
  data: EventFormData;
}

/** The hives of the subject's apiary come first. The others carry their apiary's name. */
function listHiveChoices(
  { hives, apiaries, inputs }: EventFormData,
  isOffered: (hive: Hive) => boolean,
  nullLabel?: string,
) {
  const apiariesById = indexById(apiaries);
  const hivesByProximity = groupByKey(hives.filter(isOffered), (hive) => hive.apiaryId === inputs.newHive.apiaryId);
  const distantHives = (hivesByProximity.get(false) ?? []).map(({ id, name, apiaryId }) => ({
    id,
    name: `${name} · ${apiariesById.get(apiaryId)?.name}`,
  }));
  return toChoices([...(hivesByProximity.get(true) ?? []), ...distantHives], nullLabel);
}

function QueenFields({ form, data }: EventFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const queenMark = useWatch({ control, name: 'queenMark' });
  return (
    <>
      <ChoiceField
        control={control}
        name="queenYear"
        label={t('hives.queenYear')}
        choices={listQueenYearChoices(t, data.source.baseline.queenYear)}
        onEdit={(year) => year !== null && queenMark !== 'unmarked' && form.setValue('queenMark', getQueenColor(year))}
      />
      <ChoiceField
        control={control}
        name="queenMark"
        label={t('colonies.queenMark')}
        choices={QUEEN_MARKS.map((value) => ({
          value,
          label: t(`healthTerms.queenMarks.${value}`),
          adornment: <MarkDot mark={value} />,
        }))}
      />
      <SelectField
        control={control}
        name="relatedHiveId"
        label={t('colonies.motherHive')}
        choices={listHiveChoices(data, () => true, t('colonies.elsewhere'))}
      />
      <TextField control={control} name="motherName" label={t('colonies.motherName')} />
    </>
  );
}

function NewColonyFields({ form: { control }, data }: EventFieldsProps) {
  const { t } = useTranslation();
  const { subject, access } = data;
  const [kind, destinationHiveId] = useWatch({ control, name: ['kind', 'destinationHiveId'] });
  const apiaries = data.apiaries.filter((apiary) => canCreateHiveIn(apiary, access));
  const destinations = listHiveChoices(
    data,
    (hive) => access.canRecordOnHive(hive) && (kind === 'swarm' || hive.id !== subject?.id),
    t('colonies.newHive'),
  );
  return (
    <>
      {destinations.length > 1 && (
        <SelectField
          control={control}
          name="destinationHiveId"
          label={t('colonies.destination')}
          choices={destinations}
        />
      )}
      {destinationHiveId === null && (
        <>
          <TextField
            control={control}
            name="newHive.name"
            label={t('colonies.newHiveName')}
            autoCorrect={false}
            selectTextOnFocus
          />
          <ChoiceField control={control} name="newHive.type" label={t('hives.type')} choices={listHiveTypeChoices(t)} />
          {apiaries.length > 1 && (
            <SelectField
              control={control}
              name="newHive.apiaryId"
              label={t('recordTypes.apiaries')}
              choices={toChoices(apiaries)}
            />
          )}
        </>
      )}
      {subject && destinationHiveId !== subject.id && (
        <CheckboxField
          control={control}
          name="takesQueen"
          label={t(kind === 'split' ? 'colonies.takesQueen' : 'colonies.swarmedFrom', { name: subject.name })}
        />
      )}
    </>
  );
}

/** The inputs of the event's kind. */
export function EventFields({ form, data }: EventFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const isOtherHive = (hive: Hive) => hive.id !== data.subject?.id;
  const canReceive = (hive: Hive) =>
    isOtherHive(hive) && (hive.status === 'active' || hive.id === data.source.baseline.relatedHiveId);

  if (startsColony(data, kind)) return <NewColonyFields form={form} data={data} />;
  switch (kind) {
    case 'requeening':
      return <QueenFields form={form} data={data} />;
    case 'split':
    case 'swarm':
      return (
        <SelectField
          control={control}
          name="relatedHiveId"
          label={t('colonies.sourceHive')}
          choices={listHiveChoices(data, isOtherHive, kind === 'swarm' ? t('colonies.elsewhere') : undefined)}
        />
      );
    case 'merge':
      return (
        <SelectField
          control={control}
          name="relatedHiveId"
          label={t('colonies.mergeInto', { name: data.subject?.name })}
          choices={listHiveChoices(data, canReceive)}
        />
      );
    case 'death':
      return (
        <ChoiceField
          control={control}
          name="deathCause"
          label={t('colonies.deathCause')}
          choices={DEATH_CAUSES.map((value) => ({ value, label: t(`healthTerms.deathCauses.${value}`) }))}
        />
      );
    case 'sale':
      return <TextField control={control} name="buyer" label={t('colonies.buyer')} />;
  }
}
