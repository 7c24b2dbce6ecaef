import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

export default defineConfig([
  { ignores: ['**/dist', '**/.expo', 'mobile/generated', 'data', '**/test-results', 'scripts/basemap/cache'] },
  { files: ['mobile/**'], extends: [expo], settings: { 'import/ignore': ['node_modules'] } },
  {
    ignores: ['mobile/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // The type checker resolves imports, with the aliases and platform twins.
      'import/no-unresolved': 'off',
    },
  },
  { files: ['mobile/**/*.test.*', 'mobile/jest.*'], languageOptions: { globals: globals.jest } },
]);
