// A layer of src/ may import only the layers after it.
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'sync',
  'redux',
  'services',
  'domain',
  'api',
];

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: APP_LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  ignorePatterns: ['build', 'dist', 'src/api/schema.ts', 'src/api/fieldLimits.ts'],
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...layerZones,
          { target: ['./index.js', './App.tsx', './src', './web/src'], from: ['./dev', './e2e'] },
          { target: ['./index.js', './App.tsx', './src'], from: './web' },
          { target: './web', from: './src', except: ['./api', './domain'] },
          { target: './src/domain', from: ['./src/theme', './src/utils'] },
          {
            target: ['./App.tsx', './dev', './src/!(services)/**', './src/services/*.ts'],
            from: './src/services/native',
            message: 'Only index.js imports the native adapters.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['*.test.ts', '*.test.tsx', 'e2e/**'],
      rules: {
        'import/no-restricted-paths': 'off',
        '@typescript-eslint/explicit-function-return-type': 'off',
      },
    },
  ],
};
