import { StyleSheet } from 'react-native';
import { selectLocationStatus } from '../../store/guidance/locationSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { LOCATION_PROBLEMS } from './locationProblems';

/** Why Start is disabled, under its row of buttons. Screen readers get it from the button's label. */
export function StartHint() {
  const hint = LOCATION_PROBLEMS[useAppSelector(selectLocationStatus)]?.startHint;
  if (!hint) {
    return null;
  }
  return (
    <AppText aria-hidden variant="caption" color="secondaryText" style={styles.hint}>
      {hint}
    </AppText>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: spacing.sm, textAlign: 'center' } });
