import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBar } from '@/components/layout/TabBar';
import { isTabRoute } from './destinations';
import { GuardedScreen } from './GuardedScreen';
import { screens } from './screens';

// Off by default in a browser, where the controls of an inactive tab would then stay in the focus order.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator();
const tabScreens = Object.entries(screens).filter(([name]) => isTabRoute(name));

export function TabNavigator() {
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabScreens.map(([name, definition]) => (
        <Tab.Screen key={name} name={name}>
          {() => <GuardedScreen definition={definition} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
