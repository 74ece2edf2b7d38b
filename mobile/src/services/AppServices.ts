import type { BackgroundService, SpeechService, VibrationService } from './cues';
import type {
  AccessibilityService,
  LifecycleService,
  LinkService,
  NetworkService,
  SystemService,
} from './device';
import type { GeoApi } from './GeoApi';
import type { CompassService, LocationService } from './location';
import type { MapComponents } from './map';
import type { ExportFileService, PhotoLibraryService, ShareService } from './sharing';
import type { DocumentStorage, KeyValueStorage } from './storage';

/** Everything outside the JavaScript runtime. The entry point constructs it and passes it to App. */
export interface AppServices {
  geoApi: GeoApi;
  map: MapComponents;
  location: LocationService;
  compass: CompassService;
  keyValueStorage: KeyValueStorage;
  documents: DocumentStorage;
  exportFiles: ExportFileService;
  photoLibrary: PhotoLibraryService;
  share: ShareService;
  speech: SpeechService;
  vibration: VibrationService;
  background: BackgroundService;
  lifecycle: LifecycleService;
  network: NetworkService;
  accessibility: AccessibilityService;
  system: SystemService;
  links: LinkService;
}
