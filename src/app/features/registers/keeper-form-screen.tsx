import type { FormSource } from '../../data/form-source';
import { loadProfileFormSource } from '../../data/profile';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useRecordForm } from '../../ui/form/use-record-form';
import { FallbackScreen } from '../../ui/screen';

const DRAFT_KEY = 'keeperDetails';

function KeeperForm({ source }: { source: FormSource<'profiles'> }) {
  const { t } = useTranslation();
  const form = useRecordForm(source);
  const { control } = form;
  return (
    <FormScreen form={form} title={t('registers.keeper.title')} subtitle={t('registers.keeper.hint')}>
      <TextField
        control={control}
        name="displayName"
        label={t('common.name')}
        hint={t('settings.displayNameHint')}
        autoComplete="name"
      />
      <TextField
        control={control}
        name="keeperAddress"
        label={t('registers.keeper.address')}
        autoComplete="street-address"
        multiline
      />
      <TextField
        control={control}
        name="napi"
        label={t('registers.keeper.napi')}
        hint={t('registers.keeper.napiHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="siret"
        label={t('registers.keeper.siret')}
        hint={t('registers.keeper.siretHint')}
        keyboardType="number-pad"
      />
    </FormScreen>
  );
}

export function KeeperFormScreen() {
  const source = useStoreSnapshot(loadProfileFormSource, DRAFT_KEY);
  return source ? <KeeperForm source={source} /> : <FallbackScreen result={source} />;
}
