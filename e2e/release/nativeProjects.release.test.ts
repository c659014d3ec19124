import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '@salname/dataset/node/paths';

// A copy inside the repository resolves its packages and leaves any existing native projects alone.
const projectDirectory = mkdtempSync(path.join(REPOSITORY_ROOT, 'frontend/.prebuild-'));
const environment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets/icons', 'assets/sounds']) {
    cpSync(path.join(REPOSITORY_ROOT, 'frontend', name), path.join(projectDirectory, name), { recursive: true });
  }
  execFileSync('expo', ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...environment, GOOGLE_MAPS_API_KEY: 'maps-key' },
  });
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

test.each(['', 'http://api.salname.example'])('a release build stops when the API URL is "%s"', (apiUrl) => {
  const { status, stderr } = spawnSync('expo', ['export', '--platform', 'ios'], {
    cwd: projectDirectory,
    env: { ...environment, NODE_ENV: undefined, EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toContain('A release build needs EXPO_PUBLIC_API_URL');
});

describe('Android', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  test('requests only the permissions that the app uses', () => {
    const permissions = Array.from(readManifest().matchAll(/android\.permission\.(\w+)"\/>/g), (match) => match[1]);
    expect(permissions).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE']);
  });

  test('allows no cleartext traffic', () => {
    expect(readManifest()).not.toContain('usesCleartextTraffic="true"');
  });

  test('receives the Google Maps key', () => {
    expect(readManifest()).toContain('"com.google.android.geo.API_KEY" android:value="maps-key"');
  });

  test('requests no push token at launch', () => {
    expect(readManifest()).toContain('"firebase_messaging_auto_init_enabled" android:value="false"');
  });

  test('has a monochrome adaptive icon', () => {
    expect(readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readProjectFile('ios/Salname/Info.plist');

  test('asks only for location while in use', () => {
    expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test.each([
    ['tr', 'konumunuz bir kez okunur'],
    ['en', 'location is read once'],
  ])('explains the location request in %s', (language, expectedText) => {
    expect(readProjectFile(`ios/Salname/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(expectedText);
  });

  test('allows HTTPS only', () => {
    expect(readInfoPlist()).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('supports tablets', () => {
    expect(readProjectFile('ios/Salname.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test('declares no tracking in its privacy manifest', () => {
    expect(readProjectFile('ios/Salname/PrivacyInfo.xcprivacy')).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });
});

test.each(['ios/Salname', 'android/app/src/main/res/raw'])('the alert sound is in %s', (directory) => {
  expect(existsSync(path.join(projectDirectory, directory, 'salname_alert.wav'))).toBe(true);
});
