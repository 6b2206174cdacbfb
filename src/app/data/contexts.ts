import { type Context, createContext, useContext, useSyncExternalStore } from 'react';
import type { Device } from '../device';
import type { Account } from './account';
import type { SessionStore } from './api/session-store';
import type { ObservableValue } from './observable-value';

export const AppContext = createContext<{ device: Device; sessions: SessionStore } | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (!value) throw new Error(`${contextName} has no provider above this component.`);
  return value;
}

export function useDevice(): Device {
  return useRequiredContext(AppContext, 'AppContext').device;
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(AppContext, 'AppContext').sessions;
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useObservableValue<Value>(observable: ObservableValue<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

export function useIsOnline(): boolean {
  const { network } = useDevice();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
