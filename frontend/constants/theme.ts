import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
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

/** Builds a static style for each entry of `values`, which unlike an inline style is resolved only once. */
export function createVariantStyles<Name extends string, Value, Style extends TextStyle | ViewStyle>(
  values: Record<Name, Value>,
  buildStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(values).map(([name, value]) => [name, buildStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries));
}
