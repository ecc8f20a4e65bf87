import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT, runPackageScript } from '../runPackageScript.mjs';

export const APPLICATION_ID = 'app.kinworth';

export function resolvePath(...segments) {
  return join(PROJECT_ROOT, ...segments);
}

export function readText(...segments) {
  return readFileSync(resolvePath(...segments), 'utf8');
}

/** Returns the paths, relative to `directory`, that end with `suffix`. */
export function listFiles(directory, suffix) {
  return readdirSync(resolvePath(directory), { recursive: true }).filter(path =>
    path.endsWith(suffix),
  );
}

export function getRegisteredComponentName() {
  return /registerComponent\('(\w+)'/.exec(readText('index.ts'))[1];
}

/** Runs the autolinking tool that Gradle and CocoaPods run. */
export async function runAutolinking(command, platform) {
  const parameters = [command, '--platform', platform, '--json'];
  return JSON.parse(await runPackageScript('expo/bin/autolinking', parameters));
}
