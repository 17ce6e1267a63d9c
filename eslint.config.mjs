import { defineConfig, globalIgnores } from 'eslint/config'
import expo from 'eslint-config-expo/flat.js'
import prettier from 'eslint-plugin-prettier/recommended'
import importSort from 'eslint-plugin-simple-import-sort'

const forbid = (message, ...group) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [{ group, message, allowTypeImports: true }] },
  ],
})
const upperLayers = ['@/app/**', '@/components/**', '@/hooks/**']

export default defineConfig([
  globalIgnores([
    'dist',
    '.expo',
    'android',
    'ios',
    'test-results',
    'expo-env.d.ts',
  ]),
  expo,
  prettier,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
    },
  },
  {
    files: ['*.config.js', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{app,components,controllers,hooks,services,utils}/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'Nothing leaves the device.',
        })),
      ],
    },
  },
  {
    files: ['{app,components}/**'],
    ignores: ['components/ui/tappable.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXIdentifier[name=/^(Pressable|Touchable.*)$/]',
          message: 'Use Tappable or TapArea, which ignore a double tap.',
        },
        {
          selector:
            'JSXOpeningElement[name.name!=/^(View|Tappable)$/] > JSXAttribute[name.name="aria-live"], JSXOpeningElement[name.name=/^(Switch|ActivityIndicator)$/] > JSXAttribute[name.name=/^aria-/]',
          message: 'A phone ignores this here. Use the accessibility* prop.',
        },
      ],
    },
  },
  {
    files: ['app/**'],
    rules: forbid(
      'Routes only compose hooks and components.',
      '@/controllers/**',
      '@/services/**',
    ),
  },
  {
    files: ['components/**'],
    rules: forbid(
      'Components are presentational.',
      '@/controllers/**',
      '@/hooks/**',
      '@/services/device/**',
    ),
  },
  {
    files: ['controllers/**', 'services/device/**'],
    rules: forbid('Lower layers know nothing of screens.', ...upperLayers),
  },
  {
    files: ['services/**'],
    ignores: ['services/device/**'],
    rules: forbid(
      'These services also run in `analyze` and on bare Hermes.',
      ...upperLayers,
      '@/controllers/**',
      '@/services/device/**',
      'react',
      'react-native*',
      'expo*',
      'zustand',
      'node:*',
    ),
  },
])
