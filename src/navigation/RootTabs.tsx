import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useOpenJob } from '../components/jobs';
import { isDispatcher } from '../domain/roles';
import { useCurrentUser, useNotificationPress } from '../hooks';
import { TabBar } from './TabBar';
import { DISPATCHER_TAB_NAMES, TABS, TECHNICIAN_TAB_NAMES } from './tabs';
import { useCallNumberToasts } from './useCallNumberToasts';

const Tab = createBottomTabNavigator();

/** Stays mounted for the whole session, so it also hosts the session's listeners. */
export function RootTabs(): ReactElement {
  const tabNames = isDispatcher(useCurrentUser()) ? DISPATCHER_TAB_NAMES : TECHNICIAN_TAB_NAMES;
  useNotificationPress(useOpenJob());
  useCallNumberToasts();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {tabNames.map(name => (
        <Tab.Screen key={name} name={name} component={TABS[name].component} />
      ))}
    </Tab.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}
