import { LANGUAGES } from '../../../domain/language';
import { TEMPERATURE_UNITS } from '../../../domain/units';
import { useAccount } from '../../data/contexts';
import type { Profile } from '../../data/profile';
import { useTranslation } from '../../text/use-translation';
import { Card, Section } from '../../ui/card';
import { Checkbox } from '../../ui/checkbox';
import { ChipGroup, type ChoiceProps } from '../../ui/chip';
import { FieldFrame } from '../../ui/form/field-frame';
import { Stack } from '../../ui/layout';
import { useSaveEdits } from '../../ui/use-save-edits';
import { PermissionBanner } from '../notifications/notifications-banner';

/** Each language names itself, so that it can be found from the other. */
const LANGUAGE_NAMES = { en: 'English', fr: 'Français' };

function useSavePreference() {
  const { user } = useAccount();
  const saveEdits = useSaveEdits();
  return (fields: Partial<Profile>) => saveEdits([{ table: 'profiles', id: user.id, fields }]);
}

function LabelledChoice<Value>(props: ChoiceProps<Value>) {
  return (
    <FieldFrame label={props.label}>
      <ChipGroup {...props} />
    </FieldFrame>
  );
}

export function DisplaySection({ profile }: { profile: Profile }) {
  const { t, language } = useTranslation();
  const savePreference = useSavePreference();
  return (
    <Section title={t('settings.display')}>
      <Card>
        <LabelledChoice
          label={t('settings.language')}
          choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={(locale) => savePreference({ locale })}
        />
        <LabelledChoice
          label={t('settings.weight')}
          choices={(['kg', 'lb'] as const).map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={profile.weightUnit}
          onChange={(weightUnit) => savePreference({ weightUnit })}
        />
        <LabelledChoice
          label={t('settings.temperature')}
          choices={(['celsius', 'fahrenheit'] as const).map((value) => ({
            value,
            label: TEMPERATURE_UNITS[value].symbol,
          }))}
          value={profile.temperatureUnit}
          onChange={(temperatureUnit) => savePreference({ temperatureUnit })}
        />
      </Card>
    </Section>
  );
}

export function NotificationSection({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const savePreference = useSavePreference();
  return (
    <Section title={t('settings.notifications')}>
      <PermissionBanner />
      <Card>
        <Stack gap="none">
          {(['notifyReminders', 'notifyInvitations', 'notifyAlerts'] as const).map((name) => (
            <Checkbox
              key={name}
              label={t(`settings.${name}`)}
              isChecked={profile[name]}
              onChange={(isChecked) => savePreference({ [name]: isChecked })}
            />
          ))}
        </Stack>
      </Card>
    </Section>
  );
}
