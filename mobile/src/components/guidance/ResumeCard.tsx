import type { TravelMode } from '@northstep/core';
import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { sessionStarted } from '../../store/guidance/actions';
import { selectLocationStatus } from '../../store/guidance/locationSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { resumeDiscarded, selectResumeOffer } from '../../store/resume/resumeSlice';
import type { Theme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconBadge } from '../common/IconBadge';
import { IconButton } from '../common/IconButton';
import { TRAVEL_MODE_ICONS } from '../routes/travelModes';
import { LOCATION_PROBLEMS } from './locationProblems';

const TITLES: Record<TravelMode, string> = {
  walk: 'Still walking?',
  bike: 'Still cycling?',
  car: 'Still driving?',
};

/** Offers the route that was in progress when the app ended. Renders nothing without one. */
export function ResumeCard() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  // With large text, a smaller title and no badge keep the button in view on a small screen.
  const isLargeText = useIsLargeText();
  const offer = useAppSelector(selectResumeOffer);
  const status = useAppSelector(selectLocationStatus);
  if (!offer) {
    return null;
  }
  const { route } = offer;

  function resumeSession() {
    dispatch(sessionStarted(route, { isResumed: true }));
    navigation.navigate('Navigation');
  }

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <IconBadge icon={TRAVEL_MODE_ICONS[route.mode]} />}
        <View style={styles.texts}>
          <AppText role="heading" variant={isLargeText ? 'label' : 'cardTitle'}>
            {TITLES[route.mode]}
          </AppText>
          <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
            To {route.destination.name}
          </AppText>
        </View>
        <IconButton
          icon={X}
          label="Dismiss unfinished route"
          variant="neutral"
          onPress={() => dispatch(resumeDiscarded())}
        />
      </View>
      {/* LocationNotice, directly below this card, shows why the button is disabled. */}
      <Button
        label="Resume"
        labelSuffix={LOCATION_PROBLEMS[status]?.startHint}
        icon={Navigation}
        isDisabled={status !== 'granted'}
        onPress={resumeSession}
      />
    </View>
  );
}

const createStyles = ({ floating }: Theme) =>
  StyleSheet.create({
    card: { ...floating, gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
  });
