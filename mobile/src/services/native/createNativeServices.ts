import { API_BASE_URL, GOOGLE_MAPS_API_KEY } from '@env';
import type { AppServices } from '../AppServices';
import { createHttpGeoApi } from '../createHttpGeoApi';
import { accessibility } from './accessibility';
import { createBackgroundService } from './background';
import { compass } from './compass';
import { documents } from './documents';
import { exportFiles } from './exportFiles';
import { keyValueStorage } from './keyValueStorage';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createLocationService } from './location';
import { selectMapComponents } from './map/selectMapComponents';
import { createNetworkService } from './network';
import { photoLibrary } from './photoLibrary';
import { share } from './share';
import { createSpeechService } from './speech';
import { system } from './system';
import { vibration } from './vibration';

/** The development server, which an Android phone reaches through `adb reverse`. */
const DEFAULT_API_BASE_URL = 'http://127.0.0.1:4000';

// react-native-dotenv does not inline an operand of `||` in code that is instrumented for coverage.
const resolveBaseUrl = (configuredUrl?: string) => configuredUrl || DEFAULT_API_BASE_URL;

export function createNativeServices(): AppServices {
  return {
    geoApi: createHttpGeoApi(resolveBaseUrl(API_BASE_URL)),
    map: selectMapComponents(GOOGLE_MAPS_API_KEY),
    location: createLocationService(),
    compass,
    keyValueStorage,
    documents,
    exportFiles,
    photoLibrary,
    share,
    speech: createSpeechService(),
    vibration,
    background: createBackgroundService(),
    lifecycle,
    network: createNetworkService(),
    accessibility,
    system,
    links,
  };
}
