import { useContext } from 'react';
import { ThemeContext, type Theme } from '../styles/theme';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
