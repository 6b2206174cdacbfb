import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from '../text/use-translation';
import { useColors } from './theme';

const SPINNER_DELAY_MS = 400;

/** For a query on the device, which is usually over before a spinner could be read. */
export function DelayedSpinner() {
  const { t } = useTranslation();
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible && <ActivityIndicator size="large" aria-label={t('common.loading')} color={colors.muted} />;
}
