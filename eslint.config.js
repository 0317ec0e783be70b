import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { layerImports } from './scripts/lint/layers.js';
import { hermesRules, phoneImports, phoneSyntax } from './scripts/lint/phone.js';
import { restrictions } from './scripts/lint/restrictions.js';

const SOURCE = ['{apps,packages}/*/src/**/*.{ts,tsx}'];
const EXTENSIONS = ['.ts', '.tsx', '.js'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/coverage/', 'apps/mobile/{android,ios}/', 'data/']),
  { files: ['apps/mobile/**/*.{js,ts,tsx}'], extends: [expo] },
  { files: ['apps/web/src/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: imports.flatConfigs.recommended.plugins,
    settings: {
      react: { version: '19.2' },
      'import/extensions': EXTENSIONS,
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: EXTENSIONS }, typescript: false },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // The compiler finds these faults, and the rules would parse every library to find them again.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: SOURCE,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      // `async` with no `await` is how a synchronous throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      // Text is counted in code points.
      '@typescript-eslint/no-misused-spread': ['error', { allow: ['string'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    // Jest loads its configuration and its mocks with require().
    files: ['apps/mobile/{*,plugins/*}.js', 'apps/mobile/test/**/*.{js,ts,tsx}', '**/*.cjs'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps/mobile,packages/shared}/src/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: hermesRules,
  },
  restrictions('imports', [...layerImports, ...phoneImports]),
  restrictions('syntax', phoneSyntax),
);
