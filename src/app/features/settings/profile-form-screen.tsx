import { useAccount } from '../../data/contexts';
import type { FormSource } from '../../data/form-source';
import { loadProfileFormSource } from '../../data/profile';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useRecordForm } from '../../ui/form/use-record-form';
import { FallbackScreen } from '../../ui/screen';

function ProfileForm({ source }: { source: FormSource<'profiles'> }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const form = useRecordForm(source);
  return (
    <FormScreen form={form} title={t('settings.account')} subtitle={user.email}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('settings.displayName')}
        hint={t('settings.displayNameHint')}
        autoComplete="name"
      />
    </FormScreen>
  );
}

export function ProfileFormScreen() {
  const source = useStoreSnapshot(loadProfileFormSource);
  return source ? <ProfileForm source={source} /> : <FallbackScreen result={source} />;
}
