/** Runs the demo and Expo's development server, both reachable from a phone on the same network. */
import { networkInterfaces } from 'node:os';
import { once } from 'node:events';
import { spawn } from 'node:child_process';
import mobile from '../mobile/package.json';
import { runProgram } from './run-program';

const port = '8080';
const host =
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
if (!host) throw new Error('This computer is on no network, so a phone cannot reach it.');

const demo = spawn(process.execPath, ['dist/cli.js', 'demo', '--host', host, '--port', port], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
const ended = once(demo, 'exit');
demo.stdout.pipe(process.stdout);
// The demo's first words on standard output are its address, once it is listening.
await Promise.race([once(demo.stdout, 'data'), ended]);
if (demo.exitCode !== null) process.exit(demo.exitCode);

const sdk = /\d+/.exec(mobile.dependencies.expo)?.[0];
console.log(
  `\nThis app needs Expo Go for SDK ${sdk}, or a development build. The stores may offer another Expo Go.\n` +
    'To get this one, see https://docs.expo.dev/troubleshooting/expo-go-version-mismatch/\n',
);

try {
  process.exitCode = await runProgram(
    process.execPath,
    ['../node_modules/expo/bin/cli', 'start', ...process.argv.slice(2)],
    {
      cwd: 'mobile',
      env: {
        ...process.env,
        API_URL: `http://${host}:${port}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
} finally {
  demo.kill();
  await ended;
}
