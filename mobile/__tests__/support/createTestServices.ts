import { buildFix, buildPlace, buildRoute } from './builders';
import { createTestMap } from './createTestMap';

/** A subscription source. With a `currentValue`, each subscriber receives it at once. */
function createEmitter(currentValue?) {
  const listeners = new Set<(value) => void>();
  return {
    listeners,
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe: jest.fn(listener => {
      listeners.add(listener);
      if (currentValue !== undefined) {
        listener(currentValue);
      }
      return () => listeners.delete(listener);
    }),
  };
}

/**
 * Returns jest.fn services, and in `events` the sources that they subscribe to.
 * Passing an earlier result's `storedValues` and `documentFiles` simulates a restart.
 */
export function createTestServices({
  storedValues = new Map(),
  documentFiles = new Map(),
  launchUrl = undefined,
} = {}) {
  const events = {
    fix: createEmitter(),
    locationError: createEmitter(),
    heading: createEmitter(),
    backButton: createEmitter(),
    foreground: createEmitter(true),
    connection: createEmitter(true),
    accessibility: createEmitter({
      isScreenReaderEnabled: false,
      isReduceMotionEnabled: false,
      fontScale: 1,
    }),
    url: createEmitter(launchUrl),
  };
  const buildFile = (fileName, mimeType) => ({ uri: `file:///cache/${fileName}`, mimeType });

  return {
    events,
    storedValues,
    documentFiles,
    geoApi: {
      searchPlaces: jest.fn(async () => [buildPlace()]),
      findPlacesByCategory: jest.fn(async () => [buildPlace({ source: 'category' })]),
      reverseGeocode: jest.fn(async point => ({ ...buildRoute().origin, ...point })),
      planRoutes: jest.fn(async ({ mode }) => [buildRoute({ mode })]),
      getCoverage: jest.fn(async () => ({ south: 52, west: 5, north: 52.2, east: 5.2 })),
    },
    map: createTestMap(),
    location: {
      checkPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      watchPosition: jest.fn((_profile, onFix, onError) => {
        const unsubscribes = [events.fix.subscribe(onFix), events.locationError.subscribe(onError)];
        return () => unsubscribes.forEach(unsubscribe => unsubscribe());
      }),
      getPreciseFix: jest.fn(async () => buildFix()),
    },
    compass: { watchHeading: events.heading.subscribe },
    keyValueStorage: {
      getItem: jest.fn(async key => storedValues.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void storedValues.set(key, value)),
      removeItem: jest.fn(async key => void storedValues.delete(key)),
    },
    documents: {
      writeBase64: jest.fn(async (path, base64) => void documentFiles.set(path, base64)),
      readBase64: jest.fn(
        async path => documentFiles.get(path) ?? Promise.reject(new Error(`ENOENT: ${path}`)),
      ),
      deleteFile: jest.fn(async path => void documentFiles.delete(path)),
    },
    exportFiles: {
      renderPdf: jest.fn(async (_html, fileName) => ({
        ...buildFile(fileName, 'application/pdf'),
        pageCount: 1,
      })),
      captureView: jest.fn(async (_view, _sizePx, fileName) => buildFile(fileName, 'image/png')),
      writeText: jest.fn(async (_text, fileName, mimeType) => buildFile(fileName, mimeType)),
      readHeadingFontBase64: jest.fn(async () => 'Zm9udA=='),
    },
    photoLibrary: {
      requestPermission: jest.fn(async () => true),
      saveImage: jest.fn(async () => {}),
    },
    share: { shareText: jest.fn(async () => true), shareFile: jest.fn(async () => true) },
    speech: { speak: jest.fn(async () => true), stop: jest.fn() },
    vibration: { vibrate: jest.fn() },
    background: {
      start: jest.fn(async () => {}),
      updateNotification: jest.fn(async () => {}),
      stop: jest.fn(async () => {}),
    },
    lifecycle: {
      watchForeground: events.foreground.subscribe,
      watchBackButton: events.backButton.subscribe,
      hideLaunchScreen: jest.fn(),
    },
    network: { watchConnection: events.connection.subscribe },
    accessibility: {
      watchSettings: events.accessibility.subscribe,
      announce: jest.fn(),
      focusView: jest.fn(),
    },
    system: {
      openAppSettings: jest.fn(async () => {}),
      openLocationSettings: jest.fn(async () => {}),
      setColorScheme: jest.fn(),
      setKeepAwake: jest.fn(),
    },
    links: { watchUrls: events.url.subscribe },
  };
}
