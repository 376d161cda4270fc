const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const FOLDERS = ['app', 'components', 'hooks', 'src', 'services', 'constants', 'dev', 'test'];

/** Imports go one way. Each folder of app source lists the others that it may import. */
const MAY_IMPORT = {
  app: ['components', 'hooks', 'src', 'constants'],
  components: ['hooks', 'src', 'constants'],
  hooks: ['src', 'constants'],
  services: ['src'],
  src: [],
  constants: [],
};

const BANNED_PACKAGES = {
  src: [
    { regex: '^(@?react|@?expo|nativewind|lucide|zustand$)', message: 'src/ is plain TypeScript.' },
  ],
  constants: [{ regex: '.', message: 'constants/ imports nothing.' }],
};

const BARRELS = ['lucide-react-native', 'date-fns', '@expo-google-fonts/plus-jakarta-sans'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the single icon, function or weight: the whole package bloats the bundle.',
  }),
);

function importRules(allowedFolders, bannedPackages = []) {
  const banned = FOLDERS.filter((folder) => !allowedFolders.includes(folder));
  const folders = {
    regex: `^(@|\\.[./]*)/(${banned.join('|')})/`,
    message: `Only these folders may be imported here: ${allowedFolders.join(', ')}.`,
  };
  return {
    'no-restricted-imports': ['error', { paths: BARRELS, patterns: [folders, ...bannedPackages] }],
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'test-results']),
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // NativeWind's preset ships no types to import.
  { files: ['tailwind.config.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['index.tsx'], rules: importRules(['components', 'services', 'src']) },
  ...Object.entries(MAY_IMPORT).map(([folder, others]) => ({
    files: [`${folder}/**`],
    rules: importRules([folder, ...others], BANNED_PACKAGES[folder]),
  })),
]);
