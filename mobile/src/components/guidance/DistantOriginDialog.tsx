import type { RouteOption } from '@northstep/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsMountedRef } from '../../hooks/useIsMountedRef';
import { requestPreciseFix } from '../../store/guidance/locationThunks';
import { replanRoute } from '../../store/guidance/sessionThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settingsSlice';
import { spacing } from '../../styles/tokens';
import { formatDistance } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

const FAILURE_MESSAGES = {
  no_fix: 'Couldn’t find your location. Try again.',
  no_connection: 'No connection. You can still follow the planned route.',
  refused: 'No route from here. You can still follow the planned route.',
};

interface DistantOriginDialogProps {
  route: RouteOption;
  /** Distance from the user to the route's origin. */
  distanceM: number;
  onStart: (route: RouteOption, isJoiningRoute: boolean) => void;
  onClose: () => void;
}

export function DistantOriginDialog({
  route,
  distanceM,
  onStart,
  onClose,
}: DistantOriginDialogProps) {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const [status, setStatus] = useState<'idle' | 'planning' | keyof typeof FAILURE_MESSAGES>('idle');
  const isMountedRef = useIsMountedRef();
  const failureMessage =
    status === 'idle' || status === 'planning' ? undefined : FAILURE_MESSAGES[status];
  useAnnouncement(failureMessage);

  async function startFromCurrentLocation() {
    setStatus('planning');
    const fix = await dispatch(requestPreciseFix());
    const result = fix && (await dispatch(replanRoute(route, fix, null)));
    if (!result || 'failure' in result) {
      setStatus(result?.failure ?? 'no_fix');
    } else if (isMountedRef.current) {
      onStart(result.route, false);
    }
  }

  return (
    <Dialog
      title="Start from your location?"
      message={`This route begins at ${route.origin.name}, ${formatDistance(distanceM, units)} from you.`}
      onClose={onClose}
    >
      {failureMessage !== undefined && (
        <AppText role="alert" color="errorText">
          {failureMessage}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button
          label="Start from here"
          isBusy={status === 'planning'}
          onPress={startFromCurrentLocation}
        />
        <Button label="Keep planned route" variant="tonal" onPress={() => onStart(route, true)} />
        <Button label="Cancel" variant="neutral" onPress={onClose} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
