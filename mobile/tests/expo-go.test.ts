jest.unmock('expo-notifications');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => true }));

// Some releases of the library throw as they load in Expo Go on Android, which no `catch` keeps off the screen.
test('the notification library loads in Expo Go', () => {
  // jest-expo has no stand-ins for these two, which only Android has.
  Object.assign(globalThis.expo.modules, {
    ExpoNotificationChannelManager: {},
    ExpoNotificationChannelGroupManager: {},
  });
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  expect(() => jest.requireActual('@/services/push/system-notifications')).not.toThrow();
  expect(console.warn).toHaveBeenCalledWith(expect.stringContaining('Expo Go'));
});
