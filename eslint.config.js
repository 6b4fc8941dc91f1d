import js from '@eslint/js';
import hooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const tests = ['test/**', 'bench/**', '**/*.test.ts', '*.config.ts'];

const tooling = {
  regex: '^(\\.\\./)+(dev|test|bench)/',
  message: 'Shipped code works with dev/, test/ and bench/ deleted.',
};
const otherWorkspace = {
  regex: '^(\\.\\./)+(app|server|core)/|^@sitehand/(app|server)',
  message: 'The app and the server meet only in @sitehand/core.',
};
const adapters = { regex: '/adapters(/|$)', message: 'Take it from useServices().' };
const deviceLibraries = {
  regex:
    '^(axios|@react-native-community/|@dr\\.pogodin/|react-native-(?!svg|reanimated|worklets|gesture-handler|safe-area-context|screens))',
  message: 'Only app/adapters imports a device library or speaks HTTP.',
};
const everyIcon = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The package root bundles every icon: import lucide-react-native/icons/<name>.',
};
const appleMap = {
  regex: '^react-native-maps',
  message: 'It is not linked on Android, where importing it throws: use it in an .ios file.',
};
const platforms = { regex: '^(node:|react)', message: 'core is pure: no I/O, React or Node.' };

function forbid(files, patterns) {
  return { files, ignores: tests, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  { ignores: ['**/dist', '.data', 'test-results', 'app/android', 'app/ios', 'app/vendor'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['app/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    extends: [hooks.configs.flat.recommended],
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid(['core/**'], [tooling, otherWorkspace, platforms]),
  forbid(['server/**'], [tooling, otherWorkspace]),
  forbid(['app/**'], [tooling, otherWorkspace, everyIcon, appleMap]),
  forbid(['app/adapters/**/*.ios.tsx'], [tooling, otherWorkspace, everyIcon]),
  forbid(
    ['app/src/**', 'app/App.tsx'],
    [tooling, otherWorkspace, everyIcon, adapters, deviceLibraries],
  ),
);
