import { CommonActions } from '@react-navigation/native';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDestinations } from '@/navigation/destinations';

/** Returns the props of a tile for each module outside the tab bar that the user may open. */
export function useModules() {
  const navigation = useAppNavigation();
  return useDestinations()
    .filter(({ group }) => group !== 'tabs')
    .map((destination) => ({
      destination,
      onPress: () => navigation.dispatch(CommonActions.navigate(destination.route)),
    }));
}
