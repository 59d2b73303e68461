import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/src/test/**', 'integration/**', 'e2e/**'];

const DEV_CODE = { regex: '^@tern/dev|/dev/', message: 'Stand-ins are handed in by an entry point in dev/.' };
const SERVER_CODE = { regex: '^@tern/server', message: 'Share code through @tern/protocol.' };
const APP_CODE = { regex: '^@tern/mobile|^@/', message: 'Share code through @tern/protocol.' };
const NATIVE_ADAPTERS = { regex: 'adapters/native', message: 'Only mobile/index.ts imports the native adapters.' };
const UI_LIBRARIES = {
  regex: '^(react|expo|@react-|@expo/|@tanstack/react-|zustand$)',
  message: 'From services down, code runs without React, React Native and Expo.',
};
const TRANSPORTS = { regex: '^(express|socket\\.io)$', message: 'Services know neither Express nor Socket.IO.' };
const APP_RESTRICTIONS = [DEV_CODE, SERVER_CODE, NATIVE_ADAPTERS];

function banLayers(layerNames, { allowTypeImports = false } = {}) {
  const regex = `^(@/|(\\.\\./)+)(${layerNames.join('|')})/`;
  return { regex, allowTypeImports, message: 'Imports run one way; see docs/architecture.md.' };
}

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_ON_HERMES = [
  ...['Segmenter', 'PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'dev/.data']),
  javascript.configs.recommended,
  {
    plugins: { import: importPlugin, '@typescript-eslint': typescript.plugin },
    languageOptions: { globals: globals.node },
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  // Stand-ins implement asynchronous interfaces with synchronous code.
  { files: ['dev/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  { files: ['mobile/src/**/*.{ts,tsx}'], ignores: TEST_FILES, extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{mobile,protocol}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE }],
    },
  },

  restrictImports('protocol/**', [DEV_CODE, SERVER_CODE, APP_CODE]),
  restrictImports('server/**', [DEV_CODE, APP_CODE]),
  restrictImports('server/src/{routes,socket,middleware}/**', [DEV_CODE, APP_CODE, banLayers(['database'])]),
  restrictImports('server/src/{services,workers}/**', [
    DEV_CODE,
    APP_CODE,
    TRANSPORTS,
    banLayers(['routes', 'socket', 'middleware']),
  ]),
  restrictImports('server/src/{database,adapters}/**', [
    DEV_CODE,
    APP_CODE,
    TRANSPORTS,
    banLayers(['routes', 'socket', 'middleware', 'services']),
  ]),
  restrictImports('mobile/*.ts', [DEV_CODE, SERVER_CODE]),
  restrictImports('mobile/src/**', APP_RESTRICTIONS),
  restrictImports('mobile/src/{screens,components}/**', [
    ...APP_RESTRICTIONS,
    banLayers(['screens']),
    banLayers(['navigation', 'context', 'services', 'stores', 'database', 'adapters'], { allowTypeImports: true }),
  ]),
  restrictImports('mobile/src/{hooks,context}/**', [
    ...APP_RESTRICTIONS,
    banLayers(['screens']),
    banLayers(['navigation', 'components'], { allowTypeImports: true }),
  ]),
  restrictImports('mobile/src/services/**', [
    ...APP_RESTRICTIONS,
    UI_LIBRARIES,
    banLayers(['navigation', 'screens', 'components', 'hooks', 'context']),
  ]),
  restrictImports('mobile/src/{stores/**,database/**,utils/**}', [
    ...APP_RESTRICTIONS,
    UI_LIBRARIES,
    banLayers(['navigation', 'screens', 'components', 'hooks', 'context', 'services']),
  ]),
);
