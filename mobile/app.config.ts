// Lets this file import the app's TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';
import { appScheme } from './constants/app-scheme';
import { colors } from './constants/colors';
import { nativeTexts } from './i18n/native';

const { en, zh } = nativeTexts;
const markImage = './assets/images/mark.png';
const applicationId = process.env.APP_ID ?? 'com.example.expenseapproval';
const apiUrl = process.env.API_URL ?? '';
/** Phones hand an app the links of a host only if it serves HTTPS on the usual port. */
const linkHost = /^https:\/\/([^:/]+)(:443)?\/*$/i.exec(apiUrl)?.[1]?.toLowerCase();

/** expo-notifications declares remote push, which needs setting up with Apple. The app's are all local. */
const withoutPushEntitlement: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (edited) => {
    delete edited.modResults['aps-environment'];
    return edited;
  });

const config: ExpoConfig = {
  name: en.CFBundleDisplayName,
  slug: 'expense-approval',
  scheme: appScheme,
  version,
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: applicationId,
    allowBackup: false,
    // Declared by the template and by libraries, for what the app never does. Google Play questions both.
    blockedPermissions: ['android.permission.READ_MEDIA_IMAGES', 'android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/app/' }],
          },
        ]
      : undefined,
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
  extra: { apiUrl },
};

export default withoutPushEntitlement(config);
