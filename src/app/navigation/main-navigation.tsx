import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import { memo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../text/use-translation';
import { Logo } from '../ui/hexagon';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { createThemedStyles, RADIUS, SPACE, useIsWideLayout } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { TABS } from './registry';

type TabButtonsProps = Pick<BottomTabBarProps, 'navigation'> & { selectedIndex: number; bottomInset: number };

const TabButtons = memo(function TabButtons({ selectedIndex, navigation, bottomInset }: TabButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsWideLayout()) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottomInset }]}>
      <Row gap="none" role="tablist" aria-label={t('common.mainNavigation')}>
        {TABS.map(({ name, labelKey, icon }, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.barItem}
            >
              <View style={[styles.barIcon, isSelected && styles.selected]}>
                <Icon glyph={icon} color={isSelected ? 'ink' : 'muted'} />
              </View>
              <Text variant="tab" color={isSelected ? 'ink' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
});

export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps) {
  return <TabButtons selectedIndex={state.index} navigation={navigation} bottomInset={insets.bottom} />;
}

interface SideRailProps {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
}

function SideRail({ state, navigation }: SideRailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [tabsRoute] = state.routes;
  const selectedName = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Home';
  return (
    <Stack
      gap="xl"
      role="navigation"
      style={[styles.rail, { paddingTop: insets.top + SPACE.xl, marginLeft: insets.left }]}
    >
      <Row gap="md" style={styles.railItem}>
        <Logo size={32} />
        <Text variant="heading">{t('common.appName')}</Text>
      </Row>
      <Stack gap="xs" role="tablist" aria-label={t('common.mainNavigation')}>
        {TABS.map(({ name, labelKey, icon }) => (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === selectedName}
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }))}
            style={[styles.railItem, name === selectedName && styles.selected]}
          >
            <Icon glyph={icon} />
            <Text variant={name === selectedName ? 'strong' : 'body'}>{t(labelKey)}</Text>
          </Touchable>
        ))}
      </Stack>
    </Stack>
  );
}

/** In the wide layout, the tabs stand in a rail beside every screen. */
export function SideRailLayout({ state, navigation, children }: PropsWithChildren<SideRailProps>) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <View style={styles.layout}>
      {isWide && <SideRail state={state} navigation={navigation} />}
      <Stack gap="none" fills>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, flexDirection: 'row' },
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  barItem: { flex: 1, alignItems: 'center', paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  barIcon: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.lg },
  rail: {
    width: 224,
    paddingHorizontal: SPACE.md,
    backgroundColor: colors.card,
    borderRightWidth: 1,
    borderRightColor: colors.line,
  },
  railItem: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
  },
  selected: { backgroundColor: colors.accentTint },
}));
