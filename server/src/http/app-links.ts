/** The files by which iOS and Android learn that this server's links belong to the company's phone app. */
import type { FastifyPluginAsync } from 'fastify';

export interface PhoneApp {
  /** The bundle identifier on iOS, and the package name on Android. */
  id: string;
  appleTeamId?: string;
  /** SHA-256, of each certificate that signs the Android app. */
  androidFingerprints?: string[];
}

export const appLinks: FastifyPluginAsync<{ phoneApp: PhoneApp }> = async (app, { phoneApp }) => {
  const { id, appleTeamId, androidFingerprints } = phoneApp;

  if (appleTeamId) {
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs: [`${appleTeamId}.${id}`], components: [{ '/': '/app/*' }] }] },
    }));
  }

  if (androidFingerprints) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: id, sha256_cert_fingerprints: androidFingerprints },
      },
    ]);
  }
};
