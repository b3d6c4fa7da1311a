import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/cli/settings';
import { appLinks } from '../../src/http/app-links';

const fingerprint = Array(32).fill('0A').join(':');
const settingsOf = (variables) => readSettings({ data: 'data' }, variables);

async function serve(variables) {
  const app = Fastify().register(appLinks, { phoneApp: settingsOf(variables).phoneApp! });
  onTestFinished(() => app.close());
  return (name: string) => app.inject(`/.well-known/${name}`);
}

test('each platform is told of the phone app, as JSON, once its identifier is given', async () => {
  const forApple = await serve({ APP_ID: 'com.acme.expenses', APPLE_TEAM_ID: 'A1B2C3D4E5' });
  const association = await forApple('apple-app-site-association');
  expect(association.headers['content-type']).toMatch(/^application\/json/);
  expect(association.json().applinks.details).toEqual([
    { appIDs: ['A1B2C3D4E5.com.acme.expenses'], components: [{ '/': '/app/*' }] },
  ]);
  expect((await forApple('assetlinks.json')).statusCode).toBe(404);

  const forAndroid = await serve({
    APP_ID: 'com.acme.expenses',
    ANDROID_CERT_SHA256: `${fingerprint.toLowerCase()}, ${'1b'.repeat(32)}`,
  });
  expect((await forAndroid('assetlinks.json')).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.acme.expenses',
        sha256_cert_fingerprints: [fingerprint, Array(32).fill('1B').join(':')],
      },
    },
  ]);
  expect((await forAndroid('apple-app-site-association')).statusCode).toBe(404);
});

test.each([
  [{ APPLE_TEAM_ID: 'A1B2C3D4E5' }, 'APP_ID must'],
  [{ APP_ID: 'expenses', ANDROID_CERT_SHA256: fingerprint }, 'APP_ID must'],
  [{ APP_ID: 'com.acme.expenses', APPLE_TEAM_ID: 'Acme Ltd' }, 'APPLE_TEAM_ID must'],
  [
    { APP_ID: 'com.acme.expenses', ANDROID_CERT_SHA256: fingerprint.slice(0, 59) },
    'ANDROID_CERT_SHA256 must',
  ],
])('%o is refused', (variables, message) => {
  expect(() => settingsOf(variables)).toThrow(message);
});

test('an APP_ID that a host sets for its own ends is ignored', () => {
  expect(settingsOf({ APP_ID: '1234' }).phoneApp).toBeUndefined();
});
