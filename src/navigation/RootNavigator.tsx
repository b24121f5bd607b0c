import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import { Portal } from 'react-native-paper';
import { AppFrame } from '@/components/layout/AppFrame';
import { SessionExpiredSheet } from '@/components/layout/SessionExpiredSheet';
import { useColors } from '@/context/ColorContext';
import { useIsSessionExpired, useOptionalSession, useSignInCount } from '@/context/SessionContext';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { BackgroundTasks } from './BackgroundTasks';
import { isTabRoute } from './destinations';
import { GuardedScreen } from './GuardedScreen';
import { linking } from './linking';
import { findRouteDestination } from './route-areas';
import { screens } from './screens';
import { TabNavigator } from './TabNavigator';
import type { RouteName, StackRoutes } from './types';

const Stack = createNativeStackNavigator();

function formatDocumentTitle(routeName: string | undefined): string {
  const destination = routeName ? findRouteDestination(routeName) : undefined;
  return joinDetails(destination && t(`navigation.destinations.${destination.route}`), t('common.appName'));
}

function StackNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const signInCount = useSignInCount();
  const stackScreens = Object.entries(screens).filter(
    ([name, { access }]) =>
      !isTabRoute(name) && (access === 'public' || isSignedIn === (access !== 'signedOut')),
  );
  return (
    <Stack.Navigator
      initialRouteName={isSignedIn ? 'Tabs' : 'SignIn'}
      // Opens a deep link that arrived while signed out once the user has signed in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ headerShown: false }}
    >
      {isSignedIn && <Stack.Screen name="Tabs" component={TabNavigator} />}
      {stackScreens.map(([name, definition]) => (
        <Stack.Screen
          key={name}
          name={name}
          // Removes a public screen from the stack when the user signs in.
          navigationKey={`session-${signInCount}`}
          options={{ gestureEnabled: !definition.isFullScreen }}
        >
          {() => <GuardedScreen definition={definition} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const isSignedIn = useOptionalSession() !== null;
  const isSessionExpired = useIsSessionExpired();
  const { background } = useColors();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [activeRoute, setActiveRoute] = useState<RouteName>();
  const updateActiveRoute = () =>
    setActiveRoute(navigationRef.getCurrentRoute()?.name as RouteName | undefined);
  const isFullScreen = activeRoute && screens[activeRoute]?.isFullScreen;

  /** A link received on the sign-in screen opens as the only route, from which there would be no way back. */
  function insertMissingTabs({ routeNames, routes }: NavigationState) {
    if (!routeNames.includes('Tabs') || routes.some(({ name }) => name === 'Tabs')) return;
    navigationRef.resetRoot({
      routes: [{ name: 'Tabs' }, ...routes.map(({ key, name, params }) => ({ key, name, params }))],
    });
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      // A link would open its screen above the contract, past the signer's lock.
      linking={{ ...linking, filter: () => activeRoute !== 'SignContract' }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ formatter: (_options, route) => formatDocumentTitle(route?.name) }}
      onStateChange={(state) => {
        if (state) insertMissingTabs(state);
        updateActiveRoute();
      }}
      onReady={() => {
        updateActiveRoute();
        SplashScreen.hide();
      }}
    >
      <Portal.Host>
        <AppFrame hasNavigation={isSignedIn && !isFullScreen} activeRoute={activeRoute}>
          <StackNavigator isSignedIn={isSignedIn} />
        </AppFrame>
        {isSignedIn && activeRoute && <BackgroundTasks canOpenRecords={!isFullScreen} />}
        {isSignedIn && isSessionExpired && <SessionExpiredSheet />}
      </Portal.Host>
    </NavigationContainer>
  );
}
