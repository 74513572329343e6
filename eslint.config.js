import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

/** Forbids `directory` to import from the top-level directories that `forbidden` matches. */
function restrictImports(directory, forbidden, packagePatterns = []) {
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbidden.join('|')})`,
      message: `${directory}/ may not import this directory (docs/architecture.md).`,
    },
    ...packagePatterns.map(regex => ({ regex, message: `Not available to ${directory}/.` })),
  ];
  return {
    files: [`${directory}/**`],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const toolingDirectories = ['dev/', 'test/', 'bench/', 'scripts/'];
const missingInHermes = { message: 'Hermes does not implement this.' };

export default defineConfig(
  { ignores: ['out/', 'android/', 'ios/', 'vendor/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['{backend,bench,dev,domain,map,region,scripts,src}/**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: testFiles,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // Identifiers, such as color and route names, and punctuation.
          words: { exclude: ['[a-z][\\w.-]*', '[^A-Za-z]+'] },
          callees: { exclude: ['t', 'navigate', 'push', 'replace', 'popTo'] },
          'jsx-attributes': {
            include: ['.*[lL]abel', 'title', 'message', 'description', 'placeholder', '.*[hH]int'],
          },
        },
      ],
    },
  },
  {
    files: ['{src,domain,region}/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
        ...['structuredClone', 'TextDecoder', 'crypto', 'Buffer', 'document', 'window'].map(
          name => ({ name, ...missingInHermes }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', ...missingInHermes },
        { object: 'Object', property: 'groupBy', ...missingInHermes },
        { object: 'Map', property: 'groupBy', ...missingInHermes },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(property => ({
          object: 'Intl',
          property,
          ...missingInHermes,
        })),
      ],
    },
  },
  restrictImports(
    'domain',
    ['src/', 'backend/', 'map/', 'region/', ...toolingDirectories],
    ['^react', '^node:'],
  ),
  restrictImports('region', ['src/', 'backend/', 'map/', ...toolingDirectories], ['^node:']),
  restrictImports('src', ['backend/', 'map/(page|build)/', ...toolingDirectories], ['^node:']),
  restrictImports('map', ['src/', 'backend/', ...toolingDirectories]),
  restrictImports('backend', ['src/', 'map/', ...toolingDirectories]),
);
