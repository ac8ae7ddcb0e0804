// Lint rules, including the import rules of docs/architecture.md.
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const NO_TOOLING = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Product code must not import dev/, test/ or bench/.',
};
const NO_ADAPTERS = {
  regex: '(^|/)adapters/',
  message: 'src/ receives adapters from the entry point.',
};
const NO_FIREBASE = {
  regex: '^@?firebase',
  message: 'Only services and adapters import Firebase.',
};
const NO_REACT = { regex: '^(react|expo)', message: 'The domain has no UI dependencies.' };
const NO_SCREENS = {
  regex: '(^|/)screens/',
  message: 'Only navigation and screens import screens.',
};
const NO_COMPONENTS = {
  regex: '^@/components',
  message: 'Hooks, contexts and services must not import components.',
};
const NO_HOOKS = {
  regex: '^@/(hooks|context)/',
  message: 'Services must not import hooks or contexts.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING, ...patterns] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'test-results/'] },
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: {
      'import/named': 'error',
      'no-shadow': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  // These two rules concern bundled code only.
  {
    files: ['dev/**', 'test/**', 'bench/**', 'functions/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
  restrictImports(['index.js', 'App.js', 'adapters/**', 'backoffice/**', 'functions/**'], []),
  restrictImports(['src/**'], [NO_ADAPTERS, NO_FIREBASE]),
  restrictImports(['src/components/**'], [NO_ADAPTERS, NO_FIREBASE, NO_SCREENS]),
  restrictImports(
    ['src/hooks/**', 'src/context/**'],
    [NO_ADAPTERS, NO_FIREBASE, NO_SCREENS, NO_COMPONENTS],
  ),
  restrictImports(['src/services/**'], [NO_ADAPTERS, NO_SCREENS, NO_COMPONENTS, NO_HOOKS]),
  restrictImports(['functions/domain/**'], [NO_FIREBASE, NO_REACT]),
  {
    files: ['functions/domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The domain takes `now` as an argument.' },
      ],
    },
  },
]);
