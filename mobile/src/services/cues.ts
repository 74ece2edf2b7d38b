export interface SpeechService {
  /** Speaks English text with an offline voice, ducking other audio. Resolves false without such a voice. */
  speak(text: string): Promise<boolean>;
  stop(): void;
}

export type VibrationPattern = 'left' | 'right' | 'notice' | 'off_route' | 'arrival';

export interface VibrationService {
  vibrate(pattern: VibrationPattern): void;
}

export interface GuidanceNotification {
  title: string;
  text: string;
}

/** Keeps location, timers and audio running while the screen is off. */
export interface BackgroundService {
  /** Must be called in the foreground. */
  start(notification: GuidanceNotification): Promise<void>;
  updateNotification(notification: GuidanceNotification): Promise<void>;
  stop(): Promise<void>;
}
