const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

// A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ['./navigation'],
  ['./screens'],
  ['./components'],
  ['./hooks'],
  ['./services', './stores'],
  ['./constants', './styles', './utils'],
];
const APP_DIRECTORIES = LAYERS.flat();
const APP_FILES = ['App.js', 'index.js', ...APP_DIRECTORIES.map((path) => `${path.slice(2)}/**`)];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: LAYERS.slice(index + 1).flat(),
  from: layer,
  except: ['./navigationRef.js'],
  message: 'Imports run one way: navigation, screens, components, hooks, services and stores.',
}));

const IMPORT_ZONES = [
  ...layerZones,
  {
    target: ['./App.js', './index.js', ...APP_DIRECTORIES],
    from: ['./dev', './test'],
    message: 'The release must build without dev/ and test/.',
  },
];

const NO_WEB_BRANCH = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Hand a stand-in to App from dev/ instead of branching on the web platform.',
};
const NO_STYLE_LITERALS = [
  {
    selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
    message: 'Use a colour from styles/.',
  },
  {
    selector: "ObjectExpression > Property[key.name='fontSize'] > Literal.value",
    message: 'Use a text variant from styles/.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'dist/',
    'coverage/',
    '**/.expo/',
    'dev/.data/',
    'playwright-report/',
    'test-results/',
    'services/api/schema.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      // React Native renders text as is, so there are no HTML entities to escape.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: APP_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-syntax': ['error', NO_WEB_BRANCH, ...NO_STYLE_LITERALS],
    },
  },
  {
    files: APP_FILES,
    ignores: ['index.js', 'services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/device', '**/device/*'], message: 'Use useServices().' }] },
      ],
    },
  },
  { files: ['styles/**'], rules: { 'no-restricted-syntax': ['error', NO_WEB_BRANCH] } },
  {
    files: ['*.config.js', 'dev/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
  },
]);
