export type Unsubscribe = () => void;

export interface LifecycleService {
  /** Reports the current value, then each change. */
  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
  /** While subscribed, Android's back button calls `onBack` instead of leaving the screen. */
  watchBackButton(onBack: () => void): Unsubscribe;
  /** Removes the launch screen, which covers the app until the stored theme is applied. */
  hideLaunchScreen(): void;
}

export interface NetworkService {
  /** Reports the current value, then each change. */
  watchConnection(onChange: (isConnected: boolean) => void): Unsubscribe;
}

export interface AccessibilitySettings {
  isScreenReaderEnabled: boolean;
  isReduceMotionEnabled: boolean;
  fontScale: number;
}

export interface AccessibilityService {
  /** Reports the current value, then each change. */
  watchSettings(onChange: (settings: AccessibilitySettings) => void): Unsubscribe;
  announce(message: string): void;
  /** Moves the screen reader's focus to a mounted host view. */
  focusView(view: object): void;
}

export interface SystemService {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the phone-wide location switch, or the app's page where the platform has no link to it. */
  openLocationSettings(): Promise<void>;
  /** Applies the theme override to system surfaces: the keyboard, share sheet and navigation bar. */
  setColorScheme(theme: 'system' | 'light' | 'dark'): void;
  setKeepAwake(isEnabled: boolean): void;
}

export interface LinkService {
  /** Reports the URL that launched the app, if any, then each URL that it receives. */
  watchUrls(onUrl: (url: string) => void): Unsubscribe;
}
