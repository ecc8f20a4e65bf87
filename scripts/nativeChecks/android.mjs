import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join, parse } from 'node:path';
import { describe, test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import {
  APPLICATION_ID,
  getRegisteredComponentName,
  listFiles,
  readText,
  resolvePath,
  runAutolinking,
} from './projectFiles.mjs';

const SOURCE_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/res`;
const MANIFEST_PATH = resolvePath(SOURCE_DIRECTORY, 'AndroidManifest.xml');

function readXml(path) {
  return configPlugins.XML.readXMLAsync({ path });
}

async function readPermissions(manifestPath) {
  const { manifest } = await readXml(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

async function listLibraryManifestPaths() {
  const { dependencies } = await runAutolinking(
    'react-native-config',
    'android',
  );
  const { modules } = await runAutolinking('resolve', 'android');
  return [
    ...Object.values(dependencies).map(library => library.platforms.android),
    ...modules.flatMap(module => module.projects),
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(path => existsSync(path));
}

/** Returns references such as `@drawable/logo` and `@color/accent`. */
async function listDefinedResources(path) {
  const { dir, name } = parse(path);
  const [type] = dir.split('-');
  const { resources } = await readXml(resolvePath(RESOURCE_DIRECTORY, path));
  if (type !== 'values') {
    return [`@${type}/${name}`];
  }
  return Object.entries(resources).flatMap(([tag, elements]) =>
    elements.map(element => `@${tag}/${element.$.name}`),
  );
}

describe('Android', () => {
  test(`has the application id ${APPLICATION_ID}`, () => {
    assert.ok(
      readText('android/app/build.gradle').includes(
        `applicationId "${APPLICATION_ID}"`,
      ),
    );
  });

  test('starts the component that index.ts registers', () => {
    assert.ok(
      readText(SOURCE_DIRECTORY, 'java/app/kinworth/MainActivity.kt').includes(
        `getMainComponentName(): String = "${getRegisteredComponentName()}"`,
      ),
    );
  });

  test('has only the expected permissions, those of libraries included', async () => {
    const manifestPaths = [
      MANIFEST_PATH,
      ...(await listLibraryManifestPaths()),
    ];
    const permissions = (
      await Promise.all(manifestPaths.map(readPermissions))
    ).flat();
    const names = new Set(permissions.map(({ name }) => name));
    permissions
      .filter(({ isRemoved }) => isRemoved)
      .forEach(({ name }) => names.delete(name));

    assert.deepEqual([...names].sort(), [
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  test('turns cloud backup off', async () => {
    const { manifest } = await readXml(MANIFEST_PATH);

    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  });

  test('excludes its files and databases from device transfer', async () => {
    const { manifest } = await readXml(MANIFEST_PATH);
    const reference = manifest.application[0].$['android:dataExtractionRules'];
    const rules = await readXml(
      resolvePath(RESOURCE_DIRECTORY, `${reference.slice(1)}.xml`),
    );
    const [{ exclude }] = rules['data-extraction-rules']['device-transfer'];

    assert.deepEqual(
      exclude.map(element => element.$.domain),
      ['root', 'file', 'database', 'sharedpref', 'external'],
    );
  });

  test('defines every resource that it references', async () => {
    const paths = listFiles(RESOURCE_DIRECTORY, '.xml');
    const defined = (await Promise.all(paths.map(listDefinedResources))).flat();
    const missing = listFiles(SOURCE_DIRECTORY, '.xml')
      .flatMap(
        path => readText(SOURCE_DIRECTORY, path).match(/@\w+\/[\w.]+/g) ?? [],
      )
      // AppCompat defines the resources whose names start with abc_.
      .filter(
        reference =>
          !defined.includes(reference) && !reference.includes('/abc_'),
      );

    assert.deepEqual(missing, []);
  });
});
