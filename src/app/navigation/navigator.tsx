import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, type LinkingOptions, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useEffect, useState } from 'react';
import { useDevice, useSessionStore } from '../data/contexts';
import { ObservableValue } from '../data/observable-value';
import { NotificationTapHandler } from '../features/notifications/notification-tap-handler';
import { FormRoutesContext, type RouteDefinition } from '../ui/navigation';
import { DARK_COLORS, useColors } from '../ui/theme';
import { type UndoOffer, UndoOfferContext } from '../ui/undo-bar';
import { BottomTabBar, SideRailLayout } from './main-navigation';
import { STACK_ROUTES, TABS } from './registry';
import { usePreloading } from './use-preloading';

const stackRoutes = Object.entries(STACK_ROUTES) as [name: string, route: RouteDefinition][];
const formRoutes = new Map(
  stackRoutes.flatMap(([name, { editsTable }]) => (editsTable ? [[editsTable, name] as const] : [])),
);

const linking = {
  prefixes: ['hivelog://'],
  config: {
    // A screen opened by its address has Home beneath it, so that Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(stackRoutes.map(([name, { path }]) => [name, path])),
    },
  },
} as LinkingOptions<ParamListBase>;

const HOME_STATE = { routes: [{ name: 'Tabs' }] };

const Tab = createBottomTabNavigator();
const RootStack = createNativeStackNavigator();

function TabNavigator() {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomTabBar {...props} />}
    >
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

/** A screen for another record is another instance, so that a form never keeps the values of the previous one. */
function getScreenId({ params = {} }: { params?: object }): string {
  return JSON.stringify(Object.entries(params).filter(([name]) => name === 'id' || name.endsWith('Id')));
}

export const Navigator = memo(function Navigator() {
  const colors = useColors();
  const { setWindowTitle } = useDevice();
  // After a sign-out, the current link is the previous user's screen, such as the one that deleted their account.
  const initialState = useSessionStore().signOutReason ? HOME_STATE : undefined;
  const [undoOffer] = useState(() => new ObservableValue<UndoOffer | null>(null));
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: { ...DefaultTheme.colors, background: colors.paper },
  };

  usePreloading();
  // The pages outside the navigator, such as sign-in, set no title of their own.
  useEffect(() => () => setWindowTitle?.(null), [setWindowTitle]);

  return (
    <UndoOfferContext value={undoOffer}>
      <FormRoutesContext value={formRoutes}>
        <NavigationContainer
          theme={theme}
          linking={linking}
          initialState={initialState}
          onReady={() => setIsReady(true)}
          // `ScreenFrame` sets it. A `title` option would render the whole stack again after each navigation.
          documentTitle={{ enabled: false }}
        >
          <RootStack.Navigator screenOptions={{ headerShown: false }} layout={(props) => <SideRailLayout {...props} />}>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            {stackRoutes.map(([name, { screen }]) => (
              <RootStack.Screen key={name} name={name} component={screen} getId={getScreenId} />
            ))}
          </RootStack.Navigator>
          {isReady && <NotificationTapHandler />}
        </NavigationContainer>
      </FormRoutesContext>
    </UndoOfferContext>
  );
});
