// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import path from 'node:path';

import { fileTypes, genericMimeType } from './lib/fileTypes';
import { colorsByScheme, fontFamily } from './lib/theme/tokens';
import { version } from './package.json';
import { withAsyncStorageLimit } from './plugins/withAsyncStorageLimit';
import { withLaunchIntentReset } from './plugins/withLaunchIntentReset';

/** Both stores refuse an upload unless this is higher than in the previous one. */
const buildNumber = 2;

/** Each variant has its own identifier and scheme, so all three can be installed side by side. */
const variants = {
  development: { name: 'Sunpitch Dev', identifier: 'app.sunpitch.dev', scheme: 'sunpitch-dev' },
  preview: { name: 'Sunpitch Beta', identifier: 'app.sunpitch.beta', scheme: 'sunpitch-beta' },
  production: { name: 'Sunpitch', identifier: 'app.sunpitch', scheme: 'sunpitch' },
};

function getVariant() {
  const variantName = process.env.APP_VARIANT || 'development';
  const variant = Object.entries(variants).find(([name]) => name === variantName)?.[1];
  if (!variant) {
    const names = Object.keys(variants).join(', ');
    throw new Error(`APP_VARIANT is "${variantName}"; expected one of ${names}`);
  }
  if (variant !== variants.development && !process.env.EXPO_PUBLIC_WEATHER_CONTACT?.trim()) {
    throw new Error(
      `APP_VARIANT=${variantName} requires EXPO_PUBLIC_WEATHER_CONTACT: an email address or ` +
        "website for the User-Agent header, which MET Norway's terms require",
    );
  }
  return variant;
}

/** App Store Connect requires one for each protected API that is linked. Android has its own text. */
const permissionPrompts = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Sunpitch uses your location to fill in the site’s coordinates and to find true north.',
    NSPhotoLibraryUsageDescription:
      'Sunpitch adds the pictures you choose to your camping diary, or under a plan to trace.',
    NSPhotoLibraryAddUsageDescription: 'Sunpitch saves the picture of your plan to your photos.',
    NSCameraUsageDescription:
      'Sunpitch uses the camera to photograph the campground’s map for you to trace.',
    NSMotionUsageDescription:
      'Sunpitch uses the phone’s tilt to measure how high the ridges around your site rise.',
  },
  'zh-Hant': {
    NSLocationWhenInUseUsageDescription: 'Sunpitch 會用你的位置填入營地座標，並找出正北方。',
    NSPhotoLibraryUsageDescription: 'Sunpitch 會把你挑選的照片加進日記，或當作配置圖的底圖。',
    NSPhotoLibraryAddUsageDescription: 'Sunpitch 會把配置圖的圖片儲存到你的相簿。',
    NSCameraUsageDescription: 'Sunpitch 會用相機拍下營地平面圖，讓你照著描出營位。',
    NSMotionUsageDescription: 'Sunpitch 會用手機的傾斜角度，測量營位周圍的稜線有多高。',
  },
};

/** Added by the Android template or by a library's manifest, and unused. */
const blockedPermissions = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_WIFI_STATE',
  // expo-sensors needs it to count steps, but not to read the accelerometer.
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const fontDefinitions = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((style) => ({
  path: require.resolve(`@expo-google-fonts/figtree/${style}/Figtree_${style}.ttf`),
  weight: parseInt(style, 10),
}));

const documentTypes = [
  { ...fileTypes.planFile, description: 'Sunpitch plan' },
  { ...fileTypes.backup, description: 'Sunpitch backup' },
];

// Android's content URIs need not contain the file name, so only the MIME type can be matched.
const receivedMimeTypes = [genericMimeType, 'application/json'];

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const variant = getVariant();

  /** `projectRoot` is the repository's root or dev/. */
  function getAssetPath(fileName: string) {
    return path.relative(projectRoot, path.join(__dirname, 'assets', fileName));
  }

  const config: ExpoConfig = {
    name: variant.name,
    slug: 'sunpitch',
    scheme: variant.scheme,
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    locales: Object.fromEntries(
      Object.entries(permissionPrompts).map(([locale, prompts]) => [locale, { ios: prompts }]),
    ),
    ios: {
      bundleIdentifier: variant.identifier,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...permissionPrompts.en,
        // iCloud always backs up the photo files. Without their records, they would be orphans.
        RCTAsyncStorageExcludeFromBackup: false,
        LSSupportsOpeningDocumentsInPlace: false,
        UTExportedTypeDeclarations: documentTypes.map(({ uti, description, extension }) => ({
          UTTypeIdentifier: uti,
          UTTypeDescription: description,
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: { 'public.filename-extension': [extension] },
        })),
        CFBundleDocumentTypes: documentTypes.map(({ uti, description }) => ({
          CFBundleTypeName: description,
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [uti],
        })),
      },
    },
    android: {
      package: variant.identifier,
      versionCode: buildNumber,
      allowBackup: false,
      blockedPermissions,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon-monochrome.png'),
        backgroundColor: colorsByScheme.light.primary,
      },
      intentFilters: [
        {
          action: 'VIEW',
          category: ['DEFAULT'],
          data: receivedMimeTypes.map((mimeType) => ({ scheme: 'content', mimeType })),
        },
      ],
    },
    plugins: [
      // iOS 27 asserts at launch unless the app adopts the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-dev-client', { addGeneratedScheme: variant === variants.development }],
      [
        'expo-font',
        {
          ios: { fonts: fontDefinitions.map((definition) => definition.path) },
          android: { fonts: [{ fontFamily, fontDefinitions }] },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 160,
          backgroundColor: colorsByScheme.light.background,
          dark: { backgroundColor: colorsByScheme.dark.background },
        },
      ],
      ['expo-localization', { supportedLocales: { ios: Object.keys(permissionPrompts) } }],
      [
        'expo-image-picker',
        {
          cameraPermission: permissionPrompts.en.NSCameraUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: permissionPrompts.en.NSMotionUsageDescription,
        },
      ],
      ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: receivedMimeTypes } }],
    ],
    experiments: { reactCompiler: true },
  };
  return withAsyncStorageLimit(withLaunchIntentReset(config), { sizeMb: 200 });
}
