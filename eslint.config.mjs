import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const SOURCE = ['apps/mobile/{app,src,modules}/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'];
const TESTS = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**', 'e2e/**'];

/** Imports run one way: routes → features → data, ui → device, i18n → domain → clinical. */
const MAY_NOT_IMPORT = {
  features: ['app'],
  data: ['app', 'features', 'ui', 'i18n'],
  ui: ['app', 'features', 'data'],
  device: ['app', 'features', 'data', 'ui', 'i18n'],
  i18n: ['app', 'features', 'data', 'ui', 'device'],
  domain: ['app', 'features', 'data', 'ui', 'device', 'i18n'],
};
const folderOf = (layer) => (layer === 'app' ? 'apps/mobile/app' : `apps/mobile/src/${layer}`);
const zones = [
  ...Object.entries(MAY_NOT_IMPORT).map(([layer, banned]) => ({
    target: folderOf(layer),
    from: banned.map(folderOf),
  })),
  { target: 'packages/clinical', from: 'apps' },
];

/** Banned by name, so that a lazy import or a namespace is no way round. */
const BANNED_NAMES = [
  {
    message: 'Nothing leaves the device.',
    names: [
      'fetch',
      'XMLHttpRequest',
      'WebSocket',
      'EventSource',
      'RTCPeerConnection',
      'WebTransport',
      'sendBeacon',
      '(download|upload)(File)?Async',
      'upload',
      'create(Upload|Download)(Task|Resumable)',
      '(Upload|Download)Task',
    ],
  },
  {
    message: 'Reminders are local. This call contacts a push service.',
    names: [
      'get(Expo|Device)PushTokenAsync',
      'addPushTokenListener',
      'setAutoServerRegistrationEnabledAsync',
      '(subscribeTo|unsubscribeFrom)TopicAsync',
    ],
  },
  { message: 'It can fall back to Math.random. Use getRandomBytesAsync.', names: ['getRandomBytes'] },
  {
    message: 'It does not isolate, or opens a connection with no key. Use store.write.',
    names: ['with(Exclusive)?Transaction(Async|Sync)'],
  },
];
const bans = BANNED_NAMES.map(({ message, names }) => ({
  message,
  selector: `Identifier[name=/^(${names.join('|')})$/]`,
}));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/', 'apps/mobile/{ios,android}/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.strict.map(({ rules }) => rules)),
  },
  {
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    // The type checker does these, and far faster.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // A log could hold patient data.
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...bans],
    },
  },
  {
    files: ['packages/clinical/src/**', 'apps/mobile/src/domain/**'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@react|zustand|drizzle)', message: 'This layer is pure TypeScript.' },
          ],
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['apps/mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
