jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The library's mock finishes every animation at once. Its `clamp` returns undefined.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  clamp: (value, min, max) => Math.min(Math.max(value, min), max),
}));
