import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const FEATURE_NAMES = readdirSync(new URL('src/features', import.meta.url));
const FEATURE_INDEX = 'features/[^/]+$';
const FEATURE_DEPENDENCIES = ['domain', 'platform', 'assets', 'api', 'stores', 'shared', FEATURE_INDEX];

/** The paths under src/, as regular expressions, that each directory may import besides its own. */
const ALLOWED_IMPORTS = {
  domain: [],
  platform: ['domain'],
  api: ['domain'],
  stores: ['domain', 'platform'],
  shared: ['domain', 'platform', 'assets'],
  app: FEATURE_DEPENDENCIES,
  ...Object.fromEntries(FEATURE_NAMES.map((name) => [`features/${name}`, FEATURE_DEPENDENCIES])),
};

const PARENT_RESTRICTION = { regex: '^\\.\\./', message: 'Import from another directory with the @/ prefix.' };

const DEVELOPMENT_RESTRICTION = {
  regex: '^(@|\\.\\./)(dev|e2e|server|tests)/',
  message: 'src/ must not import dev/, e2e/, server/ or tests/.',
};

const DOMAIN_RESTRICTION = {
  regex: '^(@?react|@tanstack|@notifee|i18next|zustand)',
  message: 'src/domain is pure TypeScript and must not import UI or platform libraries.',
};

function createBoundaryConfig([directory, allowedImports]) {
  const boundary = {
    regex: `^@/(?!(${[directory, ...allowedImports].join('|')})(/|$))`,
    message: `This import crosses a boundary of src/${directory}. See docs/architecture.md.`,
  };
  const patterns = [
    PARENT_RESTRICTION,
    DEVELOPMENT_RESTRICTION,
    boundary,
    ...(directory === 'domain' ? [DOMAIN_RESTRICTION] : []),
  ];
  return { files: [`src/${directory}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig([
  globalIgnores(['android', 'ios', 'server', 'vendor', 'build', '.cache', 'coverage', 'src/api/schema.d.ts']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,mts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['{src,dev,scripts}/**/*.{ts,mts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_RESTRICTION] }],
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(createBoundaryConfig),
]);
