import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useOpenDayReminderSync } from '../hooks/courses/useOpenDayReminderSync';
import { usePetReminderSync } from '../hooks/pets/usePetReminderSync';
import { DormScreen } from '../screens/dorm/DormScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { HouseScreen } from '../screens/leaderboards/HouseScreen';
import { QuestsScreen } from '../screens/quests/QuestsScreen';
import { WorldMapScreen } from '../screens/world/WorldMapScreen';
import { TabBar } from './TabBar';

export type TabRoutes = {
  World: undefined;
  Quests: { scope?: 'daily' | 'school' | 'challenge' } | undefined;
  Guide: undefined;
  House: { board?: 'house' | 'school' | 'region' | 'statement' } | undefined;
  Dorm: undefined;
};

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function StudentTabs(): ReactElement {
  useOpenDayReminderSync();
  usePetReminderSync();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="World" component={WorldMapScreen} />
      <Tab.Screen name="Quests" component={QuestsScreen} />
      <Tab.Screen name="Guide" component={GuideScreen} />
      <Tab.Screen name="House" component={HouseScreen} />
      <Tab.Screen name="Dorm" component={DormScreen} />
    </Tab.Navigator>
  );
}
