import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';

export function OsmCredit() {
  return (
    <AppText variant="caption" color="secondaryText" style={styles.credit}>
      © OpenStreetMap contributors
    </AppText>
  );
}

const styles = StyleSheet.create({ credit: { paddingVertical: spacing.sm, textAlign: 'center' } });
