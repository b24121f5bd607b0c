import Ionicons from '@expo/vector-icons/Ionicons';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { IconName } from '@/components/shared/Icon';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { setSystemAppearance } from '@/services/device/appearance';
import { themes } from '@/theme/paper-theme';
import { ColorScope } from './ColorContext';

const STORAGE_KEY = 'theme-preference';

export type ThemePreference = 'system' | 'light' | 'dark';

interface ThemeContextValue {
  colorScheme: 'light' | 'dark';
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const ThemeContext = createContext<ThemeContextValue | null>(null);

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <Ionicons name={name as IconName} color={color} size={size} />,
};

export function ThemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference, setPreference] = useState<ThemePreference>('system');
  const colorScheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then((stored) => {
      if (stored === 'light' || stored === 'dark') setPreference(stored);
    });
  }, []);

  useEffect(() => setSystemAppearance(preference), [preference]);

  const value = useMemo<ThemeContextValue>(
    () => ({
      colorScheme,
      preference,
      setPreference(nextPreference) {
        setPreference(nextPreference);
        void AsyncStorage.setItem(STORAGE_KEY, nextPreference);
      },
    }),
    [colorScheme, preference],
  );

  return (
    <ThemeContext value={value}>
      <ColorScope colors={themes[colorScheme].colors} className="flex-1 bg-background">
        <PaperProvider theme={themes[colorScheme].paperTheme} settings={paperSettings}>
          {children}
        </PaperProvider>
      </ColorScope>
    </ThemeContext>
  );
}

export function useTheme(): ThemeContextValue {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
