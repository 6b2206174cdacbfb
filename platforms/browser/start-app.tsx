import { enableScreens } from 'react-native-screens';
import './page.css';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { App, UiProvider } from '../../src/app/app';
import type { Device } from '../../src/app/device';
import { useTranslation } from '../../src/app/text/use-translation';
import { Button } from '../../src/app/ui/button';
import { EmptyState } from '../../src/app/ui/empty-state';
import { StandalonePage } from '../../src/app/ui/standalone-page';
import { registerServiceWorker } from './service-worker';
import { ToastHost } from './toasts';

/** LokiJS keeps the database in memory, so a second tab would overwrite the first one's writes. */
const DATABASE_LOCK_NAME = 'hivelog-database';
/** After a reload, the previous page may hold the lock for a moment longer. */
const LOCK_GRACE_PERIOD_MS = 500;

function DocumentLanguage() {
  const { language } = useTranslation();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return null;
}

function OtherTabPage({ onUseHere }: { onUseHere(): void }) {
  const { t } = useTranslation();
  return (
    <StandalonePage>
      <DocumentLanguage />
      <EmptyState icon={AppWindow} title={t('browser.otherTabTitle')} message={t('browser.otherTabMessage')}>
        <Button variant="primary" label={t('browser.useHere')} onPress={onUseHere} />
      </EmptyState>
    </StandalonePage>
  );
}

export function startApp(device: Device): void {
  // Off by default on the web, where hidden tabs would stay displayed behind the current one and take keyboard focus.
  enableScreens();
  const root = createRoot(document.getElementById('root') as HTMLElement);

  function renderApp(): Promise<never> {
    clearTimeout(otherTabTimer);
    root.render(
      <App device={device}>
        <DocumentLanguage />
        <ToastHost />
      </App>,
    );
    // Holds the lock until the page closes.
    return new Promise(() => undefined);
  }

  function requestLock(options: LockOptions): void {
    // The request rejects when another tab steals the lock. Reloading drops this tab's copy of the database.
    navigator.locks.request(DATABASE_LOCK_NAME, options, renderApp).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
      location.reload();
    });
  }

  const otherTabTimer = setTimeout(() => {
    root.render(
      <UiProvider languageTags={device.languageTags}>
        <OtherTabPage onUseHere={() => requestLock({ steal: true })} />
      </UiProvider>,
    );
  }, LOCK_GRACE_PERIOD_MS);
  requestLock({});
  registerServiceWorker();
}
