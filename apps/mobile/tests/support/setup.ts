import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for real SQLite and real files, which are slow on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
