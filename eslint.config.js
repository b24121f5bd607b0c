const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  { ignores: ['server', 'dist', '.expo', 'src/services/api/generated'] },
  expoConfig,
  {
    rules: {
      // The type checker and the test runners report these.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['src/**'], rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  {
    files: ['src/screens/**', 'src/components/**', 'src/hooks/**', 'src/services/**', 'src/context/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@/screens/*', '../../*'],
              message: 'Code that two areas need belongs in components/shared or hooks.',
            },
          ],
        },
      ],
    },
  },
]);
