import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];

/** In the app, a layer imports only from the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'utils', 'constants'];

const NO_SERVER = { regex: '^@junkyard/server|/server/', message: 'Share it through contract/.' };
const NO_APP = { regex: '^@junkyard/mobile|/mobile/', message: 'Share it through contract/.' };
const NO_WHOLE_ZOD = {
  regex: '^zod',
  message: 'Import @junkyard/contract/zod, which holds only what the app uses.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const layerRules = APP_LAYERS.map((layer, index) =>
  restrictImports(
    [`mobile/${layer}/**`],
    [
      NO_SERVER,
      NO_WHOLE_ZOD,
      { regex: '^\\.\\./', message: 'Use the @/ alias, so that the layer shows.' },
      { regex: '^@expo/vector-icons$', message: 'It bundles every icon font. Use Glyph.' },
      ...APP_LAYERS.slice(0, index).map((above) => ({
        regex: `^@/${above}/`,
        message: `Imports run one way: ${APP_LAYERS.join(', ')}.`,
      })),
    ],
  ),
);

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'test-results/', 'mobile/expo-env.d.ts'] },
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: TESTS,
    extends: [tseslint.configs.recommended],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['server/**'], [NO_APP]),
  {
    ...restrictImports(['contract/**'], [NO_APP, NO_SERVER, NO_WHOLE_ZOD]),
    ignores: ['**/zod.ts'],
  },
  { ...restrictImports(['mobile/**'], [NO_SERVER]), ignores: TESTS },
  ...layerRules,
  {
    files: ['mobile/**/*.{ts,tsx}', 'contract/src/**'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Node has these and Hermes does not, so tests alone would never catch them.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
          message: 'Hermes has only Intl.Collator, NumberFormat and DateTimeFormat.',
        },
        {
          selector: 'MemberExpression[object.name="crypto"]',
          message: 'Hermes has no global crypto. Use expo-crypto.',
        },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
          message: 'Not every Hermes release has it.',
        },
      ],
    },
  },
);
