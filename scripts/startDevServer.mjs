// Starts Metro for phones and for the browser preview. Arguments other than
// --port are passed on to `expo start`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

const DEFAULT_PORT = '8081';
const POLL_INTERVAL_MS = 250;

const { port = DEFAULT_PORT } = parseArgs({
  options: { port: { type: 'string', short: 'p' } },
  strict: false,
}).values;
const previewUrl = `http://localhost:${port}/preview`;

async function isResponding() {
  try {
    await fetch(previewUrl);
    return true;
  } catch {
    return false;
  }
}

if (!/^\d+$/.test(port) || Number(port) < 1 || Number(port) > 65_535) {
  console.error(`--port: expected 1 to 65535, received "${port}"`);
  process.exit(1);
}
// Expo would offer another port, and the printed URL would then be wrong.
if (await isResponding()) {
  console.error(`Port ${port} is in use. Run: npm run dev -- --port N`);
  process.exit(1);
}

const hasDesktop =
  process.platform !== 'linux' ||
  Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);

const metro = spawn(
  process.execPath,
  [
    createRequire(import.meta.url).resolve('expo/bin/cli'),
    'start',
    ...process.argv.slice(2),
    '--port',
    port,
  ],
  {
    stdio: 'inherit',
    env: {
      // Nothing here needs Expo's servers.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(!hasDesktop && { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...process.env,
    },
  },
);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => metro.kill(signal));
}
void once(metro, 'exit').then(([exitCode]) => process.exit(exitCode ?? 0));

while (!(await isResponding())) {
  await sleep(POLL_INTERVAL_MS);
}
console.log(`\nBrowser preview: ${previewUrl}\n`);
