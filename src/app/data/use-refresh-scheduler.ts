import {
  NavigationContext,
  type NavigationProp,
  NavigationRouteContext,
  type ParamListBase,
} from '@react-navigation/native';
import { useContext, useEffect, useMemo } from 'react';
import { SECOND_MS } from '../../domain/time';

const HIDDEN_REFRESH_DELAY_MS = 2 * SECOND_MS;

/** True for the screen on top, and for the one that Back would show. */
function isTopOrPreviousScreen(navigation: NavigationProp<ParamListBase>, routeKey: string | undefined): boolean {
  const { routes, index } = navigation.getState();
  const parentStack = navigation.getParent()?.getState();
  if (parentStack) return routes[index]?.key === routeKey && parentStack.routes.length <= 2;
  return routes.slice(-2).some(({ key }) => key === routeKey);
}

/**
 * Returns a `scheduleRefresh` for `Store.observeQuery`. Other tabs and deeper screens stay mounted, so their queries
 * would slow every save. They refresh once after a delay instead, or on focus if that is sooner.
 */
export function useRefreshScheduler(): (startRefresh: () => void) => void {
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;

  const scheduler = useMemo(() => {
    let pendingRefresh: (() => void) | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushRefresh(): void {
      clearTimeout(timer);
      timer = undefined;
      pendingRefresh?.();
      pendingRefresh = undefined;
    }

    function scheduleRefresh(startRefresh: () => void): void {
      pendingRefresh = startRefresh;
      if (!navigation || isTopOrPreviousScreen(navigation, routeKey)) flushRefresh();
      else timer ??= setTimeout(flushRefresh, HIDDEN_REFRESH_DELAY_MS);
    }

    return { flushRefresh, scheduleRefresh, cancelRefresh: () => clearTimeout(timer) };
  }, [navigation, routeKey]);

  useEffect(() => navigation?.addListener('focus', scheduler.flushRefresh), [navigation, scheduler]);
  useEffect(() => scheduler.cancelRefresh, [scheduler]);
  return scheduler.scheduleRefresh;
}
