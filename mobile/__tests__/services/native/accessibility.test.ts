import './mockLibraries';
import { AccessibilityInfo, Dimensions, PixelRatio } from 'react-native';
import { accessibility } from '../../../src/services/native/accessibility';
import { describeEachPlatform, flushPromises } from './platforms';

const onChange = jest.fn();
const emitEvent = eventName =>
  AccessibilityInfo.addEventListener.mock.calls.find(([name]) => name === eventName)[1]();

beforeEach(() => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  jest.spyOn(Dimensions, 'addEventListener').mockReturnValue({ remove() {} });
});

describeEachPlatform(() => {
  test('reports the current settings', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);

    accessibility.watchSettings(onChange);
    await flushPromises();

    expect(onChange.mock.calls).toEqual([
      [{ isScreenReaderEnabled: true, isReduceMotionEnabled: false, fontScale: 1 }],
    ]);
  });

  test.each([
    ['screenReaderChanged', 'isScreenReaderEnabled'],
    ['reduceMotionChanged', 'isReduceMotionEnabled'],
  ])('reports %s', async (eventName, setting) => {
    accessibility.watchSettings(onChange);
    AccessibilityInfo[setting].mockResolvedValue(true);

    await emitEvent(eventName);

    expect(onChange.mock.lastCall[0][setting]).toBe(true);
  });

  test('reports a changed font scale', async () => {
    accessibility.watchSettings(onChange);
    await flushPromises();
    PixelRatio.getFontScale.mockReturnValue(2);

    await Dimensions.addEventListener.mock.lastCall[1]();

    expect(onChange.mock.lastCall[0].fontScale).toBe(2);
  });

  test('reports nothing after unsubscribing', async () => {
    accessibility.watchSettings(onChange)();
    await flushPromises();

    expect(onChange).not.toHaveBeenCalled();
  });

  test('queues an announcement', () => {
    accessibility.announce('Turn left');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Turn left',
      { queue: true },
    );
  });

  test('sends a focus event to the view', () => {
    const view = { tag: 7 };

    accessibility.focusView(view);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
  });
});
