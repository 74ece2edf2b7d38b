import type { RouteOption } from '@northstep/core';
import Share2 from 'lucide-react-native/icons/share-2';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { buildRoutePage } from '../../../export/routePage';
import { formatRouteTitle } from '../../../export/routeTitle';
import { useStyles } from '../../../hooks/useStyles';
import { useAppSelector } from '../../../store/hooks';
import type { SavedRoute } from '../../../store/savedRoutesSlice';
import { selectUnits } from '../../../store/settingsSlice';
import type { Theme } from '../../../styles/theme';
import { spacing } from '../../../styles/tokens';
import { IconButton } from '../../common/IconButton';
import { ScreenHeader } from '../../common/ScreenHeader';
import { ActionBar } from './ActionBar';
import { PageCapture } from './PageCapture';
import { PagePreview } from './PagePreview';
import { ShareDialog } from './ShareDialog';
import { SnapshotMap } from './SnapshotMap';
import { useRouteActions } from './useRouteActions';
import { useRouteSnapshot } from './useRouteSnapshot';

interface RouteDetailsProps {
  route: RouteOption;
  /** Set when the route was opened from Saved Routes. */
  savedRoute?: SavedRoute;
  onBack: () => void;
}

/** Holds one route's snapshot: give it a `key` that changes with the route. */
export function RouteDetails({ route, savedRoute, onBack }: RouteDetailsProps) {
  const styles = useStyles(createStyles);
  const units = useAppSelector(selectUnits);
  const [isShareOpen, setIsShareOpen] = useState(false);
  const { isLoading, snapshot, setSnapshot, waitForSnapshot } = useRouteSnapshot(
    savedRoute?.snapshotUri,
  );
  const discardSnapshot = useCallback(() => setSnapshot(null), [setSnapshot]);

  const pageInput = useMemo(
    () => ({
      route,
      units,
      title: savedRoute?.name ?? formatRouteTitle(route),
      date: new Date(savedRoute?.createdAt ?? Date.now()),
    }),
    [route, savedRoute, units],
  );
  const page = useMemo(
    () => buildRoutePage({ ...pageInput, snapshotBase64: snapshot }),
    [pageInput, snapshot],
  );
  const { busyActions, captureRequest, runAction } = useRouteActions(pageInput, waitForSnapshot);

  return (
    <View style={styles.screen}>
      <View aria-hidden pointerEvents="none" style={styles.coveredLayer}>
        {isLoading && !savedRoute && <SnapshotMap route={route} onFinished={setSnapshot} />}
        {captureRequest && <PageCapture key={captureRequest.id} request={captureRequest} />}
      </View>
      <View style={styles.screen}>
        <ScreenHeader title="Route Details" onBack={onBack}>
          <IconButton icon={Share2} label="Share" onPress={() => setIsShareOpen(true)} />
        </ScreenHeader>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <PagePreview
            page={page}
            isSnapshotLoading={isLoading}
            onSnapshotError={discardSnapshot}
          />
        </ScrollView>
        <ActionBar
          route={route}
          hasStartButton={savedRoute !== undefined}
          busyActions={busyActions}
          onAction={runAction}
        />
      </View>
      {isShareOpen && (
        <ShareDialog
          busyActions={busyActions}
          onShare={runAction}
          onClose={() => setIsShareOpen(false)}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    // Views that exist only to be captured lie under the opaque screen content.
    coveredLayer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
    content: { padding: spacing.lg, paddingTop: spacing.xs },
  });
