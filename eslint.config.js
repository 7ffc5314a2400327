// Lint rules, including the direction in which imports may run between layers.
const js = require('@eslint/js');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP_SOURCE = './mobile/src';
const prefixAppPaths = (names) => names.map((name) => `${APP_SOURCE}/${name}`);
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'theme'];

// In each zone, files under `target` must not import files under `from`.
const IMPORT_ZONES = [
  { target: './common', from: ['./mobile', './server', './dev', './test', './bench'] },
  { target: './mobile', from: ['./server', './dev', './test', './bench'] },
  { target: './server', from: ['./mobile', './dev', './test', './bench'] },
  { target: './server/lib', from: ['./server/routes', './server/middleware'] },
  {
    target: `${APP_SOURCE}/lib`,
    from: prefixAppPaths([...UI_LAYERS, 'store', 'services', 'i18n']),
  },
  { target: `${APP_SOURCE}/store`, from: prefixAppPaths([...UI_LAYERS, 'services']) },
  { target: `${APP_SOURCE}/services`, from: prefixAppPaths([...UI_LAYERS, 'store']) },
  {
    target: prefixAppPaths(['components', 'hooks']),
    from: prefixAppPaths(['screens', 'navigation']),
  },
  { target: prefixAppPaths(UI_LAYERS), from: `${APP_SOURCE}/services` },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report']),
  js.configs.recommended,
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '{.ci,bench,common,dev,server,test}/**', 'mobile/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['common/**', 'mobile/src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)([-/]|$)|^express$' }] },
      ],
    },
  },
]);
