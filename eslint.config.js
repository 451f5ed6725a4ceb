const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

// Each layer may import only those after it. docs/architecture.md says what each holds.
const LAYERS = [
  ['index.ts'],
  ['App.tsx'],
  ['src/navigation'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks'],
  ['src/context'],
  ['src/services'],
  ['src/stores'],
  ['src/types', 'src/config', 'src/i18n', 'src/utils'],
  ['domain'],
];
// So may each of the server's areas. Those on one line may not import each other.
const SERVER_AREAS = [
  ['moderation'],
  ['admin'],
  ['deletion', 'migrations'],
  ['contacts'],
  ['debts', 'mediaAccess', 'posts', 'reels', 'sulfa', 'wallet'],
  ['agents', 'calls', 'chatMoney', 'engagement', 'groups', 'statuses'],
  ['chats', 'ledger'],
  ['people'],
  ['account'],
  ['activity', 'media'],
  ['platform'],
];
const APP = ['App.tsx', 'index.ts', 'src'];
const GROUND = ['./types', './config', './i18n', './utils'];

// A folder that is not listed may import no other area, so a new one must be given its place.
function zoneOfServerArea({ name }) {
  const level = SERVER_AREAS.findIndex((areas) => areas.includes(name));
  const allowed = [name, ...(level < 0 ? [] : SERVER_AREAS.slice(level + 1).flat())];
  return {
    target: `functions/src/${name}`,
    from: 'functions/src',
    except: allowed.map((area) => `./${area}`),
    message: 'Server areas import one way: see SERVER_AREAS.',
  };
}

const zones = [
  ...readdirSync(`${__dirname}/functions/src`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(zoneOfServerArea),
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: LAYERS.slice(1).flat(), from: 'src/native', message: 'An entry hands these in.' },
  { target: 'src/native', from: 'src', except: ['./native', ...GROUND] },
  { target: 'src/components/ui', from: 'src', except: ['./components/ui', ...GROUND] },
  { target: 'functions/src', from: APP },
  { target: [...APP, 'domain'], from: 'functions/src' },
  { target: [...APP, 'domain', 'functions/src'], from: ['dev', 'scripts', 'test'] },
  { target: ['dev', 'scripts'], from: 'test' },
];

const FIREBASE = { group: ['firebase/*'], message: 'Only services talk to Firebase.' };
const DATA_LAYERS = {
  group: ['@/context/*', '@/services/*', '@/stores/*'],
  allowTypeImports: true,
  message: 'A screen reaches data and actions through a hook.',
};
const NOT_ON_PHONES = [
  ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Iterator' },
  { object: 'crypto' },
  { property: 'toSorted' },
].map((name) => ({ ...name, message: 'Hermes cannot be counted on for this.' }));
const ITERATOR_HELPER = {
  selector:
    'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values)$/]',
  message: 'Hermes has no iterator helpers: spread the iterator into an array.',
};
const banning = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

module.exports = defineConfig(
  globalIgnores(['local', 'dist', '**/.expo']),
  expo,
  {
    settings: {
      // Or the import rules would parse every package.
      'import/ignore': ['node_modules', '\\.(json|png|wav|m4a)$'],
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The compiler checks these, and they parse every package that is imported.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/*.d.ts'],
    languageOptions: { parser: typescript.parser, parserOptions: { project: 'tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  { files: ['**/*.d.ts'], rules: { '@typescript-eslint/no-empty-object-type': 'off' } },
  {
    files: ['App.tsx', 'index.ts', '{src,domain,functions}/**/*.{ts,tsx}'],
    rules: { 'no-console': 'error' },
  },
  {
    // Node and browsers have all of these, so no test would notice one.
    files: ['{src,domain}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': ['error', ...NOT_ON_PHONES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: banning({
      regex: '^(?!\\.|zod$|es-toolkit|date-fns|linkifyjs|papaparse|unicode-segmenter)',
      message: 'The domain is pure.',
    }),
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/**', '**/*.d.ts'],
    rules: banning(FIREBASE),
  },
  {
    files: ['src/{components,navigation,screens}/**/*.{ts,tsx}'],
    rules: {
      ...banning(FIREBASE, DATA_LAYERS),
      'no-restricted-syntax': [
        'error',
        ITERATOR_HELPER,
        {
          selector: 'Property[key.name=/^((margin|padding)(Left|Right)|border(Left|Right).*)$/]',
          message: 'Use Start or End, so that the layout mirrors.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in src/config/palette.ts.',
        },
      ],
    },
  },
);
