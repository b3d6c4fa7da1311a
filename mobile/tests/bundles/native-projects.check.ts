import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expo, mobile } from './tools';

let folder: string;

// In a copy, since prebuild may edit package.json and would replace a developer's own native projects.
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'expense-approval-prebuild-'));
  for (const name of ['package.json', 'app.config.ts', 'assets', 'constants', 'i18n'])
    await cp(join(mobile, name), join(folder, name), { recursive: true });
  await symlink(join(mobile, '../node_modules'), join(folder, 'node_modules'));
  const env = { API_URL: 'https://expenses.example.com', APP_ID: 'com.example.expenses', CI: '1' };
  await expo(['prebuild', '--no-install'], env, folder);
});

afterAll(() => rm(folder, { recursive: true, force: true }));

const iosFile = (name: string) => readFile(join(folder, 'ios/ExpenseApproval', name), 'utf8');
const iosSettings = async (name: string) => plist.parse(await iosFile(name));

async function androidManifest() {
  const path = join(folder, 'android/app/src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
}

test('the iOS app starts in a scene, as iOS 27 requires', async () => {
  const { UISceneConfigurations } = (await iosSettings('Info.plist')).UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
  const delegate = await iosFile('AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('UIWindow(frame:');
});

test('the iOS app gives a reason for each permission, in Chinese too, and asks for no others', async () => {
  const reasons = Object.keys(await iosSettings('Info.plist')).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  expect(reasons.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  const chinese = await iosFile('Supporting/zh-Hans.lproj/InfoPlist.strings');
  for (const key of reasons) expect(chinese).toMatch(new RegExp(`${key}"? = "\\p{Script=Han}`, 'u'));
});

test('the iOS app takes its server’s links and its own scheme, and is not entitled to remote push', async () => {
  expect({ ...(await iosSettings('ExpenseApproval.entitlements')) }).toEqual({
    'com.apple.developer.associated-domains': ['applinks:expenses.example.com'],
  });
  const { CFBundleURLTypes } = await iosSettings('Info.plist');
  expect(CFBundleURLTypes[0].CFBundleURLSchemes).toContain('expenseapproval');
});

test('the Android app refuses the permissions that its libraries declare and it does not use', async () => {
  const permissions = (await androidManifest())['uses-permission']!.map(({ $ }) => $);
  const named = (removed: boolean) =>
    permissions
      .filter((permission) => (permission['tools:node'] === 'remove') === removed)
      .map((permission) => permission['android:name'].replace('android.permission.', ''));
  expect(named(true)).toEqual(['READ_MEDIA_IMAGES', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  // The camera's and notifications' are merged in from their libraries. Android 9's camera needs the storage ones.
  expect(named(false)).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the Android app takes its server’s links and its own scheme, and is kept out of backups', async () => {
  const [application] = (await androidManifest()).application!;
  expect(application.$['android:allowBackup']).toBe('false');
  const links = application.activity![0]['intent-filter']!.filter(({ data }) => data);
  expect(links).toMatchObject([
    { data: [{ $: { 'android:scheme': 'expenseapproval' } }] },
    {
      $: { 'android:autoVerify': 'true' },
      data: [
        {
          $: {
            'android:scheme': 'https',
            'android:host': 'expenses.example.com',
            'android:pathPrefix': '/app/',
          },
        },
      ],
    },
  ]);
});
