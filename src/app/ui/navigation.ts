import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import { type ComponentType, createContext } from 'react';
import type { TableName } from '../../domain/records/registry';
import type { Glyph } from './icon';

export type TabName = 'Home' | 'Tasks' | 'Harvests' | 'Inventory' | 'Settings';

declare global {
  namespace ReactNavigation {
    // Each feature's routes.ts adds its own routes to this interface.
    interface RootParamList {
      Tabs: { screen: TabName } | undefined;
    }
  }
}

export type RouteParams = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };
export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export interface RouteDefinition<Props = object> {
  /** The address in a browser. Params that it does not name go into the query string. All params are strings. */
  path: string;
  screen: ComponentType<Props> & { preloadModule?(): Promise<unknown> };
  /** Marks the form that edits this table, given an `id` param. "Not saved" opens it to correct a record. */
  editsTable?: TableName;
}

export type RouteTable<Params> = { [Name in keyof Params & keyof RouteParams]: RouteDefinition<ScreenProps<Name>> };

export interface TabDefinition extends RouteDefinition {
  name: TabName;
  labelKey: ParseKeys;
  icon: Glyph;
}

/** Route names by `editsTable`. The navigator provides it. */
export const FormRoutesContext = createContext(new Map<TableName, string>());

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
