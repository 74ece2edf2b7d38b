import { existsSync } from 'node:fs';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import { darkPalette, lightPalette } from '../../src/styles/palettes';
import {
  listFiles,
  listRequestedPermissions,
  nativeServiceSource,
  parseXml,
  readText,
  resolveMobilePath,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

/** Permissions that a call needs without naming them. */
const IMPLIED_PERMISSIONS = {
  'createHttpGeoApi(': ['INTERNET'],
  'NetInfo.addEventListener(': ['ACCESS_NETWORK_STATE'],
  'Vibration.vibrate(': ['VIBRATE'],
  'requestNotifications(': ['POST_NOTIFICATIONS'],
  'BackgroundActions.start(': ['FOREGROUND_SERVICE', 'WAKE_LOCK'],
  "foregroundServiceType: ['location']": ['FOREGROUND_SERVICE_LOCATION'],
};

const listElements = (tagName, filePath = MANIFEST_PATH) =>
  Array.from(parseXml(filePath).getElementsByTagName(tagName));
const getAttribute = (tagName, attributeName) =>
  listElements(tagName)[0].getAttribute(`android:${attributeName}`);
const getPermissionName = element => element.getAttribute('android:name').split('.').at(-1);
const isRemoved = element => element.getAttribute('tools:node') === 'remove';

test.each(listFiles(MAIN_DIRECTORY, /\.xml$/))('%s parses', filePath => {
  expect(parseXml(filePath).documentElement).toBeTruthy();
});

test('declares exactly the permissions that the services need', () => {
  const impliedPermissions = Object.entries(IMPLIED_PERMISSIONS).flatMap(([call, permissions]) =>
    nativeServiceSource.includes(call) ? permissions : [],
  );
  const declaredPermissions = listElements('uses-permission')
    .filter(element => !isRemoved(element))
    .map(getPermissionName);

  expect(new Set(declaredPermissions)).toEqual(
    new Set([...listRequestedPermissions('ANDROID'), ...impliedPermissions]),
  );
});

test('declares or removes every permission that a library adds', () => {
  const libraryPermissions = Object.keys(packageJson.dependencies)
    .map(name => `../node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => existsSync(resolveMobilePath(filePath)))
    .flatMap(filePath => listElements('uses-permission', filePath).map(getPermissionName));

  expect(libraryPermissions).not.toEqual([]);
  expect(listElements('uses-permission').map(getPermissionName)).toEqual(
    expect.arrayContaining(libraryPermissions),
  );
});

test('limits the storage permission to API 28', () => {
  const permission = listElements('uses-permission').find(
    element => getPermissionName(element) === 'WRITE_EXTERNAL_STORAGE',
  );

  expect(permission.getAttribute('android:maxSdkVersion')).toBe('28');
});

test('declares the guidance service with type location', () => {
  expect(getAttribute('service', 'foregroundServiceType')).toBe('location');
});

test('opens geo: links', () => {
  expect(getAttribute('data', 'scheme')).toBe('geo');
});

test('disables backups', () => {
  expect(getAttribute('application', 'allowBackup')).toBe('false');
});

test('takes cleartext traffic from the build type', () => {
  expect(getAttribute('application', 'usesCleartextTraffic')).toBe('${usesCleartextTraffic}');
});

test('has the notification icon that the background service names', () => {
  const [, iconName] = nativeServiceSource.match(/taskIcon: \{ name: '(\w+)'/);

  expect(listFiles(`${MAIN_DIRECTORY}/res/drawable`, /\.xml$/)).toContain(
    `${MAIN_DIRECTORY}/res/drawable/${iconName}.xml`,
  );
});

test.each([
  ['values', lightPalette],
  ['values-night', darkPalette],
])("launches on the palette's background in res/%s", (directory, palette) => {
  const background = listElements('color', `${MAIN_DIRECTORY}/res/${directory}/colors.xml`).find(
    element => element.getAttribute('name') === 'background',
  );

  expect(background.textContent).toBe(palette.background);
});

test('starts the component that index.js registers', () => {
  expect(readText(`${MAIN_DIRECTORY}/java/app/northstep/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appJson.name}"`,
  );
});

test('compiles geolocation-service against the location library that react-native-maps brings', () => {
  const mapsGradle = readText('../node_modules/react-native-maps/android/build.gradle');
  const [, version] = mapsGradle.match(/'googlePlayServicesLocationVersion', '([\d.]+)'/);

  expect(readText('android/build.gradle')).toContain(`playServicesLocationVersion = "${version}"`);
});
