import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { BLANK_WEATHER, WEATHER_CONDITIONS } from '../../../domain/weather';
import { useServerConfig } from '../../data/use-server-config';
import { useTranslation } from '../../text/use-translation';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceField } from '../../ui/form/choice-field';
import { NumberField } from '../../ui/form/number-field';
import { useFormatter } from '../../ui/formatter';
import { FieldPair, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { describeWeather } from './describe-weather';
import type { VisitForm } from './use-visit-form';

function WeatherInputs({ form }: { form: VisitForm }) {
  const { t } = useTranslation();
  const { temperatureUnit } = useFormatter();
  const fieldProps = { control: form.control, onEdit: () => form.setValue('isWeatherManual', true) };
  const conditionChoices = [
    ...WEATHER_CONDITIONS.map((value) => ({ value, label: t(`visitTerms.weather.${value}`) })),
    { value: '', label: t('visits.notChecked') },
  ];
  return (
    <>
      <NumberField
        {...fieldProps}
        name="weather.tempC"
        label={t('visits.weather.temperature')}
        unit={temperatureUnit}
        keyboard="signed"
      />
      <ChoiceField
        {...fieldProps}
        name="weather.conditions"
        label={t('visits.weather.conditions')}
        choices={conditionChoices}
      />
      <FieldPair>
        <NumberField {...fieldProps} name="weather.windKph" label={t('visits.weather.wind')} />
        <NumberField {...fieldProps} name="weather.humidity" label={t('visits.weather.humidity')} />
      </FieldPair>
    </>
  );
}

export function WeatherFields({ form, onFill }: { form: VisitForm; onFill: (() => void) | null }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const source = useServerConfig().data?.weatherAttribution;
  const { control } = form;
  const [weather, filledHour] = useWatch({ control, name: ['weather', 'weatherFilledFor'] });
  const { errors } = useFormState({ control });
  const [isEditing, setIsEditing] = useState(false);
  if (errors.weather && !isEditing) setIsEditing(true);
  const description = describeWeather(t, formatter, weather);

  function startEditing(): void {
    form.setValue('weather', weather ?? BLANK_WEATHER);
    setIsEditing(true);
  }

  return (
    <Card>
      <Row>
        <Stack gap="xs" fills>
          <Text variant="label">{t('visits.weather.title')}</Text>
          {!isEditing && <Text color={description ? 'ink' : 'muted'}>{description || t('visits.weather.blank')}</Text>}
        </Stack>
        {!isEditing && (
          <IconButton size="glove" label={t('visits.weather.edit')} icon={Pencil} onPress={startEditing} />
        )}
      </Row>
      {isEditing && <WeatherInputs form={form} />}
      {onFill && !description && (
        <Button size="glove" icon={CloudSun} label={t('visits.weather.fill')} onPress={onFill} />
      )}
      {source && description && filledHour !== null ? (
        <Text variant="caption" color="muted">
          {t('visits.weather.credit', { source })}
        </Text>
      ) : null}
    </Card>
  );
}
