const { require: requireTypeScript } = require('tsx/cjs/api');
const path = require('node:path');

module.exports = async ({ rootDir }) => {
  const root = path.join(rootDir, '..');
  const { spawnTestServer } = requireTypeScript(
    './server/tests/support/remote.ts',
    path.join(root, 'package.json'),
  );
  const { stop, ...addresses } = await spawnTestServer(root);
  process.env.TEST_SERVER = JSON.stringify(addresses);
  globalThis.stopTestServer = stop;
};
