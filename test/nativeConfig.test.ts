import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const repositoryRoot = path.dirname(__dirname);

function runExpoConfig(type, environment, projectRoot = repositoryRoot) {
  return spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'],
    {
      cwd: projectRoot,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...environment },
    },
  );
}

function getAttributes(elements, name = 'android:name') {
  return elements.map((element) => element.$[name]);
}

const purposeStringKeys = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

describe('the production build', () => {
  let config, manifest, infoPlist;

  beforeAll(() => {
    const environment = {
      APP_VARIANT: 'production',
      EXPO_PUBLIC_WEATHER_CONTACT: 'owner@example.com',
    };
    config = JSON.parse(runExpoConfig('introspect', environment).stdout);
    manifest = config._internal.modResults.android.manifest.manifest;
    infoPlist = config._internal.modResults.ios.infoPlist;
  });

  function getPermissions(isRemoved) {
    const elements = manifest['uses-permission'].filter(
      (element) => (element.$['tools:node'] === 'remove') === isRemoved,
    );
    return getAttributes(elements).map((name) => name.replace('android.permission.', ''));
  }

  it('gives both platforms the same build number', () => {
    expect(infoPlist.CFBundleVersion).toBe(String(config.android.versionCode));
  });

  it('requests only the Android permissions in use', () => {
    expect(getPermissions(false).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it.each([
    'ACTIVITY_RECOGNITION',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'ACCESS_BACKGROUND_LOCATION',
  ])('keeps a library from adding %s', (permission) => {
    expect(getPermissions(true)).toContain(permission);
  });

  it('declares only the iOS permissions in use', () => {
    // expo-dev-launcher's build phase removes its local network prompt from a release build.
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(new Set(keys)).toEqual(
      new Set([...purposeStringKeys, 'NSLocalNetworkUsageDescription']),
    );
  });

  it.each(purposeStringKeys)('words %s in both languages', (key) => {
    expect(config.locales.en.ios[key]).toBe(infoPlist[key]);
    expect(config.locales['zh-Hant'].ios[key]).toMatch(/\p{Script=Han}/u);
  });

  it('does not block the camera permission of expo-image-picker', () => {
    expect(getPermissions(true)).not.toContain('CAMERA');
  });

  it('adopts the iOS scene life cycle', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  it('includes the records in an iPhone’s backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('keeps data out of Android’s cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('raises Android’s AsyncStorage limit to at least 100 MB', () => {
    const { value } = config._internal.modResults.android.gradleProperties.find(
      ({ key }) => key === 'AsyncStorage_db_size_in_MB',
    );

    expect(Number(value)).toBeGreaterThanOrEqual(100);
  });

  it.each(['VIEW', 'SEND'])('receives a plan file through Android’s %s action', (action) => {
    const mimeTypes = manifest.application[0].activity[0]['intent-filter']
      .filter((filter) => getAttributes(filter.action).includes(`android.intent.action.${action}`))
      .flatMap((filter) => getAttributes(filter.data, 'android:mimeType'));

    expect(mimeTypes).toEqual(
      expect.arrayContaining(['application/octet-stream', 'application/json']),
    );
  });

  it.each(['campplan', 'campbackup'])('owns the .%s type on iOS', (extension) => {
    const { UTTypeIdentifier } = infoPlist.UTExportedTypeDeclarations.find((declaration) =>
      declaration.UTTypeTagSpecification['public.filename-extension'].includes(extension),
    );

    expect(infoPlist.CFBundleDocumentTypes).toContainEqual(
      expect.objectContaining({ LSHandlerRank: 'Owner', LSItemContentTypes: [UTTypeIdentifier] }),
    );
  });

  it('receives a copy of an opened file on iOS', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  it('embeds the four font weights', () => {
    expect(infoPlist.UIAppFonts).toHaveLength(4);
  });
});

it.each(['production', 'preview'])(
  'refuses to configure %s without a weather contact',
  (variant) => {
    const environment = { APP_VARIANT: variant, EXPO_PUBLIC_WEATHER_CONTACT: '' };

    const { status, stderr } = runExpoConfig('public', environment);

    expect(status).not.toBe(0);
    expect(stderr).toContain('requires EXPO_PUBLIC_WEATHER_CONTACT');
  },
);

it('configures the development variant without a weather contact', () => {
  const environment = { APP_VARIANT: 'development', EXPO_PUBLIC_WEATHER_CONTACT: '' };

  expect(runExpoConfig('public', environment).status).toBe(0);
});

it.each(['.', 'dev'])('resolves the icons from the project root "%s"', (directory) => {
  const projectRoot = path.join(repositoryRoot, directory);

  const { icon, android } = JSON.parse(runExpoConfig('public', {}, projectRoot).stdout);

  const { foregroundImage, monochromeImage } = android.adaptiveIcon;
  for (const imagePath of [icon, foregroundImage, monochromeImage]) {
    expect(existsSync(path.join(projectRoot, imagePath))).toBe(true);
  }
});
