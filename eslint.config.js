const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'dev/public/', 'utils/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // TypeScript checks these, and the rules parse every imported package to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['dev/**', '__tests__/**', 'e2e/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@expo/vector-icons',
              message: 'Import MaterialCommunityIcons by path; the index bundles every icon font.',
            },
            {
              name: '@expo-google-fonts/inter',
              message: 'Import one weight by path; the index bundles every weight.',
            },
          ],
          patterns: [{ group: ['@/dev/*'], message: 'Production code must not import dev/.' }],
        },
      ],
    },
  },
  { files: ['__tests__/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  // The dev entry point loads each platform's modules on demand.
  {
    files: ['dev/index.tsx', 'dev/preview/launch.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright reads a fixture's dependencies from its first parameter, even when there are none.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
