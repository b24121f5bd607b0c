import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Returns a function, for use after an await, that is true once the caller is unmounted and its screen is not focused. */
export function useScreenClosedCheck(): () => boolean {
  const navigation = useNavigation();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return () => !isMounted.current && !navigation.isFocused();
}
