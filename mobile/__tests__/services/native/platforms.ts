import { Platform } from 'react-native';

export const PLATFORMS = ['android', 'ios'];

export function setPlatform(os, version = 36) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Declares the same tests once for each platform. */
export function describeEachPlatform(declareTests) {
  describe.each(PLATFORMS)('on %s', os => {
    beforeEach(() => setPlatform(os));
    declareTests(os);
  });
}

/** Lets pending promise callbacks run. */
export const flushPromises = () => new Promise(jest.requireActual('node:timers').setImmediate);
