module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'dist/',
    'playwright-report/',
    'server/**/vendor/',
    'server/staticfiles/',
    '*.d.ts',
  ],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    // `void` marks a promise that is deliberately not awaited.
    'no-void': ['error', { allowAsStatement: true }],
    // Navigators and lists take render functions as props.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'TextDecoder'],
        'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }],
        'react-native/no-color-literals': 'error',
      },
    },
    { files: ['dev/**', 'server/**'], env: { browser: true } },
    { files: ['dev/**'], rules: { 'react-native/no-inline-styles': 'off' } },
  ],
};
