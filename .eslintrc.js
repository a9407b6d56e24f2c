const { readdirSync } = require('node:fs');

const TESTS = ['__tests__/**', '__mocks__/**', 'e2e/**', 'bench/**', 'soak/**'];

/** `layer` may import itself, `domain` and packages. */
const onlyDomain = (layer, others) => ({
  target: `./${layer}`,
  from: others.filter(other => other !== layer).map(other => `./${other}`),
  message: 'Imports run one way: src, backend and hub use only domain.',
});

const features = readdirSync(`${__dirname}/src/features`);
const throughIndex = feature => ({
  target: features
    .filter(other => other !== feature)
    .map(other => `./src/features/${other}`)
    .concat('./src/app', './App.tsx'),
  from: `./src/features/${feature}`,
  except: ['./index.ts'],
  message: 'Use a feature through its index.ts.',
});

const hermes = name => `Hermes, the phone's engine, lacks ${name}.`;

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'dist/',
    'test-results/',
    'android/',
    'ios/',
    '!.eslintrc.js',
  ],
  plugins: ['import-x'],
  settings: {
    'import-x/extensions': ['.ts', '.tsx'],
    'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import-x/resolver': { typescript: true },
    'import-x/ignore': ['node_modules'],
  },
  rules: {
    'no-void': 'off', // It marks a promise that is left to run.
    'import-x/no-cycle': ['error', { ignoreExternal: true }],
    'import-x/no-duplicates': 'error',
    'import-x/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...['src', 'backend', 'hub', 'domain'].map(layer =>
            onlyDomain(layer, ['src', 'backend', 'hub', 'cli', 'demo']),
          ),
          {
            target: './demo',
            from: './cli',
            message: 'The command runs the demo, not the reverse.',
          },
          ...features.map(throughIndex),
          {
            target: ['./src/shared', './src/store'],
            from: ['./src/features', './src/app'],
            message: 'Shared code knows no feature.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        'no-unused-vars': 'off',
        'no-shadow': 'off',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TESTS,
      parserOptions: {
        tsconfigRootDir: __dirname,
        project: ['tsconfig.node.json', 'tsconfig.json', 'tsconfig.web.json'],
      },
      rules: {
        '@typescript-eslint/await-thenable': 'error',
        '@typescript-eslint/consistent-type-imports': [
          'error',
          { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
        ],
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
        '@typescript-eslint/no-misused-promises': [
          'error',
          { checksVoidReturn: { attributes: false } },
        ],
        '@typescript-eslint/no-unnecessary-type-assertion': 'error',
        '@typescript-eslint/switch-exhaustiveness-check': [
          'error',
          { considerDefaultExhaustiveForUnions: true },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**', 'domain/**'],
      excludedFiles: ['*.web.ts', '*.web.tsx'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone', 'crypto', 'Buffer'].map(
            name => ({ name, message: hermes(name) }),
          ),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: hermes('toSorted') },
          ...[
            ['Object', 'groupBy'],
            ['Map', 'groupBy'],
            ['Intl', 'DisplayNames'],
            ['Intl', 'ListFormat'],
            ['Intl', 'RelativeTimeFormat'],
            ['Intl', 'Segmenter'],
          ].map(([object, property]) => ({
            object,
            property,
            message: hermes(`${object}.${property}`),
          })),
          {
            object: 'Alert',
            property: 'alert',
            message: 'It does nothing in a browser: use Confirmation.',
          },
        ],
        'no-restricted-imports': ['error', { patterns: ['node:*'] }],
      },
    },
    {
      files: ['src/features/**'],
      excludedFiles: ['src/features/*/api/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['**/shared/api', '**/shared/api/*'],
                importNamePattern:
                  '^(createClient|keyOf|use(?!ErrorWords|ProblemWords))',
                message: "Call the backend through the feature's api/ hooks.",
              },
              {
                group: ['axios', '@tanstack/react-query'],
                importNamePattern: '^(default|use(Infinite)?Query)',
                message: "Call the backend through the feature's api/ hooks.",
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/features/*/screens/**', 'src/features/*/components/**'],
      rules: {
        '@typescript-eslint/consistent-type-assertions': [
          'error',
          { assertionStyle: 'never' },
        ],
      },
    },
    {
      // Bytes on a wire, and programs that are no React components.
      files: [
        'backend/**',
        'hub/**',
        'cli/**',
        'demo/**',
        'scripts/**',
        ...TESTS,
      ],
      env: { node: true, es2022: true },
      rules: { 'no-bitwise': 'off', 'react-hooks/rules-of-hooks': 'off' },
    },
    {
      // Vitest's expect takes a message, which Jest's rule would refuse.
      files: ['*.test.ts', '*.spec.ts', '__tests__/support/**'],
      rules: { 'jest/valid-expect': ['error', { maxArgs: 2 }] },
    },
  ],
};
