import { useCallback, useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { createFileName } from '../../../export/fileName';
import { IMAGE_SCALE } from '../../../export/pageLayout';
import type { RoutePage } from '../../../export/routePage';
import { useServices } from '../../../hooks/useServices';
import type { ExportFile } from '../../../services/sharing';
import { lightPalette } from '../../../styles/palettes';
import { A4_SIZE_PT } from '../../../utils/dimensions';
import { A4PageView } from './A4PageView';

export const CAPTURE_TIMEOUT_MS = 15_000;

/** The layout and load events precede the frame in which the platform draws the view. */
const DRAW_DELAY_MS = 100;

const scaleA4Size = (scale: number) => ({
  width: A4_SIZE_PT.width * scale,
  height: A4_SIZE_PT.height * scale,
});

export interface CaptureRequest {
  id: string;
  page: RoutePage;
  resolve: (file: ExportFile) => void;
  reject: (error: Error) => void;
}

/** Draws the requested page and settles the request with its PNG. */
export function PageCapture({ request }: { request: CaptureRequest }) {
  const { page, resolve, reject } = request;
  const { exportFiles } = useServices();
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isMapDrawn, setIsMapDrawn] = useState(page.snapshotUri === null);
  const handleSnapshotLoad = useCallback(() => setIsMapDrawn(true), []);
  const handleSnapshotError = useCallback(
    () => reject(new Error('The snapshot image failed to load')),
    [reject],
  );

  useEffect(() => {
    const timer = setTimeout(
      () => reject(new Error(`Page capture exceeded timeoutMs=${CAPTURE_TIMEOUT_MS}`)),
      CAPTURE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [reject]);

  useEffect(() => {
    if (!isLaidOut || !isMapDrawn) {
      return undefined;
    }
    const timer = setTimeout(() => {
      exportFiles
        .captureView(viewRef.current!, scaleA4Size(IMAGE_SCALE), createFileName(page.title, 'png'))
        .then(resolve, reject);
    }, DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [exportFiles, isLaidOut, isMapDrawn, page, reject, resolve]);

  // Android captures at the layout's pixel size and then resizes, so low densities need a larger view.
  const scale = Math.max(1, IMAGE_SCALE / PixelRatio.get());
  return (
    <View
      ref={viewRef}
      testID="page-capture"
      collapsable={false}
      onLayout={() => setIsLaidOut(true)}
      style={[styles.canvas, scaleA4Size(scale)]}
    >
      <View style={[styles.page, { transform: [{ scale }] }]}>
        <A4PageView
          page={page}
          onSnapshotLoad={handleSnapshotLoad}
          onSnapshotError={handleSnapshotError}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightPalette.background,
  },
  page: A4_SIZE_PT,
});
