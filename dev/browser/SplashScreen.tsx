import type { ReactElement } from 'react';
import { Image, StyleSheet, useColorScheme, View } from 'react-native';
import { create } from 'zustand';

import { darkPalette, lightPalette } from '../../src/theme/palette';

const VARIANTS = {
  light: { image: require('../../assets/mark-on-light.png'), palette: lightPalette },
  dark: { image: require('../../assets/mark-on-dark.png'), palette: darkPalette },
};

const useIsVisible = create(() => true);

export function hideSplashScreen(): void {
  useIsVisible.setState(false);
}

/** Stands in for the native splash screen that app.json configures. */
export function SplashScreen(): ReactElement | null {
  const { image, palette } = VARIANTS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  if (!useIsVisible()) return null;
  return (
    <View style={[styles.screen, { backgroundColor: palette.background }]}>
      <Image source={image} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  image: { width: 200, height: 200 },
});
