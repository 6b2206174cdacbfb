import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useCallback, useEffect, useMemo, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { selectLanguage } from '../domain/language';
import { AccountRoot } from './account-root';
import { SessionStore } from './data/api/session-store';
import { AppContext, useObservableValue } from './data/contexts';
import { useAsyncValue } from './data/use-async-value';
import type { Device } from './device';
import { TranslationProvider } from './text/use-translation';
import { ErrorBoundary } from './ui/error-boundary';
import { createLazyComponent } from './ui/lazy-component';
import { ThemeProvider } from './ui/theme-provider';

const SignInPage = createLazyComponent<object>(
  async () => (await import(/* webpackChunkName: 'sign-in' */ './features/sign-in/sign-in-page')).SignInPage,
);

/** Holds the cache of server responses. It has a key per user, so that no response outlives a sign-out. */
function ServerCacheProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(
    // A mutation fails at once when offline, instead of waiting and running when the user no longer expects it.
    () => new QueryClient({ defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } } }),
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function SessionRoot({ device, sessions }: { device: Device; sessions: SessionStore }) {
  const session = useObservableValue(sessions);
  const appContext = useMemo(() => ({ device, sessions }), [device, sessions]);

  useEffect(() => {
    const updateOnlineState = () => onlineManager.setOnline(device.network.isOnline());
    updateOnlineState();
    return device.network.subscribe(updateOnlineState);
  }, [device]);

  return (
    <AppContext value={appContext}>
      <ServerCacheProvider key={session?.user.id}>
        {session ? <AccountRoot session={session} /> : <SignInPage />}
      </ServerCacheProvider>
    </AppContext>
  );
}

function SessionLoader({ device }: { device: Device }) {
  const sessions = useAsyncValue(useCallback(() => SessionStore.loadSession(device.secrets), [device]));
  return sessions ? <SessionRoot device={device} sessions={sessions} /> : null;
}

/** Text, theme and safe areas. An entry point also wraps it around what it shows outside `App`. */
export function UiProvider({ languageTags, children }: PropsWithChildren<Pick<Device, 'languageTags'>>) {
  return (
    <TranslationProvider initialLanguage={selectLanguage(languageTags)}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ErrorBoundary>{children}</ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </TranslationProvider>
  );
}

/** `children` are the platform's overlays, such as its toasts. They share the app's text and theme. */
export function App({ device, children }: PropsWithChildren<{ device: Device }>) {
  return (
    <UiProvider languageTags={device.languageTags}>
      <SessionLoader device={device} />
      {children}
    </UiProvider>
  );
}
