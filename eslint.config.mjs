import {builtinModules} from 'node:module';

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEVICE_LIBRARIES = {
  group: [
    '@invertase/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@react-native-google-signin/*',
    'react-native-audio-record',
    'react-native-background-actions',
    'react-native-config',
    'react-native-device-info',
    'react-native-fs',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-quick-*',
    'react-native-share',
    'react-native-sound',
  ],
  message: 'Only App/Services/Native imports a device library.',
};
const NODE_MODULES = {regex: `^(node:.*|${builtinModules.join('|')})$`, message: 'Hermes has no Node API.'};
const PHONE_GLOBALS = ['AbortController', 'clearInterval', 'clearTimeout', 'console', 'setInterval', 'setTimeout'];
const PHONE_API_MESSAGE = 'Hermes and React Native lack this API or implement only part of it.';
const REACT_MODULES = {regex: '^@?react', message: 'core/ is independent of React.'};
const NATIVE_ADAPTERS = {
  regex: '/Native(/|$)',
  caseSensitive: true,
  message: 'Only index.js and dev/nativeEntry.ts import the native adapters.',
};

const createDirectoryPattern = (...directoryNames) => ({
  regex: `^(\\.\\./)+(${directoryNames.join('|')})(/|$)`,
  caseSensitive: true,
  message: `This directory must not import ${directoryNames.join(', ')}.`,
});
const restrictImports = (...patterns) => ({'no-restricted-imports': ['error', {patterns}]});
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];
const OUTSIDE_APP = createDirectoryPattern('server', ...TOOLING_DIRECTORIES);
const APP_RESTRICTIONS = [OUTSIDE_APP, NODE_MODULES, DEVICE_LIBRARIES, NATIVE_ADAPTERS];
const STORE_ACCESS = [
  createDirectoryPattern('Containers', 'Sagas', 'Stores'),
  {group: ['react-redux'], message: 'Only containers and navigators connect to the store.'},
];

export default [
  {ignores: ['android', 'ios', 'dist', '.cache', 'test-results', 'playwright-report', 'vendor']},
  js.configs.recommended,
  ...typescript.configs.strict,
  {
    plugins: {'react-hooks': reactHooks},
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  {
    files: ['App/**', 'dev/**'],
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    // @types/papaparse brings Node's declarations into the app's type check, so the compiler accepts these.
    files: ['App/**', 'core/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[...Object.keys(globals.node), 'Atomics', 'globalThis', 'Intl', 'SharedArrayBuffer']
          .filter(name => !PHONE_GLOBALS.includes(name))
          .map(name => ({name, message: PHONE_API_MESSAGE})),
      ],
      'no-restricted-properties': [
        'error',
        {object: 'signal', property: 'reason', message: PHONE_API_MESSAGE},
        ...['hasRef', 'throwIfAborted', 'unref'].map(property => ({property, message: PHONE_API_MESSAGE})),
      ],
    },
  },
  {
    files: ['core/**'],
    rules: restrictImports(
      createDirectoryPattern('App', 'server', ...TOOLING_DIRECTORIES),
      NODE_MODULES,
      REACT_MODULES,
      DEVICE_LIBRARIES,
    ),
  },
  {files: ['App/**'], rules: restrictImports(...APP_RESTRICTIONS)},
  {
    files: ['App/{Components,Helpers,Models,Services,Theme}/**'],
    rules: restrictImports(...APP_RESTRICTIONS, ...STORE_ACCESS),
  },
  {files: ['App/Services/Native/**'], rules: restrictImports(OUTSIDE_APP, NODE_MODULES, ...STORE_ACCESS)},
  {files: ['server/**'], rules: restrictImports(createDirectoryPattern('App', ...TOOLING_DIRECTORIES))},
  {files: ['dev/**'], ignores: ['dev/nativeEntry.ts'], rules: restrictImports(DEVICE_LIBRARIES, NATIVE_ADAPTERS)},
  {
    files: ['test/**'],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/no-non-null-assertion': 'off'},
  },
];
