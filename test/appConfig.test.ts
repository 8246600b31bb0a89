import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { AndroidConfig } from 'expo/config-plugins';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { EXPO_CLI } from '@scripts/expo';
import devPackage from '../dev/package.json';
import packageLock from '../package-lock.json';
import rootPackage from '../package.json';

const ROOT = path.join(__dirname, '..');

/** Returns the native files that `expo prebuild` would write, by platform. */
async function introspectConfig(projectRoot: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'config', '--type', 'introspect', '--json'],
    { cwd: projectRoot, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(stdout)._internal.modResults;
}

/** Returns the permissions that Gradle merges from the manifests of npm packages. */
async function readLibraryPermissions(): Promise<string[]> {
  const manifestPaths = Object.keys(packageLock.packages)
    .map((packagePath) => path.join(ROOT, packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return manifests.flatMap(AndroidConfig.Permissions.getPermissions);
}

describe.each([
  ['release', ROOT],
  ['dev', path.join(ROOT, 'dev')],
])('the native config of the %s entry point', (_name, projectRoot) => {
  let android;
  let ios;

  beforeAll(async () => {
    ({ android, ios } = await introspectConfig(projectRoot));
  });

  it('adopts the iOS scene life cycle', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
  });

  it('requests only the Android permissions in docs/privacy.md', async () => {
    const declared = AndroidConfig.Permissions.getPermissions(android.manifest);
    const blocked = android.manifest.manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] === 'remove')
      .map((permission) => permission.$['android:name']);
    const merged = uniq([...declared, ...(await readLibraryPermissions())]);

    expect(difference(merged, blocked).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it('disables Android backup', () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it("replaces expo-secure-store's rules for Android device transfer", () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
    expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });
});

describe('dev/package.json', () => {
  function hasNativeCode(packageName: string): boolean {
    const fileNames = readdirSync(path.join(ROOT, 'node_modules', packageName));
    return fileNames.some(
      (name) => name === 'android' || name === 'ios' || name.endsWith('.podspec'),
    );
  }

  it('lists every native dependency of the root, so that a dev build links it', () => {
    const nativeDependencies = Object.keys(rootPackage.dependencies).filter(hasNativeCode);
    expect(nativeDependencies).toContain('expo-notifications');
    expect(difference(nativeDependencies, Object.keys(devPackage.dependencies))).toEqual([]);
  });
});
