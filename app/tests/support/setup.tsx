import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';
import { readCache } from '../../src/services/api/readCache';
import { setOnline } from '../../src/services/connectivity';
import { flushOutbox } from '../../src/services/outbox/delivery';
import { useOverlays } from '../../src/store/overlays';
import { forgetAccount } from '../../src/store/session';
import { files } from './standInFiles';
import { server } from './standInServer';
import { standInSocket } from './standInSocket';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-contacts', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  Contact: { getAllDetails: jest.fn(), getCount: jest.fn(), presentPicker: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => require('node:crypto').randomUUID(),
  digestStringAsync: async (_algorithm, text) =>
    require('node:crypto').createHash('sha256').update(text).digest('hex'),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  useLinkingURL: jest.fn(() => null),
}));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-file-system', () => require('./standInFiles'));
jest.mock('socket.io-client', () => ({ io: () => require('./standInSocket').standInSocket }));
jest.mock('@gorhom/bottom-sheet', () => require('./standInSheet'));
jest.mock('@shopify/flash-list', () => ({
  FlashList: (props) => {
    const { FlatList } = require('react-native');
    // Nothing is laid out here, so all rows are drawn at once and none by a timer.
    return <FlatList {...props} initialNumToRender={100} updateCellsBatchingPeriod={60_000} />;
  },
}));

// The cache tells components of a reply from a timer, between a test's own steps.
notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(async () => {
  cleanup();
  forgetAccount();
  await flushOutbox();
  readCache.clear();
  useOverlays.setState({ dialog: null, toast: null });
  files.clear();
  server.reset();
  standInSocket.reset();
  setOnline(true);
  await AsyncStorage.clear();
});

// Left at a week, the cache's timers would keep Jest running.
readCache.setDefaultOptions({ queries: { ...readCache.getDefaultOptions().queries, gcTime: Infinity } });
