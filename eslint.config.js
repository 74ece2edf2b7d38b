const eslint = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const NATIVE_ONLY_PACKAGES = [
  '@env',
  '@mhpdev/react-native-speech',
  '@react-native-async-storage/*',
  '@react-native-camera-roll/*',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-background-actions',
  'react-native-bootsplash',
  'react-native-compass-heading',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-html-to-pdf',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
];

const listWorkspacePatterns = (...names) =>
  names.flatMap(name => [`@northstep/${name}`, `**/../${name}/**`]);

const TOOLING_PATTERNS = listWorkspacePatterns('dev', 'e2e', 'bench');
const MOBILE_PATTERNS = [...TOOLING_PATTERNS, ...listWorkspacePatterns('server')];

function restrictImports(files, group) {
  const patterns = [{ group, message: 'This import violates the layers in docs/architecture.md.' }];
  const paths = [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'The root import adds 1.9 MB. Import lucide-react-native/icons/<name>.',
    },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns, paths }] } };
}

module.exports = defineConfig(
  globalIgnores(['**/build/', '**/dist/', '**/coverage/', 'data/', 'mobile/{android,ios,vendor}/']),
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}', 'mobile/index.js', 'dev/phone/index.js'],
    extends: [reactNativeConfig],
  },
  eslint.configs.recommended,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node, parser: typescriptEslint.parser },
  },
  { files: ['**/__tests__/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-void': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  restrictImports(['core/src/**'], [...MOBILE_PATTERNS, ...listWorkspacePatterns('mobile')]),
  restrictImports(['server/src/**'], [...TOOLING_PATTERNS, ...listWorkspacePatterns('mobile')]),
  restrictImports(
    ['mobile/src/**'],
    [...MOBILE_PATTERNS, ...NATIVE_ONLY_PACKAGES, '**/services/native/**'],
  ),
  restrictImports(['mobile/src/services/native/**', 'mobile/index.js'], MOBILE_PATTERNS),
  restrictImports(
    ['mobile/src/guidance/**'],
    [...MOBILE_PATTERNS, ...NATIVE_ONLY_PACKAGES, 'react', 'react-*', '**/store/**'],
  ),
);
