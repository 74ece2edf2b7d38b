import './mockLibraries';
import { Vibration } from 'react-native';
import { vibration } from '../../../src/services/native/vibration';
import { describeEachPlatform, setPlatform } from './platforms';

const PATTERNS = ['notice', 'left', 'right', 'off_route', 'arrival'];

test.each([
  ['android', [0, 300, 250, 300]],
  ['ios', [0, 700]],
])("on %s, vibrates twice for left in the platform's pattern format", (os, expectedPatternMs) => {
  setPlatform(os);

  vibration.vibrate('left');

  expect(Vibration.vibrate.mock.calls).toEqual([[expectedPatternMs]]);
});

describeEachPlatform(() => {
  test('gives each cue a distinct pattern', () => {
    PATTERNS.forEach(pattern => vibration.vibrate(pattern));

    expect(new Set(Vibration.vibrate.mock.calls.map(String)).size).toBe(PATTERNS.length);
  });

  test('cancels a running pattern first', () => {
    vibration.vibrate('arrival');

    expect(Vibration.cancel.mock.invocationCallOrder[0]).toBeLessThan(
      Vibration.vibrate.mock.invocationCallOrder[0],
    );
  });
});
