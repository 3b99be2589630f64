import { StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from './metrics';
import { darkPalette, lightPalette, type Palette } from './palette';
import type { AppTheme } from './theme';

export function usePalette(): Palette {
  return useTheme<AppTheme>().palette;
}

/** Returns a hook that gives the styles for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightPalette));
  const darkStyles = StyleSheet.create(createStyles(darkPalette));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}

export function createCardStyle(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  };
}

/** A card with a thumbnail beside its texts. */
export function createThumbnailRowStyle(palette: Palette): ViewStyle {
  return {
    ...createCardStyle(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
  };
}
