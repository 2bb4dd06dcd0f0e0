import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** The directories of `src/`, top layer first. A layer imports only from itself and below. */
const LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['hooks'],
  ['workflows'],
  ['services'],
  ['db'],
  ['catalog'],
  ['theme', 'locales', 'config', 'sql'],
  ['domain'],
];

const DEVELOPMENT_CODE = {
  regex: '^[./]+/(dev|test|scripts)/',
  message: 'Shipped code must not import from dev/, test/ or scripts/.',
};
const SERVER_CODE = { regex: '^[./]+/server/', message: 'The app must not import from server/.' };
const UI_LIBRARIES = {
  regex: '^(react|expo|@expo|@react-|nativewind|zustand|@tanstack)',
  message: 'This layer must not depend on React or Expo.',
};
const DATA_ACCESS = {
  regex: '^@/(db|catalog|services|sql)/',
  allowTypeImports: true,
  message: 'Screens and components access data through hooks/.',
};

const EXTRA_RESTRICTIONS = {
  screens: [DATA_ACCESS],
  navigation: [DATA_ACCESS],
  components: [DATA_ACCESS],
  workflows: [UI_LIBRARIES],
  db: [UI_LIBRARIES],
  catalog: [UI_LIBRARIES],
  sql: [UI_LIBRARIES],
  domain: [UI_LIBRARIES],
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports(directory, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const higherLayers = higherDirectories.map((higherDirectory) => ({
    regex: `^(@|[./]*\\.\\.)/${higherDirectory}/`,
    message: `${directory}/ is below ${higherDirectory}/ and must not import from it.`,
  }));
  return restrictImports(
    [`src/${directory}/**`],
    [DEVELOPMENT_CODE, SERVER_CODE, ...higherLayers, ...(EXTRA_RESTRICTIONS[directory] ?? [])],
  );
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // A string passed to a function is a key or a route name, not text.
          callees: { exclude: ['.*'] },
          'jsx-attributes': {
            include: ['.*[lL]abel', '(sub)?title', 'placeholder', 'message', 'description', 'hint'],
          },
        },
      ],
    },
  },
  LAYERS.flatMap((layer, index) => layer.map((name) => restrictLayerImports(name, index))),
  restrictImports(['index.ts', 'App.tsx'], [DEVELOPMENT_CODE, SERVER_CODE]),
  restrictImports(
    ['server/**'],
    [
      DEVELOPMENT_CODE,
      { regex: '^(@|[./]+/src)/(?!domain/)', message: 'server/ imports only domain/ from src/.' },
    ],
  ),
  {
    files: ['test/**', '**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
