import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import type { ProviderSignInResponse } from '../../../domain/identity';
import { isRequestError } from '../../data/api/http';
import { useDevice } from '../../data/contexts';
import { useServerConfig } from '../../data/use-server-config';
import type { SignInProvider } from '../../sign-in-provider';
import { useTranslation } from '../../text/use-translation';
import { Banner } from '../../ui/banner';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { describeSignInError } from './describe-sign-in-error';
import { useSignInClient } from './use-sign-in-client';

/** Shows the providers that both this device and the server have set up. */
export function ProviderButtons({ onResponse }: { onResponse(response: ProviderSignInResponse): Promise<void> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const client = useSignInClient();
  const { data: config } = useServerConfig();
  const providers = useDevice().signInProviders.filter(({ name }) => config?.identityProviders.includes(name));
  const { mutate, isPending, error } = useMutation({
    async mutationFn(provider: SignInProvider) {
      const response = await client.signInWithProvider(provider);
      if (response) await onResponse(response);
    },
  });

  // Apple's button has no disabled state.
  function startSignIn(provider: SignInProvider): void {
    if (!isPending) mutate(provider);
  }

  if (providers.length === 0) return null;
  return (
    <Stack>
      <Row gap="md">
        <View style={styles.divider} />
        <Text variant="caption" color="muted" aria-live="polite">
          {t(isPending ? 'signIn.inProgress' : 'signIn.or')}
        </Text>
        <View style={styles.divider} />
      </Row>
      {error && (
        <Banner
          tone="red"
          message={isRequestError(error) ? describeSignInError(t, error) : t('errors.invalidCredential')}
        />
      )}
      {providers.map((provider) => (
        <provider.Button key={provider.name} onPress={() => startSignIn(provider)} />
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { flex: 1, height: 1, backgroundColor: colors.line },
}));
