import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** App layers, lowest first. A layer imports only from itself and from lower layers. */
const APP_LAYERS = [
  'domain',
  'theme',
  'locale',
  'services',
  'state',
  'hooks',
  'components',
  'features',
  'screens',
  'navigation',
];
const TOOLING_MODULES = ['@dev/*', '@scripts/*', '@tests/*', '**/dev/*'];
const FRAMEWORK_MODULES = ['react', 'react-*', '@react-*', 'expo', 'expo-*', 'node:*', 'axios'];

function restrictImports(files, group, message) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

function restrictLayerImports(layer, index) {
  const higherLayers = APP_LAYERS.slice(index + 1).map((name) => `~/${name}/*`);
  const frameworks = layer === 'domain' ? FRAMEWORK_MODULES : [];
  return restrictImports(
    [`src/${layer}/**`],
    [...higherLayers, ...frameworks, ...TOOLING_MODULES, '@server/*', '../*'],
    `src/${layer} imports only from lower layers and contracts/, through an alias.`,
  );
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'dev/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', 'src/locale/**', 'src/domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/theme.',
        },
        {
          selector: ':matches(Literal, JSXText)[value=/[ぁ-ヶ一-龠]/]',
          message: 'User-facing text belongs in src/locale.',
        },
      ],
    },
  },
  restrictImports(
    ['index.ts', 'src/*.{ts,tsx}'],
    [...TOOLING_MODULES, '@server/*'],
    'The production app imports no tooling and no server code.',
  ),
  restrictImports(
    ['server/**', 'contracts/**'],
    [...TOOLING_MODULES, '~/*'],
    'The server and the app share only contracts/.',
  ),
  APP_LAYERS.map(restrictLayerImports),
);
