import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { selectLanguage } from '../domain/language';
import { TEMPERATURE_UNITS, WEIGHT_UNITS } from '../domain/units';
import { openAccount } from './data/account';
import type { Session } from './data/api/session-store';
import { AccountContext, useDevice, useSessionStore } from './data/contexts';
import { loadProfile, type Profile } from './data/profile';
import type { Reader } from './data/reader';
import { startBackgroundSync } from './data/sync/background-sync';
import { loadSyncState } from './data/sync/sync-state';
import { useAsyncValue } from './data/use-async-value';
import { useStoreQuery } from './data/use-store-query';
import { RestoringPage } from './features/sync/restoring-page';
import { Navigator } from './navigation/navigator';
import { useTranslation } from './text/use-translation';
import { createFormatter, FormatterContext } from './ui/formatter';

async function loadHasCompletedFirstSync(reader: Reader): Promise<boolean> {
  return (await loadSyncState(reader)).hasCompletedFirstSync;
}

function LocalizedNavigator({ profile: { locale, weightUnit, temperatureUnit } }: { profile: Profile }) {
  const { t, language, setLanguage } = useTranslation();
  const { languageTags } = useDevice();
  const preferredLanguage = locale ?? selectLanguage(languageTags);

  useLayoutEffect(() => setLanguage(preferredLanguage), [setLanguage, preferredLanguage]);

  const formatter = useMemo(
    () =>
      createFormatter({
        // The device's region decides the order of day and month.
        locale:
          languageTags.map((tag) => /^[a-z]{2}-[A-Z]{2}/.exec(tag)?.[0]).find((tag) => tag?.startsWith(language)) ??
          language,
        t,
        weightUnit: WEIGHT_UNITS[weightUnit],
        temperatureUnit: TEMPERATURE_UNITS[temperatureUnit],
      }),
    [t, language, languageTags, weightUnit, temperatureUnit],
  );

  return (
    <FormatterContext value={formatter}>
      <Navigator />
    </FormatterContext>
  );
}

function AccountContent() {
  const hasCompletedFirstSync = useStoreQuery(loadHasCompletedFirstSync);
  const profile = useStoreQuery(loadProfile);
  if (hasCompletedFirstSync === undefined || !profile) return null;
  return hasCompletedFirstSync ? <LocalizedNavigator profile={profile} /> : <RestoringPage />;
}

/** Opens the account of `session` once. Its parent remounts it when the user changes. */
export function AccountRoot({ session }: { session: Session }) {
  const device = useDevice();
  const sessions = useSessionStore();
  const [loadAccount] = useState(() => () => openAccount(device, sessions, session));
  const account = useAsyncValue(loadAccount);

  useEffect(() => account && startBackgroundSync(account, device.network), [account, device]);
  useEffect(() => account?.notifications.observeReminders(), [account]);

  if (!account) return null;
  return (
    <AccountContext value={account}>
      <AccountContent />
    </AccountContext>
  );
}
