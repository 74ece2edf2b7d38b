import { useMemo } from 'react';
import type { Theme } from '../styles/theme';
import { useTheme } from './useTheme';

/** `createStyles` is a module-level function that returns a StyleSheet for a theme. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
