/* global jest */
// Mocks native code only. All JavaScript runs as it would on a phone, against the local Supabase.
require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup');
// This mocks Reanimated, but bottom sheets need Reanimated's real JavaScript implementation.
require('expo-router/testing-library');

jest.dontMock('react-native-reanimated');

const { configure } = require('@testing-library/react-native');

const { localStatus } = require('../../ops/localStatus');

configure({ asyncUtilTimeout: 20_000 });

process.env.EXPO_PUBLIC_SUPABASE_URL = localStatus().url;
process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY = localStatus().publishableKey;
// The Supabase SDK requires this global, which React Native has and Node 20 lacks. The app opens no socket.
globalThis.WebSocket = class {};

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 200 }),
}));
jest.mock('expo-camera', () => require('./cameraMock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
