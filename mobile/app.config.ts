import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { colors } from './constants/colors.ts';
import { nativeTexts } from './i18n/native.ts';

const { en, zh } = nativeTexts;
const applicationId = process.env.APP_ID ?? 'com.example.expenseapproval';

const config: ExpoConfig = {
  name: en.CFBundleDisplayName,
  slug: 'expense-approval',
  scheme: 'expenseapproval',
  version,
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: { package: applicationId, allowBackup: false },
  web: { output: 'single', themeColor: colors.brand },
  locales: {
    en: { ios: en, android: { app_name: en.CFBundleDisplayName } },
    'zh-Hans': { ios: zh, android: { app_name: zh.CFBundleDisplayName } },
  },
  plugins: [
    'expo-router',
    'expo-secure-store',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    ['expo-notifications', { color: colors.brand }],
    ['expo-local-authentication', { faceIDPermission: en.NSFaceIDUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: en.NSCameraUsageDescription,
        photosPermission: en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
  experiments: { baseUrl: '/app' },
  extra: { apiUrl: process.env.API_URL ?? '' },
};

export default config;
