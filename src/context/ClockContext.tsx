import { focusManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, useEffect, useState, type ReactNode } from 'react';

/** Midnight in every timezone falls on a quarter of a UTC hour. */
const getQuarterHourIndex = () => Math.floor(Date.now() / (15 * millisecondsInMinute));

/** Changes every quarter of an hour, which re-renders components that show or limit by the current date. */
export const ClockContext = createContext(0);

export function ClockProvider({ children }: { children: ReactNode }) {
  const [quarterHourIndex, setQuarterHourIndex] = useState(getQuarterHourIndex);

  useEffect(() => {
    const updateIndex = () => setQuarterHourIndex(getQuarterHourIndex());
    const interval = setInterval(updateIndex, millisecondsInMinute);
    // Timers do not run while the app is in the background.
    const unsubscribeFromFocus = focusManager.subscribe(updateIndex);
    return () => {
      clearInterval(interval);
      unsubscribeFromFocus();
    };
  }, []);

  return <ClockContext value={quarterHourIndex}>{children}</ClockContext>;
}
