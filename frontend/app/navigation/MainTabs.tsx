import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { TabActions } from '@react-navigation/native';
import type { User } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { InsetBoundary } from '../../src/components';
import { useIsPhoneLandscape, useLayoutSize } from '../../src/lib';
import { BottomBar, type NavigationBarProps } from './BottomBar';
import { MoreScreen } from './MoreScreen';
import { TAB_SCREENS, type TabEntry } from './route-registry';
import { ScreenBoundary } from './ScreenBoundary';
import { SideBar } from './SideBar';
import { partitionBottomTabs, selectTabsForRoles } from './tab-selection';
import { TabVisibilityProvider } from './TabVisibilityProvider';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const MORE_TAB: TabEntry = {
  name: 'More',
  labelKey: 'common.tab.more',
  icon: 'ellipsis-horizontal',
  sortOrder: Infinity,
};

/** The same tabs are registered at every width. Only the bar changes, so rotation keeps every screen mounted. */
export function MainTabs({ user }: { user: User }): ReactElement {
  const layoutSize = useLayoutSize();
  const isPhoneLandscape = useIsPhoneLandscape();
  const isPhone = layoutSize === 'phone' || isPhoneLandscape;
  const barEdge = isPhone && !isPhoneLandscape ? 'bottom' : 'left';
  const tabs = selectTabsForRoles(TAB_SCREENS, user.roles);
  const { barTabs, overflowTabs } = partitionBottomTabs(tabs);
  const displayedTabs = isPhone && overflowTabs.length > 0 ? [...barTabs, MORE_TAB] : tabs;

  function renderBar({ state, navigation }: BottomTabBarProps): ReactElement {
    const routeName = state.routes[state.index]?.name;
    const selectedTab = displayedTabs.find(({ name }) => name === routeName) ?? MORE_TAB;
    const barProps: NavigationBarProps = {
      tabs: displayedTabs,
      selectedName: selectedTab.name,
      onSelect: (name) => {
        const target = state.routes.find((route) => route.name === name)?.key;
        navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
        navigation.navigate(name);
      },
    };
    return barEdge === 'bottom' ? (
      <BottomBar {...barProps} />
    ) : (
      <SideBar {...barProps} user={user} isRail={layoutSize !== 'landscape'} />
    );
  }

  function isOverflowTab(name: keyof TabParams): boolean {
    return isPhone && overflowTabs.some((tab) => tab.name === name);
  }

  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={renderBar}
      screenOptions={{ headerShown: false, tabBarPosition: barEdge }}
      screenLayout={({ route, navigation, children }) => (
        <InsetBoundary consumedEdge={barEdge}>
          <ScreenBoundary onBack={isOverflowTab(route.name) ? () => navigation.navigate('More') : null}>
            <TabVisibilityProvider routeKey={route.key}>{children}</TabVisibilityProvider>
          </ScreenBoundary>
        </InsetBoundary>
      )}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
      <Tabs.Screen name="More">
        {({ navigation }) => (
          <MoreScreen
            user={user}
            tabs={overflowTabs}
            onSelect={(name) => navigation.dispatch(TabActions.jumpTo(name))}
          />
        )}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
