/* global jest */
require('react-native-gesture-handler/jestSetup')

// On Node, @exodus/bytes takes the global decoder to be complete, which Expo's is not.
globalThis.TextDecoder = require('node:util').TextDecoder

jest.mock('react-native-nitro-modules', () => ({}))
// The source, as Metro takes it; Babel finds no worklets in the CommonJS build.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
)
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
)
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}))
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}))
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }))

jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = require('node:crypto')
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
  }
})

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual(
    'expo-notifications/build/NotificationChannelManager.types',
  ),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))
