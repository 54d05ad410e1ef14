import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DashboardScreen } from '../screens/DashboardScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TagsScreen } from '../screens/TagsScreen';
import { Dock } from './Dock';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={(props) => <Dock {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={{ title: 'Links', tabBarIconName: 'link-variant' }}
      />
      <Tabs.Screen
        name="Tags"
        component={TagsScreen}
        options={{ title: 'Tags', tabBarIconName: 'tag-multiple-outline' }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: 'Settings', tabBarIconName: 'cog-outline' }}
      />
    </Tabs.Navigator>
  );
}
