import 'react-native-gesture-handler/jestSetup';

// Metro loads this package's source. Its compiled build lacks the worklet markers, and warns.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
