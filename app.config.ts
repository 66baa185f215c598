// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import path from 'node:path';

import { fileTypes, genericMimeType } from './lib/fileTypes';
import { colorsByScheme, fontFamily } from './lib/theme/tokens';
import { version } from './package.json';
import { withAsyncStorageLimit } from './plugins/withAsyncStorageLimit';

/** Both stores refuse an upload unless this is higher than in the previous one. */
const buildNumber = 1;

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
  if (variantName === 'production' && !process.env.EXPO_PUBLIC_WEATHER_CONTACT?.trim()) {
    throw new Error(
      'APP_VARIANT=production requires EXPO_PUBLIC_WEATHER_CONTACT: an email address or website ' +
        "for the User-Agent header, which MET Norway's terms require",
    );
  }
  return variant;
}

/** Android words its own prompts. */
const permissionPrompts = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Sunpitch uses your location to fill in the campsite’s coordinates and to find true north.',
    NSPhotoLibraryUsageDescription: 'Sunpitch adds the photos you choose to your camping diary.',
  },
  'zh-Hant': {
    NSLocationWhenInUseUsageDescription: 'Sunpitch 會用你的位置填入營地座標，並找出正北方。',
    NSPhotoLibraryUsageDescription: 'Sunpitch 會把你挑選的照片加進露營日記。',
  },
};

/** Added by the Android template or by a library's manifest, and unused. */
const blockedPermissions = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_WIFI_STATE',
  'CAMERA',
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
      ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: receivedMimeTypes } }],
    ],
    experiments: { reactCompiler: true },
  };
  return withAsyncStorageLimit(config, { sizeMb: 200 });
}
