import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';
import { createGpxFile, createPdfFile } from '../../../export/createExportFiles';
import { buildRoutePage, type RoutePageInput } from '../../../export/routePage';
import { useIsMountedRef } from '../../../hooks/useIsMountedRef';
import { useServices } from '../../../hooks/useServices';
import type { ExportFile } from '../../../services/sharing';
import { useAppDispatch } from '../../../store/hooks';
import { saveRoute } from '../../../store/savedRoutesThunks';
import { toastShown, type Toast } from '../../../store/toastSlice';
import type { CaptureRequest } from './PageCapture';
import { useActionQueue } from './useActionQueue';

export type ShareAction = 'share_pdf' | 'share_image' | 'share_gpx';
export type RouteAction = 'save' | 'add_to_photos' | ShareAction;

const FAILURE_MESSAGES: Record<RouteAction, string> = {
  save: 'Couldn’t save the route. Try again.',
  add_to_photos: 'Couldn’t save the image to Photos. Try again.',
  share_pdf: 'Couldn’t share the PDF. Try again.',
  share_image: 'Couldn’t share the image. Try again.',
  share_gpx: 'Couldn’t share the GPX file. Try again.',
};

const PHOTO_PERMISSION_TOAST: Toast = {
  kind: 'error',
  message: 'Northstep needs permission to add to your photos.',
  action: 'open_settings',
};

const SCREEN_CLOSED_MESSAGE = 'Route Details unmounted before the page was captured';

/** The caller renders a PageCapture while `captureRequest` is set. */
export function useRouteActions(
  pageInput: Omit<RoutePageInput, 'snapshotBase64'>,
  waitForSnapshot: () => Promise<string | null>,
) {
  const { exportFiles, photoLibrary, share } = useServices();
  const dispatch = useAppDispatch();
  const { busyActions, enqueueAction } = useActionQueue<RouteAction>();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);
  const isMountedRef = useIsMountedRef();
  const { route, title } = pageInput;

  // The page cannot be drawn after the screen has closed. The user gets a toast, not a silent loss.
  const rejectCaptureRef = useRef<CaptureRequest['reject']>(null);
  useEffect(() => () => rejectCaptureRef.current?.(new Error(SCREEN_CLOSED_MESSAGE)), []);

  async function buildPage() {
    return buildRoutePage({ ...pageInput, snapshotBase64: await waitForSnapshot() });
  }

  async function createImageFile(): Promise<ExportFile> {
    const page = await buildPage();
    if (!isMountedRef.current) {
      throw new Error(SCREEN_CLOSED_MESSAGE);
    }
    try {
      return await new Promise((resolve, reject) => {
        rejectCaptureRef.current = reject;
        setCaptureRequest({ id: nanoid(), page, resolve, reject });
      });
    } finally {
      setCaptureRequest(null);
    }
  }

  async function shareFile(file: ExportFile, successMessage: string) {
    // A share sheet must not open over another screen after the user has gone back.
    if (isMountedRef.current && (await share.shareFile(file))) {
      dispatch(toastShown({ kind: 'success', message: successMessage }));
    }
  }

  async function addToPhotos() {
    // Android's permission prompt pauses the map, which would lose a snapshot in progress.
    await waitForSnapshot();
    if (!(await photoLibrary.requestPermission())) {
      dispatch(toastShown(PHOTO_PERMISSION_TOAST));
      return;
    }
    await photoLibrary.saveImage(await createImageFile());
    dispatch(toastShown({ kind: 'success', message: 'Saved to Photos' }));
  }

  const handlers: Record<RouteAction, () => Promise<unknown>> = {
    save: async () => dispatch(saveRoute(route, await waitForSnapshot())),
    add_to_photos: addToPhotos,
    share_pdf: async () =>
      shareFile(await createPdfFile(exportFiles, await buildPage()), 'PDF shared'),
    share_image: async () => shareFile(await createImageFile(), 'Image shared'),
    share_gpx: async () =>
      shareFile(await createGpxFile(exportFiles, route, title), 'GPX file shared'),
  };

  /** Never rejects: a failure becomes a toast. */
  function runAction(action: RouteAction): Promise<void> {
    return enqueueAction(action, async () => {
      try {
        await handlers[action]();
      } catch {
        dispatch(toastShown({ kind: 'error', message: FAILURE_MESSAGES[action] }));
      }
    });
  }

  return { busyActions, captureRequest, runAction };
}
