export const SCREEN_READER_SETTINGS = {
  isScreenReaderEnabled: true,
  isReduceMotionEnabled: false,
  fontScale: 1,
};

/** Returns the first argument of each call to a jest.fn. */
export function getArguments(mockFunction) {
  return mockFunction.mock.calls.map(([argument]) => argument);
}
