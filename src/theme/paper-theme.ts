import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { darkColors, lightColors, type Colors } from './colors';
import { fontFamilies } from './typography';

// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme, so importing one bundles every component.
function createPaperTheme(colors: Colors, inverseColors: Colors): MD3Theme {
  const fonts = configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
  });
  return {
    ...DefaultTheme,
    dark: colors === darkColors,
    fonts: { ...fonts, labelLarge: { ...fonts.labelLarge, fontFamily: fontFamilies.semibold } },
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutralTint,
      onSurfaceVariant: colors.textMuted,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
      elevation: { ...DefaultTheme.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

export const themes = {
  light: { colors: lightColors, paperTheme: createPaperTheme(lightColors, darkColors) },
  dark: { colors: darkColors, paperTheme: createPaperTheme(darkColors, lightColors) },
};
