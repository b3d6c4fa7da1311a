// Lets this file import the app's TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { colors } from './constants/colors';
import { nativeTexts } from './i18n/native';

const { en, zh } = nativeTexts;
const markImage = './assets/images/mark.png';
const applicationId = process.env.APP_ID ?? 'com.example.expenseapproval';

const config: ExpoConfig = {
  name: en.CFBundleDisplayName,
  slug: 'expense-approval',
  scheme: 'expenseapproval',
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: markImage, monochromeImage: markImage, backgroundColor: colors.brand },
  },
  web: { output: 'single', themeColor: colors.brand },
  locales: {
    en: { ios: en, android: { app_name: en.CFBundleDisplayName } },
    'zh-Hans': { ios: zh, android: { app_name: zh.CFBundleDisplayName } },
  },
  plugins: [
    // Without scenes, an app built with Xcode 27 does not launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-secure-store',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    ['expo-notifications', { color: colors.brand, icon: './assets/images/notification.png' }],
    ['expo-splash-screen', { image: markImage, imageWidth: 220, backgroundColor: colors.brand }],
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
  experiments: {
    reactCompiler: true,
    // Set by scripts/export-web.ts alone: a phone's links have no base.
    baseUrl: process.env.WEB_BASE_PATH,
  },
  extra: { apiUrl: process.env.API_URL ?? '' },
};

export default config;
