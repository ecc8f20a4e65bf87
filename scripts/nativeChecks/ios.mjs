import assert from 'node:assert/strict';
import { accessSync, constants, existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { describe, test } from 'node:test';
import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import {
  APPLICATION_ID,
  getRegisteredComponentName,
  listFiles,
  readText,
  resolvePath,
} from './projectFiles.mjs';

const SOURCE_DIRECTORY = 'ios/Kinworth';
const ASSET_CATALOG = `${SOURCE_DIRECTORY}/Images.xcassets`;
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/fontawesome6/fonts';

const { getPbxproj, unquote } = configPlugins.IOSConfig.XcodeUtils;
const { objects } = getPbxproj(resolvePath()).hash.project;

const readPlist = fileName =>
  plist.default.parse(readText(SOURCE_DIRECTORY, fileName));

/** The parser stores each object's comment as a string beside it. */
function listObjects(type) {
  return Object.values(objects[type]).filter(
    value => typeof value === 'object',
  );
}

/** Returns the absolute paths of the files in a build phase. */
function listPhaseFiles(phaseType) {
  const [phase] = listObjects(phaseType);
  return phase.files.map(({ value: buildFileId }) => {
    const { fileRef } = objects.PBXBuildFile[buildFileId];
    const group = listObjects('PBXGroup').find(({ children }) =>
      children.some(child => child.value === fileRef),
    );
    return resolvePath(
      'ios',
      unquote(group.path ?? ''),
      unquote(objects.PBXFileReference[fileRef].path),
    );
  });
}

/** Returns the value of a build setting for Debug and for Release. */
function listSettingValues(name) {
  return listObjects('XCBuildConfiguration')
    .map(({ buildSettings }) => buildSettings[name])
    .filter(value => value !== undefined);
}

describe('iOS', () => {
  test(`has the bundle identifier ${APPLICATION_ID}`, () => {
    assert.deepEqual(listSettingValues('PRODUCT_BUNDLE_IDENTIFIER'), [
      APPLICATION_ID,
      APPLICATION_ID,
    ]);
  });

  test('has the version of package.json', () => {
    const { version } = JSON.parse(readText('package.json'));

    assert.deepEqual(listSettingValues('MARKETING_VERSION'), [
      version,
      version,
    ]);
  });

  test('starts the component that index.ts registers', () => {
    assert.ok(
      readText(SOURCE_DIRECTORY, 'AppDelegate.swift').includes(
        `reactNativeFactoryModuleName: String { "${getRegisteredComponentName()}" }`,
      ),
    );
  });

  test('compiles every Swift file', () => {
    assert.deepEqual(
      listPhaseFiles('PBXSourcesBuildPhase').sort(),
      listFiles(SOURCE_DIRECTORY, '.swift')
        .map(path => resolvePath(SOURCE_DIRECTORY, path))
        .sort(),
    );
  });

  test('copies only resources that exist', () => {
    const resources = listPhaseFiles('PBXResourcesBuildPhase');

    assert.deepEqual(
      resources.filter(path => !existsSync(path)),
      [],
    );
  });

  test('copies and registers every text font', () => {
    const resources = listPhaseFiles('PBXResourcesBuildPhase');
    const { UIAppFonts } = readPlist('Info.plist');

    for (const fileName of listFiles('assets/fonts', '.ttf')) {
      assert.ok(
        resources.includes(resolvePath('assets/fonts', fileName)),
        `${fileName} is not a resource`,
      );
      assert.ok(
        UIAppFonts.includes(fileName),
        `${fileName} is not in UIAppFonts`,
      );
    }
  });

  test('registers only fonts that exist', () => {
    const fonts = ['assets/fonts', ICON_FONT_DIRECTORY].flatMap(directory =>
      listFiles(directory, '.ttf'),
    );

    assert.deepEqual(
      readPlist('Info.plist').UIAppFonts.filter(name => !fonts.includes(name)),
      [],
    );
  });

  test('has every image that its asset catalog names', () => {
    const imagePaths = listFiles(ASSET_CATALOG, 'Contents.json').flatMap(
      path => {
        const { images = [] } = JSON.parse(readText(ASSET_CATALOG, path));
        return images
          .filter(image => image.filename)
          .map(image =>
            resolvePath(ASSET_CATALOG, dirname(path), image.filename),
          );
      },
    );

    assert.deepEqual(
      imagePaths.filter(path => !existsSync(path)),
      [],
    );
  });

  test('has a launch screen that parses', async () => {
    const path = resolvePath(
      SOURCE_DIRECTORY,
      `${readPlist('Info.plist').UILaunchStoryboardName}.storyboard`,
    );
    const { document } = await configPlugins.XML.readXMLAsync({ path });

    assert.equal(document.$.launchScreen, 'YES');
  });

  test('can execute its build scripts', () => {
    for (const fileName of listFiles('ios/scripts', '.sh')) {
      assert.doesNotThrow(() =>
        accessSync(resolvePath('ios/scripts', fileName), constants.X_OK),
      );
    }
  });

  test('has only the expected purpose strings', () => {
    const keys = Object.keys(readPlist('Info.plist'));

    // The app never asks for photos, but react-native-share links that API, and
    // App Store Connect rejects an upload that has no purpose string for it.
    assert.deepEqual(
      keys.filter(key => key.endsWith('UsageDescription')),
      ['NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription'],
    );
  });

  test('declares no tracking', () => {
    assert.equal(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
  });
});
