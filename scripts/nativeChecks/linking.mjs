import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { describe, test } from 'node:test';
import { runPackageScript } from '../runPackageScript.mjs';
import { listFiles, resolvePath, runAutolinking } from './projectFiles.mjs';

function listLinkedLibraries({ dependencies }, platform) {
  return Object.values(dependencies)
    .filter(library => library.platforms[platform])
    .map(library => library.name)
    .sort();
}

for (const platform of ['android', 'ios']) {
  describe(`Native libraries on ${platform}`, () => {
    test("are linked as React Native's own CLI would link them", async () => {
      const expected = JSON.parse(
        await runPackageScript('react-native/cli.js', [
          'config',
          '--platform',
          platform,
        ]),
      );
      const actual = await runAutolinking('react-native-config', platform);

      assert.deepEqual(
        listLinkedLibraries(actual, platform),
        listLinkedLibraries(expected, platform),
      );
    });

    test('are installed in one version each', async () => {
      const { duplicates } = await runAutolinking('verify', platform);

      assert.deepEqual(duplicates, []);
    });
  });
}

// Both platforms parse the same specifications, and Codegen's Android target
// writes into node_modules.
test("Codegen accepts the native libraries' specifications", async () => {
  const outputDirectory = 'build/codegen';
  rmSync(resolvePath(outputDirectory), { recursive: true, force: true });

  await runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', resolvePath()],
    ...['--targetPlatform', 'ios'],
    ...['--outputPath', resolvePath(outputDirectory)],
  ]);

  assert.notDeepEqual(listFiles(outputDirectory, '.h'), []);
});
