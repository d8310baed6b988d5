const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const STATEFUL_LAYERS = ['screens', 'hooks', 'store', 'services'];

const DEV_IMPORTS = {
  regex: '^\\.+/(.*/)?(dev|__tests__)/',
  message: 'Only dev/ and tests import dev/ and __tests__/.',
};
const SERVER_IMPORTS = {
  regex: '^(\\.+/)+functions/(?!domain/)|^firebase-(admin|functions)',
  message: 'The app imports only functions/domain/ from the server.',
};
const IO_IMPORTS = {
  regex: '^(@?firebase(/|$)|@react-native-async-storage/)',
  message: 'Only services/ and config/ import Firebase and AsyncStorage.',
};
const ZOD_RESOLVER_IMPORTS = {
  regex: '^@hookform/resolvers/zod$',
  message: 'Use standardSchemaResolver. zodResolver bundles a second copy of zod.',
};

function forbidDirectories(directories) {
  return {
    regex: `^(\\.\\./)+(${directories.join('|')})/`,
    message: 'Imports run one way: screens, hooks, store, services, domain. Components take props.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function restrictAppImports(directory, ...patterns) {
  return restrictImports([`${directory}/**`], SERVER_IMPORTS, ZOD_RESOLVER_IMPORTS, ...patterns);
}

const IMPORT_BOUNDARIES = [
  restrictImports(['App.js', 'index.js'], SERVER_IMPORTS, IO_IMPORTS),
  restrictAppImports('config'),
  restrictAppImports('contexts', IO_IMPORTS, forbidDirectories(['screens'])),
  restrictAppImports('{navigation,screens}', IO_IMPORTS, forbidDirectories(['store', 'services'])),
  restrictAppImports('hooks', IO_IMPORTS, forbidDirectories(['screens'])),
  restrictAppImports('store', IO_IMPORTS, forbidDirectories(['screens', 'components', 'hooks'])),
  restrictAppImports('services', forbidDirectories(['screens', 'components', 'hooks', 'store'])),
  restrictAppImports(
    '{components,constants,utils}',
    IO_IMPORTS,
    forbidDirectories(STATEFUL_LAYERS),
    {
      regex: '^react-redux$',
      message: 'Only hooks read the store. Components take props.',
    },
  ),
  restrictImports(['functions/**']),
  restrictImports(['functions/domain/**'], {
    regex: '^(?!zod$|\\./)',
    message: 'The app and the server share functions/domain/, so it imports only zod and itself.',
  }),
];

const HERMES_MESSAGE = 'Hermes lacks it, although Node and Chromium have it.';
const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
];

const PHONE_RULES = {
  'no-restricted-properties': [
    'error',
    ...APIS_MISSING_FROM_HERMES.map((api) => ({ ...api, message: HERMES_MESSAGE })),
  ],
  'no-restricted-globals': [
    'error',
    ...['crypto', 'document', 'localStorage'].map((name) => ({
      name,
      message: 'Hermes lacks it.',
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "Property[key.name='fontWeight']:not([value.value='normal'])",
      message: 'Use a family from FONTS. With fontWeight, Android falls back to the system font.',
    },
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'The app has no web branch. Pass a stand-in from dev/ instead.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'android/', 'ios/', 'coverage/']),
  expoConfig,
  {
    rules: {
      // fast-check and Papa Parse document their default export as the way to use them.
      'import/no-named-as-default-member': 'off',
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  IMPORT_BOUNDARIES,
  {
    files: ['**/*.js'],
    ignores: ['__tests__/**', 'dev/**', 'functions/!(domain)/**', 'functions/*.js'],
    rules: PHONE_RULES,
  },
  {
    files: [
      '**/*.mjs',
      '**/*.config.js',
      'plugins/**',
      'functions/**',
      '__tests__/**',
      'dev/benchmark/**',
    ],
    languageOptions: { globals: globals.node },
    // These rules protect the variables that Metro inlines, and Metro does not bundle these files.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['dev/benchmark/app/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['__tests__/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*'] }],
      'jest/no-disabled-tests': 'error',
    },
  },
]);
