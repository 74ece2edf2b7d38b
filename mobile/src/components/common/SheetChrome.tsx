import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import type { Theme } from '../../styles/theme';
import { radii, shadows, sizes, spacing } from '../../styles/tokens';
import { Touchable } from './Touchable';

export const SHEET_HANDLE_HEIGHT_PT = 24;

const HANDLE_HIT_SLOP = { bottom: sizes.touchTarget - SHEET_HANDLE_HEIGHT_PT };

interface SheetToggle {
  label: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** The library constructs the handle, so Sheet passes its state by context; null when it cannot expand. */
export const SheetToggleContext = createContext<SheetToggle | null>(null);

/** The button alternative to dragging the sheet. */
export function SheetHandle() {
  const styles = useStyles(createStyles);
  const toggle = useContext(SheetToggleContext);
  const grip = <View style={styles.grip} />;
  if (!toggle) {
    return <View style={styles.handle}>{grip}</View>;
  }
  return (
    <Touchable
      label={`${toggle.isExpanded ? 'Collapse' : 'Expand'} ${toggle.label}`}
      aria-expanded={toggle.isExpanded}
      onPress={toggle.onPress}
      hitSlop={HANDLE_HIT_SLOP}
      style={styles.handle}
    >
      {grip}
    </Touchable>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles(createStyles);
  return <View pointerEvents="none" style={[style, styles.background]} />;
}

const createStyles = ({ colors, floating }: Theme) =>
  StyleSheet.create({
    handle: { alignItems: 'center', justifyContent: 'center', height: SHEET_HANDLE_HEIGHT_PT },
    grip: {
      width: sizes.largeIcon,
      height: spacing.xs,
      borderRadius: spacing.xs,
      backgroundColor: colors.border,
    },
    background: {
      ...floating,
      borderLeftWidth: 0,
      borderRightWidth: 0,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      boxShadow: shadows.sheet,
    },
  });
