import Joi from 'joi';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import type { MemberRole } from '../../../domain/access/grants';
import { emailSchema } from '../../../domain/account';
import { getShareTarget, type Invitation, type ShareTarget } from '../../../domain/sharing/invitation';
import { hasErrorCode } from '../../data/api/http';
import { useStoreSnapshot } from '../../data/use-store-query';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChipGroup } from '../../ui/chip';
import { describeRequestError } from '../../ui/describe-request-error';
import { TextBox } from '../../ui/form/text-box';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { type ScreenProps, useAppNavigation } from '../../ui/navigation';
import { FallbackScreen, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useServerEdit } from '../../ui/use-server-edit';
import { ApiaryChecklist } from './apiary-checklist';
import { loadShareForm, type ShareFormData } from './queries';
import { RolePicker } from './role-picker';

function DisclosureCard({ target }: { target: ShareTarget }) {
  const { t } = useTranslation();
  const lines = [
    { icon: Eye, text: t(`sharing.${target.table}.visible`) },
    { icon: MapPin, text: t('sharing.form.apiaryPin') },
    { icon: User, text: t('sharing.form.identity') },
    { icon: EyeOff, text: t(`sharing.${target.table}.hidden`) },
  ];
  return (
    <Card>
      <Text variant="strong">{t('sharing.form.disclosureTitle')}</Text>
      {lines.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <Icon glyph={icon} color="muted" size={20} />
          <Text variant="caption">{text}</Text>
        </Row>
      ))}
    </Card>
  );
}

function ShareForm({ target, targetName, ownApiaries, knownMembers }: ShareFormData) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [email, setEmail] = useState('');
  const [role, setRole] = useState<MemberRole>('viewer');
  const [apiaryIds, setApiaryIds] = useState([target.id]);
  const isHive = target.table === 'hives';

  const request = useServerEdit({
    async sendRequest({ api, sync, notifications }) {
      const body: Invitation = {
        ...(isHive ? { hiveId: target.id } : { apiaryIds }),
        email: Joi.attempt(email, emailSchema),
        role,
      };
      void notifications.requestPermission();
      // The target may have been created moments ago, or offline.
      await sync.syncRecords();
      await api.requestJson('/shares', { body });
    },
    successMessage: t('sharing.form.sent'),
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
  });
  const sendInvitation = () => apiaryIds.length > 0 && !request.isPending && request.mutate();

  const { error } = request;
  const isEmailError = Joi.isError(error) || hasErrorCode(error, 'noAccount') || hasErrorCode(error, 'ownEmail');
  const errorMessage = Joi.isError(error) ? t('sharing.form.invalidEmail') : describeRequestError(t, error);

  return (
    <Screen
      title={t(`sharing.${target.table}.share`)}
      subtitle={targetName}
      footer={
        <>
          {error && !isEmailError && <Banner tone="red" message={errorMessage} />}
          {(isEmailError || apiaryIds.length === 0) && (
            <Text variant="label" color="redText" isCentered>
              {t('common.checkFields')}
            </Text>
          )}
          <Button
            variant="primary"
            label={t('sharing.form.send')}
            isBusy={request.isPending}
            onPress={sendInvitation}
          />
        </>
      }
    >
      <Stack gap="sm">
        <TextBox
          label={t('sharing.form.email')}
          hint={t('sharing.form.emailHint')}
          error={isEmailError ? errorMessage : undefined}
          value={email}
          onChangeText={setEmail}
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {knownMembers.length > 0 && (
          <ChipGroup
            label={t('sharing.form.knownMembers')}
            choices={knownMembers.map((share) => ({ value: share.userEmail, label: share.userName }))}
            value={email}
            onChange={setEmail}
          />
        )}
      </Stack>
      <RolePicker target={target} value={role} onChange={setRole} />
      {!isHive && ownApiaries.length > 1 && (
        <ApiaryChecklist apiaries={ownApiaries} selectedIds={apiaryIds} onChange={setApiaryIds} />
      )}
      <DisclosureCard target={target} />
    </Screen>
  );
}

export function ShareFormScreen({ route }: ScreenProps<'ShareForm'>) {
  const data = useStoreSnapshot(loadShareForm, getShareTarget(route.params ?? {}));
  return data ? <ShareForm {...data} /> : <FallbackScreen result={data} />;
}
