import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useIsDarkMode, usePalette } from '../../constants';

/** The colours that the navigators paint behind screens during transitions. */
export function useNavigationTheme(): Theme {
  const palette = usePalette();
  const isDarkMode = useIsDarkMode();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDarkMode,
      colors: {
        primary: palette.primary,
        background: palette.page,
        card: palette.surface,
        text: palette.text,
        border: palette.line,
        notification: palette.danger,
      },
    }),
    [palette, isDarkMode],
  );
}
