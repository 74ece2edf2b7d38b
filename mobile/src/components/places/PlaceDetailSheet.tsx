import { computeDistanceM, formatCoordinates, type Place } from '@northstep/core';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useOverlayFocus } from '../../hooks/useOverlayFocus';
import { placeClosed } from '../../store/browseSlice';
import { sharePlace } from '../../store/browseThunks';
import { selectLastFix } from '../../store/guidance/locationSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settingsSlice';
import { startTrip } from '../../store/tripThunks';
import { sizes, spacing } from '../../styles/tokens';
import { formatDistance, joinDetails } from '../../utils/format';
import { formatCategory } from '../../utils/labels';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow, buttonRowStyles } from '../common/ButtonRow';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { Title } from '../common/Title';

interface PlaceDetailSheetProps {
  place: Place;
  onRestingHeightChange: (height: number) => void;
}

export function PlaceDetailSheet({ place, onRestingHeightChange }: PlaceDetailSheetProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const headingProps = useOverlayFocus();
  const units = useAppSelector(selectUnits);
  const fix = useFocusedSelector(selectLastFix);
  const closeSheet = useCallback(() => dispatch(placeClosed()), [dispatch]);
  useBackButton(closeSheet);

  const summary = joinDetails(
    place.category && formatCategory(place.category),
    fix && `${formatDistance(computeDistanceM(fix, place), units)} away`,
  );

  function openDirections() {
    dispatch(startTrip(place));
    navigation.navigate('RouteOptions');
  }

  return (
    <Sheet label="place" onClose={closeSheet} onRestingHeightChange={onRestingHeightChange}>
      <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <View style={styles.header}>
          <View style={styles.text}>
            <Title {...headingProps} variant="sheetTitle">
              {place.name}
            </Title>
            {summary !== '' && (
              <AppText variant="secondary" color="secondaryText">
                {summary}
              </AppText>
            )}
          </View>
          <IconButton icon={X} label="Close" variant="neutral" onPress={closeSheet} />
        </View>
        {place.address !== '' && <DetailRow icon={MapPin} text={place.address} />}
        <DetailRow icon={Crosshair} text={formatCoordinates(place)} />
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              label="Directions"
              icon={Navigation}
              onPress={openDirections}
              style={buttonRowStyles.item}
            />
            <Button
              label="Share"
              icon={Share2}
              variant="tonal"
              onPress={() => dispatch(sharePlace(place))}
              style={buttonRowStyles.item}
            />
          </ButtonRow>
        </View>
      </View>
    </Sheet>
  );
}

function DetailRow({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.detailRow}>
      <Icon icon={icon} color="secondaryText" size={sizes.smallIcon} />
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', gap: spacing.md },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { marginTop: spacing.xs },
});
