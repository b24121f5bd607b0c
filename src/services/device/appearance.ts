import { Appearance } from 'react-native';
import type { ThemePreference } from '@/context/ThemeContext';

/** Applies `preference` to the keyboard, the system pickers and Android's navigation bar. */
export function setSystemAppearance(preference: ThemePreference): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
