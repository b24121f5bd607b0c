import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '@/components/layout/TabBar';
import { isTabRoute } from './destinations';
import { GuardedScreen } from './GuardedScreen';
import { screens } from './screens';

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
