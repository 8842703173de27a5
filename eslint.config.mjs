import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

/** `layers` run from top to bottom; no file may import from a layer above its own. */
function forbidUpwardImports(root, layers) {
  return layers.flatMap((layer, index) =>
    layers
      .slice(0, index)
      .flat()
      .map((upperGlob) => ({
        target: layer.map((glob) => `${root}/${glob}`),
        from: `${root}/${upperGlob}`,
        message: 'Layers import downward only; see docs/architecture.md.',
      })),
  );
}

/** A layer of a server domain is one file or a directory of that name. */
function matchDomainLayer(name) {
  return [`domains/*/${name}.ts`, `domains/*/${name}/**`];
}

function disableExpoRules(namePattern) {
  const ruleNames = expoConfig.flatMap((config) => Object.keys(config.rules ?? {}));
  return Object.fromEntries(
    ruleNames.filter((name) => namePattern.test(name)).map((name) => [name, 'off']),
  );
}

const importZones = [
  { target: 'core', from: ['app', 'server', 'dev', 'test', 'bench'] },
  { target: 'app', from: ['server', 'dev', 'test', 'bench'] },
  { target: 'server', from: ['app', 'dev', 'test', 'bench'] },
  ...forbidUpwardImports('app/src', [
    ['adapters/**'],
    ['create-app.tsx', 'navigation/**'],
    ['screens/**'],
    ['components/!(ui)/**'],
    ['hooks/**'],
    ['services/**'],
    ['components/ui/**'],
    ['theme/**'],
    ['stores/**'],
    ['utils/**', 'i18n/**'],
    ['ports.ts'],
  ]),
  ...forbidUpwardImports('server/src', [
    ['adapters/**'],
    ['build-server.ts', ...matchDomainLayer('handlers'), ...matchDomainLayer('jobs')],
    ['workflows/**'],
    matchDomainLayer('operations'),
    matchDomainLayer('queries'),
    matchDomainLayer('tables'),
  ]),
];

const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '.data/', '**/test-results/']),
  expoConfig,
  {
    rules: Object.assign({}, ...typescriptConfigs.recommended.map((config) => config.rules)),
    files: ['**/*.{ts,tsx}'],
  },
  {
    settings: { 'import/resolver': { typescript: true }, react: { version: '19.2' } },
    rules: {
      // tsc checks these, and much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      curly: ['error', 'multi-line'],
      // Playwright reads a fixture's dependencies from its parameter pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/src/**', 'core/**'],
    rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
  },
  {
    files: ['core/**', 'server/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^date-fns/((add|sub|differenceIn)(Days|Weeks|Months|Years)|(start|end)Of)',
              message: "It uses the host's time zone; use addElapsedDays or rules/building-time.",
            },
          ],
        },
      ],
    },
  },
  {
    // Oxlint runs these, which would take most of ESLint's time.
    rules: {
      ...disableExpoRules(/^react-hooks\/(?!rules-of-hooks|exhaustive-deps)/),
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-unused-vars': 'off',
    },
  },
  {
    // The React Compiler skips a function with `??=`, and Oxlint's port of it does not.
    files: ['app/src/**/{*.tsx,use[A-Z]*.ts}'],
    rules: { 'logical-assignment-operators': ['error', 'never'] },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/components/ui/VirtualList*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'It does nothing in a browser; use ConfirmSheet or showToast.',
        },
        {
          name: '@shopify/flash-list',
          importNames: ['FlashList'],
          message: 'Use VirtualList, which keeps the DOM order in a browser.',
        },
        { name: 'date-fns', message: 'Import by subpath, to keep the bundle small.' },
      ],
    },
  },
  {
    // Outside the app there is no React, and Playwright's fixtures have a parameter named `use`.
    ignores: ['app/**', 'dev/client/**'],
    rules: disableExpoRules(/^(react|expo)/),
  },
);
