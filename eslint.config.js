const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A feature may import only the features of an earlier layer. */
const featureLayers = [
  ['settings'],
  ['gear', 'gazetteer'],
  ['plan'],
  ['layoutCheck'],
  ['sun', 'weather', 'checklist'],
  ['scene', 'suggestion'],
  ['starter', 'palette', 'itemControls'],
  ['editor', 'diary', 'shareImage', 'tutorial', 'group'],
  ['sunTool', 'weatherTool', 'traceTool', 'planFile', 'backup'],
  ['hereNow', 'suggestionTool'],
];

const testFiles = ['test/**', '**/__tests__/**'];
const toolingDirectories = ['./dev', './test', './bench'];

const layerZones = [
  { target: './lib', from: ['./services', './hooks', './components', './features', './app'] },
  { target: './services', from: ['./hooks', './components', './features', './app'] },
  { target: ['./components', './hooks'], from: ['./features', './app'] },
  { target: './features', from: './app' },
  {
    target: ['./index.ts', './app', './features', './components', './hooks', './services', './lib'],
    from: toolingDirectories,
  },
  {
    target: './features/editor',
    from: ['./features/sun', './features/weather', './features/suggestion'],
    message: 'The editor reaches these features only through an EditorTool.',
  },
  ...featureLayers.flatMap((layer, layerIndex) =>
    layer.map((feature) => ({
      target: `./features/${feature}`,
      from: './features',
      except: [feature, ...featureLayers.slice(0, layerIndex).flat()].map((name) => `./${name}`),
    })),
  ),
];

const barrelImports = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon by path.' },
  { name: 'date-fns', allowTypeImports: true, message: 'Import each function by path.' },
  { name: 'date-fns/locale', message: 'Import each locale by path.' },
];

const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this API.' }));

const liveRegionSyntax = {
  selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
  message: 'iOS has no live regions. Use useAnnouncement or useChangeAnnouncement.',
};

const itemNamePattern = '/^(tent|tarp|shade|table|chair|car|zone|custom|firePit)$/';
const kindComparisonSyntax = {
  selector: `BinaryExpression[operator=/^[!=]==$/][right.value=${itemNamePattern}]:matches(${[
    'left.name',
    'left.property.name',
    'left.expression.property.name',
  ].map((path) => `[${path}=/^(kind|variant)$/]`)})`,
  message: 'Read getItemTraits. Only lib/items compares kind and variant names.',
};

function restrictImports(pattern) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: barrelImports, patterns: [pattern] },
    ],
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/android', '**/ios', 'screenshots', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': ['error', liveRegionSyntax],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,features,components,hooks,services}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: restrictImports({
      group: ['~/features/*/*'],
      message: "Import another feature through its index.ts, and this feature's files relatively.",
    }),
  },
  {
    files: ['features/*/{model,util}/**/*.ts', 'lib/**/*.ts'],
    ignores: testFiles,
    rules: restrictImports({
      regex: '^(react|@react|expo|nativewind|~/(components|hooks)/|~/features/[^/]+$)',
      message: 'Pure modules import only other pure modules, by file path.',
    }),
  },
  {
    files: ['{app,features,components,hooks,services,lib}/**/*.{ts,tsx}'],
    ignores: [...testFiles, 'lib/items/**'],
    rules: { 'no-restricted-syntax': ['error', liveRegionSyntax, kindComparisonSyntax] },
  },
  { files: ['**/*.js', ...testFiles], languageOptions: { globals: globals.node } },
  {
    files: testFiles,
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': 'off' },
  },
]);
