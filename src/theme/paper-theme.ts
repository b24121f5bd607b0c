import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { darkColors, lightColors, type Colors } from './colors';
import { fontFamilies } from './typography';

function createPaperTheme(baseTheme: MD3Theme, colors: Colors, inverseColors: Colors): MD3Theme {
  const fonts = configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
  });
  return {
    ...baseTheme,
    fonts: { ...fonts, labelLarge: { ...fonts.labelLarge, fontFamily: fontFamilies.semibold } },
    colors: {
      ...baseTheme.colors,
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
      elevation: { ...baseTheme.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

export const themes = {
  light: { colors: lightColors, paperTheme: createPaperTheme(MD3LightTheme, lightColors, darkColors) },
  dark: { colors: darkColors, paperTheme: createPaperTheme(MD3DarkTheme, darkColors, lightColors) },
};
