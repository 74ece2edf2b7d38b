import type { LatLon } from '@northstep/core';
import type { GuidanceNotification, VibrationPattern } from '@northstep/mobile/src/services/cues';
import type { ExportFile } from '@northstep/mobile/src/services/sharing';
import { createObservable, type Observable } from './observable';

/** `uri` is a blob URL. A PDF's blob is the HTML that the phone would print. */
export interface NamedFile extends ExportFile {
  fileName: string;
  /** For an image, the text of the view that was captured. */
  viewText?: string;
}

export interface CameraMove {
  center: LatLon;
  zoom?: number;
  durationMs: number;
}

interface CallArguments {
  announcements: string;
  cameraMoves: CameraMove;
  keepAwakeChanges: boolean;
  /** Null records that the background service stopped. */
  notifications: GuidanceNotification | null;
  openedSettings: 'app' | 'location';
  savedPhotos: NamedFile;
  sharedFiles: NamedFile;
  sharedTexts: string;
  spokenCues: string;
  vibrations: VibrationPattern;
}

/** The app's calls to the stand-ins since the page loaded, oldest first. */
export type RecordedCalls = { [Kind in keyof CallArguments]: CallArguments[Kind][] };

export interface CallLog extends Observable<RecordedCalls> {
  record<Kind extends keyof CallArguments>(kind: Kind, value: CallArguments[Kind]): void;
}

export function createCallLog(): CallLog {
  const calls = createObservable<RecordedCalls>({
    announcements: [],
    cameraMoves: [],
    keepAwakeChanges: [],
    notifications: [],
    openedSettings: [],
    savedPhotos: [],
    sharedFiles: [],
    sharedTexts: [],
    spokenCues: [],
    vibrations: [],
  });
  return {
    ...calls,
    record: (kind, value) => calls.update({ [kind]: [...calls.getState()[kind], value] }),
  };
}
