import { createContext } from 'react';
import type { ViewStyle } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';
import { shadows } from './tokens';

export type ColorName = Exclude<keyof Palette, 'map'>;

export interface Theme {
  isDark: boolean;
  colors: Palette;
  /** Surface of a control above the map. A shadow does not show on the dark map, so it has a border. */
  floating: ViewStyle;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightPalette,
  floating: { backgroundColor: lightPalette.card, boxShadow: shadows.floating },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkPalette,
  floating: {
    backgroundColor: darkPalette.card,
    boxShadow: shadows.floating,
    borderWidth: 1,
    borderColor: darkPalette.border,
  },
};

/** The export page provides `lightTheme` again, because it is always light. */
export const ThemeContext = createContext(lightTheme);
