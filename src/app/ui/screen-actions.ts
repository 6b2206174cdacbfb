import type { ParseKeys } from 'i18next';
import { useTranslation } from '../text/use-translation';
import type { Glyph } from './icon';
import { type AppNavigation, useAppNavigation } from './navigation';
import type { SheetAction } from './sheet';

/** An entry of an action sheet that opens another screen for `Subject`, such as a hive or an apiary. */
export interface ScreenAction<Subject> {
  labelKey: ParseKeys;
  icon: Glyph;
  isAvailable(subject: Subject): boolean;
  openScreen(navigation: AppNavigation, subject: Subject): void;
}

export function useAvailableActions<Subject>(
  actions: readonly ScreenAction<Subject>[],
  subject: Subject,
): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return actions
    .filter((action) => action.isAvailable(subject))
    .map(({ labelKey, icon, openScreen }) => ({
      label: t(labelKey),
      icon,
      onPress: () => openScreen(navigation, subject),
    }));
}
