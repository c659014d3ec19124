// Registers the mocks of Reanimated and Gesture Handler.
import 'expo-router/testing-library';

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Jest has no layout engine, so FlashList is told that its viewport is a phone's.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// SQLite answers in real time, so updates arrive outside act(); tests await them with findBy queries.
const logError = console.error;
console.error = (...values) => {
  if (!/not wrapped in act|not configured to support act/.test(String(values[0]))) logError(...values);
};
