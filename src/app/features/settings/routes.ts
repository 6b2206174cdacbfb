import Settings from 'lucide-react-native/icons/settings';
import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable, TabDefinition } from '../../ui/navigation';

interface SettingsRouteParams {
  ProfileForm: undefined;
  DeleteAccount: undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SettingsRouteParams {}
  }
}

export const settingsTab: TabDefinition = {
  name: 'Settings',
  path: 'settings',
  labelKey: 'settings.title',
  icon: Settings,
  screen: createLazyComponent(async () => (await import('./settings-screen')).SettingsScreen),
};

export const settingsRoutes: RouteTable<SettingsRouteParams> = {
  DeleteAccount: {
    path: 'settings/delete-account',
    screen: createLazyComponent(async () => (await import('./delete-account-screen')).DeleteAccountScreen),
  },
  ProfileForm: {
    path: 'settings/profile',
    screen: createLazyComponent(async () => (await import('./profile-form-screen')).ProfileFormScreen),
  },
};
