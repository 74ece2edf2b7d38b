import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { darkTheme, lightTheme, ThemeContext } from '../../styles/theme';

/** Applies the Appearance setting to the app, the status bar and system surfaces. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const themeSetting = useAppSelector(state => selectSettings(state).theme);
  const systemScheme = useColorScheme();
  const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';

  useEffect(() => system.setColorScheme(themeSetting), [system, themeSetting]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
