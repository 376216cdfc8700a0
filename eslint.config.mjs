import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '*/test/**'];

function forbidImports(message, regex, options = {}) {
  return { regex, message, ...options };
}

const NO_DEV_CODE = forbidImports(
  'Product code must not import dev/ or test/.',
  '^(@stammweg/|(\\.\\./)+)(dev|test)(/|$)',
);
const NO_NATIVE_MODULES = forbidImports(
  'Only src/device/native imports native modules, and only index.ts imports src/device/native.',
  '/device/native|^(react-native-maps|@react-native-(community|async-storage)/.*|expo-(sqlite|secure-store|file-system|image-picker|image-manipulator|location|haptics|linking|crypto|document-picker|localization))$',
);
const NO_REACT = forbidImports(
  'Services, db and api must run under Node, without React.',
  '^(react|react-native|expo|zustand|@tanstack/.*|@react-navigation/.*)$|/(app|components|hooks|store)/',
);
const NO_SERVICES = forbidImports('Reach services through hooks.', '/(services|db|api)/', {
  allowTypeImports: true,
});
const NO_STORAGE = forbidImports('Hooks and stores call services.', '/(db|api)/', { allowTypeImports: true });
const NO_SCREENS = forbidImports('Only the app root imports screens.', '(\\.\\./)+app/');
const NO_HOOKS = forbidImports('Components receive data as props.', '/(hooks|store)/', {
  allowTypeImports: true,
});
const NO_EXPRESS = forbidImports('Only controllers know HTTP.', '^express$|controller$');

function restrictLayer(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, '**/*.{js,cjs,mjs}', ...ignores],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [NO_DEV_CODE, ...patterns] }],
    },
  };
}

/** An area of frontend/app may import only the areas before it, which rules out cycles. */
const APP_AREAS = [
  'permissions',
  'shared',
  'account',
  'documents',
  'map',
  'media',
  'exchange',
  'felling',
  'transport',
  'harvest',
  'orders',
  'dispatch',
  'home',
];

function restrictArea(area, index) {
  const noLaterAreas = forbidImports(
    `${area} may import only the areas before it in APP_AREAS. Move the code to app/shared.`,
    `^(\\.\\./)+(${APP_AREAS.slice(index).join('|')})/`,
  );
  return restrictLayer([`frontend/app/${area}/**`], [NO_NATIVE_MODULES, NO_SERVICES, noLaterAreas]);
}

const HERMES_MESSAGE = 'Hermes does not implement this.';

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/.data',
    '**/test-results',
    'frontend/android',
    'frontend/ios',
  ]),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      eqeqeq: 'error',
      // The type checker and the test runners resolve imports, and these rules would parse every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  // A Playwright fixture calls a parameter named `use`, which is not React's hook.
  { files: ['test/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['backend/**', 'dev/**', 'test/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['frontend/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/][object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
  restrictLayer(
    ['domain/**'],
    [forbidImports('The domain does no I/O.', '^(node:|react|expo|knex|express|@stammweg/)')],
  ),
  restrictLayer(['frontend/**'], [NO_NATIVE_MODULES]),
  restrictLayer(['frontend/*.ts', 'frontend/src/device/native/**'], []),
  restrictLayer(['frontend/app/**'], [NO_NATIVE_MODULES, NO_SERVICES]),
  ...APP_AREAS.map(restrictArea),
  restrictLayer(['frontend/src/components/**'], [NO_NATIVE_MODULES, NO_SERVICES, NO_HOOKS, NO_SCREENS]),
  restrictLayer(['frontend/src/{hooks,store}/**'], [NO_NATIVE_MODULES, NO_STORAGE, NO_SCREENS]),
  restrictLayer(['frontend/src/{services,db,api}/**'], [NO_NATIVE_MODULES, NO_REACT]),
  restrictLayer(['backend/**/*.ts'], []),
  restrictLayer(
    ['backend/src/**/*controller.ts'],
    [forbidImports('Controllers call services.', '^knex$|repository$', { allowTypeImports: true })],
  ),
  restrictLayer(['backend/src/**/*service.ts'], [NO_EXPRESS]),
  restrictLayer(
    ['backend/src/**/*repository.ts'],
    [NO_EXPRESS, forbidImports('Repositories do not call services.', 'service$')],
  ),
]);
