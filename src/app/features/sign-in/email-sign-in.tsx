import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import type { SignInResponse } from '../../../domain/account';
import { parseEmail, parseSignInCode, SignInInputError } from '../../../domain/sign-in-input';
import { useTranslation } from '../../text/use-translation';
import { Button } from '../../ui/button';
import { TextBox } from '../../ui/form/text-box';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { describeSignInError } from './describe-sign-in-error';
import { useSignInClient } from './use-sign-in-client';

interface EmailSignInProps {
  initialEmail?: string;
  /** Links a provider's identity to the account that the code confirms. */
  linkToken?: string;
  onSignedIn(response: SignInResponse): Promise<void>;
}

function describeFieldError(t: TFunction, error: Error | null, invalidInputMessage: string): string | undefined {
  if (!error) return undefined;
  return error instanceof SignInInputError ? invalidInputMessage : describeSignInError(t, error);
}

export function EmailSignIn({ initialEmail = '', linkToken, onSignedIn }: EmailSignInProps) {
  const { t } = useTranslation();
  const client = useSignInClient();
  const [email, setEmail] = useState(initialEmail);
  const [code, setCode] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const verification = useMutation({
    async mutationFn() {
      await onSignedIn(await client.verifyCode(email, parseSignInCode(code), linkToken));
    },
  });
  const codeRequest = useMutation({
    mutationFn: async () => client.requestCode(parseEmail(email)),
    onSuccess() {
      verification.reset();
      setCode('');
      setIsCodeSent(true);
    },
  });
  const requestCode = () => codeRequest.mutate();
  const verifyCode = () => verification.mutate();
  const requestError = describeFieldError(t, codeRequest.error, t('signIn.invalidEmail'));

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
        error={describeFieldError(t, verification.error, t('signIn.invalidCode')) ?? requestError}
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
