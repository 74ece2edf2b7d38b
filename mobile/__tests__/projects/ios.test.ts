import { existsSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import { darkPalette, lightPalette } from '../../src/styles/palettes';
import {
  listRequestedPermissions,
  nativeServiceSource,
  parseXml,
  readText,
  resolveMobilePath,
} from './projectFiles';

const PERMISSION_REQUIREMENTS = {
  LOCATION_WHEN_IN_USE: ['LocationWhenInUse', 'NSLocationWhenInUseUsageDescription'],
  LOCATION_ACCURACY: ['LocationAccuracy', 'NSLocationTemporaryUsageDescriptionDictionary'],
  // App Store review requires the read description because camera-roll links the read APIs.
  PHOTO_LIBRARY_ADD_ONLY: [
    'PhotoLibraryAddOnly',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
};

const requirements = [
  ...listRequestedPermissions('IOS'),
  ...(nativeServiceSource.includes('checkLocationAccuracy(') ? ['LOCATION_ACCURACY'] : []),
].map(permission => PERMISSION_REQUIREMENTS[permission]);

const infoPlist = plist.parse(readText('ios/Northstep/Info.plist'));
const project = xcode
  .project(resolveMobilePath('ios/Northstep.xcodeproj/project.pbxproj'))
  .parseSync();

test.each([
  'ios/Northstep/Info.plist',
  'ios/Northstep/PrivacyInfo.xcprivacy',
  'ios/Northstep/LaunchScreen.storyboard',
  'ios/Northstep.xcodeproj/xcshareddata/xcschemes/Northstep.xcscheme',
])('%s parses', filePath => {
  expect(parseXml(filePath).documentElement).toBeTruthy();
});

test('describes exactly the permissions that the services need', () => {
  const describedKeys = Object.keys(infoPlist).filter(
    key => key.includes('UsageDescription') && infoPlist[key] !== '',
  );

  expect(new Set(describedKeys)).toEqual(new Set(requirements.flatMap(([, ...keys]) => keys)));
});

test('compiles exactly the permission handlers that the services need', () => {
  const [, handlerList] = readText('ios/Podfile').match(/setup_permissions\(\[(.*)\]\)/);

  expect(new Set(handlerList.match(/\w+/g))).toEqual(
    new Set(requirements.map(([handler]) => handler)),
  );
});

test('declares the audio and location background modes', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
});

test('opens geo: links', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['geo']);
});

test('has no cleartext exception in the committed Info.plist', () => {
  expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
});

test('declares no tracking and no collected data', () => {
  expect(plist.parse(readText('ios/Northstep/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('bundles the declared font, the privacy manifest and the launch screen from existing files', () => {
  const resourcePaths = project
    .pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid)
    .files.map(({ value }) => project.pbxBuildFileSection()[value].fileRef)
    .map(fileRef => project.pbxFileReferenceSection()[fileRef].path.replaceAll('"', ''))
    .filter(filePath => existsSync(resolveMobilePath(`ios/${filePath}`)));

  expect(resourcePaths).toEqual([
    `Northstep/${infoPlist.UILaunchStoryboardName}.storyboard`,
    'Northstep/Images.xcassets',
    `../src/assets/fonts/${infoPlist.UIAppFonts[0]}`,
    'Northstep/PrivacyInfo.xcprivacy',
  ]);
});

test.each(['Debug', 'Release'])("has package.json's version in the %s configuration", name => {
  expect(project.getBuildProperty('MARKETING_VERSION', name)).toBe(packageJson.version);
});

test("launches on the palette's background in both themes", () => {
  const { colors } = JSON.parse(
    readText('ios/Northstep/Images.xcassets/LaunchBackground.colorset/Contents.json'),
  );
  const hexColors = colors.map(({ color: { components } }) =>
    `#${components.red}${components.green}${components.blue}`.replaceAll('0x', ''),
  );

  expect(hexColors).toEqual([lightPalette.background, darkPalette.background]);
});

test('starts the component that index.js registers', () => {
  expect(readText('ios/Northstep/AppDelegate.swift')).toContain(
    `withModuleName: "${appJson.name}"`,
  );
});
