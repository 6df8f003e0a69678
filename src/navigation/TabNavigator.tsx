import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useOpenedFileImport } from '../hooks/useOpenedFileImport';
import { BoardsScreen } from '../screens/Boards/BoardsScreen';
import { ButtonsScreen } from '../screens/Buttons/ButtonsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  useOpenedFileImport();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Boards" component={BoardsScreen} />
      <Tabs.Screen name="Buttons" component={ButtonsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
