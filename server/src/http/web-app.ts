import { extname, relative, resolve } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { notFound } from '../services/refusal';

const self = "'self'";
const localData = [self, 'blob:', 'data:'];

/** Without helmet's upgrade-insecure-requests, which would break the app over plain HTTP on a LAN. */
const directives = {
  defaultSrc: [self],
  scriptSrc: [self],
  // React Native for Web writes its styles into the page.
  styleSrc: [self, "'unsafe-inline'"],
  imgSrc: localData,
  connectSrc: localData,
  fontSrc: [self, 'data:'],
  frameSrc: [self, 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: [self],
  frameAncestors: ["'none'"],
};

const contentHash = /[.-][0-9a-f]{32}[.@]/;

/** Serves the app's web build under /app/. */
export const webApp: FastifyPluginAsync<{ folder: string }> = async (app, { folder }) => {
  const root = resolve(folder);
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    xFrameOptions: { action: 'deny' },
    // TLS and its pinning are the proxy's. Browsers log errors about the other two over plain HTTP.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  await app.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    // These come from size and time, which two releases of the page can share. Unhashed files are all small.
    etag: false,
    lastModified: false,
    dotfiles: 'ignore',
    setHeaders(response, path) {
      const lasting = contentHash.test(relative(root, path));
      response.setHeader('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });

  for (const path of ['/', '/app']) app.get(path, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw notFound();
    // The app's own routes have no extension. A missing script must not be answered with the page.
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
};
