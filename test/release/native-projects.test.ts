import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { REPOSITORY_ROOT } from '@stammweg/dev/launcher/environment';
import { runExpoCommand } from '@stammweg/dev/launcher/expo-cli';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'stammweg-prebuild-'));
let projectDirectory: string;

/** Generates the native projects in a copy of `frontend`, because prebuild edits package.json. */
async function generateProjects(hubUrl: string) {
  const directory = mkdtempSync(path.join(temporaryDirectory, 'frontend-'));
  cpSync(path.join(REPOSITORY_ROOT, 'frontend'), directory, {
    recursive: true,
    filter: (source) => !['android', 'ios', 'dist', '.env'].includes(path.basename(source)),
  });
  await runExpoCommand(directory, ['prebuild', '--no-install'], { EXPO_PUBLIC_HUB_URL: hubUrl });
  return directory;
}

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(async () => {
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(temporaryDirectory, 'node_modules'),
    'junction',
  );
  projectDirectory = await generateProjects('https://hub.release.example');
});
afterAll(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

test('prebuild without a hub URL is refused', async () => {
  await expect(generateProjects('')).rejects.toThrow('EXPO_PUBLIC_HUB_URL is not set');
});

describe('the Android project', () => {
  const { Manifest } = AndroidConfig;
  let manifest: AndroidConfig.Manifest.AndroidManifest;

  beforeAll(async () => {
    const manifestFile = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
    manifest = await Manifest.readAndroidManifestAsync(manifestFile);
  });

  test('asks for the camera and the foreground location, and for nothing else that prompts', () => {
    const permissionNames = manifest.manifest['uses-permission']!.filter(
      ({ $ }) => $['tools:node'] !== 'remove',
    ).map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('stays out of backups and device transfers', () => {
    expect(Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('forbids cleartext traffic', () => {
    expect(Manifest.getMainApplicationOrThrow(manifest).$['android:usesCleartextTraffic']).toBe('false');
  });

  test('has a Google Maps key entry although no key is set', () => {
    expect(Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY')).toBeTruthy();
  });

  test('does not lock the orientation', () => {
    expect(Manifest.getMainActivityOrThrow(manifest).$['android:screenOrientation']).toBe('unspecified');
  });
});

describe('the iOS project', () => {
  const PERMISSION_KEYS = ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'];
  const LINKED_API_KEYS = ['NSMotionUsageDescription', 'NSPhotoLibraryUsageDescription'];
  const readInfoPlist = () => plist.parse(readProjectFile('ios/Stammweg/Info.plist'));

  test('has usage descriptions only for the requested permissions and the linked APIs', () => {
    const permissionKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    expect(permissionKeys.sort()).toEqual([...PERMISSION_KEYS, ...LINKED_API_KEYS]);
  });

  test.each(PERMISSION_KEYS)('has %s in English and German', (key) => {
    expect(readInfoPlist()[key]).toMatch(/^Stammweg uses/);
    expect(readProjectFile('ios/Stammweg/Supporting/de.lproj/InfoPlist.strings')).toMatch(
      new RegExp(`${key}"? = "Stammweg nutzt`),
    );
  });

  test.each(LINKED_API_KEYS)('states in English and German that the API of %s is unused', (key) => {
    expect(readInfoPlist()[key]).toMatch(/^Stammweg does not use/);
    expect(readProjectFile('ios/Stammweg/Supporting/de.lproj/InfoPlist.strings')).toMatch(
      new RegExp(`${key}"? = "Stammweg nutzt .+ nicht`),
    );
  });

  test('declares the scene delegate that the iOS 27 SDK requires', () => {
    expect(readInfoPlist().UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
      },
    });
  });

  test('excludes the documents directory from backups', () => {
    expect(readProjectFile('ios/Stammweg/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test('forbids cleartext traffic', () => {
    expect(readInfoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('runs on an iPad in split view and in all four orientations', () => {
    const infoPlist = readInfoPlist();

    expect(infoPlist.UIRequiresFullScreen).toBe(false);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});
