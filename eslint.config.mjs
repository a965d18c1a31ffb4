import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import globals from 'globals';
import {builtinModules} from 'node:module';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', 'test/**'];

const ban = (regex, message, more) => ({
  regex,
  message,
  caseSensitive: true,
  ...more,
});

const tooling = ban(
  '^(\\.\\.?/)+(dev|test|bench)/',
  'Nothing that ships imports dev, test or bench.',
);
const otherPrograms = ban(
  '^@farestub/(server|portal)|^(\\.\\./)+((core|server|portal)/)?src/',
  'App, server and portal share code only through @farestub/core.',
);
const adapters = ban(
  '^(\\.\\.?/)+(src/)?native(/|$)',
  'Only entry points import src/native.',
);
const deviceLibraries = ban(
  '^(@react-native-(async-storage|community|documents)/|react-native-(background-actions|bluetooth-escpos-printer|config|device-info|file-access|haptic-feedback|keychain|localize|permissions|quick-[a-z0-9]+|vision-camera)$)',
  'Only src/native imports device libraries.',
);
const node = ban(
  `^(node:|(${builtinModules.join('|')})$)`,
  'This code runs where Node does not.',
);
const react = ban(
  '^react(-native|-dom|-redux|-i18next)?$',
  'This layer has no React.',
  {allowTypeImports: true},
);
const screens = ban(
  '^(\\.\\./)+(Screens|Components|Navigations|hooks|context)(/|$)',
  'Services know core and the ports.',
);
const state = ban(
  '^react-redux$|^(\\.\\./)+(redux|service)/',
  'The design system knows no store and no service.',
);
const services = ban(
  '^(\\.\\./)+service/',
  'Screens reach services through hooks and the store.',
  {
    allowTypeImports: true,
  },
);

const shipped = [tooling, otherPrograms];
const app = [...shipped, adapters, deviceLibraries, node];

const imports = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
});

export default defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/build/',
      '.cache/',
      'android/',
      'ios/',
      'playwright-report/',
      'test-results/',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {files: ['**/*.js'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', '{src,portal,dev}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['index.js', 'App.tsx', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        {name: '__DEV__', message: 'A dev entry point hands stand-ins in.'},
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/constant/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours live in src/constant.',
        },
      ],
    },
  },
  imports(['index.js', '{server,portal}/src/**'], shipped),
  imports(['core/src/**'], [...shipped, node, react]),
  imports(['App.tsx', 'src/**'], app),
  imports(['src/native/**'], [...shipped, node]),
  imports(['src/{service,redux}/**'], [...app, react, screens]),
  imports(['src/Components/**'], [...app, state]),
  imports(['src/Screens/**'], [...app, services]),
);
