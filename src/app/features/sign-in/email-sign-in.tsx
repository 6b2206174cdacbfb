import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import Joi from 'joi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { emailSchema, signInCodeSchema } from '../../../domain/account';
import { NetworkError } from '../../data/api/http';
import { requestSignInCode, verifySignInCode } from '../../data/api/sign-in';
import { useDevice, useSessionStore } from '../../data/contexts';
import { Button } from '../../ui/button';
import { describeRequestError } from '../../ui/describe-request-error';
import { TextBox } from '../../ui/form/text-box';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

function describeSignInError(t: TFunction, error: Error | null, invalidInputMessage: string): string | undefined {
  if (!error) return undefined;
  if (Joi.isError(error)) return invalidInputMessage;
  return error instanceof NetworkError ? t('signIn.unreachable') : describeRequestError(t, error);
}

export function EmailSignIn({ initialEmail = '', onSignedIn }: { initialEmail?: string; onSignedIn?(): void }) {
  const { t, i18n } = useTranslation();
  const { serverUrl } = useDevice();
  const sessions = useSessionStore();
  const [email, setEmail] = useState(initialEmail);
  const [code, setCode] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const verification = useMutation({
    async mutationFn() {
      await sessions.startSession(
        await verifySignInCode(serverUrl, i18n.language, email, Joi.attempt(code, signInCodeSchema)),
      );
    },
  });
  const codeRequest = useMutation({
    mutationFn: async () => requestSignInCode(serverUrl, i18n.language, Joi.attempt(email, emailSchema)),
    onSuccess() {
      verification.reset();
      setCode('');
      setIsCodeSent(true);
    },
  });
  const requestCode = () => codeRequest.mutate();
  const verifyCode = () => verification.mutate(undefined, { onSuccess: onSignedIn });
  const requestError = describeSignInError(t, codeRequest.error, t('signIn.invalidEmail'));

  if (!isCodeSent) {
    return (
      <Stack key="email" gap="lg">
        <TextBox
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
          error={requestError}
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={requestCode}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        <Button variant="primary" label={t('signIn.sendCode')} isBusy={codeRequest.isPending} onPress={requestCode} />
      </Stack>
    );
  }
  return (
    <Stack key="code" gap="lg">
      <Text>{t('signIn.codeSent', { email: email.trim() })}</Text>
      <TextBox
        label={t('signIn.code')}
        error={describeSignInError(t, verification.error, t('signIn.invalidCode')) ?? requestError}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={verifyCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button variant="primary" label={t('signIn.title')} isBusy={verification.isPending} onPress={verifyCode} />
      <Row wraps>
        <Button
          variant="plain"
          fills
          label={t('signIn.resendCode')}
          isBusy={codeRequest.isPending}
          onPress={requestCode}
        />
        <Button variant="plain" fills label={t('signIn.changeEmail')} onPress={() => setIsCodeSent(false)} />
      </Row>
    </Stack>
  );
}
