import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import { defineConfig, includeIgnoreFile } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];

/** Imports run downward only: `files` may not reach any of `patterns`. */
function layer(files, patterns, message) {
  return {
    files: [files],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group: patterns, message }] }] },
  };
}

const above = (...folders) => folders.flatMap((name) => [`@/${name}`, `@/${name}/*`]);

export default defineConfig(
  includeIgnoreFile(fileURLToPath(new URL('.gitignore', import.meta.url))),
  { ignores: ['apps/mobile/migrations'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{js,cjs}', '**/*.device.test.{ts,tsx}'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    name: 'source',
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    name: 'typed',
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  { files: ['apps/mobile/src/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  layer(
    'packages/shared/src/**',
    ['node:*', 'react*', 'expo*', 'drizzle-orm*', '@nestjs/*'],
    'The shared rules hold no React, database or I/O.',
  ),
  layer('apps/api/src/core/**', ['**/modules/**', '**/cli/**'], 'The core knows no module.'),
  layer('apps/api/src/modules/**', ['**/cli/**'], 'A module knows nothing of the command line.'),
  layer(
    'apps/mobile/src/app/**',
    above('db', 'platform', 'api'),
    'A route only names a screen; the feature does the work.',
  ),
  layer('apps/mobile/src/features/**', above('app'), 'A feature knows no route file.'),
  layer(
    'apps/mobile/src/components/**',
    above('app', 'features', 'db', 'api'),
    'The UI kit knows no feature and no data.',
  ),
  layer(
    'apps/mobile/src/{api,db}/**',
    above('app', 'features', 'components'),
    'Data access knows no screen.',
  ),
  layer(
    'apps/mobile/src/{platform,theme}/**',
    above('app', 'features', 'components', 'db', 'api'),
    'Ports and the theme are the bottom layer.',
  ),
);
