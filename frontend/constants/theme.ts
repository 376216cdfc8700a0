import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

/** Provided once at the root, so that not every text and icon subscribes to the system's colour scheme. */
export const DarkModeContext = createContext(false);

export function useIsDarkMode(): boolean {
  return useContext(DarkModeContext);
}

export function usePalette(): Palette {
  return useIsDarkMode() ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Builds a style sheet per palette once, and returns a hook that selects the one for the system's scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useThemedStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
