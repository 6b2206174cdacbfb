import { useMutation } from '@tanstack/react-query';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { foldText } from '../../../domain/strings';
import { useAccount } from '../../data/contexts';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { describeRequestError } from '../../ui/describe-request-error';
import { TextBox } from '../../ui/form/text-box';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ExportEverythingButton } from '../exports/export-everything-button';

const CONSEQUENCES = [
  { name: 'records', icon: Trash },
  { name: 'devices', icon: Smartphone },
  { name: 'shared', icon: Users },
  { name: 'contributions', icon: NotebookPen },
] as const;

function DeletionConfirmation() {
  const { t } = useTranslation();
  const deletion = useMutation({ mutationFn: useAccount().deleteAccount });
  const [typedText, setTypedText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const keyword = t('accountDeletion.keyword');
  const isConfirmed = foldText(typedText) === foldText(keyword);

  function submitDeletion(): void {
    setIsSubmitted(true);
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      {deletion.error && <Banner tone="red" message={describeRequestError(t, deletion.error)} />}
      <TextBox
        label={t('accountDeletion.typeKeyword', { keyword })}
        error={isSubmitted && !isConfirmed ? t('accountDeletion.wrongKeyword', { keyword }) : undefined}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        variant="danger"
        icon={Trash}
        label={t('accountDeletion.confirm')}
        isBusy={deletion.isPending}
        onPress={submitDeletion}
      />
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <Screen title={t('accountDeletion.title')} footer={<DeletionConfirmation />}>
      <Banner tone="amber" message={t('accountDeletion.warning', { email: user.email })} />
      <Stack>
        <Text>{t('imports.exportFirst')}</Text>
        <ExportEverythingButton />
      </Stack>
      <CardList>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`accountDeletion.${name}Title`)}
            subtitle={t(`accountDeletion.${name}`)}
          />
        ))}
      </CardList>
    </Screen>
  );
}
