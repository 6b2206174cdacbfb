import { createLazyComponent } from '../../ui/lazy-component';
import type { RouteTable } from '../../ui/navigation';

interface SignInRouteParams {
  SignInAgain: undefined;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SignInRouteParams {}
  }
}

export const signInRoutes: RouteTable<SignInRouteParams> = {
  SignInAgain: {
    path: 'sign-in',
    screen: createLazyComponent(async () => (await import('./sign-in-page')).SignInAgainScreen),
  },
};
