import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';

import packageJson from '@/package.json';

import { REPOSITORY_ROOT, runExpo } from './run-expo';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'cachet-sign-prebuild-'));

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readPlist(name: string): Record<string, unknown> {
  return z.looseObject({}).parse(plist.parse(readProjectFile(`ios/CachetSign/${name}`)));
}

function readAppManifest() {
  return readAndroidManifestAsync(path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'));
}

function readMainActivity(): string {
  return readFileSync(AndroidConfig.Paths.getProjectFilePath(projectDirectory, 'MainActivity'), 'utf8');
}

/** Gradle merges these into the app's manifest. */
function readLibraryManifests() {
  const libraryDirectories = [
    ...Object.keys(packageJson.dependencies).map((name) => `node_modules/${name}`),
    ...readdirSync(path.join(projectDirectory, 'modules')).map((name) => `modules/${name}`),
  ];
  return Promise.all(
    libraryDirectories
      .map((directory) => path.join(projectDirectory, directory, 'android/src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => readAndroidManifestAsync(manifestPath)),
  );
}

async function listMergedPermissions(): Promise<string[]> {
  const manifests = [await readAppManifest(), ...(await readLibraryManifests())];
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

async function listIntentData(actionName: string) {
  const filters = getMainActivityOrThrow(await readAppManifest())['intent-filter'] ?? [];
  return filters
    .filter(({ action }) =>
      action?.some(({ $ }) => $['android:name'] === `android.intent.action.${actionName}`),
    )
    .flatMap(({ data }) => data ?? [])
    .map(({ $ }) => $);
}

beforeAll(() => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('the iOS project', () => {
  it('selects the PIV application over NFC', () => {
    expect(
      readPlist('Info.plist')['com.apple.developer.nfc.readersession.iso7816.select-identifiers'],
    ).toEqual(['A00000030800001000', 'A000000308000010000100']);
  });

  it('has only the NFC tag and smart-card entitlements', () => {
    expect(readPlist('CachetSign.entitlements')).toEqual({
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
      'com.apple.security.smartcard': true,
    });
  });

  it('opens a copy of a PDF from another app', () => {
    expect(readPlist('Info.plist')).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['com.adobe.pdf'] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  it('opens cachetsign links', () => {
    expect(readPlist('Info.plist')).toHaveProperty('CFBundleURLTypes.0.CFBundleURLSchemes.0', 'cachetsign');
  });

  it('has a usage description only for what the app uses', () => {
    const keys = Object.keys(readPlist('Info.plist')).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NFCReaderUsageDescription',
      'NSFaceIDUsageDescription',
      // The development build finds Metro with this. A build phase removes it from a release.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('excludes documents from backups', () => {
    expect(readProjectFile('ios/CachetSign/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  it('targets iPhone and iPad', () => {
    expect(readProjectFile('ios/CachetSign.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  it('rotates to landscape', () => {
    expect(readPlist('Info.plist').UISupportedInterfaceOrientations).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
  });
});

describe('the Android project', () => {
  it('requests only the permissions that the app uses', async () => {
    expect(await listMergedPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      // expo-screen-capture registers a callback that needs this as soon as it loads.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'NFC',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it.each(['android.hardware.nfc', 'android.hardware.usb.host'])('declares %s as optional', async (name) => {
    const { manifest } = await readAppManifest();

    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': name, 'android:required': 'false' },
    });
  });

  it('opens a PDF from another app', async () => {
    expect(await listIntentData('VIEW')).toContainEqual({
      'android:scheme': 'content',
      'android:mimeType': 'application/pdf',
    });
  });

  it('opens cachetsign links', async () => {
    expect(await listIntentData('VIEW')).toContainEqual({ 'android:scheme': 'cachetsign' });
  });

  it.each(['SEND', 'SEND_MULTIPLE'])('receives PDFs through %s', async (actionName) => {
    expect(await listIntentData(actionName)).toContainEqual({ 'android:mimeType': 'application/pdf' });
  });

  it('discards a replayed intent before the modules read it', () => {
    expect(readMainActivity()).toMatch(/FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*super\.onCreate\(/s);
  });

  it('retains an intent that arrives before JavaScript runs', () => {
    expect(readMainActivity()).toMatch(/fun onNewIntent\(.*\s+setIntent\(intent\)/);
  });

  it('excludes its data from backups and device transfers', async () => {
    expect(getMainApplicationOrThrow(await readAppManifest()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('raises the size limit of AsyncStorage', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
  });

  it('rotates with the device', async () => {
    expect(getMainActivityOrThrow(await readAppManifest()).$['android:screenOrientation']).toBe(
      'unspecified',
    );
  });
});
