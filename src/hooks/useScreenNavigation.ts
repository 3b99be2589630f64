import { router, useNavigation, type Href } from 'expo-router';
import { useMemo } from 'react';

interface ScreenNavigation {
  openScreen: (href: Href) => void;
  /** Goes back to `href` if it is in the stack, and otherwise replaces this screen with it. */
  returnToScreen: (href: Href) => void;
  goBack: () => void;
}

/** Navigates only while this screen is focused, so the second tap of a double tap does nothing. */
export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation();
  return useMemo(() => {
    function runIfFocused(navigate: () => void): void {
      if (navigation.isFocused()) navigate();
    }
    return {
      openScreen: (href) => runIfFocused(() => router.navigate(href)),
      returnToScreen: (href) => runIfFocused(() => router.dismissTo(href)),
      goBack: () => runIfFocused(() => (router.canGoBack() ? router.back() : router.replace('/'))),
    };
  }, [navigation]);
}
