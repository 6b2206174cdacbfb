import { type Coordinates, getCoordinates } from '../../../domain/coordinates';
import { type FormSource, loadFormSource } from '../../data/form-source';
import type { Reader } from '../../data/reader';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useRecordForm } from '../../ui/form/use-record-form';
import { type ScreenProps, useAppNavigation } from '../../ui/navigation';
import { FallbackScreen } from '../../ui/screen';
import { PinField } from './pin-field';

interface ApiaryFormData {
  source: FormSource<'apiaries'>;
  mapCenter: Coordinates | null;
}

async function loadApiaryForm(reader: Reader, id: string | undefined): Promise<ApiaryFormData | null> {
  const source = await loadFormSource(reader, 'apiaries', { id });
  const knownPins = (await reader.listRecords('apiaries')).map(getCoordinates);
  return source && { source, mapCenter: knownPins.find(Boolean) ?? null };
}

function ApiaryForm({ source, mapCenter, goesBack }: ApiaryFormData & { goesBack: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useRecordForm(source, {
    onSaved: (id) => (source.record || goesBack ? navigation.goBack() : navigation.replace('ApiaryDetail', { id })),
  });
  return (
    <FormScreen form={form} title={t(source.record ? 'apiaries.edit' : 'apiaries.newTitle')}>
      <TextField control={form.control} name="name" label={t('common.name')} />
      <PinField control={form.control} initialCenter={mapCenter} />
      <TextField control={form.control} name="commune" label={t('apiaries.commune')} hint={t('apiaries.communeHint')} />
      <TextField control={form.control} name="notes" label={t('common.notes')} multiline />
    </FormScreen>
  );
}

export function ApiaryFormScreen({ route }: ScreenProps<'ApiaryForm'>) {
  const data = useStoreSnapshot(loadApiaryForm, route.params?.id);
  return data ? (
    <ApiaryForm {...data} goesBack={route.params?.afterSave === 'back'} />
  ) : (
    <FallbackScreen result={data} />
  );
}
