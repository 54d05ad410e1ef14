import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/__tests__/**', 'mobile/jest/**'];

/** For each product directory, the other top-level directories that it may import. */
const ALLOWED_IMPORTS = {
  core: [],
  client: ['core'],
  server: ['core'],
  mobile: ['client', 'core'],
  dashboard: ['client', 'core'],
  extension: ['client', 'core'],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test', 'benchmarks'];

function restrictImports([directory, allowedDirectories]) {
  const forbiddenDirectories = DIRECTORIES.filter(
    (other) => other !== directory && !allowedDirectories.includes(other),
  );
  const zone = { target: directory, from: forbiddenDirectories };
  return {
    files: [`${directory}/**/*.{js,jsx}`],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: [zone] }],
    },
  };
}

export default [
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'mobile/android/',
      'mobile/ios/',
      'mobile/targets/safari/assets/',
      'test-results/',
    ],
  },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx}'],
    plugins: { 'import-x': importX, react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: globals['shared-node-browser'],
    },
    settings: {
      react: { version: 'detect' },
      'import-x/resolver-next': [importX.createNodeResolver({ extensions: ['.js', '.jsx'] })],
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react/no-danger': 'error',
    },
  },
  {
    files: ['{client,mobile,dashboard,extension,dev/mobile}/**/*.{js,jsx}'],
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [
      '{server,dev,test,benchmarks}/**',
      '**/*.config.js',
      'mobile/plugins/**',
      'extension/build.js',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dashboard,extension,dev/mobile,dev/screenshots,test/e2e}/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.webextensions } },
  },
  {
    files: ['mobile/**/__tests__/**', 'mobile/jest/**', 'test/mobile/**'],
    languageOptions: { globals: globals.jest },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(restrictImports),
];
