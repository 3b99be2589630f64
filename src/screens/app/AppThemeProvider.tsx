import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayBackground } from '../../components/overlays/Overlay';
import { SnackbarProvider } from '../../components/SnackbarProvider';
import { useAdapters, useSetting } from '../../hooks/useStores';
import { createTheme } from '../../theme/theme';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { systemUi } = useAdapters();
  const appearance = useSetting('appearance');
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(() => createTheme(isDark, isMotionReduced), [isDark, isMotionReduced]);

  useEffect(() => {
    systemUi.applyAppearance(appearance, theme.palette.background);
  }, [systemUi, appearance, theme]);

  return (
    <PaperProvider theme={theme}>
      {/* PaperProvider overwrites the theme's animation scale. */}
      <ThemeProvider theme={theme}>
        <SnackbarProvider>
          <OverlayBackground>{children}</OverlayBackground>
        </SnackbarProvider>
      </ThemeProvider>
    </PaperProvider>
  );
}
