import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { ScreenFrame } from '@/components/layout/screen';
import { useWindowLayout } from '@/ui/window-layout';

import { PlanHeader } from './plan-header';
import { PlanTabBar } from './plan-tab-bar';

export function PlanTabsLayout(): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <ScreenFrame>
      <PlanHeader />
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
        tabBar={({ state, navigation }) => (
          <PlanTabBar
            isVertical={isWide}
            selectedRouteName={state.routeNames[state.index]}
            onSelect={(routeName) => navigation.navigate(routeName)}
          />
        )}
      >
        <Tabs.Screen name="stops" />
        <Tabs.Screen name="cargo" />
        <Tabs.Screen name="loading" />
      </Tabs>
    </ScreenFrame>
  );
}
