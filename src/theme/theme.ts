import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palette';

export interface AppTheme extends MD3Theme {
  palette: Palette;
}

function createFont(
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '500' | '600' | '700',
) {
  const { fontFamily } = MD3LightTheme.fonts.default;
  return { fontFamily, fontSize, lineHeight, fontWeight, letterSpacing: 0 };
}

const fonts = configureFonts({
  config: {
    displayMedium: createFont(44, 52, '700'),
    displaySmall: createFont(32, 40, '700'),
    headlineSmall: createFont(22, 28, '700'),
    titleLarge: createFont(20, 27, '600'),
    titleMedium: createFont(17, 23, '600'),
    titleSmall: createFont(15, 21, '600'),
    bodyLarge: createFont(16, 22, '400'),
    bodyMedium: createFont(15, 22, '400'),
    bodySmall: createFont(13, 18, '400'),
    labelLarge: createFont(15, 21, '500'),
    labelMedium: createFont(12, 16, '500'),
    labelSmall: createFont(12, 16, '600'),
  },
});

export function createTheme(isDark: boolean, isMotionReduced: boolean): AppTheme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = isDark ? darkPalette : lightPalette;
  const { primaryText, primaryTint, background, raised } = palette;
  return {
    ...baseTheme,
    palette,
    fonts,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...baseTheme.colors,
      primary: primaryText,
      onPrimary: background,
      primaryContainer: primaryTint,
      onPrimaryContainer: primaryText,
      secondary: primaryText,
      onSecondary: background,
      secondaryContainer: primaryTint,
      onSecondaryContainer: primaryText,
      background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.surfaceVariant,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.controlOutline,
      outlineVariant: palette.border,
      error: palette.dangerText,
      inverseSurface: palette.snackbar,
      inverseOnSurface: palette.onSnackbar,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}
