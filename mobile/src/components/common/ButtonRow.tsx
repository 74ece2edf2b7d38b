import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';

/** Buttons side by side that wrap when the text is large. Give each `style={buttonRowStyles.item}`. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={buttonRowStyles.row}>{children}</View>;
}

export const buttonRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: { flexGrow: 1 },
});
