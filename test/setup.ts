import 'react-native-gesture-handler/jestSetup';
import { useNetworkStore } from '../src/stores/network';

jest.mock('@react-native-async-storage/async-storage', () => {
  const { FakeStorage } = require('./FakeStorage');
  return { createAsyncStorage: () => new FakeStorage() };
});
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => require('./fakeSocket'));
// FlashList renders no rows until it has measured its container.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

beforeEach(() => useNetworkStore.setState({ isOnline: true }));
